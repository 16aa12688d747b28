import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Painter } from './shapes';
import { listTileIndices, type TileRange } from './tiles';
import { PainterContext, TileView } from './TileView';
import { readShiftedAxis, type Viewport } from './useAxis';
import { useLayerRef } from './useLayerRef';
import { useTileRange } from './useTileRange';

interface Props {
  viewport: Viewport;
  /** Must be memoised: every tile is painted again when it changes. With null, no view is mounted. */
  paint: Painter | null;
  /** These translate the layer, in content units, without a render. */
  shiftX?: SharedValue<number>;
  shiftY?: SharedValue<number>;
}

interface GridProps extends Omit<Props, 'paint'> {
  columns: TileRange;
  rows: TileRange;
}

function TileGrid({
  viewport: { x, y },
  shiftX,
  shiftY,
  columns,
  rows,
}: GridProps): ReactElement {
  const viewportLayerRef = useLayerRef();
  const tileLayerRef = useLayerRef();
  const transformStyle = useAnimatedStyle(() => {
    const horizontal = readShiftedAxis(x, shiftX);
    const vertical = readShiftedAxis(y, shiftY);
    return {
      transform: [
        { translateX: -Math.round(horizontal.offset) },
        { translateY: -Math.round(vertical.offset) },
        { scaleX: horizontal.scale / x.initial.scale },
        { scaleY: vertical.scale / y.initial.scale },
      ],
    };
  });
  // React commits this inverse scale together with the tiles, so no frame shows one without the other.
  const tileTransform = [
    { scaleX: x.initial.scale / columns.scale },
    { scaleY: y.initial.scale / rows.scale },
  ];

  return (
    <Animated.View
      ref={viewportLayerRef}
      aria-hidden
      style={[styles.layer, transformStyle]}
    >
      <View
        ref={tileLayerRef}
        style={[styles.layer, { transform: tileTransform }]}
      >
        {listTileIndices(rows).flatMap(row =>
          listTileIndices(columns).map(column => (
            <TileView
              key={`${column}:${row}`}
              column={column}
              row={row}
              width={columns.tileSize}
              height={rows.tileSize}
              scaleX={columns.scale}
              scaleY={rows.scale}
            />
          )),
        )}
      </View>
    </Animated.View>
  );
}

const MemoizedGrid = memo(TileGrid);

function Layer({ paint, ...props }: Props): ReactElement | null {
  const columns = useTileRange(props.viewport.x, props.shiftX);
  const rows = useTileRange(props.viewport.y, props.shiftY);
  return (
    paint && (
      <PainterContext value={paint}>
        <MemoizedGrid {...props} columns={columns} rows={rows} />
      </PainterContext>
    )
  );
}

/** Paints the tiles in view. Scrolling and zooming transform them on the UI thread. */
export const TileLayer = memo(Layer);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
