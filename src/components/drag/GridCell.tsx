import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

export type CellRenderer = (index: number, cellWidth: number) => ReactNode;

interface Props extends LayoutRectangle {
  index: number;
  isDragged: boolean;
  renderCell: CellRenderer;
}

/** A `DropGrid`'s cell. Its props are flat, so a scroll renders only the cells that it mounts. */
export const GridCell = memo(function PositionedCell({
  index,
  x,
  y,
  width,
  height,
  isDragged,
  renderCell,
}: Props): ReactElement {
  const frame = { left: x, top: y, width, height };
  return (
    <View style={[styles.cell, frame, isDragged && styles.dragged]}>
      {renderCell(index, width)}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  dragged: { opacity: 0.35 },
});
