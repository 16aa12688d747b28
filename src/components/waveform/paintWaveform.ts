import { getPeakRange, type PeakLevels } from '../../music/peakLevels';
import { convertToPosition, convertToValue } from '../timeline/axis';
import { roundPosition, type Painter } from '../timeline/shapes';

const BAR_PITCH = 2;
const BAR_WIDTH = 1.5;
/** The fraction of the half height that a full-scale sample reaches. */
const AMPLITUDE_FRACTION = 0.86;

/** Draws one bar per `BAR_PITCH` points. The y axis runs from 0 to 1. */
export function createWaveformPainter(
  levels: PeakLevels,
  colour: string,
): Painter {
  return ({ x, y }) => {
    const amplitude = (y.scale / 2) * AMPLITUDE_FRACTION;
    const centerY = convertToPosition(y, 0.5);
    const endPosition = Math.min(
      x.size,
      convertToPosition(x, levels.frameCount),
    );
    let path = '';
    for (let position = 0; position < endPosition; position += BAR_PITCH) {
      const { low, high } = getPeakRange(
        levels,
        convertToValue(x, position),
        convertToValue(x, position + BAR_PITCH),
      );
      const top = roundPosition(centerY - high * amplitude - 0.5);
      const length = roundPosition((high - low) * amplitude + 1);
      path += `M${position + BAR_PITCH / 2} ${top}v${length}`;
    }
    return [{ d: path, stroke: colour, strokeWidth: BAR_WIDTH }];
  };
}
