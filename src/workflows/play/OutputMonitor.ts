import type { Clock } from '../../services/Clock';
import type { DeviceLink } from '../../services/DeviceLink';
import { Listeners } from '../../types/Listeners';
import type { Milliseconds } from '../../types/units';
import type { Unsubscribe } from '../../types/work';

/** `settling` is the pause that the unit needs after a project is read, written or opened. */
export type OutputStatus =
  'noUnit' | 'needsRestart' | 'transferring' | 'settling' | 'ready';

/** The link has no event for a change of `notesReadyAt`. */
const POLL_INTERVAL: Milliseconds = 100;

/** Tracks whether the unit accepts notes. */
export class OutputMonitor {
  private readonly changes = new Listeners<[OutputStatus]>();
  private status: OutputStatus = 'noUnit';
  private isTransferring = false;
  private cancelTimer: Unsubscribe | null = null;

  readonly onChange = this.changes.add;
  readonly getStatus = (): OutputStatus => this.status;

  constructor(
    private readonly link: DeviceLink,
    private readonly clock: Clock,
  ) {
    link.onStatus(() => this.updateStatus());
    link.onTransfer(isActive => {
      this.isTransferring = isActive;
      this.updateStatus();
    });
  }

  startPolling(): void {
    this.updateStatus();
    this.cancelTimer = this.clock.after(POLL_INTERVAL, () =>
      this.startPolling(),
    );
  }

  stopPolling(): void {
    this.cancelTimer?.();
  }

  private updateStatus(): void {
    const status = this.readStatus();
    if (status !== this.status) {
      this.status = status;
      this.changes.emit(status);
    }
  }

  private readStatus(): OutputStatus {
    const linkStatus = this.link.status();
    if (linkStatus.state !== 'connected') {
      return 'noUnit';
    }
    if (linkStatus.restart) {
      return 'needsRestart';
    }
    const readyTime = this.link.notesReadyAt();
    if (this.isTransferring || readyTime === Infinity) {
      return 'transferring';
    }
    return readyTime > this.clock.now() ? 'settling' : 'ready';
  }
}
