import type { StereoAudio } from '../../src/services/AudioEngine';
import type { AudioSink, OutputDevice } from '../../src/services/AudioOutput';
import type { Clock } from '../../src/services/Clock';
import type {
  Frames,
  Hertz,
  Milliseconds,
  Seconds,
} from '../../src/types/units';
import type { AudioGraph, GraphGain, GraphSource } from './AudioGraph';
import type { SampleClock } from './SampleClock';

/** The audio thread may already be rendering this far past `currentTime`. */
const SCHEDULING_MARGIN: Seconds = 0.025;
const FADE_OUT: Seconds = 0.005;
const DISCONNECT_DELAY: Milliseconds = 100;
/** react-native-audio-api truncates `time * sampleRate`, so a rounding error would start a block one frame early. */
const FRAME_EPSILON = 1e-4;

interface SinkOptions {
  graph: AudioGraph;
  device: OutputDevice;
  clock: Clock;
  sampleClock: SampleClock;
  onDisconnect: () => void;
}

/** Plays each block on its own buffer source, through one gain node that fades the stream out. */
export class GraphSink implements AudioSink {
  readonly device: OutputDevice;
  readonly sampleRate: Hertz;
  private readonly output: GraphGain;
  private sources: { node: GraphSource; endFrame: Frames }[] = [];
  private isClosed = false;

  constructor(private readonly options: SinkOptions) {
    const { graph, device } = options;
    this.device = device;
    this.sampleRate = graph.sampleRate;
    this.output = graph.createGain();
    this.output.connect(graph.destination);
  }

  getEarliestFrame(): Frames {
    const { currentTime } = this.options.graph;
    return Math.ceil((currentTime + SCHEDULING_MARGIN) * this.sampleRate);
  }

  getFrameTime(frame: Frames): Milliseconds {
    return this.options.sampleClock.getFrameTime(frame);
  }

  schedule({ left, right }: StereoAudio, frame: Frames): void {
    const { graph } = this.options;
    const buffer = graph.createBuffer(2, left.length, this.sampleRate);
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    const node = graph.createBufferSource();
    node.buffer = buffer;
    node.connect(this.output);
    node.start((frame + FRAME_EPSILON) / this.sampleRate);

    const currentFrame = graph.currentTime * this.sampleRate;
    this.sources = this.sources.filter(
      source => source.endFrame > currentFrame,
    );
    this.sources.push({ node, endFrame: frame + left.length });
  }

  close(frame: Frames = 0): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    const fadeFrame = Math.max(frame, this.getEarliestFrame());
    const fadeStart = fadeFrame / this.sampleRate;
    this.output.gain.setValueAtTime(1, fadeStart);
    this.output.gain.linearRampToValueAtTime(0, fadeStart + FADE_OUT);
    this.sources.forEach(({ node }) => node.stop(fadeStart + FADE_OUT));

    const { clock, onDisconnect } = this.options;
    const delay = this.getFrameTime(fadeFrame) - clock.now() + DISCONNECT_DELAY;
    clock.after(delay, () => {
      this.output.disconnect();
      onDisconnect();
    });
  }
}
