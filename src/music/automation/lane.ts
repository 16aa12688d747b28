import type { Ticks } from '../../types/units';
import { getRestingValue } from '../faders';
import { indexPattern } from '../notes/patternIndex';
import { indexAtTick } from '../patterns';
import type { Fader, FaderParameter, FaderPoint, Pattern } from '../project';

/** One parameter's automation in one pattern. */
export interface Lane {
  parameter: FaderParameter;
  /** In tick order, including any silent points past the pattern's end. */
  points: readonly FaderPoint[];
  restingValue: number;
}

export function getLane(
  pattern: Pattern,
  fader: Fader,
  parameter: FaderParameter,
): Lane {
  return {
    parameter,
    points: indexPattern(pattern).pointsByParameter[parameter],
    restingValue: getRestingValue(fader, parameter),
  };
}

/** The value of the last point at or before `tick`, or the resting value if there is none. */
export function getLaneValue(lane: Lane, tick: Ticks): number {
  const index = indexAtTick(lane.points, Math.floor(tick) + 1) - 1;
  return index < 0 ? lane.restingValue : lane.points[index].value;
}
