import type { Unsubscribe } from '../../src/types/work';
import { confirmBeforeClose } from './confirmBeforeClose';

/** Null where the browser refuses, as it does for a hidden page or a low battery. The work goes on without it. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

/** Keeps the screen on, and has the browser ask before the window closes. Each hold has a lock of its own. */
export function stayAwake(): Unsubscribe {
  const hold = new AbortController();
  const { signal } = hold;
  let lock = requestWakeLock();

  function unlock(): void {
    lock.then(held => held?.release());
  }

  // The browser takes the lock away whenever the page is hidden.
  function lockAgain(): void {
    if (!document.hidden) {
      unlock();
      lock = requestWakeLock();
    }
  }

  document.addEventListener('visibilitychange', lockAgain, { signal });
  const allowClose = confirmBeforeClose();
  return () => {
    hold.abort();
    allowClose();
    unlock();
  };
}
