import type { Project } from './project';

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

/** The name of the project's send effect, or null if it is off. */
export function getEffectName({ effects }: Project): EffectName | null {
  return effects && effects.effect > 0
    ? (EFFECT_NAMES[effects.effect] ?? null)
    : null;
}
