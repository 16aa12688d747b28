import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACE, TOUCH_TARGET } from '../../../../theme';

interface Props {
  pickers: ReactNode;
  children: ReactNode;
}

/** In a narrower window, seven buttons fit only if they reach into the screen's margins. */
const MIN_PADDED_WIDTH = 7 * TOUCH_TARGET + 2 * SPACE.m;

/** Icon buttons followed by pickers, which get a row of their own in a narrow, tall window. */
export function Toolbar({ pickers, children }: Props): ReactElement {
  const { size, short } = useLayout();
  const usesMargins = useWindowDimensions().width < MIN_PADDED_WIDTH;
  return (
    <View style={(size !== 'phone' || short) && styles.singleRow}>
      <View style={[styles.buttons, usesMargins && styles.widenedButtons]}>
        {children}
      </View>
      <View style={styles.pickers}>{pickers}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', gap: SPACE.s },
  buttons: { flexDirection: 'row', flexGrow: 1 },
  widenedButtons: { marginHorizontal: -10 },
  pickers: { flexDirection: 'row', flexShrink: 1, gap: SPACE.s },
});
