import type { Services } from '../../src/services/Services';
import type { Milliseconds } from '../../src/types/units';
import { AudioFeeder } from '../../src/workflows/playback/AudioFeeder';
import { openPlayable } from '../../src/workflows/playback/openPlayable';
import type { Playable } from '../../src/workflows/playback/Playable';

export type SpeakerServices = Pick<
  Services,
  'audioEngine' | 'audioOutput' | 'clock'
>;

/** `AudioFeeder.stop` ends rendering at once, so it is called only this long before its time. */
const STOP_LEAD_MS = 30;

/** One note, audition or looping passage on its own audio sink. */
export class SpeakerVoice {
  /** Resolves when the voice is silent. */
  readonly ended: Promise<void>;
  private feeder: AudioFeeder | null = null;
  private isStopped = false;

  /** Without a `startTime` it starts as soon as its first block is rendered. */
  constructor(
    private readonly services: SpeakerServices,
    playable: Playable,
    startTime?: Milliseconds,
  ) {
    this.ended = this.play(playable, startTime).catch(console.error);
  }

  stop(time?: Milliseconds): void {
    this.isStopped = true;
    this.feeder?.stop(time);
  }

  scheduleStop(time: Milliseconds): void {
    const { clock } = this.services;
    clock.after(time - STOP_LEAD_MS - clock.now(), () => this.stop(time));
  }

  private async play(
    playable: Playable,
    startTime?: Milliseconds,
  ): Promise<void> {
    const { audioEngine, audioOutput, clock } = this.services;
    const sink = await audioOutput.open('system');
    if (this.isStopped) {
      sink.close();
      return;
    }
    const { reader } = openPlayable(playable, {
      engine: audioEngine,
      sampleRate: sink.sampleRate,
      position: 0,
      isLooping: playable.kind === 'passage',
    });
    this.feeder = new AudioFeeder(clock, sink, reader);
    await this.feeder.play(startTime);
  }
}
