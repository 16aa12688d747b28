import equal from 'fast-deep-equal';
import { useSyncExternalStore } from 'react';
import { Listeners } from '../../types/Listeners';

/** The state of a gesture in progress, kept outside React so that only its overlay re-renders. */
export class OverlayStore<Overlay> {
  private overlay: Overlay | null = null;
  private readonly listeners = new Listeners();

  readonly subscribe = this.listeners.add;
  readonly getSnapshot = (): Overlay | null => this.overlay;
  readonly clear = (): void => this.set(null);

  set(overlay: Overlay | null): void {
    if (!equal(overlay, this.overlay)) {
      this.overlay = overlay;
      this.listeners.emit();
    }
  }
}

/** One field of the overlay. A change of the other fields does not render the caller. */
export function useOverlayField<Overlay, Key extends keyof Overlay>(
  store: OverlayStore<Overlay>,
  key: Key,
): Overlay[Key] | undefined {
  return useSyncExternalStore(
    store.subscribe,
    () => store.getSnapshot()?.[key],
  );
}
