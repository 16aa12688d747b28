import { useSyncExternalStore, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { clamp } from '../../music/limits';
import { makeStyles } from '../../theme';
import type { DragSession } from './DragSession';
import { getCellOrigin, type GridGeometry } from './gridGeometry';

interface Props<Item> {
  session: DragSession<Item>;
  geometry: GridGeometry;
}

const THICKNESS = 4;

function getLineFrame(geometry: GridGeometry, dropIndex: number): ViewStyle {
  const { x, y } = getCellOrigin(geometry, dropIndex);
  if (geometry.columnCount === 1) {
    const maxTop = Math.max(
      0,
      geometry.itemCount * geometry.cellHeight - THICKNESS,
    );
    return {
      top: clamp(y - THICKNESS / 2, 0, maxTop),
      width: geometry.cellWidth,
      height: THICKNESS,
    };
  }
  return {
    left: Math.max(0, x - THICKNESS / 2),
    top: y,
    width: THICKNESS,
    height: geometry.cellHeight,
  };
}

/** A line in the gap where the dragged item would be inserted. */
export function DropIndicator<Item>({
  session,
  geometry,
}: Props<Item>): ReactElement | null {
  const styles = useStyles();
  const dropIndex = useSyncExternalStore(
    session.subscribe,
    () => session.getState()?.dropIndex ?? null,
  );
  return dropIndex === null ? null : (
    <View style={[styles.line, getLineFrame(geometry, dropIndex)]} />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  line: {
    position: 'absolute',
    borderRadius: THICKNESS / 2,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
}));
