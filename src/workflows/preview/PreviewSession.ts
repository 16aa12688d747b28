import type { Milliseconds, Ticks } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { sleep } from '../sleep';
import { buildPreviewPlan, type PreviewPlan } from './previewPlan';
import { PreviewSequencer } from './PreviewSequencer';
import { PreviewSounds } from './PreviewSounds';
import type {
  PreviewContext,
  PreviewMix,
  PreviewRequest,
  SessionState,
} from './PreviewState';
import type { TransportPosition } from './PreviewTransport';

const SCHEDULER_INTERVAL: Milliseconds = 25;
/** The unit accepts notes briefly between the files of one transfer, which must not cause a handover. */
const HANDOVER_DELAY: Milliseconds = 250;
const UNIT_INFO_TIMEOUT: Milliseconds = 100;

/** One run of Preview. It keeps the sequencer's plan and sounds current until it is stopped. */
export class PreviewSession {
  plan: PreviewPlan;
  private readonly controller = new AbortController();
  private readonly soundLoader: PreviewSounds;
  private sequencer: PreviewSequencer | null = null;
  private isUnitReady = false;
  private lastUnitBusyTime: Milliseconds = -Infinity;
  private failure: unknown = null;

  constructor(
    private readonly context: PreviewContext,
    private request: PreviewRequest,
    private mix: PreviewMix,
    private readonly onChange: (changes: Partial<SessionState>) => void,
  ) {
    this.plan = buildPreviewPlan(context, request, mix, this.isUnitReady);
    this.soundLoader = new PreviewSounds(
      context,
      request.projectId,
      this.controller.signal,
      progress =>
        onChange({
          fetchProgress: progress && Math.floor(progress * 100) / 100,
        }),
    );
  }

  /** Resolves after `stop`, and rejects if loading or rendering fails. */
  async run(): Promise<void> {
    const { link, services } = this.context;
    const { signal } = this.controller;
    signal.addEventListener('abort', link.reserveForNotes());
    signal.addEventListener('abort', services.host.stayAwake());
    try {
      await this.prepare();
      throwIfCancelled(signal);
      await this.seek(this.request.startTick ?? this.plan.timing.loop.from);
      this.onChange({ status: 'playing' });
      while (!signal.aborted && this.plan.timeline.length > 0) {
        this.pollUnit();
        this.sequencer?.scheduleNotes();
        await sleep(services.clock, SCHEDULER_INTERVAL);
      }
    } catch (error) {
      this.handleFailure(error);
    }
    this.stop();
    if (this.failure) {
      throw this.failure;
    }
  }

  async seek(tick: Ticks): Promise<void> {
    const { context, request, plan, soundLoader } = this;
    this.sequencer?.stop();
    this.sequencer = new PreviewSequencer(
      context,
      request.passage,
      plan,
      soundLoader.sounds,
      {
        onAudioOpened: () => this.publishState(),
        onFailure: this.handleFailure,
      },
    );
    await this.sequencer.start(Math.max(0, tick)).catch(this.handleFailure);
    this.publishState();
  }

  /** Rebuilds the plan from the current draft and link status. */
  update(request: PreviewRequest, mix: PreviewMix): void {
    this.request = request;
    this.mix = mix;
    this.plan = buildPreviewPlan(this.context, request, mix, this.isUnitReady);
    if (this.sequencer) {
      this.sequencer.setPlan(this.plan);
      this.onChange({ routing: this.plan.routing });
      this.loadSounds().catch(this.handleFailure);
    }
  }

  getCursor(): TransportPosition | null {
    return this.sequencer?.getCursor() ?? null;
  }

  getTickAtTime(time: Milliseconds): Ticks | null {
    return this.sequencer?.getTickAtTime(time) ?? null;
  }

  stop(): void {
    this.sequencer?.stop();
    this.sequencer = null;
    this.controller.abort();
  }

  private async prepare(): Promise<void> {
    const { link, services } = this.context;
    if (link.status().state === 'connected') {
      // The unit does not report a project switch made by hand. A link failure changes the status.
      const unitInfo = link.info().catch(() => {});
      await Promise.race([unitInfo, sleep(services.clock, UNIT_INFO_TIMEOUT)]);
    }
    await this.soundLoader.load(this.plan);
    await this.soundLoader.fetchPending(this.plan, () => this.acceptsNotes());
    this.isUnitReady = this.acceptsNotes();
    this.update(this.request, this.mix);
    // An edit made during the fetch may need more sounds.
    await this.soundLoader.load(this.plan);
  }

  private async loadSounds(): Promise<void> {
    await this.soundLoader.load(this.plan);
    this.sequencer?.setSounds(this.soundLoader.sounds);
    this.publishState();
  }

  private pollUnit(): void {
    const now = this.context.services.clock.now();
    if (!this.acceptsNotes()) {
      this.lastUnitBusyTime = now;
    }
    const isUnitReady = now - this.lastUnitBusyTime >= HANDOVER_DELAY;
    if (isUnitReady !== this.isUnitReady) {
      this.isUnitReady = isUnitReady;
      this.update(this.request, this.mix);
    }
  }

  private acceptsNotes(): boolean {
    const { link, services } = this.context;
    return link.notesReadyAt() <= services.clock.now();
  }

  private publishState(): void {
    const audio = this.sequencer?.audio;
    this.onChange({
      routing: this.plan.routing,
      device: audio?.device ?? 'system',
      unrendered: audio?.unrendered ?? [],
    });
  }

  /** Errors that follow a stop are only its consequence, and are ignored. */
  private readonly handleFailure = (error: unknown): void => {
    if (!this.controller.signal.aborted) {
      this.failure = error;
      this.stop();
    }
  };
}
