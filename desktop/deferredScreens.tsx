import {
  lazy,
  Suspense,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../src/theme';

const screenLoaders: (() => Promise<unknown>)[] = [];

function LoadingIndicator(): ReactElement {
  const { colours } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Opening"
      color={colours.accent}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Called by the modules that `splitScreens` generates. */
export function createDeferredScreen(
  importScreen: () => Promise<ComponentType>,
): ComponentType {
  let loadedScreen: ComponentType | null = null;
  const loadScreen = async (): Promise<{ default: ComponentType }> => {
    try {
      loadedScreen = await importScreen();
      return { default: loadedScreen };
    } catch (error) {
      // `lazy` caches a rejection, so the next mount needs a new component to import again.
      lazyScreen = lazy(loadScreen);
      throw error;
    }
  };
  let lazyScreen = lazy(loadScreen);
  screenLoaders.push(loadScreen);

  return function DeferredScreen(props) {
    // `lazy` suspends on its first render even if the module has been preloaded.
    const [Screen] = useState(() => loadedScreen ?? lazyScreen);
    return (
      <Suspense fallback={<LoadingIndicator />}>
        <Screen {...props} />
      </Suspense>
    );
  };
}

/** Loads the deferred screens once the first one is shown. A failure is reported when its screen opens. */
export function ScreenPreloader(): null {
  useEffect(() => {
    const timeoutId = setTimeout(() =>
      Promise.allSettled(screenLoaders.map(loadScreen => loadScreen())),
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return null;
}
