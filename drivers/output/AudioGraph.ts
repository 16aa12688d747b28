import type { Frames, Hertz, Seconds } from '../../src/types/units';

// The subset of the Web Audio API that browsers and react-native-audio-api both implement.

interface GraphNode {
  connect(destination: object): unknown;
  disconnect(): void;
}

interface GraphBuffer {
  getChannelData(channel: number): Float32Array;
}

export interface GraphSource extends GraphNode {
  buffer: GraphBuffer | null;
  start(when: Seconds): void;
  stop(when: Seconds): void;
}

export interface GraphGain extends GraphNode {
  readonly gain: {
    setValueAtTime(value: number, time: Seconds): unknown;
    linearRampToValueAtTime(value: number, time: Seconds): unknown;
  };
}

export interface AudioGraph {
  readonly sampleRate: Hertz;
  readonly currentTime: Seconds;
  /** Reported by browsers only. */
  readonly outputLatency?: Seconds;
  readonly destination: object;
  createBuffer(
    channelCount: number,
    frameCount: Frames,
    sampleRate: Hertz,
  ): GraphBuffer;
  createBufferSource(): GraphSource;
  createGain(): GraphGain;
  resume(): Promise<void>;
  suspend(): Promise<void>;
}
