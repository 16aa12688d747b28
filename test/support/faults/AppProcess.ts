import type { Profile } from '../../../dev/sampler/profile';
import { readRequest } from '../../../dev/sampler/wire/frames';
import {
  kindOf,
  type RequestKind,
} from '../../../dev/sampler/wire/requestKind';
import type { Clock } from '../../../src/services/Clock';
import type { MidiAccess, MidiPort } from '../../../src/services/MidiAccess';
import { Listeners } from '../../../src/types/Listeners';

export type StepKind = RequestKind | 'databaseSave' | 'fileChange';

/** One run of the app, as the operating system sees it: its timers, MIDI and storage can be suspended or killed. */
export class AppProcess {
  /** Fires just before each request to the unit and each change to storage. */
  readonly steps = new Listeners<[StepKind]>();
  readonly exits = new Listeners();
  state: 'running' | 'suspended' | 'killed' = 'running';
  private readonly ports: MidiPort[] = [];
  private readonly deferredTimers: (() => void)[] = [];
  private readonly deferredEvents: (() => void)[] = [];

  readonly clock: Clock = {
    now: () => this.systemClock.now(),
    after: (delay, callback) => this.setTimer(delay, callback),
  };

  readonly midi: MidiAccess = {
    list: () => this.cable.list(),
    open: async id => this.wrapPort(await this.cable.open(id)),
    onDevicesChanged: listener =>
      this.cable.onDevicesChanged(devices =>
        this.runOrDefer(this.deferredEvents, () => listener(devices)),
      ),
  };

  constructor(
    private readonly systemClock: Clock,
    private readonly cable: MidiAccess,
    private readonly profile: Profile,
  ) {}

  /** Resolves once the process is running, so never after `kill`. */
  beginStorageStep(kind: StepKind) {
    this.steps.emit(kind);
    return new Promise<void>(resolve =>
      this.runOrDefer(this.deferredEvents, resolve),
    );
  }

  suspend() {
    this.state = 'suspended';
  }

  /** Overdue timers fire before the replies that arrived in time, which is the worst order. */
  resume() {
    this.state = 'running';
    for (const queue of [this.deferredTimers, this.deferredEvents]) {
      queue.splice(0).forEach(callback => this.systemClock.after(0, callback));
    }
  }

  kill() {
    this.state = 'killed';
    this.ports.forEach(port => port.close());
    this.exits.emit();
  }

  private runOrDefer(queue: (() => void)[], callback: () => void) {
    if (this.state === 'running') {
      callback();
    } else {
      queue.push(callback);
    }
  }

  private setTimer(delay: number, callback: () => void) {
    let isCancelled = false;
    const cancelTimer = this.systemClock.after(delay, () =>
      this.runOrDefer(this.deferredTimers, () => {
        if (!isCancelled) {
          callback();
        }
      }),
    );
    return () => {
      isCancelled = true;
      cancelTimer();
    };
  }

  private wrapPort(port: MidiPort): MidiPort {
    this.ports.push(port);
    return {
      send: (bytes, at) => {
        const request = readRequest(bytes, this.profile);
        if (request) {
          this.steps.emit(kindOf(request));
        }
        port.send(bytes, at);
      },
      onBytes: listener =>
        port.onBytes((bytes, at) =>
          this.runOrDefer(this.deferredEvents, () => listener(bytes, at)),
        ),
      close: port.close,
    };
  }
}
