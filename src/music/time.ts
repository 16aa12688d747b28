import type { Bpm, Milliseconds, Seconds, Ticks } from '../types/units';
import { clampTempo } from './limits';
import type { TimeSignature } from './project';

export const TICKS_PER_QUARTER: Ticks = 96;
/** A step is a sixteenth note. */
export const TICKS_PER_STEP: Ticks = 24;
export const FOUR_FOUR: TimeSignature = { numerator: 4, denominator: 4 };

export function ticksPerBeat({ denominator }: TimeSignature): Ticks {
  return (TICKS_PER_QUARTER * 4) / denominator;
}

export function ticksPerBar(signature: TimeSignature): Ticks {
  return signature.numerator * ticksPerBeat(signature);
}

export function ticksToSeconds(ticks: Ticks, tempo: Bpm): Seconds {
  return (ticks * 60) / (tempo * TICKS_PER_QUARTER);
}

export function secondsToTicks(seconds: Seconds, tempo: Bpm): Ticks {
  return (seconds * tempo * TICKS_PER_QUARTER) / 60;
}

export function getTickDuration(tempo: Bpm): Milliseconds {
  return ticksToSeconds(1, clampTempo(tempo)) * 1000;
}

export function formatSignature({
  numerator,
  denominator,
}: TimeSignature): string {
  return `${numerator}/${denominator}`;
}
