import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACE } from '../../../../theme';

interface Props {
  pickers: ReactNode;
  children: ReactNode;
}

/** Icon buttons followed by pickers, which get a row of their own in a narrow, tall window. */
export function Toolbar({ pickers, children }: Props): ReactElement {
  const { size, short, narrow } = useLayout();
  return (
    <View style={(size !== 'phone' || short) && styles.singleRow}>
      <View style={[styles.buttons, narrow && styles.narrowButtons]}>
        {children}
      </View>
      <View style={styles.pickers}>{pickers}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', gap: SPACE.s },
  buttons: { flexDirection: 'row', flexGrow: 1 },
  // Seven buttons fit a 320-point phone only if they reach into its margins.
  narrowButtons: { marginHorizontal: -10 },
  pickers: { flexDirection: 'row', flexShrink: 1, gap: SPACE.s },
});
