import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DragSession } from '../../../components/drag/DragSession';
import { DragSource } from '../../../components/drag/DragSource';
import {
  getCellIndex,
  type Point,
} from '../../../components/drag/gridGeometry';
import { numbersUpTo } from '../../../music/limits';
import { ALL_PADS } from '../../../music/pads';
import type { Group, PadId } from '../../../types/ids';

interface Props {
  group: Group;
  session: DragSession<PadId>;
  /** The tiles must fill their row, and all have the same size. */
  renderTile: (id: PadId) => ReactElement;
}

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;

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
      cellHeight: height / ROW_COUNT,
    };
    return pads[getCellIndex(geometry, point)];
  }

  return (
    <DragSource
      session={session}
      getPayload={origin => ({ item: getPadAt(origin), sourceIndex: null })}
      activation="longPress"
      style={styles.grow}
    >
      <View
        style={styles.grow}
        onLayout={({ nativeEvent }) => {
          sizeRef.current = nativeEvent.layout;
        }}
      >
        {numbersUpTo(ROW_COUNT).map(row => (
          <View key={row} style={styles.row}>
            {pads
              .slice((row - 1) * COLUMN_COUNT, row * COLUMN_COUNT)
              .map(renderTile)}
          </View>
        ))}
      </View>
    </DragSource>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
});
