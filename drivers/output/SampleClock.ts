import type { Clock } from '../../src/services/Clock';
import type { Frames, Milliseconds } from '../../src/types/units';
import type { AudioGraph } from './AudioGraph';

/** A larger error means that the device was suspended or stalled, not that it drifted. */
const RESYNC_THRESHOLD: Milliseconds = 60;
const SMOOTHING_FACTOR = 0.02;

/** Maps a graph's frames to `Clock` time. `currentTime` advances a buffer at a time, so the offset is smoothed. */
export class SampleClock {
  private offset: Milliseconds = Infinity;

  constructor(
    private readonly graph: AudioGraph,
    private readonly clock: Clock,
  ) {}

  getFrameTime(frame: Frames): Milliseconds {
    const { currentTime, sampleRate, outputLatency = 0 } = this.graph;
    const measuredOffset =
      this.clock.now() + (outputLatency - currentTime) * 1000;
    const error = measuredOffset - this.offset;
    if (Math.abs(error) > RESYNC_THRESHOLD) {
      this.offset = measuredOffset;
    } else {
      this.offset += error * SMOOTHING_FACTOR;
    }
    return this.offset + (frame / sampleRate) * 1000;
  }
}
