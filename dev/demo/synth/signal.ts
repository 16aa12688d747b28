import type { Hertz, MidiPitch, Seconds } from '../../../src/types/units';

const { sqrt } = Math;

/** The rate that the samplers record at. All synthesis runs at it. */
export const RATE: Hertz = 46875;

/** One array of samples for each channel. */
export type Audio = Float32Array[];

/** Gives its next sample on each call. Its state is in an object, which V8 changes without allocating. */
export type Source = () => number;

export function framesIn(duration: Seconds): number {
  return Math.round(duration * RATE);
}

export function hertzOf(pitch: MidiPitch): Hertz {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/** Calls each channel's voice once for every frame, in order. */
export function render(
  duration: Seconds,
  ...voices: ((time: Seconds) => number)[]
): Audio {
  return voices.map(voice => {
    const samples = new Float32Array(framesIn(duration));
    for (let frame = 0; frame < samples.length; frame++) {
      samples[frame] = voice(frame / RATE);
    }
    return samples;
  });
}

export function sumOf(sources: readonly Source[]): Source {
  return () => {
    let sum = 0;
    for (let index = 0; index < sources.length; index++) {
      sum += sources[index]();
    }
    return sum;
  };
}

/** What a level is multiplied by at each frame to fall by 60 dB in `duration`. */
export function fallPerFrame(duration: Seconds): number {
  return 0.001 ** (1 / (duration * RATE));
}

/** An envelope that starts at 1 and has fallen by 60 dB after `duration`. */
export function decay(duration: Seconds): Source {
  const fall = fallPerFrame(duration);
  const state = { level: 1 };
  // Stops at zero, because arithmetic on vanishing numbers is slow.
  return () => (state.level = state.level > 1e-9 ? state.level * fall : 0);
}

/** Goes smoothly from 0 to 1 over `duration`, and stays there. */
export function rise(time: Seconds, duration: Seconds): number {
  const part = time < duration ? time / duration : 1;
  return part * part * (3 - 2 * part);
}

/** Rounds off peaks, as tape does. */
export function saturate(sample: number): number {
  return sample / sqrt(1 + sample * sample);
}
