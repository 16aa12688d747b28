import { PLAY_MODES } from '../../sampler/archive/padRecord';
import type { Score, ScoredPad } from '../score/Score';
import { beat } from '../score/steps';
import { LOOP_TEMPO } from '../sounds/loops';
import { HOUSE, HOUSE_HOOK } from './house';

const FIRST_ENGINE = 1000;

function supertone(engine: number, channel: number): ScoredPad {
  return {
    sound: 'supertone',
    slot: FIRST_ENGINE + engine,
    channel,
    volume: 60,
    playMode: PLAY_MODES.indexOf('key'),
    release: 40,
    firstKnob: 150,
    secondKnob: 90,
  };
}

/** The house track with a sixth scene, for a Supertone lead over a loop. */
export const HOUSE_WITH_SUPERTONE: Score = {
  ...HOUSE,
  pads: {
    ...HOUSE.pads,
    D: {
      ...HOUSE.pads.D,
      8: { sound: 'shaker loop', volume: 52 },
      11: supertone(2, 5),
    },
  },
  arrangement: {
    ...HOUSE.arrangement,
    patterns: {
      ...HOUSE.arrangement.patterns,
      D04: {
        bars: 4,
        lanes: { supertone: HOUSE_HOOK, 'shaker loop': beat('x') },
      },
    },
    scenes: [...HOUSE.arrangement.scenes, [2, 2, 3, 4]],
    song: [1, 2, 2, 3, 6, 4, 4, 5, 3, 6, 2, 1],
  },
};

/** A `live` project: four loops that start by themselves, and sounds to play over them. */
export const LIVE_DUB: Score = {
  tempo: LOOP_TEMPO,
  swing: 0,
  key: 9,
  scale: 'minor',
  pads: {
    A: {
      7: { sound: 'snare', volume: 70 },
      10: { sound: 'one drop loop', volume: 80 },
      11: { sound: 'shaker loop', volume: 48, pan: 6 },
    },
    B: { 10: { sound: 'dub bass loop', volume: 76 } },
    C: { 10: { sound: 'skank loop', volume: 68, pan: -4 } },
    D: {
      10: supertone(7, 0),
      11: { sound: 'flute', volume: 56, release: 56, channel: 2 },
    },
  },
  faders: {},
};
