import { Listeners } from '../../src/types/Listeners';
import type { Unsubscribe } from '../../src/types/work';
import { Crash, crashUnless } from './objections';
import { MEASURED } from './Pace';
import { REAL_TIME } from './Transport';
import type { Unit } from './Unit';
import { logFrame } from './wire/frames';
import { respond } from './wire/respond';
import type { Incoming } from './wire/UsbSocket';

const LOG_INTERVAL = 1000;
const IGNORED_WARNING = 'traffic went on after a log frame';

export type PowerState = 'running' | 'failed' | 'off';

function isNote(message: Uint8Array): boolean {
  return message[0] >= 0x80 && message[0] < 0xa0;
}

function isFileCommand(message: Uint8Array): boolean {
  return message[0] === 0xf0 && message[8] === 0x05;
}

/** Runs the unit: takes its messages, fails when a rule is broken, and starts again. */
export class Firmware {
  readonly crashes: string[] = [];
  readonly stateChanged = new Listeners<[PowerState]>();
  state: PowerState = 'running';
  /** The clock setting "follow": Start and Stop from the host run the sequencer. */
  followsHost = false;

  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly unit: Unit) {
    unit.socket.received.add(incoming => this.receive(incoming));
  }

  /** Does nothing unless the unit is running. */
  run(work: () => void): void {
    try {
      if (this.state === 'running') {
        work();
      }
    } catch (error) {
      if (!(error instanceof Crash)) {
        throw error;
      }
      this.crashes.push(error.message);
      this.fail();
    }
  }

  /** A take that was not saved is lost. */
  fail(): void {
    this.halt('failed');
    this.unit.pace.at(this.unit.clock.now(), () => this.sendLog());
  }

  switchOff(): void {
    this.unit.projects.save();
    this.unit.dropOffCable();
    this.halt('off');
  }

  restart(): void {
    const { clock, pace } = this.unit;
    this.switchOff();
    if (pace.timing === 'instant') {
      this.boot();
    } else {
      this.cancelTimer = clock.after(MEASURED.powerCycle, () => this.boot());
    }
  }

  private boot(): void {
    const { unit } = this;
    unit.streams.wasCut = false;
    unit.settledAt = 0;
    this.enter('running');
    this.run(() => unit.openProject(unit.projects.open));
  }

  private halt(state: PowerState): void {
    const { unit } = this;
    this.cancelTimer?.();
    unit.sendsEvents = false;
    unit.pace.dropPending();
    unit.streams.cut();
    unit.transport.follow(false);
    unit.notes.releaseAll();
    unit.projects.load(unit.projects.open);
    this.enter(state);
  }

  private enter(state: PowerState): void {
    this.state = state;
    this.unit.transport.isHalted = state !== 'running';
    this.stateChanged.emit(state);
  }

  private sendLog(): void {
    const { clock, profile, socket } = this.unit;
    this.cancelTimer = clock.after(LOG_INTERVAL, () => this.sendLog());
    for (const program of socket.programs) {
      program.isWarned = true;
    }
    socket.send(logFrame(profile, 'err system halted'));
  }

  private receive(incoming: Incoming): void {
    const { message, ignoresWarning } = incoming;
    // Asking who is there is allowed: it is how a host learns of a restart.
    const isTraffic = isNote(message) || isFileCommand(message);
    if (ignoresWarning && isTraffic) {
      if (!this.crashes.includes(IGNORED_WARNING)) {
        this.crashes.push(IGNORED_WARNING);
      }
    } else if (this.unit.faults.silent) {
      this.unit.streams.excuse();
    } else {
      this.run(() => this.obey(incoming));
    }
  }

  /** Like the hardware, it takes no notice of All Notes Off. */
  private obey({ message, program }: Incoming): void {
    const { unit } = this;
    const status = message[0];
    const isStart = status === REAL_TIME.start || status === REAL_TIME.resume;
    if (isStart || isNote(message)) {
      this.checkReadyToPlay(isStart ? 'Start' : 'a note');
    }
    if (status === 0xf0) {
      respond(unit, program, message);
    } else if (isNote(message)) {
      crashUnless(message.length === 3, 'a note is malformed');
      unit.notes.take(message, unit.clock.now());
    } else if (this.followsHost && (isStart || status === REAL_TIME.stop)) {
      unit.transport.follow(isStart);
    }
  }

  private checkReadyToPlay(what: string): void {
    const { unit } = this;
    crashUnless(!unit.streams.active, `${what} came while a stream was open`);
    crashUnless(
      unit.hasReached(unit.settledAt),
      `${what} came before the unit had settled from a transfer or a switch`,
    );
  }
}
