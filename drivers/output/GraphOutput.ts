import type { AudioSink, OutputDevice } from '../../src/services/AudioOutput';
import type { Clock } from '../../src/services/Clock';
import { AppError } from '../../src/types/errors';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import type { AudioGraph } from './AudioGraph';
import { GraphSink } from './GraphSink';
import { SampleClock } from './SampleClock';

/** A running graph drains the battery, but resuming one delays the next sound. */
const IDLE_TIMEOUT: Milliseconds = 30_000;

export function isSamplerOutputName(name: string): boolean {
  return /\bEP[-–]?(133|40)\b/i.test(name);
}

/** Opens sinks on one audio graph, and suspends the graph while it has none. */
export class GraphOutput {
  private readonly sampleClock: SampleClock;
  private sinkCount = 0;
  private cancelSuspend: Unsubscribe | null = null;

  constructor(
    private readonly graph: AudioGraph,
    private readonly clock: Clock,
  ) {
    this.sampleClock = new SampleClock(graph, clock);
  }

  async openSink(device: OutputDevice): Promise<AudioSink> {
    const { graph, clock, sampleClock } = this;
    this.cancelSuspend?.();
    this.sinkCount += 1;
    try {
      await graph.resume();
    } catch (error) {
      this.releaseSink();
      throw new AppError(
        'audio',
        'Padloft cannot reach the speaker. Check the audio output and try again.',
        String(error),
      );
    }
    const onDisconnect = (): void => this.releaseSink();
    return new GraphSink({ graph, device, clock, sampleClock, onDisconnect });
  }

  private releaseSink(): void {
    this.sinkCount -= 1;
    if (this.sinkCount === 0) {
      this.cancelSuspend = this.clock.after(IDLE_TIMEOUT, () => {
        // A graph that fails to suspend keeps outputting silence, which is harmless.
        this.graph.suspend().catch(() => {});
      });
    }
  }
}
