import equal from 'fast-deep-equal';
import type { Timeline } from '../../music/timeline';
import type { LinkStatus } from '../../services/DeviceLink';
import type { ProjectId } from '../../storage/ProjectStore';
import { Listeners } from '../../types/Listeners';
import type { Milliseconds, Ticks } from '../../types/units';
import { PreviewSession } from './PreviewSession';
import type {
  PreviewContext,
  PreviewMix,
  PreviewRequest,
  PreviewState,
} from './PreviewState';
import type { TransportPosition } from './PreviewTransport';

const IDLE_STATE: PreviewState = {
  status: 'idle',
  request: null,
  mix: { version: 'staged', mutedGroups: [], soloedGroups: [] },
  routing: null,
  device: 'system',
  unrendered: [],
  fetchProgress: null,
};

/** Loops a passage of a project's draft. It only sends notes to the unit, and never writes. */
export class Preview {
  private readonly changes = new Listeners();
  private state = IDLE_STATE;
  private session: PreviewSession | null = null;
  /** Mutes and solos are kept between runs of this project. */
  private mixProjectId: ProjectId | null = null;

  readonly onChange = this.changes.add;
  readonly getState = (): PreviewState => this.state;

  constructor(private readonly context: PreviewContext) {
    const { drafts, link, player, services } = context;
    drafts.onChange((id, view) => this.handleDraftChange(id, view === null));
    link.onStatus(status => this.handleLinkStatus(status));
    player.onChange(() => {
      if (player.getActiveId() !== null) {
        this.stop();
      }
    });
    services.host.onForeground(isForeground => {
      // Background timers are throttled or suspended, which would leave notes hanging.
      if (!isForeground) {
        this.stop();
      }
    });
  }

  /** Replaces whatever is playing. Resolves when Preview stops, and rejects if it fails. */
  async play(request: PreviewRequest): Promise<void> {
    const isSameProject = request.projectId === this.mixProjectId;
    const { mix } = isSameProject ? this.state : IDLE_STATE;
    const session = new PreviewSession(this.context, request, mix, changes => {
      if (this.session === session) {
        this.setState(changes);
      }
    });
    this.context.player.stop();
    this.session?.stop();
    this.session = session;
    this.mixProjectId = request.projectId;
    this.setState({ ...IDLE_STATE, status: 'loading', request, mix });
    try {
      await session.run();
    } finally {
      if (this.session === session) {
        this.stop();
      }
    }
  }

  stop(): void {
    this.session?.stop();
    this.session = null;
    // Starting the next run on the stored version would look as if the edits were lost.
    this.setState({
      ...IDLE_STATE,
      mix: { ...this.state.mix, version: 'staged' },
    });
  }

  seek(tick: Ticks): void {
    if (this.state.status === 'playing') {
      this.session?.seek(tick);
    } else {
      this.updateRequest({ startTick: tick });
    }
  }

  updateMix(changes: Partial<PreviewMix>): void {
    this.setState({ mix: { ...this.state.mix, ...changes } });
    this.updateSession();
  }

  updateRequest(
    changes: Partial<Omit<PreviewRequest, 'projectId' | 'passage'>>,
  ): void {
    const { request } = this.state;
    this.setState({ request: request && { ...request, ...changes } });
    this.updateSession();
  }

  /** The fractional tick heard at a recent `Clock` time, or null unless playing. */
  getTickAtTime(time: Milliseconds): Ticks | null {
    return this.session?.getTickAtTime(time) ?? null;
  }

  /** An upcoming tick and the exact `Clock` time at which it is heard, or null unless playing. */
  getCursor(): TransportPosition | null {
    return this.session?.getCursor() ?? null;
  }

  /** The timeline that `getTickAtTime` refers to. */
  getTimeline(): Timeline | null {
    return this.session?.plan.timeline ?? null;
  }

  private handleDraftChange(id: ProjectId, isRemoved: boolean): void {
    if (id !== this.state.request?.projectId) {
      return;
    }
    if (isRemoved) {
      this.stop();
    } else {
      this.updateSession();
    }
  }

  /** Like unplugging headphones, losing the unit stops playback instead of moving it to the speaker. */
  private handleLinkStatus(status: LinkStatus): void {
    const usesUnit = this.session?.plan.routing.obstacle === null;
    if (usesUnit && status.state !== 'connected') {
      this.stop();
    } else {
      this.updateSession();
    }
  }

  private updateSession(): void {
    const { request, mix } = this.state;
    if (request) {
      this.session?.update(request, mix);
    }
  }

  private setState(changes: Partial<PreviewState>): void {
    const state = { ...this.state, ...changes };
    if (!equal(state, this.state)) {
      this.state = state;
      this.changes.emit();
    }
  }
}
