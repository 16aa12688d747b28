import type { RestartCause, UnitIdentity } from '../../src/services/DeviceLink';
import { AppError, hasCode } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import { throwIfCancelled } from '../../src/types/work';
import type { Channel } from './Channel';
import { createReadOnlyError, createRestartError } from './failures';
import type { LinkContext } from './LinkContext';
import type { NoteSender } from './NoteSender';
import { MAX_QUEUE_TIME } from './noteVoices';
import type { StreamMark } from './StreamMark';
import { waitUntil } from './waitUntil';
import type { Request } from './wire/frames';

/** A failing unit says so about once a second. */
const LISTENING_TIME: Milliseconds = 1200;
/** Notes crash a unit that has just read, written or switched a project. */
const SETTLING_TIME: Milliseconds = 6000;

export interface StreamOptions {
  signal?: AbortSignal;
  isProject?: boolean;
}

/** Decides when a unit may get a write, a stream or a note. */
export class Guard {
  /** A stream was cut short, or the firmware failed. */
  readonly restartRequests = new Listeners();
  isStreamOpen = false;

  private hasFaulted = false;
  private areNotesBlocked = false;
  private readonly writableAt: Milliseconds;

  constructor(
    private readonly context: LinkContext,
    private readonly channel: Channel,
    private readonly unit: UnitIdentity,
    private readonly notes: NoteSender,
    private readonly mark: StreamMark,
  ) {
    this.writableAt = context.clock.now() + LISTENING_TIME;
    channel.closes.add(() => this.cutStream());
    channel.faults.add(() => {
      this.hasFaulted = true;
      this.cutStream();
      this.restartRequests.emit();
    });
  }

  restartCause(): RestartCause | null {
    if (this.hasFaulted) {
      return 'firmwareFault';
    }
    return this.mark.isCut ? 'cutTransfer' : null;
  }

  /** A stream that was cut may still be open on the unit, so it bars notes too. */
  notesReadyAt(): Milliseconds {
    if (this.areNotesBlocked || this.restartCause()) {
      return Infinity;
    }
    const { settledAt, createdAt } = this.context;
    return settledAt.get(this.unit.serial) ?? createdAt + SETTLING_TIME;
  }

  /** Comes before anything that changes the unit. */
  async beforeWrite(): Promise<void> {
    if (this.unit.model === null) {
      throw createReadOnlyError();
    }
    const cause = this.restartCause();
    if (cause) {
      throw createRestartError(cause);
    }
    await waitUntil(this.context.clock, this.writableAt);
  }

  /** Runs `work` once the last note has ended, and lets no other begin meanwhile. */
  async withoutNotes<Result>(work: () => Promise<Result>): Promise<Result> {
    const { clock, createdAt } = this.context;
    this.areNotesBlocked = true;
    try {
      await this.notes.finish();
      // After a reload, the system may still deliver notes that the previous run sent ahead.
      await waitUntil(clock, createdAt + MAX_QUEUE_TIME);
      this.channel.throwIfStopped();
      return await work();
    } finally {
      this.areNotesBlocked = false;
    }
  }

  startSettling(): void {
    const { clock, settledAt } = this.context;
    settledAt.set(this.unit.serial, clock.now() + SETTLING_TIME);
  }

  /** Opens a stream and has `movePages` take it to its end. Once open, it cannot be cancelled. */
  stream<Result>(
    open: Request,
    { signal, isProject }: StreamOptions,
    movePages: (opened: Uint8Array) => Promise<Result>,
  ): Promise<Result> {
    throwIfCancelled(signal);
    return this.withoutNotes(async () => {
      await this.mark.set();
      try {
        throwIfCancelled(signal);
        return await this.runStream(open, movePages);
      } finally {
        this.mark.clearAfterBurst();
        if (isProject) {
          this.startSettling();
        }
      }
    });
  }

  private async runStream<Result>(
    open: Request,
    movePages: (opened: Uint8Array) => Promise<Result>,
  ): Promise<Result> {
    const opened = await this.openStream(open);
    try {
      const result = await movePages(opened);
      this.isStreamOpen = false;
      return result;
    } catch (error) {
      this.cutStream();
      throw hasCode(error, 'refused') ? createInterruptedError(error) : error;
    }
  }

  private async openStream(open: Request): Promise<Uint8Array> {
    this.channel.throwIfStopped();
    this.isStreamOpen = true;
    try {
      return await this.channel.request(open);
    } catch (error) {
      if (hasCode(error, 'refused') || hasCode(error, 'limit')) {
        // The unit opened nothing.
        this.isStreamOpen = false;
      }
      this.cutStream();
      throw error;
    }
  }

  private cutStream(): void {
    if (this.isStreamOpen) {
      this.isStreamOpen = false;
      this.mark.isCut = true;
      this.context.log.add('A stream was cut short');
      this.restartRequests.emit();
    }
  }
}

function createInterruptedError({ detail }: AppError): AppError {
  return new AppError(
    'refused',
    'The sampler stopped the transfer part way. Switch it off and on, then try again.',
    detail,
  );
}
