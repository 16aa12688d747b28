import { played } from '../score/feel';
import type { Arrangement, Score } from '../score/Score';
import { beat, tune } from '../score/steps';
import { DRUM_KIT } from './drumKit';

const Am9 = 'C4+E4+G4+B4';
const Dm9 = 'F3+C4+E4+A4';
const Fmaj9 = 'A3+C4+E4+G4';
const Em7 = 'G3+B3+D4+E4';
const G6 = 'B3+D4+E4+G4';
const Cmaj9 = 'E3+B3+D4+G4';

const verseChords = played(
  tune(`
  ${Am9}   _ _ _ _ ${Am9}?   _ . |
  ${Dm9}   _ _ _ _ _         _ . |
  ${Fmaj9} _ _ _ _ ${Fmaj9}? _ . |
  ${Em7}   _ _ _ _ ${G6}     _ _`),
);
const bridgeChords = tune(`${Fmaj9} | ${G6} | ${Cmaj9} | ${Dm9} ${Em7}`);
const dust = beat('x');

// prettier-ignore
const patterns: Arrangement['patterns'] = {
  A01: { bars: 2, lanes: {
    'closed hat': beat('x.o. x.o. x.o- x.o. | x.o. x.o- x.o. x...'),
    'open hat':   beat('.... .... .... .... | .... .... .... ..o.'),
    snare:        beat('.... X... .... X... | .... X... .-.. X...'),
    'dusty kick': beat('X... ...o ..X. .... | X.x. .... ..X. ....'),
  } },
  A02: { bars: 4, lanes: {
    crash:        beat('o... .... .... .... | . | . | .'),
    shaker:       played(beat('..o- ..o- ..o- ..oo')),
    'closed hat': beat('x.o. x.o- x.o. x.2. | x.o. x.o. x... x.o- | x.o. x.o- x.o. x.3. | x.o. x.o. x.4. ....'),
    'open hat':   beat('.... .... .... .... | .... .... ..o. .... | . | .'),
    'high tom':   beat('. | . | . | .... .... .... .xo.'),
    'low tom':    beat('. | . | . | .... .... .... ...x'),
    clap:         beat('.... .... .... o...'),
    snare:        beat('.... X... .... X... | .... X..- .... X..-'),
    'dusty kick': beat('X... ...o ..X. .... | X.x. .... .oX. ....'),
  } },
  A03: { bars: 2, lanes: {
    ride:         played(beat('x... o..- x... o..-')),
    rim:          beat('.... x... .... x... | .... x... ...o ..x.'),
    'dusty kick': beat('x... .... ..o. ....'),
  } },
  A04: { bars: 1, lanes: {} },
  B01: { bars: 4, lanes: {
    'finger bass': tune(`
      A1! _ _  _ _ _ . A1? . . E2 _ _ . G2? _ |
      D2! _ D2 _ _ _ _ .   . . A1 _ _ . E2? _ |
      F2! _ _  _ _ _ . F2? . . C2 _ _ . F2? _ |
      E2! _ E2 _ _ _ _ .   . . G1 _ _ _ B1  _`),
  } },
  B02: { bars: 4, lanes: {
    'sub bass': tune('F1 _ _ C2? | G1 _ _ D2? | C2 _ _ G1? | D2 E2'),
  } },
  B03: { bars: 1, lanes: {} },
  C01: { bars: 4, lanes: { 'tine piano': verseChords } },
  C02: { bars: 4, lanes: { 'tine piano': played(bridgeChords), 'warm pad': bridgeChords },
    moves: { FX: [0.35, 0.5, 0.75, 0.35] } },
  C03: { bars: 4, lanes: { 'tine piano': verseChords }, moves: { LPF: [0.42, 0.55, 0.85] } },
  C04: { bars: 4, lanes: { 'tine piano': verseChords }, moves: { LVL: [1, 0.9, 0.7, 0.2] } },
  D01: { bars: 1, lanes: { 'vinyl dust': dust } },
  D02: { bars: 4, lanes: {
    'vinyl dust': dust,
    kalimba: played(tune(`
      .   E5 G5 A5! _ G5 E5 _   | . D5 E5 F5 E5! _ C5 D5? |
      E5! _  C5 A4  _ .  C5 D5? | B4 _ _  G4 _   . A4 B4?`)),
  } },
  D03: { bars: 4, lanes: {
    'vinyl dust': dust,
    'wind chimes': beat('x | . | . | .'),
    flute: played(tune('. . A4 C5 E5! _ _ _ | D5 _ _ _ . B4 D5 E5 | G5! _ _ E5 _ _ D5 _ | C5 _ A4 _ B4 _ _ .')),
  } },
};

/** Lo-fi hip hop in A minor. Its first drum pattern needs nothing that plain MIDI lacks. */
export const LO_FI: Score = {
  tempo: 93.5,
  swing: 4,
  key: 9,
  scale: 'minor',
  pads: {
    A: DRUM_KIT,
    B: {
      10: { sound: 'finger bass', volume: 64, release: 30, channel: 2 },
      11: { sound: 'sub bass', volume: 60, release: 40 },
    },
    C: {
      10: { sound: 'tine piano', volume: 51, release: 64, channel: 3 },
      11: { sound: 'warm pad', volume: 40, attack: 70, release: 120 },
    },
    D: {
      7: { sound: 'vinyl dust', volume: 44 },
      8: { sound: 'wind chimes', volume: 42 },
      10: { sound: 'kalimba', volume: 62, release: 128, pan: 3 },
      11: { sound: 'flute', volume: 48, release: 56, pan: -3 },
    },
  },
  faders: { C: { LPF: 0.85, FX: 0.35 }, D: { FX: 0.45 } },
  arrangement: {
    effect: { type: 'reverb', x: 0.5, y: 0.35 },
    patterns,
    scenes: [
      [1, 1, 1, 1], // verse
      [2, 1, 1, 2], // hook
      [3, 2, 2, 3], // bridge
      [4, 3, 3, 1], // intro
      [3, 3, 4, 2], // outro
    ],
    song: [4, 1, 1, 2, 2, 3, 1, 2, 5],
  },
};
