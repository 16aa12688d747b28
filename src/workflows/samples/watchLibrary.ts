import type { ListedSound } from '../../services/DeviceLink';
import { toFailure, type Failure } from '../../types/errors';
import type { Serial, Slot } from '../../types/ids';
import type { Unsubscribe } from '../../types/work';
import { getAbsenceReason } from '../backups/readInventory';
import type { Context } from '../Context';
import { requireUnit } from '../unit/connectedUnit';

interface LibraryListener {
  onListing(listing: ListedSound[]): void;
  onFailure(failure: Failure): void;
}

/**
 * Keeps the sound cache of unit `serial` current with background reads: first the listing, then
 * changed and unknown sounds, then the cached ones, which may have been renamed elsewhere.
 */
export function watchLibrary(
  { link, soundCache }: Context,
  serial: Serial,
  listener: LibraryListener,
): Unsubscribe {
  const source = { serial, files: link.background };
  const verifiedSlots = new Set<Slot>();
  const changedSlots = new Set<Slot>();
  let listedSlots = new Set<Slot>();
  let pendingSounds: ListedSound[] = [];
  let isListingStale = true;
  let isReading = false;
  let isStopped = false;

  function isUrgent({ slot, size }: ListedSound): boolean {
    return (
      changedSlots.has(slot) ||
      soundCache.lastSeen(serial, slot)?.info.size !== size
    );
  }

  async function readListing(): Promise<void> {
    isListingStale = false;
    const listing = await soundCache.list(source);
    listedSlots = new Set(listing.map(({ slot }) => slot));
    pendingSounds = [
      ...listing.filter(isUrgent),
      ...listing.filter(
        sound => !isUrgent(sound) && !verifiedSlots.has(sound.slot),
      ),
    ];
    if (!isStopped) {
      listener.onListing(listing);
    }
  }

  async function describeNextSound(): Promise<void> {
    const [sound] = pendingSounds.splice(0, 1);
    changedSlots.delete(sound.slot);
    verifiedSlots.add(sound.slot);
    // One unreadable sound must not hide the others. Any other error is rethrown.
    await soundCache.describe(source, sound).catch(getAbsenceReason);
  }

  async function readPendingChanges(): Promise<void> {
    isReading = true;
    try {
      while (!isStopped && (isListingStale || pendingSounds.length > 0)) {
        requireUnit(link, serial);
        await (isListingStale ? readListing() : describeNextSound());
      }
    } catch (error) {
      if (!isStopped) {
        listener.onFailure(toFailure(error));
      }
    }
    isReading = false;
  }

  function invalidateListing(): void {
    isListingStale = true;
    if (!isReading) {
      readPendingChanges();
    }
  }

  const subscriptions = [
    link.onEvent(event => {
      if ('slot' in event) {
        changedSlots.add(event.slot);
        invalidateListing();
      }
    }),
    // The app's own writes must show even if the unit sends no event for them.
    soundCache.onChange(changes => {
      const changesListing = changes.some(
        ({ slot, info }) => listedSlots.has(slot) !== (info !== null),
      );
      if (changesListing) {
        invalidateListing();
      }
    }),
  ];
  readPendingChanges();
  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
