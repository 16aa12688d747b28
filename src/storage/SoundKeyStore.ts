import type { SoundKey } from '../music/sampleEdit/soundKey';
import type { SoundInfo } from '../music/sound';
import type { Records, Table } from './Records';

type Fingerprint = Pick<SoundInfo, 'crc' | 'size'>;

interface SoundKeyRecord extends Fingerprint {
  key: SoundKey;
}

function getRecordId({ crc, size }: Fingerprint): string {
  return `${crc}/${size}`;
}

/** A unit has no field for a sound's musical key, so it is stored by the audio's fingerprint. */
export class SoundKeyStore {
  private readonly table: Table<SoundKeyRecord>;

  constructor(private readonly records: Records) {
    this.table = records.table<SoundKeyRecord>({
      name: 'sound_keys',
      idOf: getRecordId,
    });
  }

  async readKey(sound: Fingerprint): Promise<SoundKey | null> {
    const record = await this.table.get(getRecordId(sound));
    return record?.key ?? null;
  }

  /** Null removes the stored key. */
  writeKey({ crc, size }: Fingerprint, key: SoundKey | null): Promise<void> {
    const operation = key
      ? this.table.put({ crc, size, key })
      : this.table.remove(getRecordId({ crc, size }));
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
