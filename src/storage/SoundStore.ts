import {
  getFingerprintKey,
  type Fingerprint,
  type Sound,
  type SoundInfo,
} from '../music/sound';
import type { ContentId, Slot } from '../types/ids';
import type { Operation, Records, Table } from './Records';
import { isSoundIndexEntry } from './recordValidators';

/** A sound whose audio the app holds. The record that it is part of keeps the file alive. */
export interface StoredSound {
  slot: Slot;
  info: SoundInfo;
  /** The PCM. */
  content: ContentId;
}

interface IndexEntry extends Fingerprint {
  content: ContentId;
}

/** Audio kept once by content, and found again by what a unit can tell of it without sending it. */
export class SoundStore {
  private readonly index: Table<IndexEntry>;

  constructor(private readonly records: Records) {
    // The index names no contents, so it keeps no file that nothing else wants.
    this.index = records.table<IndexEntry>({
      name: 'sounds',
      isValid: isSoundIndexEntry,
      isCache: true,
      idOf: getFingerprintKey,
    });
  }

  async put(slot: Slot, sound: Sound): Promise<StoredSound> {
    const { pcm, ...info } = sound;
    const content = await this.records.contents.put(pcm);
    const stored = { slot, info, content };
    await this.records.write([this.createIndexUpdate(stored)]);
    return stored;
  }

  /** Makes `find` return a sound whose PCM was put in the `ContentStore` directly. */
  createIndexUpdate({ info, content }: StoredSound): Operation {
    return this.index.put({ crc: info.crc, size: info.size, content });
  }

  async find(sound: Fingerprint): Promise<ContentId | null> {
    const entry = await this.index.get(getFingerprintKey(sound));
    return entry && (await this.records.contents.has(entry.content))
      ? entry.content
      : null;
  }

  async get({ info, content }: StoredSound): Promise<Sound> {
    return { ...info, pcm: await this.records.contents.get(content) };
  }
}
