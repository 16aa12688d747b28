import type { Arrangement, Score } from '../score/Score';
import { beat, tune } from '../score/steps';
import { DRUM_KIT } from './drumKit';

const Gm9 = 'Bb3+D4+F4+A4';
const Am7 = 'A3+C4+E4+G4';
const Bb6 = 'Bb3+D4+F4+G4';
const C6 = 'C4+E4+G4+A4';

const fourOnTheFloor = beat('X... X... X... X...');
const backbeat = beat('.... X... .... X...');
const heldChords = tune(`${Gm9} | ${Am7} | ${Bb6} | ${C6}`);
const stabs = tune(`
  ${Gm9}! . .      ${Gm9} . .      ${Gm9} _ . .       ${Gm9}? . .      . .     . |
  .       . ${Am7} .      . ${Am7} .      . . ${Am7}? .       . ${Am7} _ .     . |
  ${Bb6}! . .      ${Bb6} . .      ${Bb6} _ . .       ${Bb6}? . .      . .     . |
  .       . ${C6}  .      . ${C6}  .      . . ${C6}?  .       . ${C6}! . ${C6} .`);
const bassLine = tune(`
  . . G1!  _ . . G1  G2?  . . G1!  _ . D2? F2 G2 |
  . . A1!  _ . . A1  A2?  . . A1!  _ . .   E2 .  |
  . . Bb1! _ . . Bb1 Bb2? . . Bb1! _ . F2? D2 .  |
  . . C2!  _ . . C2  C3?  . . C2!  _ . G2? F2 D2`);

export const HOUSE_HOOK = tune(`
  D5! . . G4 . . Bb4 . D5 . . F5 . . D5? . | E5! . . A4 . . C5 . E5 . .  . C5? . A4? . |
  F5! . . Bb4 . . D5 . F5 . . G5 . . F5? . | E5! . . C5 . . G4 . A4 . C5 . D5  . .   .`);

// prettier-ignore
const patterns: Arrangement['patterns'] = {
  A01: { bars: 1, lanes: {
    'closed hat': beat('..X. ..X. ..X. ..X-'),
    shaker:       beat('o-x- o-x- o-x- o-xo'),
    'club kick':  fourOnTheFloor,
  } },
  A02: { bars: 2, lanes: {
    'closed hat': beat('o-.. o-.- o-.. o-.o'),
    'open hat':   beat('..x. ..x. ..x. ..x.'),
    rim:          beat('.... ...o .o.. .... | .... ...o .... .o.x'),
    clap:         backbeat,
    'club kick':  fourOnTheFloor,
  } },
  A03: { bars: 4, lanes: {
    crash:        beat('x... .... .... .... | . | . | .'),
    ride:         beat('o.x. o.x. o.x. o.x.'),
    cowbell:      beat('...o ..x. .... .... | ...o ..x. .o.. ....'),
    'closed hat': beat('o-.. o-.- o-.. o-.2'),
    'open hat':   beat('..X. ..X. ..X. ..X.'),
    'low tom':    beat('. | . | . | .... .... ...x .xo.'),
    clap:         backbeat,
    'club kick':  fourOnTheFloor,
  } },
  A04: { bars: 1, lanes: { shaker: beat('o-x- o-x- o-x- o-xo') } },
  A05: { bars: 4, moves: { HPF: [0, 0.3, 0.45, 0.62] }, lanes: {
    snare:        beat('-... -... -... -... | -.-. -.-. o.o. o.o. | o-o- o-o- oooo oooo | xoxo 2222 3344 X...'),
    'club kick':  beat('X... X... X... X... | X... X... X... X... | X... X... X... X... | x.x. x.x. .... ....'),
  } },
  B01: { bars: 1, lanes: {} },
  B02: { bars: 4, lanes: { 'rubber bass': bassLine } },
  B03: { bars: 4, lanes: { 'sub bass': tune('G1 | A1 | Bb1 | C2') } },
  C01: { bars: 4, lanes: { 'organ stab': stabs }, moves: { LPF: [0.42, 0.6, 1] } },
  C02: { bars: 4, lanes: { 'organ stab': stabs } },
  C03: { bars: 4, lanes: { 'organ stab': stabs, 'warm pad': heldChords } },
  C04: { bars: 4, lanes: { 'warm pad': heldChords, choir: tune('D4 | E4 | F4 | G4') },
    moves: { FX: [0.3, 0.7, 0.3] } },
  D01: { bars: 1, lanes: {} },
  D02: { bars: 4, lanes: { marimba: HOUSE_HOOK }, moves: { PAN: [0.5, 0.25, 0.5, 0.75, 0.5] } },
  D03: { bars: 4, lanes: { riser: beat('. | . | X | .') } },
};

/** Deep house in G dorian, with the kick ducking the chords. */
export const HOUSE: Required<Score> = {
  tempo: 124,
  swing: 2,
  key: 7,
  scale: 'dorian',
  pads: {
    A: { ...DRUM_KIT, 10: { sound: 'club kick', volume: 76 } },
    B: {
      10: { sound: 'rubber bass', volume: 68, release: 24, channel: 2 },
      11: { sound: 'sub bass', volume: 58, release: 40 },
    },
    C: {
      10: { sound: 'organ stab', volume: 50, release: 44, channel: 3 },
      11: { sound: 'warm pad', volume: 46, release: 100, channel: 4 },
      12: { sound: 'choir', volume: 56, attack: 64, release: 110 },
    },
    D: {
      7: { sound: 'riser', volume: 64 },
      10: { sound: 'marimba', volume: 64, release: 110 },
    },
  },
  faders: { A: { HPF: 0 }, C: { LPF: 1, FX: 0.3 }, D: { FX: 0.45 } },
  arrangement: {
    // The delay is close to a dotted eighth.
    effect: { type: 'delay', x: 0.724, y: 0.4 },
    sidechain: { source: { group: 'A', pad: 10 }, ducks: ['C'] },
    patterns,
    scenes: [
      [1, 1, 1, 1], // intro
      [2, 2, 2, 1], // groove
      [3, 2, 3, 2], // peak
      [4, 3, 4, 2], // breakdown
      [5, 1, 1, 3], // build
    ],
    song: [1, 2, 2, 3, 3, 4, 4, 5, 3, 3, 2, 1],
  },
};
