import { count } from '../../text/quantities';
import { sortDistinct } from '../../types/numbers';
import type { Ticks } from '../../types/units';
import { clamp, LAST_TICK, MAX_PITCH, MAX_VELOCITY } from '../limits';
import type { Note } from '../project';
import { pitchName } from '../scales';
import { TICKS_PER_STEP } from '../time';
import { buildRatchet, getHitSpacing, MAX_RATCHET } from './ratchets';
import type { StepCell, StepValues } from './StepMatrix';

export type StepField = keyof StepValues;

interface Range {
  min: number;
  max: number;
}

/** The offsets at which `findNearestStep` still gives the same step. */
export const SINGLE_HIT_OFFSETS: Range = {
  min: 1 - TICKS_PER_STEP / 2,
  max: TICKS_PER_STEP / 2,
};

/** The range of `current` in which all of `values`, shifted along with it, stay within `limits`. */
function getShiftRange(
  current: number,
  values: number[],
  limits: Range,
): Range {
  return {
    min: current + Math.min(0, limits.min - Math.min(...values)),
    max: current + Math.max(0, limits.max - Math.max(...values)),
  };
}

function getOffsetRange(cell: StepCell): Range {
  const stepTick = cell.step * TICKS_PER_STEP;
  const offsets = cell.voices.map(([firstHit]) => firstHit.tick - stepTick);
  const { min, max } =
    cell.ratchet > 1
      ? { min: 0, max: getHitSpacing(cell.ratchet) - 1 }
      : SINGLE_HIT_OFFSETS;
  return getShiftRange(cell.offset, offsets, {
    min: cell.step === 0 ? 0 : min,
    max,
  });
}

/** The values of `field` that keep every note of `cell` valid and on its step. */
export function getFieldRange(cell: StepCell, field: StepField): Range {
  switch (field) {
    case 'velocity':
      return { min: 1, max: MAX_VELOCITY };
    case 'pitch': {
      const pitches = cell.voices.map(([firstHit]) => firstHit.pitch);
      return getShiftRange(cell.pitch, pitches, { min: 0, max: MAX_PITCH });
    }
    case 'length':
      return {
        min: 1,
        max: cell.ratchet > 1 ? getHitSpacing(cell.ratchet) : LAST_TICK,
      };
    case 'ratchet':
      return { min: 1, max: MAX_RATCHET };
    case 'offset':
      return getOffsetRange(cell);
  }
}

/** One note for each pitch, because two ratchets of one pitch would overlap. */
function getDistinctFirstHits(cell: StepCell): Note[] {
  const firstHits = cell.voices.map(([firstHit]) => firstHit);
  return firstHits.filter(
    note => note === firstHits.find(({ pitch }) => pitch === note.pitch),
  );
}

/** The notes of `cell` with `field` set to `value`, which must be in range. A chord keeps its intervals, dynamics and spread. */
export function setStepField(
  cell: StepCell,
  field: StepField,
  value: number,
): Note[] {
  const delta = value - cell[field];
  const notes = cell.voices.flat();
  switch (field) {
    case 'velocity':
      return notes.map(note => ({
        ...note,
        velocity: clamp(note.velocity + delta, 1, MAX_VELOCITY),
      }));
    case 'pitch':
      return notes.map(note => ({ ...note, pitch: note.pitch + delta }));
    case 'length':
      return notes.map(note => ({ ...note, length: value }));
    case 'ratchet':
      return getDistinctFirstHits(cell).flatMap(note =>
        buildRatchet(note, cell.step, value),
      );
    case 'offset':
      return notes.map(note => ({ ...note, tick: note.tick + delta }));
  }
}

function formatOffset(offset: Ticks): string {
  if (offset === 0) {
    return 'on the grid';
  }
  return `${count(Math.abs(offset), 'tick')} ${offset < 0 ? 'early' : 'late'}`;
}

export const FIELD_FORMATTERS: Record<StepField, (value: number) => string> = {
  velocity: String,
  pitch: pitchName,
  length: length => count(Number((length / TICKS_PER_STEP).toFixed(2)), 'step'),
  ratchet: hitCount => count(hitCount, 'hit'),
  offset: formatOffset,
};

/** From an eighth of a step to four bars of 4/4. */
export const COMMON_LENGTHS: readonly Ticks[] = [
  3, 6, 8, 12, 18, 24, 36, 48, 72, 96, 120, 144, 168, 192, 240, 288, 384, 576,
  768, 1536,
];

/** The common lengths that are valid for `cell`, and its current one, in ascending order. */
export function listLengthChoices(cell: StepCell): Ticks[] {
  const { max } = getFieldRange(cell, 'length');
  const lengths = COMMON_LENGTHS.filter(length => length <= max);
  return sortDistinct([...lengths, cell.length]);
}
