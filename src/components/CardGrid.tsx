import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../theme';

interface Props {
  /** Each needs a `key`. */
  children: ReactElement[];
  columnCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Wraps any number of cards into columns. Unlike in `Grid`, the last row may be incomplete. */
export function CardGrid({
  children,
  columnCount = 3,
  style,
}: Props): ReactElement {
  // Rounded down, so that a row never exceeds 100% and wraps early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={[styles.grid, style]}>
      {children.map(card => (
        <View key={card.key} style={[styles.cell, { width }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
