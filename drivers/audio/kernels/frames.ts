// These work on interleaved 16-bit frames.

const LOWEST = -32768;
const HIGHEST = 32767;

export function reverseFrames(
  source: Int16Array,
  channels: number,
): Int16Array {
  const target = new Int16Array(source.length);
  const lastFrame = source.length - channels;
  for (let channel = 0; channel < channels; channel++) {
    for (let i = 0; i <= lastFrame; i += channels) {
      target[i + channel] = source[lastFrame - i + channel];
    }
  }
  return target;
}

/** Fades over the `length` frames before frame `end`, which may lie past the array. */
export function fadeBefore(
  samples: Int16Array,
  channels: number,
  end: number,
  length: number,
): void {
  const last = Math.min(end * channels, samples.length);
  for (let i = Math.max(0, end - length) * channels; i < last; i++) {
    samples[i] *= (end - Math.floor(i / channels)) / length;
  }
}

/** Bends `ending` to meet `beginning`, if the jump is steeper than the sound on either side. */
export function closeSeam(
  ending: Int16Array,
  beginning: Int16Array,
  channels: number,
): void {
  const frames = ending.length / channels;
  for (let channel = 0; channel < channels; channel++) {
    const last = ending.length - channels + channel;
    const jump = beginning[channel] - ending[last];
    const natural = Math.max(
      Math.abs(ending[last] - ending[last - channels]),
      Math.abs(beginning[channel + channels] - beginning[channel]),
    );
    const excess = Math.sign(jump) * Math.max(0, Math.abs(jump) - natural);
    for (let frame = 0; frame < frames; frame++) {
      const at = frame * channels + channel;
      const bent = ending[at] + (excess * (frame + 1)) / frames;
      ending[at] = Math.max(LOWEST, Math.min(HIGHEST, bent));
    }
  }
}
