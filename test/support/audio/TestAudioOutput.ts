import type { StereoAudio } from '../../../src/services/AudioEngine';
import type {
  AudioOutput,
  AudioSink,
  OutputDevice,
} from '../../../src/services/AudioOutput';
import type { Clock } from '../../../src/services/Clock';

const SCHEDULING_MARGIN_MS = 10;

/** Records the scheduled blocks. Frame 0 is at clock time 0. */
class TestSink implements AudioSink {
  readonly blocks: (StereoAudio & { frame: number })[] = [];
  closeFrame: number | null = null;

  constructor(
    readonly device: OutputDevice,
    readonly sampleRate: number,
    private readonly framesPerMs: number,
    private readonly clock: Clock,
  ) {}

  getEarliestFrame() {
    return Math.ceil(
      (this.clock.now() + SCHEDULING_MARGIN_MS) * this.framesPerMs,
    );
  }

  getFrameTime(frame: number) {
    return frame / this.framesPerMs;
  }

  schedule({ left, right }: StereoAudio, frame: number) {
    if (this.closeFrame !== null || left.length === 0) {
      throw new Error(
        'schedule() requires an open sink and a non-empty block.',
      );
    }
    this.blocks.push({ left: left.slice(), right: right.slice(), frame });
  }

  close(frame = 0) {
    this.closeFrame ??= Math.max(frame, this.getEarliestFrame());
  }

  /** The left channel from the first block to the close frame. Gaps are zeros and overlaps are summed. */
  getSamples() {
    const startFrame = this.blocks[0].frame;
    const lastBlock = this.blocks[this.blocks.length - 1];
    const endFrame = lastBlock.frame + lastBlock.left.length;
    const samples = new Float32Array(endFrame - startFrame);
    for (const { left, frame } of this.blocks) {
      left.forEach((sample, index) => {
        samples[frame - startFrame + index] += sample;
      });
    }
    return samples.subarray(0, (this.closeFrame ?? endFrame) - startFrame);
  }
}

export class TestAudioOutput implements AudioOutput {
  readonly sinks: TestSink[] = [];
  readonly requestDeviceAccess = null;
  readonly speakerSelector = null;
  sampleRate = 48000;
  /** The speed of the sample clock relative to the `Clock`. */
  clockRatio = 1;
  hasSamplerDevice = false;

  constructor(private readonly clock: Clock) {}

  get openSinks() {
    return this.sinks.filter(sink => sink.closeFrame === null);
  }

  async open(preferredDevice: OutputDevice) {
    const device = this.hasSamplerDevice ? preferredDevice : 'system';
    const framesPerMs = (this.sampleRate * this.clockRatio) / 1000;
    const sink = new TestSink(device, this.sampleRate, framesPerMs, this.clock);
    this.sinks.push(sink);
    return sink;
  }
}
