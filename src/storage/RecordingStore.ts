import type { IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isRecordingRecord } from './recordValidators';
import type { StoredSound } from './SoundStore';

export interface RecordingRecord {
  id: string;
  /** At the input's sample rate, and possibly longer than a unit accepts. Its slot is 0. */
  sound: StoredSound;
  createdAt: IsoTime;
}

export function openRecordingStore(
  records: Records,
): Promise<RecordCollection<RecordingRecord>> {
  return RecordCollection.open<RecordingRecord>(records, {
    name: 'recordings',
    isValid: isRecordingRecord,
    contentsOf: recording => [recording.sound.content],
  });
}
