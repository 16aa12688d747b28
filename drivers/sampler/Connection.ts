import type { UnitInfo } from '../../src/services/DeviceLink';
import { AppError, hasCode } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import { createCancelledError } from '../../src/types/work';
import type { Channel } from './Channel';
import { createDisconnectedError } from './failures';
import { Guard } from './Guard';
import { JobQueue, type Lane } from './JobQueue';
import type { LinkContext, TransportMessage } from './LinkContext';
import { NoteSender } from './NoteSender';
import { StreamMark } from './StreamMark';
import type { FileEvent } from './wire/events';

const CLOCK_PULSE = 0xf8;
const TRANSPORT: Record<number, TransportMessage | undefined> = {
  0xfa: 'start',
  0xfb: 'continue',
  0xfc: 'stop',
};

export type Job<Result> = (connection: Connection) => Promise<Result>;

/** Runs a job when its turn comes. */
export type Runner = <Result>(
  job: Job<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** One unit, from its greeting until it is unplugged, falls silent or is let go. */
export class Connection {
  readonly guard: Guard;
  readonly notes: NoteSender;
  /** `unit` may have changed. */
  readonly changes = new Listeners();
  /** When the unit last deleted a sound or was seen to gain free memory. */
  spaceFreedAt: Milliseconds = -Infinity;
  /** The unit reports a pad that the app selects as if a hand had pressed it. */
  isSelectingPad = false;

  private readonly mark: StreamMark;
  private readonly queue: JobQueue;
  /** The calls of the work that has the link to itself. */
  private exclusiveQueue: JobQueue | null = null;
  private isEnding = false;

  constructor(
    readonly context: LinkContext,
    readonly channel: Channel,
    public unit: UnitInfo,
    wasCut: boolean,
  ) {
    const { clock, reservations } = context;
    this.queue = new JobQueue(
      clock,
      () => reservations.size === 0 && this.notes.isQuiet(),
    );
    this.notes = new NoteSender(clock, channel, () => this.resumeBackground());
    this.mark = new StreamMark(context, unit.serial, wasCut);
    this.guard = new Guard(context, channel, unit, this.notes, this.mark);
    channel.events.add(event => this.receiveEvent(event));
    channel.realTime.add((byte, at) => this.receiveRealTime(byte, at));
    channel.faults.add(fault => this.abort(fault));
    channel.closes.add(reason => this.abort(reason));
    this.endInterruptedNotes();
  }

  runner(lane: Lane, queue: JobQueue = this.queue): Runner {
    return (job, signal) => queue.add(lane, () => this.perform(job), signal);
  }

  /** `work` sees a lost connection through its own calls, and decides what comes of it. */
  exclusive<Result>(work: (run: Runner) => Promise<Result>): Promise<Result> {
    return this.queue.add('user', async () => {
      const queue = new JobQueue(this.context.clock);
      this.exclusiveQueue = queue;
      // `work` often only stores the preceding read, and a reload then cuts no stream.
      this.mark.clear();
      try {
        return await work(this.runner('user', queue));
      } finally {
        await queue.close(
          this.isEnding
            ? createDisconnectedError()
            : createCancelledError('Its turn had ended'),
        );
        this.exclusiveQueue = null;
        this.mark.clear();
      }
    });
  }

  resumeBackground(): void {
    this.queue.advance();
  }

  notesReadyAt(): Milliseconds {
    return this.isEnding ? Infinity : this.guard.notesReadyAt();
  }

  /** Calls `send` only if the unit accepts notes now, and returns whether it did. */
  sendIfReady(send: (sender: NoteSender) => void): boolean {
    const isReady = this.notesReadyAt() <= this.context.clock.now();
    if (isReady) {
      send(this.notes);
    }
    return isReady;
  }

  update(changes: Partial<UnitInfo>): void {
    if ((changes.freeBytes ?? 0) > this.unit.freeBytes) {
      this.spaceFreedAt = this.context.clock.now();
    }
    this.unit = { ...this.unit, ...changes };
    // An upload reports each block that it fills. Redrawing for each would slow it down.
    if (!this.guard.isStreamOpen) {
      this.changes.emit();
    }
  }

  /** Lets the file in flight and the last notes finish first. */
  async close(): Promise<void> {
    this.isEnding = true;
    const inFlight = this.queue.close(createDisconnectedError());
    await (this.exclusiveQueue?.close(createDisconnectedError()) ?? inFlight);
    await this.notes.finish();
    await this.mark.clear();
    this.channel.close();
  }

  /** A battery-powered unit keeps sounding the notes whose note-offs were lost with the cable. */
  private endInterruptedNotes(): void {
    const { interruptedNotes, clock } = this.context;
    const notes = interruptedNotes.get(this.unit.serial);
    interruptedNotes.delete(this.unit.serial);
    if (notes && this.notesReadyAt() <= clock.now()) {
      this.notes.endNotes(notes);
    }
  }

  private abort(reason: AppError): void {
    this.isEnding = true;
    this.queue.close(reason);
    (this.exclusiveQueue ?? this.queue).abort(reason);
    this.context.interruptedNotes.set(
      this.unit.serial,
      this.notes.listUnendedNotes(),
    );
    this.notes.endAll();
    this.mark.clear();
  }

  private async perform<Result>(job: Job<Result>): Promise<Result> {
    try {
      return await job(this);
    } catch (error) {
      this.context.log.addFailure(error);
      if (hasCode(error, 'noAnswer')) {
        await this.closeIfSilent();
      }
      throw error;
    } finally {
      this.changes.emit();
    }
  }

  /** Tells one lost message from a unit that has stopped answering. */
  private async closeIfSilent(): Promise<void> {
    try {
      await this.channel.start();
    } catch (error) {
      if (hasCode(error, 'noAnswer')) {
        this.channel.close(error);
      }
    }
  }

  private receiveEvent(event: FileEvent): void {
    if (event.kind === 'memory') {
      this.update({ freeBytes: event.freeBytes });
      return;
    }
    if (event.kind === 'soundDeleted') {
      this.spaceFreedAt = this.context.clock.now();
    }
    if (event.kind !== 'padPressed' || !this.isSelectingPad) {
      this.context.events.emit(event);
    }
  }

  private receiveRealTime(byte: number, at: Milliseconds): void {
    const message = TRANSPORT[byte];
    if (message) {
      this.context.transport.emit(message, at);
    } else if (byte === CLOCK_PULSE) {
      this.context.pulses.emit(at);
    }
  }
}
