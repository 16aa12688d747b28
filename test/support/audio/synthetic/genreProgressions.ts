import type { Random } from '../../../../bench/harness/random';
import type { KeyMode } from '../../../../src/music/processing/analysis';
import { listRotations, type Anchoring, type Partition } from './harmony';

const NOTE_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');

/** Semitones above the root, by chord suffix. */
const INTERVALS: Record<string, number[]> = {
  '': [0, 4, 7],
  '6': [0, 4, 7, 9],
  '7': [0, 4, 7, 10],
  '7b9': [0, 4, 7, 10, 1],
  '9': [0, 4, 7, 10, 2],
  '13': [0, 4, 10, 2, 9],
  add9: [0, 4, 7, 2],
  maj7: [0, 4, 7, 11],
  maj9: [0, 4, 7, 11, 2],
  sus4: [0, 5, 7],
  m: [0, 3, 7],
  m6: [0, 3, 7, 9],
  m7: [0, 3, 7, 10],
  m9: [0, 3, 7, 10, 2],
  m7b5: [0, 3, 6, 10],
  dim7: [0, 3, 6, 9],
};

/** In C major and C minor. */
const TUNING_PROGRESSIONS: Record<KeyMode, string[]> = {
  major: [
    // Pop
    'C G/B Am F',
    'C C/E F G',
    'Fadd9 C/E Gsus4 G',
    'C Em7 Fmaj7 G7',
    'C Bb F/A C',
    'C E7 Am F',
    'C G/B Am Am/G F C/E Dm7 G7',
    // Soul
    'Cmaj7 Am7 Dm7 F/G',
    'Fmaj7 Em7 Dm7 Cmaj7',
    'C C7/E F Fm6',
    'Cmaj7 Dm7 Em7 Dm7',
    'C6 Am7 F6 G9',
    // Jazz
    'Dm9 G13 Cmaj9 A7',
    'Cmaj7 A7 Dm7 G7',
    'Em7 A7 Dm7 G7 C6 C6',
    'Cmaj7 Dbdim7 Dm7 G7',
    'Fmaj7 Bb7 Cmaj7 Cmaj7',
    // Hip-hop
    'Cmaj9 Fmaj9 Cmaj9 Fmaj9',
    'Fmaj7 G7 Em7 Am7 Dm7 G7 Cmaj7 C7',
    'Dm9 Dm9 Cmaj9 Cmaj9',
  ],
  minor: [
    // Pop
    'Cm Ab Eb Bb/D',
    'Cm Cm/Bb Abmaj7 G7',
    'Ab Bb Cm Gm/Bb',
    'Cm Eb/Bb Ab Fm',
    'Fm Cm/Eb Gsus4 G',
    'Cm G/B Eb/Bb F/A Ab Cm/G Fm7 G7',
    // Soul
    'Cm7 Fm7 Cm7 Gm7',
    'Cm7 F9 Cm7 F9',
    'Fm7 Gm7 Cm9 Cm9',
    'Abmaj7 G7 Cm7 Eb7',
    'Cm9 Abmaj7 Fm9 G7b9',
    // Jazz
    'Dm7b5 G7b9 Cm6 Cm6',
    'Cm7 Am7b5 Dm7b5 G7',
    'Cm7 Cm7 Fm7 Fm7 Dm7b5 G7 Cm7 Cm7',
    'Ab7 G7 Cm7 Cm7',
    // Hip-hop
    'Cm Cm Ab G',
    'Cm Db Cm Db',
    'Cm9 Gm7 Cm9 Gm7',
    'Cm Ab/C Fm/C G/B',
    'Abmaj7 Gm7 Cm7 Cm7',
  ],
};

