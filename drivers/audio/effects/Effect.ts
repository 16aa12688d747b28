import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz, Seconds } from '../../../src/types/units';

/** An approximation of one of the unit's send effects. */
export interface Effect {
  /** The output's duration after the input becomes silent. */
  tail: Seconds;
  /** Replaces `audio` with the return signal. `frameOffset` is the number of frames already processed. */
  process(audio: StereoAudio, frameOffset: Frames): void;
}

/** `x` and `y` are the unit's two knobs, from 0 to 1. */
export type EffectFactory = (x: number, y: number, sampleRate: Hertz) => Effect;

/** How long echoes take to fall by 90 dB. */
export function getEchoTail(period: Seconds, feedback: number): Seconds {
  const lossPerEcho = -20 * Math.log10(feedback);
  return lossPerEcho > 0 ? period * (1 + 90 / lossPerEcho) : Infinity;
}

/** The smoothing coefficient of a one-pole low-pass with a cutoff of `hertz`. */
export function getOnePoleCoefficient(hertz: Hertz, sampleRate: Hertz): number {
  return 1 - Math.exp((-2 * Math.PI * hertz) / sampleRate);
}
