import type { Frames, Hertz, Seconds } from '../../../src/types/units';
import { findBestMatch, crossfadeFrom, estimatePeak } from '../kernels/splice';
import { readPadded, type PcmSource } from './pcmSource';

const SEGMENT: Seconds = 0.02;
const CROSSFADE: Seconds = 0.008;
/** The allowed timing deviation in each direction. The search range spans one period of 50 Hz. */
const TOLERANCE: Seconds = 0.01;
/** The deviation allowed in order to avoid skipping or repeating a transient. */
const TRANSIENT_TOLERANCE: Seconds = 0.03;

/** Time-stretches `source` to `length` without changing its pitch (WSOLA). Segments are computed lazily. */
export class StretchedSource implements PcmSource {
  readonly channels: number;
  private readonly samples: Int16Array;
  private filled: Frames = 0;
  /** The source frame at which the last segment ended. */
  private sourceFrame: Frames = 0;

  constructor(
    private readonly source: PcmSource,
    private readonly sampleRate: Hertz,
    readonly length: Frames,
  ) {
    this.channels = source.channels;
    this.samples = new Int16Array(length * source.channels);
  }

  read(from: Frames, to: Frames): Int16Array {
    while (this.filled < to) {
      this.appendSegment();
    }
    return this.samples.subarray(from * this.channels, to * this.channels);
  }

  prepareUpTo(to: Frames): boolean {
    const isThere = this.filled >= Math.min(to, this.length);
    if (!isThere) {
      this.appendSegment();
    }
    return isThere;
  }

  private appendSegment(): void {
    const frames = Math.min(this.toFrames(SEGMENT), this.length - this.filled);
    const start = this.findSegmentStart();
    const segment = this.samples.subarray(this.filled * this.channels);
    segment.set(this.readSource(start, frames));
    if (start !== this.sourceFrame) {
      crossfadeFrom(
        this.readSource(this.sourceFrame, this.toFrames(CROSSFADE)),
        segment,
      );
    }
    this.sourceFrame = start + frames;
    this.filled += frames;
  }

  private findSegmentStart(): Frames {
    const { sourceFrame, source } = this;
    const tolerance = this.toFrames(TOLERANCE);
    const crossfade = this.toFrames(CROSSFADE);
    const lastWhole =
      source.length - this.toFrames(SEGMENT + CROSSFADE + TOLERANCE);
    const idealFrame = Math.round((this.filled * source.length) / this.length);
    const targetFrame = Math.max(0, Math.min(idealFrame, lastWhole));
    const deviation = Math.abs(sourceFrame - targetFrame);
    if (deviation <= tolerance) {
      return sourceFrame;
    }
    const earliest = Math.max(0, targetFrame - tolerance);
    const template = this.readSource(sourceFrame, crossfade);
    const range = this.readSource(earliest, 2 * tolerance + crossfade);
    const start = earliest + findBestMatch(template, range, this.channels);
    const canWait = deviation < this.toFrames(TRANSIENT_TOLERANCE);
    return canWait && this.hasTransientBetween(sourceFrame, start)
      ? sourceFrame
      : start;
  }

  private hasTransientBetween(one: Frames, other: Frames): boolean {
    const from = Math.min(one, other);
    const frames = Math.abs(one - other) + this.toFrames(CROSSFADE);
    const lead = this.toFrames(SEGMENT);
    const before = estimatePeak(this.readSource(from - lead, lead));
    return estimatePeak(this.readSource(from, frames)) > 2 * before;
  }

  private readSource(from: Frames, frames: Frames): Int16Array {
    return readPadded(this.source, from, from + frames);
  }

  private toFrames(time: Seconds): Frames {
    return Math.ceil(time * this.sampleRate);
  }
}
