import { MAX_FADER_LEVEL } from '../../../../music/faders';
import { clamp } from '../../../../music/limits';

/** Space above and below the range, so that a finger can reach both extremes. */
const MARGIN = 8;

/** The y axis counts fader levels from the top down. */
export const LEVEL_AXIS_LENGTH = MAX_FADER_LEVEL + 2 * MARGIN;

export function convertLevelToY(level: number): number {
  return MARGIN + MAX_FADER_LEVEL - level;
}

export function convertYToLevel(y: number): number {
  return clamp(Math.round(MARGIN + MAX_FADER_LEVEL - y), 0, MAX_FADER_LEVEL);
}