/** In C major and C minor. Choose no constant on these. */
const HELD_OUT_PROGRESSIONS: Record<KeyMode, string[]> = {
  major: [
    // Pop
    'C Am7 Em7 Fadd9',
    'Cadd9 G Dm7 F',
    'C D/C F/C C',
    'F Am7 G C/E',
    'C Ab Bb C',
    'C G/B F/A Fm/Ab',
    // Soul
    'Cmaj7 Cmaj7 Gm7 C7 Fmaj7 Fmaj7 Dm7 G7',
    'Cmaj9 Bbmaj9 Cmaj9 Bbmaj9',
    'C7 F9 C7 F9',
    'C6 Dm7 C/E F6',
    'Dm7 Em7 Fmaj7 F/G Cadd9 Cadd9',
    'C E7 Fmaj7 Fm',
    // Jazz
    'C6 Ebdim7 Dm7 G13',
    'Cmaj7 Cmaj7 D9 D9 Dm7 G7',
    'Cmaj7 Eb7 Abmaj7 Db7',
    'Fmaj7 Gbdim7 C/G A7 D7 G7 C6 C6',
    'Dm7 Db7 Cmaj9 Cmaj9',
    'Cmaj7 Bm7b5 E7 Am7 D7 G7',
    // Hip-hop
    'Cmaj7 Em7 Cmaj7 Em7',
    'Cmaj9 Am9 Fmaj9 Fm9',
    'Fmaj9 Em7 Ebmaj7 Cmaj7',
    'Cmaj7 Fmaj7 Em7 Am9',
    'C C Gm7 F',
    'Am7 G6 Fmaj7 Cmaj7',
  ],
  minor: [
    // Pop
    'Cm Bb Fm Ab',
    'Cm Eb Bb F',
    'Cm Gm/Bb Ab Eb/G',
    'Abadd9 Fm7 Bb Cm',
    'Cm Fm/Ab Bb G/B',
    'Cm Eb F Ab',
    // Soul
    'Cm7 Dm7 Ebmaj7 Dm7',
    'Cm9 Fm9 Cm9 Fm9',
    'Cm7 Cm7 Bbm7 Eb9 Abmaj7 G7',
    'Cm7 Gm7 F7 Cm7',
    'Fm9 Bb13 Cm9 Cm9',
    'Cm9 F13 Abmaj7 G7',
    // Jazz
    'Cm6 Eb7 D7 G7b9',
    'Fm7 Bb7 Ebmaj7 G7b9 Cm6 Cm6',
    'Dm7b5 Db7 Cm9 Cm9',
    'Cm7 C7b9 Fm7 G7',
    'Cm6 Ddim7 Cm/Eb G7',
    'Cm7 Ebmaj7 Abmaj7 Dbmaj7',
    // Hip-hop
    'Cm Cm Abmaj7 Abmaj7',
    'Cm9 Bbm9 Cm9 Bbm9',
    'Cm G7/B Cm G7/D',
    'Cm7 Abmaj9 Fm9 Gm7',
    'Cm Ab Db G',
    'Fm9 Ebmaj7 Cm9 Cm9',
  ],
};

const PROGRESSIONS = {
  tuning: TUNING_PROGRESSIONS,
  heldOut: HELD_OUT_PROGRESSIONS,
};

/** Pitch classes. `tones` starts with the root. */
export interface Chord {
  tones: number[];
  bass: number;
}

function parseChord(symbol: string, key: number): Chord {
  const [, rootName, suffix, bassName = rootName] = symbol.match(
    /^([A-G]b?)(\w*)(?:\/(\w+))?$/,
  )!;
  const root = key + NOTE_NAMES.indexOf(rootName);
  return {
    tones: INTERVALS[suffix].map(interval => (root + interval) % 12),
    bass: (key + NOTE_NAMES.indexOf(bassName)) % 12,
  };
}

/** An anchored progression is played as listed, and an unanchored one is any rotation that is not anchored. */
export function drawGenreProgression(
  random: Random,
  partition: Partition,
  key: number,
  mode: KeyMode,
  anchoring: Anchoring,
) {
  const isAnchored = (chords: Chord[]) =>
    [chords[0], chords.at(-1)!].some(({ tones }) => tones[0] === key);
  const progressions = PROGRESSIONS[partition][mode].map(progression =>
    progression.split(' ').map(symbol => parseChord(symbol, key)),
  );
  return random.pick(
    anchoring === 'anchored'
      ? progressions.filter(isAnchored)
      : progressions
          .flatMap(listRotations)
          .filter(chords => !isAnchored(chords)),
  );
}
