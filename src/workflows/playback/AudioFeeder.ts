import type { StereoAudio } from '../../services/AudioEngine';
import type { AudioSink } from '../../services/AudioOutput';
import type { Clock } from '../../services/Clock';
import type { Frames, Milliseconds, Seconds } from '../../types/units';
import { sleep } from '../sleep';

const BLOCK_FRAMES: Frames = 4096;
/** Long enough to cover a busy JavaScript thread, short enough that an edit is heard soon. */
const BUFFER_AHEAD: Milliseconds = 500;

/** Sequential audio at the sink's sample rate. A `RenderStream` is one. */
export interface AudioReader {
  /** Resolves with 1 to `frameCount` frames, or null at the end. */
  read(frameCount: Frames): Promise<StereoAudio | null>;
  recycleBlock?(block: StereoAudio): void;
  close?(): void;
}

/** Pulls blocks from a reader and schedules them back to back, a little ahead of the output. */
export class AudioFeeder {
  /** The sink frame at which the reader's first frame plays. */
  private startFrame: Frames | null = null;
  private readFrameCount: Frames = 0;
  private nextBlock: StereoAudio | null = null;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly sink: AudioSink,
    private readonly reader: AudioReader,
  ) {}

  /** Reads the first block, so that `play` starts without delay. */
  async prefetch(): Promise<void> {
    this.nextBlock ??= await this.reader.read(BLOCK_FRAMES);
  }

  /**
   * Resolves when the audio has ended or was stopped. With a `startTime`, late frames are
   * dropped to stay in sync. Without one, an underrun delays the remaining audio.
   */
  async play(startTime?: Milliseconds): Promise<void> {
    const isSynchronised = startTime !== undefined;
    this.startFrame = isSynchronised ? this.getFrameAtTime(startTime) : null;
    try {
      await this.prefetch();
      while (this.nextBlock && !this.isStopped) {
        this.scheduleBlock(this.nextBlock, isSynchronised);
        this.reader.recycleBlock?.(this.nextBlock);
        await this.waitUntilBuffered(BUFFER_AHEAD);
        this.nextBlock = this.isStopped
          ? null
          : await this.reader.read(BLOCK_FRAMES);
      }
      await this.waitUntilBuffered(0);
    } finally {
      this.stop();
    }
  }

  /** Fades out at `time`, or immediately. */
  stop(time?: Milliseconds): void {
    this.isStopped = true;
    this.sink.close(time === undefined ? undefined : this.getFrameAtTime(time));
    this.reader.close?.();
  }

  /** The `Clock` time of the first frame, extrapolated from the latest one so that it includes drift. Null before playback. */
  getStartTime(): Milliseconds | null {
    const { startFrame, readFrameCount, sink } = this;
    const duration = (readFrameCount / sink.sampleRate) * 1000;
    return startFrame === null
      ? null
      : sink.getFrameTime(startFrame + readFrameCount) - duration;
  }

  getElapsedSeconds(): Seconds {
    const now = this.clock.now();
    const elapsed = Math.max(0, now - (this.getStartTime() ?? now)) / 1000;
    return Math.min(elapsed, this.readFrameCount / this.sink.sampleRate);
  }

  private scheduleBlock(block: StereoAudio, isSynchronised: boolean): void {
    const earliestFrame = this.sink.getEarliestFrame();
    this.startFrame ??= earliestFrame;
    const frame = this.startFrame + this.readFrameCount;
    const lateFrameCount = Math.max(0, earliestFrame - frame);
    this.readFrameCount += block.left.length;
    if (!isSynchronised) {
      this.startFrame += lateFrameCount;
      this.sink.schedule(block, frame + lateFrameCount);
    } else if (lateFrameCount < block.left.length) {
      const left = block.left.subarray(lateFrameCount);
      const right = block.right.subarray(lateFrameCount);
      this.sink.schedule({ left, right }, frame + lateFrameCount);
    }
  }

  /** Waits until at most `duration` of scheduled audio remains. */
  private async waitUntilBuffered(duration: Milliseconds): Promise<void> {
    while (!this.isStopped && this.startFrame !== null) {
      const endFrame = this.startFrame + this.readFrameCount;
      const buffered = this.sink.getFrameTime(endFrame) - this.clock.now();
      if (buffered <= duration) {
        return;
      }
      await sleep(this.clock, Math.ceil(buffered - duration));
    }
  }

  private getFrameAtTime(time: Milliseconds): Frames {
    const referenceFrame = this.sink.getEarliestFrame();
    const seconds = (time - this.sink.getFrameTime(referenceFrame)) / 1000;
    return referenceFrame + Math.round(seconds * this.sink.sampleRate);
  }
}
