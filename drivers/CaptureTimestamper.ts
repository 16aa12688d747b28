import { INPUT_SAMPLE_RATE } from '../src/services/AudioInput';
import type { Clock } from '../src/services/Clock';
import type { Frames, Milliseconds, Seconds } from '../src/types/units';

/** About four seconds of blocks: outlasts a stalled thread, and still follows clock drift. */
const WINDOW_SIZE = 96;

function toMilliseconds(frameCount: Frames): Milliseconds {
  return (frameCount * 1000) / INPUT_SAMPLE_RATE;
}

/**
 * Maps captured frames to the app's clock. A block can be delivered late but never early,
 * so the least delayed recent block gives the best estimate of when frame 0 was captured.
 */
export class CaptureTimestamper {
  private frameCount: Frames = 0;
  private originEstimates: Milliseconds[] = [];

  /** `inputLatency` is the delay from the input's connector to the earliest possible delivery. */
  constructor(
    private readonly clock: Clock,
    private readonly inputLatency: Seconds,
  ) {}

  /** Call once per block, on delivery. Returns the capture time of its first frame. */
  stampBlock(blockFrameCount: Frames): Milliseconds {
    const startFrame = this.frameCount;
    this.frameCount += blockFrameCount;
    const captureEndTime = this.clock.now() - this.inputLatency * 1000;
    const origin = captureEndTime - toMilliseconds(this.frameCount);
    this.originEstimates = [...this.originEstimates, origin].slice(
      -WINDOW_SIZE,
    );
    return Math.min(...this.originEstimates) + toMilliseconds(startFrame);
  }
}
