export interface EffectParameter {
  label: string;
  min: number;
  max: number;
  step: number;
  unit: 'dB' | 'Hz' | 'ms' | 's' | '%' | ':1';
  defaultValue: number;
}

function defineParameter(
  label: string,
  unit: EffectParameter['unit'],
  [min, max, step]: [min: number, max: number, step: number],
  defaultValue: number,
): EffectParameter {
  return { label, min, max, step, unit, defaultValue };
}

function definePercentage(
  label: string,
  defaultValue: number,
): EffectParameter {
  return defineParameter(label, '%', [0, 100, 1], defaultValue);
}

/** The duration appended to the sound for the effect's decay. 0 preserves a loop's length. */
const TAIL = defineParameter('Tail', 's', [0, 8, 0.1], 1.5);

export const EFFECT_DEFINITIONS = {
  eq: {
    label: '3-Band EQ',
    parameters: {
      lowGain: defineParameter('Low', 'dB', [-18, 18, 0.5], 0),
      midGain: defineParameter('Mid', 'dB', [-18, 18, 0.5], 0),
      midFrequency: defineParameter(
        'Mid frequency',
        'Hz',
        [250, 5000, 50],
        1000,
      ),
      highGain: defineParameter('High', 'dB', [-18, 18, 0.5], 0),
    },
  },
  compressor: {
    label: 'Compression',
    parameters: {
      threshold: defineParameter('Threshold', 'dB', [-48, 0, 1], -18),
      ratio: defineParameter('Ratio', ':1', [1, 20, 0.5], 4),
      attack: defineParameter('Attack', 'ms', [1, 100, 1], 10),
      release: defineParameter('Release', 'ms', [10, 1000, 10], 120),
      makeUpGain: defineParameter('Make-up gain', 'dB', [0, 24, 0.5], 6),
    },
  },
  distortion: {
    label: 'Distortion',
    parameters: {
      saturation: defineParameter('Saturation', 'dB', [0, 30, 1], 12),
      clipping: defineParameter('Hard clipping', 'dB', [0, 30, 1], 0),
      tone: defineParameter('Tone', 'Hz', [1000, 20000, 500], 12000),
      mix: definePercentage('Mix', 100),
    },
  },
  octaver: {
    label: 'Octaver',
    parameters: {
      downLevel: definePercentage('Octave down', 70),
      upLevel: definePercentage('Octave up', 0),
      dryLevel: definePercentage('Original', 100),
    },
  },
  phaser: {
    label: 'Phaser',
    parameters: {
      rate: defineParameter('Rate', 'Hz', [0.1, 8, 0.1], 0.5),
      depth: definePercentage('Depth', 70),
      feedback: defineParameter('Feedback', '%', [0, 85, 1], 30),
      mix: definePercentage('Mix', 100),
    },
  },
  chorus: {
    label: 'Chorus',
    parameters: {
      rate: defineParameter('Rate', 'Hz', [0.1, 5, 0.1], 0.8),
      depth: definePercentage('Depth', 40),
      mix: definePercentage('Mix', 80),
    },
  },
  tremolo: {
    label: 'Tremolo',
    parameters: {
      rate: defineParameter('Rate', 'Hz', [0.5, 20, 0.1], 5),
      depth: definePercentage('Depth', 60),
    },
  },
  delay: {
    label: 'Delay',
    parameters: {
      time: defineParameter('Time', 'ms', [10, 1000, 1], 250),
      feedback: defineParameter('Feedback', '%', [0, 90, 1], 35),
      level: definePercentage('Level', 40),
      tail: TAIL,
    },
  },
  reverb: {
    label: 'Reverb',
    parameters: {
      decay: defineParameter('Decay', 's', [0.2, 8, 0.1], 1.5),
      tone: defineParameter('Tone', 'Hz', [1000, 20000, 500], 6000),
      level: definePercentage('Level', 40),
      tail: TAIL,
    },
  },
};
