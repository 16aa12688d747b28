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
/** Background reads stay paused this long after the last key, so that a rest does not resume them. */
const RESERVATION_TIMEOUT: Milliseconds = 30_000;

/** Tracks whether the unit accepts notes, and keeps it available while keys are played. */
export class OutputMonitor {
  private readonly changes = new Listeners<[OutputStatus]>();
  private status: OutputStatus = 'noUnit';
  private isTransferring = false;
  private cancelTimer: Unsubscribe | null = null;
  private releaseReservation: Unsubscribe | null = null;
  private reservationDeadline: Milliseconds = 0;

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
    if (this.clock.now() > this.reservationDeadline) {
      this.endReservation();
    }
    this.updateStatus();
    this.cancelTimer = this.clock.after(POLL_INTERVAL, () =>
      this.startPolling(),
    );
  }

  stopPolling(): void {
    this.cancelTimer?.();
    this.endReservation();
  }

  /** Pauses background reads, which would make the unit refuse notes. */
  setPlaying(isPlaying: boolean): void {
    this.reservationDeadline = isPlaying
      ? Infinity
      : this.clock.now() + RESERVATION_TIMEOUT;
    if (isPlaying) {
      this.releaseReservation ??= this.link.reserveForNotes();
    }
  }

  private endReservation(): void {
    this.releaseReservation?.();
    this.releaseReservation = null;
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
