import type { SoundKey } from '../music/sampleEdit/soundKey';
import { getFingerprintKey, type Fingerprint } from '../music/sound';
import type { Records, Table } from './Records';
import { isSoundKeyRecord } from './recordValidators';

interface SoundKeyRecord extends Fingerprint {
  key: SoundKey;
}

/** A unit has no field for a sound's musical key, so it is stored by the audio's fingerprint. */
export class SoundKeyStore {
  private readonly table: Table<SoundKeyRecord>;

  constructor(private readonly records: Records) {
    this.table = records.table<SoundKeyRecord>({
      name: 'sound_keys',
      isValid: isSoundKeyRecord,
      idOf: getFingerprintKey,
    });
  }

  async readKey(sound: Fingerprint): Promise<SoundKey | null> {
    const record = await this.table.get(getFingerprintKey(sound));
    return record?.key ?? null;
  }

  /** Null removes the stored key. */
  writeKey({ crc, size }: Fingerprint, key: SoundKey | null): Promise<void> {
    const operation = key
      ? this.table.put({ crc, size, key })
      : this.table.remove(getFingerprintKey({ crc, size }));
    return this.records.write([operation]);
  }

  /** Keeps an existing key, which may be the user's correction. */
  async writeKeyIfAbsent(
    sound: Fingerprint,
    key: SoundKey | null,
  ): Promise<void> {
    if (key && !(await this.readKey(sound))) {
      await this.writeKey(sound, key);
    }
  }
}
