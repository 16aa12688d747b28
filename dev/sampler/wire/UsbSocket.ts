import type { Clock } from '../../../src/services/Clock';
import type { MidiPort } from '../../../src/services/MidiAccess';
import { Listeners } from '../../../src/types/Listeners';
import type { Milliseconds } from '../../../src/types/units';
import { join } from '../bytes';
import type { Counters } from '../counters';
import type { Direction, Faults } from '../Faults';
import { seededRandom } from '../seededRandom';
import { splitMessages } from './frames';

const ACTIVE_SENSING = 0xfe;
const LONGEST_PIECE = 96;

/** One open port. Two windows of one app are two programs. */
export interface Program {
  readonly connectedAt: Milliseconds;
  readonly heard: Listeners<[Uint8Array, Milliseconds]>;
  /** It has been sent a log frame. */
  isWarned: boolean;
}

export interface Incoming {
  message: Uint8Array;
  program: Program;
  /** Judged at sending, since a message sent ahead of time cannot be taken back. */
  ignoresWarning: boolean;
}

interface Arrival {
  at: Milliseconds;
  arrive: () => void;
}

/** The unit's end of the cable. Every program hears all that the unit sends. */
export class UsbSocket {
  readonly programs = new Set<Program>();
  readonly received = new Listeners<[Incoming]>();
  /** Fires when the host sends `bytes`, which may be ahead of their timestamp `at`. */
  readonly queued = new Listeners<[bytes: Uint8Array, at: Milliseconds]>();
  readonly programLeft = new Listeners<[Program]>();
  readonly cableCut = new Listeners();

  private readonly random = seededRandom(1);
  private connection = 0;
  /** By timestamp, then in the order sent. */
  private readonly arrivals: Arrival[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly faults: Faults,
    private readonly counters: Counters,
    private readonly splitsReplies: boolean,
  ) {}

  openPort(): MidiPort {
    const program: Program = {
      connectedAt: this.clock.now(),
      heard: new Listeners(),
      isWarned: false,
    };
    this.programs.add(program);
    return {
      send: (bytes, at) => this.carry(program, new Uint8Array(bytes), at),
      onBytes: program.heard.add,
      close: () => this.close(program),
    };
  }

  /** Unlike closing a port, this also loses the messages that were sent ahead. */
  disconnect(): void {
    this.connection += 1;
    [...this.programs].forEach(program => this.close(program));
  }

  send(message: Uint8Array, at: Milliseconds = this.clock.now()): void {
    if (this.programs.size === 0 || !this.survives('fromUnit')) {
      return;
    }
    this.counters.messagesFromUnit += 1;
    const pieces = this.splitsReplies ? this.split(message) : [message];
    for (const piece of pieces) {
      this.programs.forEach(program => program.heard.emit(piece, at));
    }
  }

  private carry(program: Program, bytes: Uint8Array, at = 0): void {
    if (!this.programs.has(program)) {
      return;
    }
    const ignoresWarning = program.isWarned;
    const connection = this.connection;
    const arrive = (): void => {
      for (const message of splitMessages(bytes)) {
        if (connection === this.connection && this.survives('toUnit')) {
          this.counters.messagesToUnit += 1;
          this.received.emit({ message, program, ignoresWarning });
        }
      }
    };
    this.queued.emit(bytes, at);
    const now = this.clock.now();
    const arrival = { at: Math.max(at, now), arrive };
    this.arrivals.push(arrival);
    this.arrivals.sort((a, b) => a.at - b.at);
    if (at > now) {
      this.clock.after(at - now, () => this.deliverUpTo(arrival));
    } else {
      this.deliverUpTo(arrival);
    }
  }

  /** Real timers with close deadlines can fire out of order, but a MIDI port keeps the order of timestamps. */
  private deliverUpTo(arrival: Arrival): void {
    while (this.arrivals.includes(arrival)) {
      this.arrivals.shift()?.arrive();
    }
  }

  private close(program: Program): void {
    if (this.programs.delete(program)) {
      this.programLeft.emit(program);
    }
  }

  private survives(direction: Direction): boolean {
    const isCut = this.faults.countMessage(direction);
    if (isCut) {
      this.cableCut.emit();
    }
    return !isCut;
  }

  /** As a phone delivers it: in uneven pieces, with real-time bytes among them. */
  private split(message: Uint8Array): Uint8Array[] {
    const pieces = [];
    for (let start = 0; start < message.length;) {
      const end = start + 1 + Math.floor(this.random() ** 2 * LONGEST_PIECE);
      const intruder = this.random() < 0.2 ? [ACTIVE_SENSING] : [];
      pieces.push(join([message.subarray(start, end), intruder]));
      start = end;
    }
    return pieces;
  }
}
