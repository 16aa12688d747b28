import type { Intervals } from '../music/chords/chords';
import type { IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isPreferenceCopyRecord } from './recordValidators';

/** The version of a chord button or a setting that lost a sync conflict. */
export interface PreferenceCopyRecord {
  /** `getOriginalId` gives the chord button or the setting's key. */
  id: string;
  /** Present for a chord button. */
  intervals?: Intervals;
  /** Present for a setting. */
  setting?: unknown;
  updatedAt: IsoTime;
}

export function openPreferenceCopyStore(
  records: Records,
): Promise<RecordCollection<PreferenceCopyRecord>> {
  return RecordCollection.open(records, {
    name: 'preference_copies',
    isValid: isPreferenceCopyRecord,
  });
}
