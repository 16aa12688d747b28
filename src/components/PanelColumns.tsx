import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';

interface Props {
  children: ReactNode;
}

const MIN_COLUMN_WIDTH = 336;
/** From this width on, two children are side by side. */
export const TWO_COLUMN_WIDTH = 2 * MIN_COLUMN_WIDTH + SPACE.m;

/** Puts its children side by side where they fit, and stacks them otherwise. */
export function PanelColumns({ children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH },
});
