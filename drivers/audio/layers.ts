import type { FrameRange } from '../../src/music/frameRange';
import type { StereoAudio } from '../../src/services/AudioEngine';
import type { Frames } from '../../src/types/units';
import { mixInputs, type MixInput } from './kernels/mix';
import { isMono, type ScratchBuffer } from './stereo';

/** Channel gains at `frame`, interpolated linearly to the next point. */
export interface GainPoint {
  frame: Frames;
  left: number;
  right: number;
}

/** A mix input. The first frame of `audio` is at `gains[0].frame`. */
export interface Layer {
  audio: StereoAudio;
  gains: readonly GainPoint[];
}

export interface SliceLayers extends FrameRange {
  layers: Layer[];
}

/** One channel of a layer between two consecutive gain points. */
interface MixSegment extends FrameRange {
  input: MixInput;
}

export function createGainPoint(frame: Frames, gain: number): GainPoint {
  return { frame, left: gain, right: gain };
}

/** A layer whose gain ramps from `first` to `last` over the range. */
export function createFadeLayer(
  audio: StereoAudio,
  { from, to }: FrameRange,
  first: number,
  last: number,
): Layer {
  return {
    audio,
    gains: [createGainPoint(from, first), createGainPoint(to, last)],
  };
}

/** The range's bounds and the frames in `between`, sorted. */
export function listBoundaries(
  { from, to }: FrameRange,
  between: Frames[],
): Frames[] {
  return [from, ...between.sort((a, b) => a - b), to];
}

export function isMonoMix(layers: readonly Layer[]): boolean {
  return layers.every(
    ({ audio, gains }) =>
      isMono(audio) && gains.every(({ left, right }) => left === right),
  );
}

function buildSegments(
  layers: readonly Layer[],
  side: keyof StereoAudio,
  origin: Frames,
): MixSegment[] {
  const segments: MixSegment[] = [];
  for (const { audio, gains } of layers) {
    const samples = audio[side];
    const offset = origin - gains[0].frame;
    for (let next = 1; next < gains.length; next++) {
      const from = gains[next - 1].frame - origin;
      const to = gains[next].frame - origin;
      const first = gains[next - 1][side];
      const last = gains[next][side];
      if (to > from && (first !== 0 || last !== 0)) {
        const slope = (last - first) / (to - from);
        const gain = first - slope * from;
        segments.push({ from, to, input: { samples, offset, gain, slope } });
      }
    }
  }
  return segments;
}

function mixSegments(
  target: Float32Array,
  segments: readonly MixSegment[],
): void {
  let from = 0;
  while (from < target.length) {
    const inputs: MixInput[] = [];
    let to = target.length;
    for (const segment of segments) {
      if (segment.from > from) {
        to = Math.min(to, segment.from);
      } else if (segment.to > from) {
        to = Math.min(to, segment.to);
        inputs.push(segment.input);
      }
    }
    mixInputs(target, from, to, inputs);
    from = to;
  }
}

/** Sets the target, which begins at frame `origin`, to the sum. The first layer may be the target. */
export function mixLayers(
  target: StereoAudio,
  origin: Frames,
  layers: readonly Layer[],
): void {
  mixSegments(target.left, buildSegments(layers, 'left', origin));
  if (!isMonoMix(layers)) {
    mixSegments(target.right, buildSegments(layers, 'right', origin));
  } else if (!isMono(target)) {
    target.right.set(target.left);
  }
}

function isPassThrough({ audio, gains }: Layer, range: FrameRange): boolean {
  return (
    audio.left.length === range.to - range.from &&
    gains.every(({ left, right }) => left === 1 && right === 1)
  );
}

/** The sum of layers that span `range`. It is read-only, since it may be a layer's own audio. */
export function flattenLayers(
  layers: readonly Layer[],
  range: FrameRange,
  scratch: ScratchBuffer,
): StereoAudio {
  if (layers.length === 1 && isPassThrough(layers[0], range)) {
    return layers[0].audio;
  }
  const { left, right } = scratch.getBuffer(range.to - range.from);
  const sum = { left, right: isMonoMix(layers) ? left : right };
  mixLayers(sum, range.from, layers);
  return sum;
}
