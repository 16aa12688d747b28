import type { DeviceLink } from '../../services/DeviceLink';
import type { Host } from '../../services/Host';
import type { Unsubscribe } from '../../types/work';

/** Keeps the host from cutting a stream, including the background reads that belong to no job. */
export class TransferGuard {
  private releaseWakeLock: Unsubscribe | null = null;
  private resumeBackgroundReads: Unsubscribe | null = null;

  constructor(
    private readonly link: DeviceLink,
    private readonly host: Host,
  ) {
    link.onTransfer(isActive => this.handleTransfer(isActive));
    host.onForeground(isInFront => this.handleForeground(isInFront));
  }

  isTransferring(): boolean {
    return this.releaseWakeLock !== null;
  }

  private handleTransfer(isActive: boolean): void {
    if (isActive) {
      this.releaseWakeLock ??= this.host.stayAwake();
    } else {
      this.releaseWakeLock?.();
      this.releaseWakeLock = null;
    }
  }

  /** A phone suspends a background app, so no new stream may open there. */
  private handleForeground(isInFront: boolean): void {
    if (isInFront) {
      this.resumeBackgroundReads?.();
      this.resumeBackgroundReads = null;
    } else if (this.host.deviceClass !== 'desktop') {
      this.resumeBackgroundReads ??= this.link.reserveForNotes();
    }
  }
}
