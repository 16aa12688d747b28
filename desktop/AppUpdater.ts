import { registerSW } from 'virtual:pwa-register';
import { waitUntilIdle } from '../drivers/web/confirmBeforeClose';
import { Listeners } from '../src/types/Listeners';

/** Work can start between the request for an update and its activation. */
async function reloadWhenIdle(): Promise<void> {
  await waitUntilIdle();
  window.location.reload();
}

/** Registers the service worker. A new version waits for `installUpdate`, or for every window to close. */
export class AppUpdater {
  private readonly changes = new Listeners();
  private hasWaitingWorker = false;

  readonly onChange = this.changes.add;
  readonly isUpdateReady = (): boolean => this.hasWaitingWorker;
  readonly installUpdate = registerSW({
    onNeedRefresh: () => this.handleWaitingWorker(),
    // The library's own reload ignores work in progress, and is skipped on a first visit.
    onNeedReload: () => undefined,
  });

  private handleWaitingWorker(): void {
    navigator.serviceWorker.addEventListener(
      'controllerchange',
      reloadWhenIdle,
    );
    this.hasWaitingWorker = true;
    this.changes.emit();
  }
}
