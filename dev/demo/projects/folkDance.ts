import { played } from '../score/feel';
import type { Arrangement, Meter, Score } from '../score/Score';
import { beat, tune } from '../score/steps';
import { DRUM_KIT } from './drumKit';

type Harp = 'harp' | 'concert harp';

const SEVEN: Meter = [7, 8];
const WALTZ: Meter = [3, 4];

const danceFigure = played(
  tune(`
  D3! A3 D4 A3? F#4! D4 A3? | C3! G3 C4 G3? E4!  C4 G3? |
  G3! B3 D4 B3? G4!  D4 B3? | D3! A3 E4 A3? F#4! E4 D4?`),
);
const waltzFigure = played(
  tune(`
  E3! B3 E4 G4 E4? B3? | C3! G3 C4 E4 C4? G3? | G3! B3 D4 G4 D4? B3? | A3! C4 E4 A4 E4? C4?`),
);

// The sevens are counted 2 + 2 + 3.
// prettier-ignore
function patternsFor(harp: Harp): Arrangement['patterns'] {
  return {
    A01: { bars: 2, meter: SEVEN, lanes: {
      shaker:       beat('x.o. x.o. x.o.o-'),
      rim:          beat('.... x... ..o.o. | .... x... x...2.'),
      'low tom':    beat('x... .... o.....'),
    } },
    A02: { bars: 4, meter: SEVEN, lanes: {
      crash:        beat('o... .... ...... | . | . | .'),
      'closed hat': beat('x.o. x.o- x.o... | x.o. x.o- x.o.3.'),
      'open hat':   beat('.... .... ....o. | .'),
      'high tom':   beat('. | . | . | .... .... xo2...'),
      'low tom':    beat('. | . | . | .... .... ...oXo'),
      snare:        beat('.... X... ..-.x. | .... X..- ..x... | .... X... ..-.x. | .... X... ......'),
      'dusty kick': beat('X... .... X..... | X..o .... X.....'),
    } },
    A03: { bars: 2, meter: WALTZ, lanes: {
      ride:         played(beat('x... o.-. o...')),
      rim:          beat('.... o... o... | .... .... x...'),
      'dusty kick': beat('x... .... ....'),
    } },
    A04: { bars: 1, meter: WALTZ, lanes: {} },
    B01: { bars: 4, meter: SEVEN, lanes: { 'finger bass': tune('D2 | C2 | G1 | D2') } },
    B02: { bars: 4, meter: SEVEN, lanes: {
      'finger bass': tune('D2! _ . D2? A2 _ D2 | C2! _ . C2? G2 _ C2 | G1! _ . G1? D2 _ B1 | D2! _ . A1? D2 C2 A1'),
    } },
    B03: { bars: 4, meter: WALTZ, lanes: { 'finger bass': tune('E2 _ B1? | C2 | G1 _ D2? | A1') } },
    B04: { bars: 2, meter: WALTZ, lanes: { 'finger bass': tune('D2 | _') } },
    C01: { bars: 4, meter: SEVEN, lanes: { [harp]: danceFigure } },
    C02: { bars: 4, meter: WALTZ, moves: { FX: [0.4, 0.7, 0.4] }, lanes: {
      [harp]: waltzFigure,
      choir: tune('B3+G4 | C4+G4 | B3+D4 | C4+E4'),
    } },
    C03: { bars: 2, meter: WALTZ, moves: { LPF: [1, 0.8, 0.5] }, lanes: {
      [harp]: played(tune('D3! A3 D4 F#4 A4 D5 | D3+A3+F#4+D5')),
      choir: tune('A3+F#4 | _'),
    } },
    D01: { bars: 4, meter: SEVEN, lanes: { 'wind chimes': beat('x | . | . | .') } },
    D02: { bars: 8, meter: SEVEN, lanes: {
      flute: played(tune(`
        D5! _ A4 D5 F#5 _ E5 | E5! _ C5 E5 G5 _   E5 | D5! _  B4 D5 G5 F#5 E5 | F#5! _ E5 _  D5 _ . |
        A5! _ F#5 A5 A5 G5 F#5 | G5! _ E5 G5 G5 F#5 E5 | D5! E5 D5 B4 G4 A4  B4 | A4!  _ C5 E5 D5 _ .`)),
    } },
    D03: { bars: 4, meter: SEVEN, moves: { PAN: [0.3, 0.7, 0.3] }, lanes: {
      marimba: tune(`
        D5! . A4 A4? F#4 . A4 . D5 . E5 . F#5 . | E5! . G4 G4? E4 . G4 . C5  . D5 . E5 . |
        D5! . B4 B4? G4  . B4 . D5 . G5 . D5  . | A4! . D5 D5? E5 . A4 . F#5 E5 D5 . A4 .`),
    } },
    D04: { bars: 8, meter: WALTZ, lanes: {
      flute: played(tune('B4 E5 F#5 | G5! _ E5 | D5 _ B4 | C5 _ . | B4 E5 G5 | A5! _ G5 | D5 G5 F#5 | E5 _ .')),
    } },
    D05: { bars: 2, meter: WALTZ, lanes: { flute: tune('D5 | .'), 'wind chimes': beat('x | .') } },
  };
}

/** A dance in 7/8 in D mixolydian, with a waltz in the middle. */
export function folkDance(harp: Harp): Score {
  return {
    tempo: 132,
    swing: 0,
    key: 2,
    scale: 'mixolydian',
    pads: {
      A: DRUM_KIT,
      B: { 10: { sound: 'finger bass', volume: 64, release: 40, channel: 2 } },
      C: {
        10: { sound: harp, volume: 58, release: 128, pan: -4, channel: 3 },
        11: { sound: 'choir', volume: 46, release: 100, pan: 3 },
      },
      D: {
        7: { sound: 'wind chimes', volume: 46 },
        10: { sound: 'flute', volume: 51, release: 44, pan: 2, channel: 4 },
        11: { sound: 'marimba', volume: 66, release: 110 },
      },
    },
    faders: { A: { FX: 0.15 }, C: { FX: 0.4 }, D: { FX: 0.5 } },
    arrangement: {
      effect: { type: 'reverb', x: 0.65, y: 0.55 },
      patterns: patternsFor(harp),
      scenes: [
        [1, 1, 1, 1], // gathering
        [2, 2, 1, 2], // the flute's tune
        [2, 2, 1, 3], // the marimba's answer
        [3, 3, 2, 4], // waltz
        [4, 4, 3, 5], // last chord
      ],
      song: [1, 2, 3, 3, 4, 1, 2, 3, 5],
    },
  };
}
