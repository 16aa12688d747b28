import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import type { DragPayload, DragSession } from './DragSession';
import { DragSource } from './DragSource';
import { findCellIndex, type GridGeometry, type Point } from './gridGeometry';

interface Props<Item> {
  session: DragSession<Item>;
  geometry: GridGeometry;
  getItem: (index: number) => Item;
  /** Whether the right end of a list's rows starts a drag without a long press. */
  hasHandles?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const DRAG_HANDLE_WIDTH = TOUCH_TARGET;

/** Makes a grid's cells draggable. They share its gestures, so scrolling a cell in creates none. */
export function GridDragSource<Item>({
  session,
  geometry,
  getItem,
  hasHandles = false,
  style,
  children,
}: Props<Item>): ReactElement {
  function getPayload(origin: Point): DragPayload<Item> | null {
    const sourceIndex = findCellIndex(geometry, origin);
    return sourceIndex === null
      ? null
      : { item: getItem(sourceIndex), sourceIndex };
  }

  return (
    <DragSource
      session={session}
      getPayload={getPayload}
      activation="longPress"
      style={style}
    >
      {children}
      {hasHandles && (
        <View style={styles.handleColumn}>
          <DragSource
            session={session}
            getPayload={getPayload}
            activation="immediate"
            style={styles.handles}
          />
        </View>
      )}
    </DragSource>
  );
}

const styles = StyleSheet.create({
  handleColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DRAG_HANDLE_WIDTH,
  },
  handles: { flex: 1, cursor: 'pointer' },
});
