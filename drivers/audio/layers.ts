import type { StereoAudio } from '../../src/services/AudioEngine';
import type { Frames } from '../../src/types/units';
import { mix, type MixInput } from './kernels/mix';
import type { Span } from './Line';
import { isMono } from './stereo';

/** Both sides' gains at a frame. They move in a straight line to the next point. */
export interface GainPoint {
  frame: Frames;
  left: number;
  right: number;
}

/** Audio on its way into a mix. Its first frame falls on its first gain point. */
export interface Layer {
  audio: StereoAudio;
  gains: readonly GainPoint[];
}

/** The part of a layer's side that lies between two of its gain points. */
interface Strand extends Span {
  input: MixInput;
}

export function evenGain(frame: Frames, gain: number): GainPoint {
  return { frame, left: gain, right: gain };
}

/** A layer whose gain moves evenly across a span. */
export function fading(
  audio: StereoAudio,
  { from, to }: Span,
  first: number,
  last: number,
): Layer {
  return { audio, gains: [evenGain(from, first), evenGain(to, last)] };
}

/** A span's ends, and the given frames between them, in order. */
export function edgesOf({ from, to }: Span, between: Frames[]): Frames[] {
  return [from, ...between.sort((a, b) => a - b), to];
}

export function mixesToMono(layers: readonly Layer[]): boolean {
  return layers.every(
    ({ audio, gains }) =>
      isMono(audio) && gains.every(({ left, right }) => left === right),
  );
}

function strandsOf(
  layers: readonly Layer[],
  side: keyof StereoAudio,
  origin: Frames,
): Strand[] {
  const strands: Strand[] = [];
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
        strands.push({ from, to, input: { samples, offset, gain, slope } });
      }
    }
  }
  return strands;
}

function mixStrands(target: Float32Array, strands: readonly Strand[]): void {
  let from = 0;
  while (from < target.length) {
    const inputs: MixInput[] = [];
    let to = target.length;
    for (const strand of strands) {
      if (strand.from > from) {
        to = Math.min(to, strand.from);
      } else if (strand.to > from) {
        to = Math.min(to, strand.to);
        inputs.push(strand.input);
      }
    }
    mix(target, from, to, inputs);
    from = to;
  }
}

/** Sets the target, which begins at frame `origin`, to the sum. The first layer may be the target. */
export function mixLayers(
  target: StereoAudio,
  origin: Frames,
  layers: readonly Layer[],
): void {
  mixStrands(target.left, strandsOf(layers, 'left', origin));
  if (!mixesToMono(layers)) {
    mixStrands(target.right, strandsOf(layers, 'right', origin));
  } else if (!isMono(target)) {
    target.right.set(target.left);
  }
}
