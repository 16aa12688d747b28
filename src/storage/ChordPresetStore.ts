import type { ChordButton, Intervals } from '../music/chords/chords';
import type { IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isChordPresetRecord } from './recordValidators';

/** A reset stores the default intervals instead of removing the record, so that it has an `updatedAt` too. */
export interface ChordPresetRecord {
  id: ChordButton;
  intervals: Intervals;
  updatedAt: IsoTime;
}

export function openChordPresetStore(
  records: Records,
): Promise<RecordCollection<ChordPresetRecord>> {
  return RecordCollection.open(records, {
    name: 'chord_presets',
    isValid: isChordPresetRecord,
  });
}
