import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

export const OverlayContext = createContext<ReactNode>(null);

/** Shows the app's overlay at the foot of a screen's content, while that screen is in front. */
export function Overlay(): ReactElement | null {
  const overlay = useContext(OverlayContext);
  return useIsFocused() ? <View style={styles.overlay}>{overlay}</View> : null;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: SPACE.s,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    pointerEvents: 'box-none',
  },
});
