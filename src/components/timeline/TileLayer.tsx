import equal from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Painter, Shape } from './shapes';
import { getTileAxis, listTileIndices } from './tiles';
import type { Viewport } from './useAxis';
import { useLayerRef } from './useLayerRef';
import { useTileRange } from './useTileRange';

interface Props {
  viewport: Viewport;
  /** Must be memoised: every tile is painted again when it changes. */
  paint: Painter;
  /** These translate the layer, in content units, without painting it again. */
  shiftX?: number;
  shiftY?: number;
}

interface TileProps {
  paint: Painter;
  column: number;
  row: number;
  width: number;
  height: number;
  scaleX: number;
  scaleY: number;
}

interface SvgProps {
  shapes: Shape[];
  left: number;
  top: number;
  width: number;
  height: number;
}

function TileSvg({ shapes, left, top, width, height }: SvgProps): ReactElement {
  return (
    <Svg width={width} height={height} style={[styles.tile, { left, top }]}>
      {shapes.map((shape, index) => (
        <Path key={index} fill="none" {...shape} />
      ))}
    </Svg>
  );
}

// An edit changes few tiles, and comparing path data is far cheaper than rendering it.
const MemoizedSvg = memo(TileSvg, equal);

function TileView({
  paint,
  column,
  row,
  width,
  height,
  scaleX,
  scaleY,
}: TileProps): ReactElement | null {
  const x = getTileAxis(scaleX, width, column);
  const y = getTileAxis(scaleY, height, row);
  const shapes = paint({ x, y }).filter(shape => shape.d !== '');
  if (shapes.length === 0) {
    return null;
  }
  return (
    <MemoizedSvg
      shapes={shapes}
      left={x.offset}
      top={y.offset}
      width={width}
      height={height}
    />
  );
}

const MemoizedTile = memo(TileView);

function Layer({
  viewport: { x, y },
  paint,
  shiftX = 0,
  shiftY = 0,
}: Props): ReactElement {
  const viewportLayerRef = useLayerRef();
  const tileLayerRef = useLayerRef();
  const columns = useTileRange(x, shiftX);
  const rows = useTileRange(y, shiftY);
  const scaleX = columns.scale;
  const scaleY = rows.scale;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -Math.round(x.offset.get()) },
      { translateY: -Math.round(y.offset.get()) },
      { scaleX: x.scale.get() / x.initial.scale },
      { scaleY: y.scale.get() / y.initial.scale },
    ],
  }));
  // React commits this inverse scale together with the tiles, so no frame shows one without the other.
  const tileTransform = [
    { scaleX: x.initial.scale / scaleX },
    { scaleY: y.initial.scale / scaleY },
    { translateX: Math.round(shiftX * scaleX) },
    { translateY: Math.round(shiftY * scaleY) },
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
            <MemoizedTile
              key={`${column}:${row}`}
              paint={paint}
              column={column}
              row={row}
              width={columns.tileSize}
              height={rows.tileSize}
              scaleX={scaleX}
              scaleY={scaleY}
            />
          )),
        )}
      </View>
    </Animated.View>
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
  tile: { position: 'absolute' },
});
