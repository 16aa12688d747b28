import { ALL_PADS } from '../../music/pads';
import type { Passage } from '../../music/timeline';
import type {
  RenderContent,
  RenderStream,
  SoundsBySlot,
  UnrenderedPad,
} from '../../services/AudioEngine';
import type { AudioSink, OutputDevice } from '../../services/AudioOutput';
import type { Services } from '../../services/Services';
import type { Milliseconds, Ticks } from '../../types/units';
import { AudioFeeder } from '../playback/AudioFeeder';
import type { PreviewPlan } from './previewPlan';

interface OpenStream {
  sink: AudioSink;
  stream: RenderStream;
  feeder: AudioFeeder;
}

/** One looping render of a plan's `appGroups`. A change of groups or timing needs a new instance. */
export class PreviewAudio {
  private content: RenderContent;
  private output: OpenStream | null = null;
  private startTime: Milliseconds = 0;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly plan: PreviewPlan,
    sounds: SoundsBySlot,
  ) {
    const { project, routing } = plan;
    const pads = ALL_PADS.filter(pad => routing.appGroups.includes(pad.group));
    this.content = { project, sounds, pads };
  }

  get device(): OutputDevice {
    return this.output?.sink.device ?? 'system';
  }

  get unrendered(): readonly UnrenderedPad[] {
    return this.output?.stream.unrendered ?? [];
  }

  /** Opens the output and renders the first block. */
  async open(passage: Passage, startTick: Ticks): Promise<void> {
    const { audioEngine, audioOutput, clock } = this.services;
    const { routing, timing } = this.plan;
    const sink = await audioOutput.open(
      routing.obstacle ? 'system' : 'sampler',
    );
    if (this.isStopped) {
      sink.close();
      return;
    }
    const stream = audioEngine.render({
      ...this.content,
      passage,
      startTick,
      sampleRate: sink.sampleRate,
      output: 'speaker',
      ending: { kind: 'loop', ...timing.loop },
      plainSupertone: true,
    });
    const feeder = new AudioFeeder(clock, sink, stream);
    this.output = { sink, stream, feeder };
    await feeder.prefetch();
  }

  /** The earliest `Clock` time at which audio can be heard, given the output's latency. */
  getEarliestTime(): Milliseconds {
    const sink = this.output?.sink;
    return sink ? sink.getFrameTime(sink.getEarliestFrame()) : 0;
  }

  /** Resolves once stopped. */
  async play(startTime: Milliseconds): Promise<void> {
    this.startTime = startTime;
    await this.output?.feeder.play(startTime);
  }

  /** How much later the audio runs, relative to the `Clock`, than at the previous call. */
  consumeDrift(): Milliseconds {
    const previousStartTime = this.startTime;
    this.startTime = this.output?.feeder.getStartTime() ?? previousStartTime;
    return this.startTime - previousStartTime;
  }

  update(changes: Partial<RenderContent>): void {
    this.content = { ...this.content, ...changes };
    this.output?.stream.update(changes);
  }

  /** Fades out at `time`, or immediately. */
  stop(time?: Milliseconds): void {
    this.isStopped = true;
    this.output?.feeder.stop(time);
  }
}
