import type { Pad } from '../music/project';
import type { PadAddress } from './PadOverrideStore';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isPadSetupRecord } from './recordValidators';

/** What Play's set-up changed on one pad. */
export interface PadSetupRecord extends PadAddress {
  /** From `getPadKey`. */
  id: string;
  previousFields: Partial<Pad>;
  /** The fields that the set-up wrote, and the pad's `slot` at that time. */
  expectedFields: Partial<Pad>;
}

export function openPadSetupStore(
  records: Records,
): Promise<RecordCollection<PadSetupRecord>> {
  return RecordCollection.open(records, {
    name: 'pad_setups',
    isValid: isPadSetupRecord,
  });
}
