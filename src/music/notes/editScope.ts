import type { PatternId } from '../../types/ids';
import type { Ticks } from '../../types/units';
import { LAST_TICK } from '../limits';
import type { Pattern, TimeSignature } from '../project';
import { TICKS_PER_STEP, ticksPerBar, ticksPerBeat } from '../time';

/** A pattern, and the time signature of the scene in which it is edited. */
export interface EditScope {
  patternId: PatternId;
  signature: TimeSignature;
}

/** The first tick at which an event would be silent or could not be stored. */
export function getEndTick(pattern: Pattern, signature: TimeSignature): Ticks {
  return Math.min(pattern.bars * ticksPerBar(signature), LAST_TICK + 1);
}

/** Bar, beat and sixteenth, such as "2.3.1", with "+5" for ticks past the sixteenth. */
export function formatTickPosition(
  tick: Ticks,
  signature: TimeSignature,
): string {
  const tickInBar = tick % ticksPerBar(signature);
  const tickInBeat = tickInBar % ticksPerBeat(signature);
  const bar = Math.floor(tick / ticksPerBar(signature)) + 1;
  const beat = Math.floor(tickInBar / ticksPerBeat(signature)) + 1;
  const step = Math.floor(tickInBeat / TICKS_PER_STEP) + 1;
  const remainder = tickInBeat % TICKS_PER_STEP;
  return `${bar}.${beat}.${step}${remainder > 0 ? `+${remainder}` : ''}`;
}

/** Such as "bar 2" or "bars 1 to 4". Both ticks are inclusive. */
export function formatBarRange(
  firstTick: Ticks,
  lastTick: Ticks,
  signature: TimeSignature,
): string {
  const firstBar = Math.floor(firstTick / ticksPerBar(signature)) + 1;
  const lastBar = Math.floor(lastTick / ticksPerBar(signature)) + 1;
  return firstBar === lastBar
    ? `bar ${firstBar}`
    : `bars ${firstBar} to ${lastBar}`;
}
