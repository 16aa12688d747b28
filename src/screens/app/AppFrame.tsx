import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ThemeProvider, THEMES, type Theme } from '../../theme';
import type { Model } from '../../types/ids';

interface Props {
  /** Selects the theme. */
  model: Model;
  onTheme?: (theme: Theme) => void;
  children: ReactNode;
}

/** What every component needs above it: gestures, safe areas and the theme. */
export function AppFrame({ model, onTheme, children }: Props): ReactElement {
  const theme = THEMES[model];

  useLayoutEffect(() => {
    onTheme?.(theme);
  }, [onTheme, theme]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colours.page }]}
    >
      {/* `StatusBar` is a no-op with the iOS 27 SDK, so iOS uses `RootNavigator`'s `statusBarStyle`. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      )}
      <SafeAreaProvider>
        <ThemeProvider model={model}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
