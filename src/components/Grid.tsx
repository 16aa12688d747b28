import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** Must divide the number of children. */
  columnCount: number;
  gap: number;
  children: ReactElement[];
}

/** Lays its children out in rows of equal-width cells. */
export function Grid({ columnCount, gap, children }: Props): ReactElement {
  const rows = Array.from(
    { length: children.length / columnCount },
    (_, rowIndex) =>
      children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={{ gap }}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {cells.map(cell => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
