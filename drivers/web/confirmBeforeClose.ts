import { Listeners } from '../../src/types/Listeners';
import type { Unsubscribe } from '../../src/types/work';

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
