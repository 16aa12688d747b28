import { formatSampleTitle } from '../../music/samples/sampleList';
import type { SoundInfo } from '../../music/sound';
import type { ListedSound } from '../../services/DeviceLink';
import type { BackupSummary } from '../../storage/BackupStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { ContentId, Serial, Slot } from '../../types/ids';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { requireUnit } from '../unit/connectedUnit';

export interface CatalogSound {
  /** Unique across catalogs. */
  id: string;
  title: string;
  /** Null until the unit has described the sound. */
  info: SoundInfo | null;
  /** Null unless the app holds the audio. */
  content: ContentId | null;
  /** Set for a sound on the connected unit, which can supply its waveform. */
  unitSlot?: { serial: Serial; slot: Slot };
  /** Makes the app hold the audio. */
  load(options: WorkOptions): Promise<StoredSound>;
}

/** A source of sounds for the sound picker. */
export interface SoundCatalog {
  id: string;
  label: string;
  /** Calls `onSounds` with the whole list, and again whenever more is known about it. */
  listSounds(
    onSounds: (sounds: CatalogSound[]) => void,
    signal: AbortSignal,
  ): Promise<void>;
}

/** How many sounds are described between updates of the list. */
const DESCRIBE_BATCH_SIZE = 16;

/** A catalog of sounds whose audio the app already holds. */
export function createStoredCatalog(
  id: string,
  label: string,
  loadSounds: () => Promise<readonly StoredSound[]>,
): SoundCatalog {
  const createEntry = (
    { slot, info, content }: StoredSound,
    index: number,
  ): CatalogSound => ({
    id: `${id}/${index}`,
    title: slot > 0 ? formatSampleTitle({ slot, info }) : info.name,
    info,
    content,
    load: async () => ({ slot, info, content }),
  });
  return {
    id,
    label,
    async listSounds(onSounds) {
      onSounds((await loadSounds()).map(createEntry));
    },
  };
}

export function createBackupCatalog(
  { backups }: Context,
  { id, name }: BackupSummary,
): SoundCatalog {
  return createStoredCatalog(
    id,
    name,
    async () => (await backups.loadRecord(id)).sounds,
  );
}

/** The sounds of every unit whose audio was fetched earlier, in slot order. */
export function listCachedUnitSounds({ soundCache }: Context): StoredSound[] {
  return soundCache
    .all()
    .flatMap(({ slot, info, content }) =>
      content ? [{ slot, info, content }] : [],
    )
    .sort((a, b) => a.slot - b.slot);
}

export function createUnitCatalog(
  { link, soundCache }: Context,
  serial: Serial,
  label: string,
): SoundCatalog {
  const source = { serial, files: link };

  function createEntry(listedSound: ListedSound): CatalogSound {
    const { slot, size } = listedSound;
    const lastSeen = soundCache.lastSeen(serial, slot);
    const cached = lastSeen?.info.size === size ? lastSeen : null;
    const info = cached?.info ?? null;
    return {
      id: `${serial}/${slot}`,
      title: formatSampleTitle({ slot, info }),
      info,
      content: cached?.content ?? null,
      unitSlot: { serial, slot },
      async load(options) {
        requireUnit(link, serial);
        return soundCache.fetch(source, listedSound, options);
      },
    };
  }

  return {
    id: serial,
    label,
    async listSounds(onSounds, signal) {
      requireUnit(link, serial);
      const listing = await soundCache.list(source);
      const unknownSounds = listing.filter(sound => !createEntry(sound).info);
      for (const [index, sound] of unknownSounds.entries()) {
        if (index % DESCRIBE_BATCH_SIZE === 0) {
          onSounds(listing.map(createEntry));
        }
        throwIfCancelled(signal);
        requireUnit(link, serial);
        await soundCache.describe(source, sound);
      }
      onSounds(listing.map(createEntry));
    },
  };
}
