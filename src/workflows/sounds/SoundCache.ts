import equal from 'fast-deep-equal';
import type { SoundInfo } from '../../music/sound';
import type { ListedSound, UnitFiles } from '../../services/DeviceLink';
import type { Records, Table } from '../../storage/Records';
import type { SoundStore, StoredSound } from '../../storage/SoundStore';
import {
  idOfUnitSound,
  unitSoundStore,
  type UnitSound,
} from '../../storage/UnitSoundStore';
import type { ContentId, Serial, Slot } from '../../types/ids';
import { Listeners } from '../../types/Listeners';
import type { WorkOptions } from '../../types/work';

/** A connected unit, reached in the foreground, in the background or inside a visit. */
export interface SoundSource {
  serial: Serial;
  files: Pick<UnitFiles, 'listSamples' | 'describeSample' | 'readSample'>;
}

export interface SlotChange {
  serial: Serial;
  slot: Slot;
  /** Null for a sound that has gone. */
  info: SoundInfo | null;
}

/** What each unit's slots hold, with the audio that has been fetched from them. */
export class SoundCache {
  private readonly changes = new Listeners<[SlotChange[]]>();

  readonly onChange = this.changes.add;

  private constructor(
    private readonly records: Records,
    private readonly store: SoundStore,
    private readonly table: Table<UnitSound>,
    private readonly known: Map<string, UnitSound>,
  ) {}

  static async open(records: Records, store: SoundStore): Promise<SoundCache> {
    const table = unitSoundStore(records);
    const known = new Map(
      (await table.all()).map(sound => [idOfUnitSound(sound), sound]),
    );
    return new SoundCache(records, store, table, known);
  }

  all(): UnitSound[] {
    return [...this.known.values()];
  }

  /** As last seen, so it answers without the unit. */
  lastSeen(serial: Serial, slot: Slot): UnitSound | null {
    return this.known.get(idOfUnitSound({ serial, slot })) ?? null;
  }

  /** Asks the unit what exists, and forgets the sounds that have gone. */
  async list({ serial, files }: SoundSource): Promise<ListedSound[]> {
    const listed = await files.listSamples();
    const slots = new Set(listed.map(sound => sound.slot));
    const gone = this.all().filter(
      sound => sound.serial === serial && !slots.has(sound.slot),
    );
    if (gone.length > 0) {
      gone.forEach(sound => this.known.delete(idOfUnitSound(sound)));
      this.changes.emit(gone.map(({ slot }) => ({ serial, slot, info: null })));
      await this.records.write(
        gone.map(sound => this.table.remove(idOfUnitSound(sound))),
      );
    }
    return listed;
  }

  /** Asks the unit about a sound. `content` is set if the app holds that audio, from anywhere. */
  async describe(
    { serial, files }: SoundSource,
    listed: ListedSound,
  ): Promise<UnitSound> {
    const info = await files.describeSample(listed);
    const content = await this.store.find(info);
    const sound = { serial, slot: listed.slot, info, content };
    this.storeSounds([sound]);
    return sound;
  }

  /**
   * `describe` for several sounds. They are announced together, so that no render delays the next
   * request. The caller holds the link, so that none of them can change meanwhile.
   */
  async describeBatch(
    { serial, files }: SoundSource,
    listing: readonly ListedSound[],
  ): Promise<void> {
    const infos: SoundInfo[] = [];
    for (const sound of listing) {
      infos.push(await files.describeSample(sound));
    }
    const contents = await Promise.all(
      infos.map(info => this.store.find(info)),
    );
    this.storeSounds(
      listing.map(({ slot }, index) => ({
        serial,
        slot,
        info: infos[index],
        content: contents[index],
      })),
    );
  }

  /** Makes sure that the app holds the sound as the unit has it now, downloading it only if it must. */
  async fetch(
    source: SoundSource,
    listed: ListedSound,
    options?: WorkOptions,
  ): Promise<StoredSound> {
    const { slot, info, content } = await this.describe(source, listed);
    return content
      ? { slot, info, content }
      : this.download(source, slot, options);
  }

  /** Also mends a cached file that has been damaged. */
  async download(
    { serial, files }: SoundSource,
    slot: Slot,
    options?: WorkOptions,
  ): Promise<StoredSound> {
    const stored = await this.store.put(
      slot,
      await files.readSample(slot, options),
    );
    this.storeSounds([{ serial, ...stored }]);
    return stored;
  }

  /** Adds audio that another install fetched, except to a slot that has audio or was last seen with another sound. */
  async addMissingSounds(
    serial: Serial,
    sounds: readonly StoredSound[],
  ): Promise<void> {
    const missingSounds = sounds.filter(({ slot, info }) => {
      const seen = this.lastSeen(serial, slot);
      return !seen || (!seen.content && seen.info.crc === info.crc);
    });
    this.storeSounds(missingSounds.map(sound => ({ ...sound, serial })));
    if (missingSounds.length > 0) {
      await this.records.write(
        missingSounds.map(sound => this.store.createIndexUpdate(sound)),
      );
    }
  }

  /** Drops every reference to cached PCM, and keeps the descriptions. Resolves with the dropped content ids. */
  async evictAudio(): Promise<ContentId[]> {
    const cachedSounds = this.all().filter(sound => sound.content !== null);
    const evictedSounds = cachedSounds.map(sound => ({
      ...sound,
      content: null,
    }));
    for (const sound of evictedSounds) {
      this.known.set(idOfUnitSound(sound), sound);
    }
    this.changes.emit(evictedSounds);
    await this.records.write(evictedSounds.map(sound => this.table.put(sound)));
    return cachedSounds.flatMap(sound => sound.content ?? []);
  }

  private storeSounds(sounds: readonly UnitSound[]): void {
    const changedSounds = sounds.filter(
      sound => !equal(this.known.get(idOfUnitSound(sound)), sound),
    );
    if (changedSounds.length === 0) {
      return;
    }
    changedSounds.forEach(sound => this.known.set(idOfUnitSound(sound), sound));
    this.changes.emit(changedSounds);
    // The cable does not wait for the disk: a lost row only means asking the unit again.
    this.records
      .write(changedSounds.map(sound => this.table.put(sound)))
      .catch(() => {});
  }
}
