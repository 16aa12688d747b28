import { sortDistinct } from '../../types/numbers';
import type { MidiPitch } from '../../types/units';
import { isWhiteKey, KEY_NAMES } from '../scales';
import { getPitchClass, OCTAVE, type Intervals } from './chords';

const ROOT_NAMES = 'C C# D E♭ E F F# G A♭ A B♭ B'.split(' ');
const LETTERS = 'CDEFGAB';
/** Letter names spanned by each interval within an octave. */
const LETTER_STEPS = [0, 1, 1, 2, 2, 3, 4, 4, 5, 5, 6, 6];

/** Scale degrees by interval, up to two octaves. */
const DEGREE_NAMES =
  'root ♭2 2 ♭3 3 4 ♭5 5 ♭6 6 ♭7 7 8 ♭9 9 #9 10 11 #11 12 ♭13 13 ♭14 14 15'.split(
    ' ',
  );

/** Chord qualities by their pitch classes above the root. */
const QUALITIES: Record<string, string | undefined> = {
  '0 7': '5',
  '0 4 7': 'maj',
  '0 4 7 9': '6',
  '0 4 7 10': '7',
  '0 4 7 11': 'maj 7',
  '0 2 4 7': 'add 9',
  '0 2 4 7 9': '6/9',
  '0 2 4 7 10': '9',
  '0 2 4 7 11': 'maj 9',
  '0 3 7': 'min',
  '0 3 7 9': 'min 6',
  '0 3 7 10': 'min 7',
  '0 3 7 11': 'min maj 7',
  '0 2 3 7': 'min add 9',
  '0 2 3 7 10': 'min 9',
  '0 2 3 5 7 10': 'min 11',
  '0 2 7': 'sus 2',
  '0 5 7': 'sus',
  '0 5 7 9': '6 sus',
  '0 5 7 10': '7 sus',
  '0 2 5 7': 'sus add 9',
  '0 3 6': 'dim',
  '0 3 6 9': 'dim 7',
  '0 3 6 10': 'min 7♭5',
  '0 2 3 6': 'dim add 9',
  '0 4 8': 'aug',
};

/** An interval below the root or beyond two octaves is named by its pitch class. */
export function formatDegree(interval: number): string {
  return DEGREE_NAMES[interval] ?? DEGREE_NAMES[getPitchClass(interval)];
}

/** Such as "C min 7". A single note is named by its letter alone. */
export function formatChordName(root: MidiPitch, intervals: Intervals): string {
  const rootName = ROOT_NAMES[root % OCTAVE];
  const pitchClasses = sortDistinct(intervals.map(getPitchClass)).join(' ');
  return pitchClasses === '0'
    ? rootName
    : `${rootName} ${QUALITIES[pitchClasses] ?? 'custom'}`;
}

function spellPitchClass(root: MidiPitch, pitch: MidiPitch): string {
  const sharpName = KEY_NAMES[pitch % OCTAVE];
  const rootIndex = LETTERS.indexOf(ROOT_NAMES[root % OCTAVE][0]);
  const letterIndex = rootIndex + LETTER_STEPS[getPitchClass(pitch - root)];
  if (
    isWhiteKey(pitch) ||
    sharpName[0] === LETTERS[letterIndex % LETTERS.length]
  ) {
    return sharpName;
  }
  return `${KEY_NAMES[(pitch + 1) % OCTAVE]}♭`;
}

/** Such as "C4 E♭4 G4". Each black key is spelled by its interval above `root`. */
export function formatChordNotes(
  root: MidiPitch,
  pitches: readonly MidiPitch[],
): string {
  return pitches
    .map(
      pitch =>
        `${spellPitchClass(root, pitch)}${Math.floor(pitch / OCTAVE) - 1}`,
    )
    .join(' ');
}
