import { AppError } from '../../types/errors';
import type { Group } from '../../types/ids';
import type { Bars } from '../../types/units';
import { LAST_TICK, MAX_BARS } from '../limits';
import type { Pattern, TimeSignature } from '../project';
import { formatSignature, ticksPerBar } from '../time';

/** A pattern stores its record count in 16 bits. */
export const MAX_EVENT_COUNT = 65535;

/** `MAX_BARS`, or fewer if that many bars of `signature` would pass `LAST_TICK`. */
export function getMaxBars(signature: TimeSignature): Bars {
  return Math.min(
    MAX_BARS,
    Math.floor((LAST_TICK + 1) / ticksPerBar(signature)),
  );
}

export function describeBarLimit(signature: TimeSignature): string {
  return `In ${formatSignature(signature)} the sampler holds up to ${getMaxBars(signature)} bars in a pattern.`;
}

/** Throws `limit` if a unit cannot store `pattern`. */
export function assertPatternFits(
  { bars, events }: Pattern,
  group: Group,
  signature: TimeSignature,
): void {
  if (bars > getMaxBars(signature)) {
    throw new AppError(
      'limit',
      `That would make ${bars} bars. ${describeBarLimit(signature)}`,
    );
  }
  if (events.length > MAX_EVENT_COUNT) {
    throw new AppError(
      'limit',
      `Group ${group} would have more notes and fader moves than a pattern can hold.`,
    );
  }
  if (events.length > 0 && events[events.length - 1].tick > LAST_TICK) {
    throw new AppError(
      'limit',
      `Group ${group} has notes hidden past its end, and the sampler cannot store them any later.`,
    );
  }
}
