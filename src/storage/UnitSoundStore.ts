import type { SoundInfo } from '../music/sound';
import type { ContentId, Serial, Slot } from '../types/ids';
import type { Records, Table } from './Records';
import { isUnitSound } from './recordValidators';

/** What a unit's slot held when the app last looked. */
export interface UnitSound {
  serial: Serial;
  slot: Slot;
  info: SoundInfo;
  /** The cached PCM; null until it has been needed. */
  content: ContentId | null;
}

export function idOfUnitSound({
  serial,
  slot,
}: Pick<UnitSound, 'serial' | 'slot'>): string {
  return `${serial}/${slot}`;
}

export function unitSoundStore(records: Records): Table<UnitSound> {
  return records.table<UnitSound>({
    name: 'unit_sounds',
    isValid: isUnitSound,
    isCache: true,
    idOf: idOfUnitSound,
    ownerOf: sound => sound.serial,
    contentsOf: ({ content }) => (content ? [content] : []),
  });
}
