import type { Hertz, Seconds } from '../types/units';

export interface HitShape {
  frequency: Hertz;
  /** How far above `frequency` the tone starts, as a multiple of it. */
  pitchSweep: number;
  /** 0 for a pure tone, 1 for noise only. */
  noiseMix: number;
  duration: Seconds;
  peak: number;
}

/** A decaying sine mixed with noise: a metronome click or a plain drum. */
export function synthesizeHit(
  { frequency, pitchSweep, noiseMix, duration, peak }: HitShape,
  sampleRate: Hertz,
): Float32Array {
  const samples = new Float32Array(Math.round(duration * sampleRate));
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const envelope = (1 - index / samples.length) ** 3;
    const currentFrequency = frequency * (1 + pitchSweep * envelope ** 3);
    phase += (2 * Math.PI * currentFrequency) / sampleRate;
    const noise = 2 * Math.random() - 1;
    samples[index] =
      peak * envelope * ((1 - noiseMix) * Math.sin(phase) + noiseMix * noise);
  }
  return samples;
}
