import { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';

/** Consecutive transfers release the guard for a few milliseconds between them. */
const MIN_IDLE_DURATION_MS: Milliseconds = 1000;

const unloadHandlers = new Set<EventListener>();
const changes = new Listeners();

export const onCloseGuardChange = changes.add;

/** True while closing or reloading the window would interrupt work or lose edits. */
export function isCloseGuarded(): boolean {
  return unloadHandlers.size > 0;
}

export function confirmBeforeClose(): Unsubscribe {
  const handleUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', handleUnload);
  unloadHandlers.add(handleUnload);
  changes.emit();
  return () => {
    window.removeEventListener('beforeunload', handleUnload);
    unloadHandlers.delete(handleUnload);
    changes.emit();
  };
}

/** Resolves once nothing has guarded the window for `MIN_IDLE_DURATION_MS`. */
export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = onCloseGuardChange(restartTimer);

    function restartTimer(): void {
      clearTimeout(timeoutId);
      if (!isCloseGuarded()) {
        timeoutId = setTimeout(() => {
          unsubscribe();
          resolve();
        }, MIN_IDLE_DURATION_MS);
      }
    }

    restartTimer();
  });
}
