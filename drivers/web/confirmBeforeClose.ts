import type { Unsubscribe } from '../../src/types/work';

export function confirmBeforeClose(): Unsubscribe {
  const handleUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
