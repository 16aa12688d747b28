import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { makeStyles } from '../../theme';
import { useGoBack } from '../navigation/useGoBack';

interface Props {
  children: ReactNode;
}

/** An opaque page that keyboards and screen readers can reach only while it is in front. */
function Page({ children }: Props): ReactElement {
  const styles = useStyles();
  const covered = !useIsFocused();
  return (
    <View inert={covered} aria-hidden={covered} style={styles.page}>
      <ErrorBoundary onBack={useGoBack()}>{children}</ErrorBoundary>
    </View>
  );
}

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser a card takes away the size of the screen beneath it, and a FlashList
  // without a size mounts every row. Phones keep the card, for its swipe back.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  // From iOS 26 the default is a swipe from anywhere, which competes with every drag to the right.
  fullScreenGestureEnabled: false,
};

/** Spread these on every stack navigator. */
export const STACK_PROPS = {
  screenOptions,
  screenLayout: ({ children }: Props): ReactElement => <Page>{children}</Page>,
};

const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
}));
