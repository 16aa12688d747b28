import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DragSession } from '../../../components/drag/DragSession';
import { DragSource } from '../../../components/drag/DragSource';
import {
  getCellIndex,
  type Point,
} from '../../../components/drag/gridGeometry';
import { ALL_PADS } from '../../../music/pads';
import type { Group, PadId } from '../../../types/ids';

interface Props {
  group: Group;
  session: DragSession<PadId>;
  /** Each tile must be a third as wide as the grid, and as high as the others. */
  renderTile: (id: PadId) => ReactElement;
}

const COLUMN_COUNT = 3;
export const PAD_ROW_COUNT = 4;

/** A group's twelve tiles. They share one drag gesture, because a gesture costs about as much to mount as a tile. */
export function PadGrid({ group, session, renderTile }: Props): ReactElement {
  const sizeRef = useRef({ width: 1, height: 1 });
  const pads = ALL_PADS.filter(id => id.group === group);

  function getPadAt(point: Point): PadId {
    const { width, height } = sizeRef.current;
    const geometry = {
      itemCount: pads.length,
      columnCount: COLUMN_COUNT,
      cellWidth: width / COLUMN_COUNT,
      cellHeight: height / PAD_ROW_COUNT,
    };
    return pads[getCellIndex(geometry, point)];
  }

  return (
    <DragSource session={session} getItem={getPadAt} activation="longPress">
      <View
        onLayout={({ nativeEvent }) => {
          sizeRef.current = nativeEvent.layout;
        }}
        style={styles.grid}
      >
        {pads.map(renderTile)}
      </View>
    </DragSource>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
