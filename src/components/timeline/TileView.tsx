import equal from 'fast-deep-equal';
import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Painter, Shape } from './shapes';
import { getTileAxis } from './tiles';

interface Props {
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

/** A context, so that a new painter renders the tiles but not the animated views around them. */
export const PainterContext = createContext<Painter>(() => []);

const MemoizedPath = memo(Path);

function TileSvg({ shapes, left, top, width, height }: SvgProps): ReactElement {
  return (
    <Svg width={width} height={height} style={[styles.tile, { left, top }]}>
      {shapes.map(
        (shape, index) =>
          shape.d !== '' && <MemoizedPath key={index} fill="none" {...shape} />,
      )}
    </Svg>
  );
}

// An edit changes few tiles, and comparing path data is far cheaper than rendering it.
const MemoizedSvg = memo(TileSvg, equal);

function PaintedTile({
  column,
  row,
  width,
  height,
  scaleX,
  scaleY,
}: Props): ReactElement | null {
  const paint = useContext(PainterContext);
  const x = getTileAxis(scaleX, width, column);
  const y = getTileAxis(scaleY, height, row);
  const shapes = paint({ x, y });
  if (shapes.every(shape => shape.d === '')) {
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

export const TileView = memo(PaintedTile);

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
