import { createEffect, type EffectOperation } from './effects';

interface ChainPreset {
  name: string;
  effects: readonly EffectOperation[];
}

export const CHAIN_PRESETS: readonly ChainPreset[] = [
  {
    name: 'Punchy Drums',
    effects: [
      createEffect('eq', {
        lowGain: 3,
        midGain: -2,
        midFrequency: 400,
        highGain: 2,
      }),
      createEffect('compressor', { threshold: -20, attack: 20, release: 80 }),
      createEffect('distortion', { saturation: 6, tone: 20000, mix: 50 }),
    ],
  },
  {
    name: 'Warm Tape',
    effects: [
      createEffect('distortion', { saturation: 8, tone: 7000 }),
      createEffect('chorus', { rate: 0.4, depth: 15, mix: 25 }),
    ],
  },
  {
    name: 'Telephone',
    effects: [
      createEffect('eq', {
        lowGain: -18,
        midGain: 8,
        midFrequency: 1500,
        highGain: -18,
      }),
      createEffect('distortion', { saturation: 4, clipping: 6, tone: 3500 }),
    ],
  },
  {
    name: 'Sub Bass',
    effects: [
      createEffect('octaver', { downLevel: 90, dryLevel: 70 }),
      createEffect('compressor', { release: 200 }),
    ],
  },
  {
    name: 'Vintage Keys',
    effects: [
      createEffect('phaser', { rate: 0.3, mix: 70 }),
      createEffect('tremolo', { rate: 4.5, depth: 35 }),
    ],
  },
  {
    name: 'Dub Echo',
    effects: [
      createEffect('delay', { time: 375, feedback: 60, level: 55, tail: 3 }),
      createEffect('reverb', { tone: 3000, level: 25, tail: 0.5 }),
    ],
  },
  {
    name: 'Wide Hall',
    effects: [
      createEffect('chorus', { depth: 25, mix: 50 }),
      createEffect('reverb', { decay: 3.5, level: 60, tail: 3 }),
    ],
  },
];
