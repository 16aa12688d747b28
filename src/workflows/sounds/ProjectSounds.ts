import type { Sound } from '../../music/sound';
import type { SoundsBySlot } from '../../services/AudioEngine';
import type { DeviceLink, ListedSound } from '../../services/DeviceLink';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { SoundStore, StoredSound } from '../../storage/SoundStore';
import { BoundedCache } from '../../types/BoundedCache';
import { hasCode } from '../../types/errors';
import type { ContentId, Slot } from '../../types/ids';
import { sumSizes } from '../../types/numbers';
import { SerialQueue } from '../../types/SerialQueue';
import type { ByteCount } from '../../types/units';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import { isUnitConnected, requireUnit } from '../unit/connectedUnit';
import type { SoundCache, SoundSource } from './SoundCache';

const PCM_CACHE_SIZE: ByteCount = 32 * 1024 * 1024;

/** Where a project's sounds are: on the unit at `home`, or else in `sounds`. */
export type SoundOwner = Pick<ProjectRecord, 'home' | 'sounds'>;

/** Loads the audio of a project's slots. A slot whose sound is unavailable is absent from the result. */
export class ProjectSounds {
  // Reusing the array also lets the audio engine skip copying it to its worker again.
  private readonly pcmCache = new BoundedCache<ContentId, Uint8Array>(
    PCM_CACHE_SIZE,
  );
  /** Serialises fetches, so that concurrent callers download a sound once. */
  private readonly fetchQueue = new SerialQueue();

  constructor(
    private readonly link: DeviceLink,
    private readonly soundCache: SoundCache,
    private readonly store: SoundStore,
  ) {}

  /** Verifies each sound against the project's unit and downloads what is missing. Without that unit, reads the cache. */
  async load(
    record: SoundOwner,
    slots: readonly Slot[],
    options: WorkOptions = {},
  ): Promise<SoundsBySlot> {
    const { home } = record;
    if (
      slots.length === 0 ||
      !home ||
      !isUnitConnected(this.link, home.serial)
    ) {
      return this.loadCached(record, slots);
    }
    const source = { serial: home.serial, files: this.link };
    return this.fetchQueue.enqueue(() =>
      this.fetchSounds(source, slots, options),
    );
  }

  /** Reads only local storage, so it never waits for the unit. */
  async loadCached(
    record: SoundOwner,
    slots: readonly Slot[],
  ): Promise<SoundsBySlot> {
    const sounds = new Map<Slot, Sound>();
    await Promise.all(
      slots.map(async slot => {
        const stored = this.findStoredSound(record, slot);
        const sound = stored && (await this.readIntactSound(stored));
        if (sound) {
          sounds.set(slot, sound);
        }
      }),
    );
    return sounds;
  }

  findStoredSound(record: SoundOwner, slot: Slot): StoredSound | null {
    if (!record.home) {
      return record.sounds.find(sound => sound.slot === slot) ?? null;
    }
    const cached = this.soundCache.lastSeen(record.home.serial, slot);
    return cached?.content
      ? { slot, info: cached.info, content: cached.content }
      : null;
  }

  private async fetchSounds(
    source: SoundSource,
    slots: readonly Slot[],
    { signal, onProgress }: WorkOptions,
  ): Promise<SoundsBySlot> {
    throwIfCancelled(signal);
    requireUnit(this.link, source.serial);
    const listing = await this.soundCache.list(source);
    const entries = listing.filter(({ slot }) => slots.includes(slot));
    const totalBytes = sumSizes(entries);
    const reportBytes = (byteCount: ByteCount): void =>
      onProgress?.(byteCount / Math.max(1, totalBytes));

    const sounds = new Map<Slot, Sound>();
    let loadedBytes = 0;
    for (const entry of entries) {
      throwIfCancelled(signal);
      requireUnit(this.link, source.serial);
      const sound = await this.fetchSound(source, entry, {
        signal,
        onProgress: progress =>
          reportBytes(loadedBytes + progress * entry.size),
      });
      sounds.set(entry.slot, sound);
      loadedBytes += entry.size;
      reportBytes(loadedBytes);
    }
    return sounds;
  }

  private async fetchSound(
    source: SoundSource,
    entry: ListedSound,
    options: WorkOptions,
  ): Promise<Sound> {
    const stored = await this.soundCache.fetch(source, entry, options);
    const sound = await this.readIntactSound(stored);
    if (sound) {
      return sound;
    }
    const repaired = await this.soundCache.download(
      source,
      entry.slot,
      options,
    );
    return this.readSound(repaired);
  }

  /** Returns null if the content file is missing or damaged. */
  private async readIntactSound(stored: StoredSound): Promise<Sound | null> {
    try {
      return await this.readSound(stored);
    } catch (error) {
      if (hasCode(error, 'storage')) {
        return null;
      }
      throw error;
    }
  }

  private async readSound(stored: StoredSound): Promise<Sound> {
    const pcm = this.pcmCache.get(stored.content);
    if (pcm) {
      return { ...stored.info, pcm };
    }
    const sound = await this.store.get(stored);
    this.pcmCache.set(stored.content, sound.pcm, sound.pcm.length);
    return sound;
  }
}
