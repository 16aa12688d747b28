import equal from 'fast-deep-equal';
import type { Passage } from '../../music/timeline';
import type { SoundsBySlot } from '../../services/AudioEngine';
import type { Milliseconds, Ticks } from '../../types/units';
import { PreviewAudio } from './PreviewAudio';
import type { PreviewPlan } from './previewPlan';
import type { PreviewContext } from './PreviewState';
import { PreviewTransport, type TransportPosition } from './PreviewTransport';
import { buildTimedNotes } from './timedNotes';

/** Notes sent ahead cannot be recalled, so this is also the latency of Stop and of a mute. */
const LOOKAHEAD: Milliseconds = 200;
const START_DELAY: Milliseconds = 30;
/** After a stall, older notes are dropped instead of being sent in one burst. */
const MAX_LATENESS: Milliseconds = 250;

interface SequencerListeners {
  onAudioOpened(): void;
  onFailure(error: unknown): void;
}

/** Plays a plan from one start tick: MIDI notes to the unit and rendered audio, on one transport. */
export class PreviewSequencer {
  audio: PreviewAudio | null = null;
  private transport: PreviewTransport | null = null;
  private isStopped = false;

  constructor(
    private readonly context: PreviewContext,
    private readonly passage: Passage,
    private plan: PreviewPlan,
    private sounds: SoundsBySlot,
    private readonly listeners: SequencerListeners,
  ) {}

  async start(tick: Ticks): Promise<void> {
    const openedPlan = this.plan;
    const audio = this.createAudio();
    await audio?.open(this.passage, tick);
    if (this.isStopped) {
      return;
    }
    const now = this.context.services.clock.now();
    const time = Math.max(now, audio?.getEarliestTime() ?? 0) + START_DELAY;
    this.transport = new PreviewTransport({ tick, time });
    audio?.play(time).catch(this.listeners.onFailure);
    this.restartAudioIfOutdated(openedPlan);
    this.scheduleNotes();
  }

  /** Sends the notes that start within the lookahead. */
  scheduleNotes(): void {
    const { plan, transport, context } = this;
    if (!transport) {
      return;
    }
    const now = context.services.clock.now();
    transport.shiftTime(this.audio?.consumeDrift() ?? 0);
    const notes = transport
      .advanceTo(now + LOOKAHEAD, plan.timing)
      .flatMap(segment => buildTimedNotes(plan, segment))
      .filter(note => note.at >= now - MAX_LATENESS);
    if (notes.length > 0) {
      context.link.preview(notes);
    }
  }

  setPlan(plan: PreviewPlan): void {
    const previousPlan = this.plan;
    this.plan = plan;
    this.restartAudioIfOutdated(previousPlan);
    if (plan.project !== previousPlan.project) {
      this.audio?.update({ project: plan.project });
    }
  }

  setSounds(sounds: SoundsBySlot): void {
    if (sounds !== this.sounds) {
      this.sounds = sounds;
      this.audio?.update({ sounds });
    }
  }

  getCursor(): TransportPosition | null {
    return this.transport?.cursor ?? null;
  }

  getTickAtTime(time: Milliseconds): Ticks | null {
    return this.transport?.getTickAtTime(time) ?? null;
  }

  stop(): void {
    this.isStopped = true;
    this.transport = null;
    this.audio?.stop();
    this.context.link.silence();
  }

  /** The old and the new render meet at the MIDI cursor, so that a rerouted note is neither lost nor doubled. */
  private restartAudioIfOutdated({ timing, routing }: PreviewPlan): void {
    const isCurrent =
      equal(timing, this.plan.timing) &&
      equal(routing.appGroups, this.plan.routing.appGroups) &&
      routing.obstacle === this.plan.routing.obstacle;
    if (isCurrent || !this.transport) {
      return;
    }
    const { tick, time } = this.transport.cursor;
    this.audio?.stop(time);
    const audio = this.createAudio();
    audio
      ?.open(this.passage, tick)
      .then(this.listeners.onAudioOpened)
      .then(() => audio.play(time))
      .catch(this.listeners.onFailure);
  }

  private createAudio(): PreviewAudio | null {
    const { context, plan, sounds } = this;
    const hasAppGroups = plan.routing.appGroups.length > 0;
    this.audio = hasAppGroups
      ? new PreviewAudio(context.services, plan, sounds)
      : null;
    return this.audio;
  }
}
