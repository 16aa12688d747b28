import type { Host } from '../services/Host';
import type { Unsubscribe } from '../types/work';

/** A phone suspends a background app and its timers. A computer keeps a hidden window running. */
export function watchSuspension(
  host: Host,
  listener: (isSuspended: boolean) => void,
): Unsubscribe {
  return host.onForeground(isForeground =>
    listener(!isForeground && host.deviceClass !== 'desktop'),
  );
}
