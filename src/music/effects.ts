/** The send effects, in the order of their numbers in a project. Only the EP-40 has the last. */
export const EFFECT_NAMES = [
  'Off',
  'Delay',
  'Reverb',
  'Distortion',
  'Chorus',
  'Filter',
  'Compressor',
  'Phaser',
] as const;

export type EffectName = (typeof EFFECT_NAMES)[number];
