import equal from 'fast-deep-equal';
import { clamp } from '../../music/limits';
import type { Project } from '../../music/project';
import type { NoteTake, TakeRequest } from '../../music/recording/take';
import { getScene } from '../../music/scenes';
import { getTickDuration, ticksPerBar, ticksPerBeat } from '../../music/time';
import { buildTimeline, type Passage } from '../../music/timeline';
import type { OutputDevice } from '../../services/AudioOutput';
import type { PadId } from '../../types/ids';
import { Listeners } from '../../types/Listeners';
import type { MidiPitch, Milliseconds, Ticks } from '../../types/units';
import type { Unsubscribe } from '../../types/work';
import type { Context } from '../Context';
import type { PreviewTarget } from '../preview/PreviewState';
import { sleep } from '../sleep';
import { LoopClock } from './LoopClock';
import { Metronome } from './Metronome';
import { PlayedNotes } from './PlayedNotes';

const POLL_INTERVAL: Milliseconds = 25;

export interface NoteRecorderState {
  status: 'idle' | 'loading' | 'countIn' | 'recording';
  /** The beats of the count-in that are left, including the current one. */
  remainingBeats: number;
  /** The take in progress, without the notes that are still held. Null while idle. */
  take: NoteTake | null;
}

const IDLE_STATE: NoteRecorderState = {
  status: 'idle',
  remainingBeats: 0,
  take: null,
};

/** Records the unit's pads and on-screen pads while Preview loops a scene. */
export class NoteRecorder {
  private readonly changes = new Listeners();
  private state = IDLE_STATE;
  private playedNotes: PlayedNotes | null = null;
  private isStopRequested = false;

  readonly onChange = this.changes.add;
  readonly getState = (): NoteRecorderState => this.state;

  constructor(private readonly context: Context) {}

  /** Resolves with the take once Preview stops, for any reason. `playScene` starts Preview and resolves when it stops. */
  async recordTake(
    project: Project,
    request: TakeRequest,
    device: OutputDevice,
    playScene: (target: PreviewTarget) => Promise<void>,
  ): Promise<NoteTake> {
    const { preview, services } = this.context;
    const passage: Passage = { kind: 'scene', scene: request.sceneNumber };
    const { signature } = getScene(project, request.sceneNumber);
    const { hasCountIn, hasMetronome } = request.options;
    const loopLength = buildTimeline(project, passage).length;
    const tickDuration = getTickDuration(project.tempo);
    const countInTicks = hasCountIn ? ticksPerBar(signature) : 0;

    this.isStopRequested = false;
    this.setState({ status: 'loading', take: { ...request, notes: [] } });
    const cleanups: Unsubscribe[] = [];
    try {
      const sink = await services.audioOutput.open(device);
      cleanups.push(() => sink.close());
      const metronome = new Metronome(sink, {
        beatDuration: ticksPerBeat(signature) * tickDuration,
        beatsPerBar: signature.numerator,
        firstBeat: hasCountIn ? -signature.numerator : 0,
        endBeat: hasMetronome ? Infinity : 0,
      });
      const startWhenPlaying = (): void => {
        const cursor = preview.getCursor();
        if (cursor && !this.playedNotes) {
          this.playedNotes = new PlayedNotes(
            new LoopClock(loopLength, tickDuration, countInTicks, cursor),
          );
          this.followPreview(
            this.playedNotes,
            metronome,
            ticksPerBeat(signature),
          );
        }
      };
      cleanups.push(preview.onChange(startWhenPlaying));
      if (!this.isStopRequested) {
        // The count-in is the loop's last bar, so the player hears what leads into the take.
        await playScene({
          passage,
          startTick: (loopLength - countInTicks) % loopLength,
        });
      }
      this.playedNotes?.releaseAllPads(services.clock.now());
      return { ...request, notes: this.playedNotes?.notes ?? [] };
    } finally {
      cleanups.forEach(cleanUp => cleanUp());
      this.playedNotes = null;
      this.setState(IDLE_STATE);
    }
  }

  stopTake(): void {
    if (this.state.status !== 'idle') {
      this.isStopRequested = true;
      this.context.preview.stop();
    }
  }

  pressPad(
    pad: PadId,
    velocity: number,
    time: Milliseconds,
    pitch?: MidiPitch,
  ): void {
    this.playedNotes?.pressPad(pad, velocity, time, pitch);
  }

  releasePad(pad: PadId, time: Milliseconds, pitch?: MidiPitch): void {
    this.playedNotes?.releasePad(pad, time, pitch);
  }

  private async followPreview(
    playedNotes: PlayedNotes,
    metronome: Metronome,
    beatTicks: Ticks,
  ): Promise<void> {
    const { preview, services } = this.context;
    const { loopClock } = playedNotes;
    let cursor = preview.getCursor();
    while (cursor && this.playedNotes === playedNotes) {
      loopClock.synchronise(cursor);
      metronome.scheduleClicks(loopClock.originTime);
      const { take } = this.state;
      const { notes } = playedNotes;
      const remainingTicks = clamp(
        -loopClock.getPosition(services.clock.now()),
        0,
        loopClock.countInTicks,
      );
      this.setState({
        status: remainingTicks > 0 ? 'countIn' : 'recording',
        remainingBeats: Math.ceil(remainingTicks / beatTicks),
        take: take && take.notes !== notes ? { ...take, notes } : take,
      });
      await sleep(services.clock, POLL_INTERVAL);
      cursor = preview.getCursor();
    }
  }

  private setState(changes: Partial<NoteRecorderState>): void {
    const state = { ...this.state, ...changes };
    if (!equal(state, this.state)) {
      this.state = state;
      this.changes.emit();
    }
  }
}
