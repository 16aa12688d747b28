import type { MidiPitch } from '../../types/units';
import { FADER_PARAMETERS } from '../faders';
import { MAX_PITCH } from '../limits';
import { PAD_NUMBERS } from '../pads';
import type { FaderPoint, Note, Pattern } from '../project';

/** `lowest` exceeds `highest` when there are no notes. */
export interface PitchRange {
  lowest: MidiPitch;
  highest: MidiPitch;
}

/** A pattern's events in tick order, grouped by `pad - 1` and by fader parameter. */
interface PatternIndex {
  notesByPad: readonly (readonly Note[])[];
  pitchRangesByPad: readonly PitchRange[];
  pointsByParameter: readonly (readonly FaderPoint[])[];
}

// Patterns are immutable, so an index stays valid for as long as its pattern is referenced.
const indexCache = new WeakMap<Pattern, PatternIndex>();

export function getPitchRange(notes: readonly Note[]): PitchRange {
  const range = { lowest: MAX_PITCH, highest: 0 };
  for (const { pitch } of notes) {
    range.lowest = Math.min(range.lowest, pitch);
    range.highest = Math.max(range.highest, pitch);
  }
  return range;
}

export function indexPattern(pattern: Pattern): PatternIndex {
  const cached = indexCache.get(pattern);
  if (cached) {
    return cached;
  }
  const notesByPad = PAD_NUMBERS.map((): Note[] => []);
  const pointsByParameter = FADER_PARAMETERS.map((): FaderPoint[] => []);
  for (const event of pattern.events) {
    if (event.kind === 'note') {
      notesByPad[event.pad - 1].push(event);
    } else if (event.kind === 'fader') {
      pointsByParameter[event.parameter].push(event);
    }
  }
  const index = {
    notesByPad,
    pitchRangesByPad: notesByPad.map(getPitchRange),
    pointsByParameter,
  };
  indexCache.set(pattern, index);
  return index;
}
