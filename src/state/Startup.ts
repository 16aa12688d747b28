import type { Services } from '../services/Services';
import type { LockHolder } from '../services/WindowLock';
import { toFailure, type Failure } from '../types/errors';
import { Listeners } from '../types/Listeners';
import { startApp, type RunningApp } from './startApp';

export type StartupPhase =
  | { name: 'opening' }
  | { name: 'running'; app: RunningApp }
  /** `busy`: the other window was asked, and is starting up or transferring. */
  | { name: 'openElsewhere'; busy: boolean }
  | { name: 'failed'; failure: Failure };

/** Runs the app in one window at a time: two would overwrite each other's data, and both talk to the unit. */
export class Startup {
  phase: StartupPhase = { name: 'opening' };
  private readonly changes = new Listeners();
  private readonly holder: LockHolder = {
    isBusy: () => this.isBusy(),
    onLost: () => this.leave({ name: 'openElsewhere', busy: false }),
  };
  private opening: Promise<void> = Promise.resolve();

  readonly onChange = this.changes.add;

  constructor(private readonly services: Services) {}

  async begin(): Promise<void> {
    const { windowLock } = this.services;
    if (!windowLock || (await windowLock.acquire(this.holder))) {
      await this.open();
    } else {
      this.enter({ name: 'openElsewhere', busy: false });
    }
  }

  async takeOver(): Promise<void> {
    this.enter({ name: 'opening' });
    if (await this.services.windowLock?.takeOver(this.holder)) {
      await this.open();
    } else {
      this.enter({ name: 'openElsewhere', busy: true });
    }
  }

  open(): Promise<void> {
    this.enter({ name: 'opening' });
    this.opening = startApp(this.services).then(
      app => this.enter({ name: 'running', app }),
      error => this.enter({ name: 'failed', failure: toFailure(error) }),
    );
    return this.opening;
  }

  stop(): Promise<void> {
    return this.leave({ name: 'opening' });
  }

  private isBusy(): boolean {
    if (this.phase.name !== 'running') {
      return this.phase.name === 'opening';
    }
    const { jobs, transferGuard } = this.phase.app.context;
    return jobs.isBusy() || transferGuard.isTransferring();
  }

  private async leave(next: StartupPhase): Promise<void> {
    await this.opening;
    const { phase } = this;
    this.enter(next);
    if (phase.name === 'running') {
      await phase.app.stop();
    }
  }

  private enter(phase: StartupPhase): void {
    this.phase = phase;
    this.changes.emit();
  }
}
