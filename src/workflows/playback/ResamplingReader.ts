import { wrapIntoLoop } from '../../music/loopRange';
import type { StereoAudio } from '../../services/AudioEngine';
import type { Frames, Hertz } from '../../types/units';
import type { AudioReader } from './AudioFeeder';
import type { FrameRange, FrameSource } from './Playable';

/** Cubic interpolation reads one frame before each position and two after it. */
const FRAMES_BEFORE = 1;
const FRAMES_AFTER = 2;

interface ReaderOptions {
  range: FrameRange;
  startFrame: Frames;
  outputRate: Hertz;
  isLooping: boolean;
}

/** Catmull-Rom interpolation of `input`, from index `offset` in increments of `step`. */
function interpolateSamples(
  input: Float32Array,
  offset: number,
  step: number,
  frameCount: Frames,
): Float32Array {
  const output = new Float32Array(frameCount);
  for (let i = 0; i < frameCount; i++) {
    const position = offset + i * step;
    const index = position | 0;
    const t = position - index;
    const y0 = input[index - 1];
    const y1 = input[index];
    const y2 = input[index + 1];
    const y3 = input[index + 2];
    const cubic = 3 * (y1 - y2) + y3 - y0;
    const quadratic = 2 * y0 - 5 * y1 + 4 * y2 - y3;
    output[i] = y1 + 0.5 * t * (y2 - y0 + t * (quadratic + t * cubic));
  }
  return output;
}

/** Reads a range of a `FrameSource` at the output's sample rate, once or in a loop. */
export class ResamplingReader implements AudioReader {
  /** In source frames. It keeps increasing through loop passes. */
  private position: number;

  constructor(
    private readonly source: FrameSource,
    private readonly options: ReaderOptions,
  ) {
    this.position = options.startFrame;
  }

  async read(maxFrameCount: Frames): Promise<StereoAudio | null> {
    const { range, outputRate, isLooping } = this.options;
    const step = this.source.sampleRate / outputRate;
    const remainingCount = isLooping
      ? Infinity
      : Math.ceil((range.to - this.position) / step);
    const frameCount = Math.min(maxFrameCount, remainingCount);
    if (frameCount <= 0 || range.to <= range.from) {
      return null;
    }
    const firstFrame = Math.floor(this.position) - FRAMES_BEFORE;
    const offset = this.position - firstFrame;
    const lastIndex = Math.floor(offset + (frameCount - 1) * step);
    this.position += frameCount * step;
    const input = await this.readInput(
      firstFrame,
      lastIndex + FRAMES_AFTER + 1,
    );
    return {
      left: interpolateSamples(input.left, offset, step, frameCount),
      right: interpolateSamples(input.right, offset, step, frameCount),
    };
  }

  /** Frames outside the range are zero, except that a loop wraps at its end. */
  private async readInput(
    firstFrame: Frames,
    frameCount: Frames,
  ): Promise<StereoAudio> {
    const { range, isLooping } = this.options;
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    let index = Math.max(0, range.from - firstFrame);
    while (index < frameCount) {
      const position = firstFrame + index;
      const frame = isLooping ? wrapIntoLoop(range, position) : position;
      const chunkLength = Math.min(frameCount - index, range.to - frame);
      if (chunkLength <= 0) {
        break;
      }
      const chunk = await this.source.readFrames(frame, chunkLength);
      left.set(chunk.left, index);
      right.set(chunk.right, index);
      index += chunkLength;
    }
    return { left, right };
  }
}
