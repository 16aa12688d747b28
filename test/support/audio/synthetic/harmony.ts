import type { Random } from '../../../../bench/harness/random';
import type { KeyMode } from '../../../../src/music/processing/analysis';

/** Semitones above the tonic, root first. */
const CHORDS: Record<string, number[]> = {
  I: [0, 4, 7],
  Imaj7: [0, 4, 7, 11],
  ii: [2, 5, 9],
  ii7: [2, 5, 9, 0],
  iii: [4, 7, 11],
  IV: [5, 9, 0],
  V: [7, 11, 2],
  V7: [7, 11, 2, 5],
  vi: [9, 0, 4],
  i: [0, 3, 7],
  i7: [0, 3, 7, 10],
  iidim: [2, 5, 8],
  III: [3, 7, 10],
  iv: [5, 8, 0],
  v: [7, 10, 2],
  VI: [8, 0, 3],
  VII: [10, 2, 5],
};

/** Each starts on the tonic or ends with a cadence to it. */
const PROGRESSIONS = {
  tuning: {
    major: [
      'I IV V I',
      'I V vi IV',
      'I vi ii V7',
      'ii7 V7 Imaj7 Imaj7',
      'I iii IV V',
      'vi IV V I',
      'I IV I V',
    ],
    minor: [
      'i iv V i',
      'i VI III VII',
      'i VII VI V',
      'iidim V7 i i',
      'i7 iv v i7',
      'VI iv V i',
      'i iv i v',
    ],
  },
  heldOut: {
    major: [
      'I vi IV V',
      'I ii V7 I',
      'I IV vi V',
      'IV V I I',
      'I V IV I',
      'I V vi iii IV I IV V',
      'Imaj7 IV ii7 V',
      'vi ii V7 I',
      'I iii vi IV V I',
      'I IV ii V',
    ],
    minor: [
      'i VI iv V',
      'i iidim V7 i',
      'i iv VI v',
      'iv V i i',
      'i VII VI VII',
      'i iv VII III VI iidim V i',
      'i7 III iv v',
      'VI VII i i',
      'i III VII iv V i',
      'i v iv i',
    ],
  },
};

export type Partition = keyof typeof PROGRESSIONS;

/** An anchored progression starts or ends on the tonic chord, and an unanchored one does neither. */
export type Anchoring = 'anchored' | 'unanchored';

function isAnchored(symbols: string[]) {
  return [symbols[0], symbols.at(-1)!].some(symbol => CHORDS[symbol][0] === 0);
}

export function listRotations<Item>(items: Item[]) {
  return items.map((_, start) => [
    ...items.slice(start),
    ...items.slice(0, start),
  ]);
}

/** Every unanchored rotation of `progressions`, as when a loop is cut at another chord. */
function listUnanchoredRotations(progressions: string[]) {
  return progressions
    .map(progression => progression.split(' '))
    .flatMap(listRotations)
    .filter(symbols => !isAnchored(symbols))
    .map(symbols => symbols.join(' '));
}

function listProgressions(
  partition: Partition,
  mode: KeyMode,
  anchoring: Anchoring,
) {
  if (anchoring === 'anchored') {
    return PROGRESSIONS[partition][mode];
  }
  const tuning = listUnanchoredRotations(PROGRESSIONS.tuning[mode]);
  const heldOut = listUnanchoredRotations(PROGRESSIONS.heldOut[mode]).filter(
    progression => !tuning.includes(progression),
  );
  return partition === 'tuning' ? tuning : heldOut;
}

/** Returns each chord's pitch classes, root first. */
export function drawProgression(
  random: Random,
  partition: Partition,
  key: number,
  mode: KeyMode,
  anchoring: Anchoring = 'anchored',
) {
  const symbols = random
    .pick(listProgressions(partition, mode, anchoring))
    .split(' ');
  return symbols.map(symbol =>
    CHORDS[symbol].map(degree => (key + degree) % 12),
  );
}

/** The pitch of `pitchClass` in the octave that starts at `lowestPitch`. */
export function getPitchInOctave(pitchClass: number, lowestPitch: number) {
  return lowestPitch + ((pitchClass - (lowestPitch % 12) + 12) % 12);
}
