import type { Kit } from '../music/kit';
import type { IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import type { Records } from './Records';
import { isKitRecord } from './recordValidators';
import type { StoredSound } from './SoundStore';

export interface KitRecord extends Kit {
  id: string;
  /** The sounds that `pads` reference. Their slots are local to the kit. */
  sounds: StoredSound[];
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

export function openKitStore(
  records: Records,
): Promise<RecordCollection<KitRecord>> {
  return RecordCollection.open<KitRecord>(records, {
    name: 'kits',
    isValid: isKitRecord,
    contentsOf: kit => kit.sounds.map(sound => sound.content),
  });
}
