import type { DeviceLink } from '../../services/DeviceLink';
import type { Host } from '../../services/Host';
import type { Unsubscribe } from '../../types/work';
import { watchSuspension } from '../watchSuspension';

/** Keeps the host from cutting a stream, including the background reads that belong to no job. */
export class TransferGuard {
  private releaseWakeLock: Unsubscribe | null = null;
  private resumeBackgroundReads: Unsubscribe | null = null;

  constructor(
    private readonly link: DeviceLink,
    private readonly host: Host,
  ) {
    link.onTransfer(isActive => this.handleTransfer(isActive));
    watchSuspension(host, isSuspended => this.handleSuspension(isSuspended));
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

  /** A suspension would cut any stream that opened meanwhile. */
  private handleSuspension(isSuspended: boolean): void {
    if (isSuspended) {
      this.resumeBackgroundReads ??= this.link.reserveForNotes();
    } else {
      this.resumeBackgroundReads?.();
      this.resumeBackgroundReads = null;
    }
  }
}
