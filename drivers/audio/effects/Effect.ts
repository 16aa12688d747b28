import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz, Seconds } from '../../../src/types/units';

/** A likeness of one of the unit's send effects. */
export interface Effect {
  /** How long it sounds after its input stops. */
  tail: Seconds;
  /** Turns the audio into what the effect adds to it. `clock` counts the frames given so far. */
  process(audio: StereoAudio, clock: Frames): void;
}

/** `x` and `y` are the unit's two knobs, from 0 to 1. */
export type EffectMaker = (x: number, y: number, sampleRate: Hertz) => Effect;

/** How long echoes take to fall by 90 dB. */
export function echoTail(period: Seconds, feedback: number): Seconds {
  const lossPerEcho = -20 * Math.log10(feedback);
  return lossPerEcho > 0 ? period * (1 + 90 / lossPerEcho) : Infinity;
}

/** The part of the way that a one-pole low-pass moves in a frame. */
export function smoothingFor(hertz: Hertz, sampleRate: Hertz): number {
  return 1 - Math.exp((-2 * Math.PI * hertz) / sampleRate);
}
