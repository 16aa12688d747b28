// These work on interleaved 16-bit frames.

const INT16_MIN = -32768;
const INT16_MAX = 32767;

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

/** Ramps `ending` towards `beginning` if the step between them exceeds the slope on either side. */
export function smoothLoopBoundary(
  ending: Int16Array,
  beginning: Int16Array,
  channels: number,
): void {
  const frames = ending.length / channels;
  for (let channel = 0; channel < channels; channel++) {
    const last = ending.length - channels + channel;
    const jump = beginning[channel] - ending[last];
    const maxSlope = Math.max(
      Math.abs(ending[last] - ending[last - channels]),
      Math.abs(beginning[channel + channels] - beginning[channel]),
    );
    const excess = Math.sign(jump) * Math.max(0, Math.abs(jump) - maxSlope);
    for (let frame = 0; frame < frames; frame++) {
      const index = frame * channels + channel;
      const adjusted = ending[index] + (excess * (frame + 1)) / frames;
      ending[index] = Math.max(INT16_MIN, Math.min(INT16_MAX, adjusted));
    }
  }
}
