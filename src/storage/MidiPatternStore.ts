import type { ContentId } from '../types/ids';
import type { Bars, IsoTime } from '../types/units';
import { RecordCollection } from './RecordCollection';
import { Records } from './Records';
import { isMidiPatternRecord } from './recordValidators';

export type MidiPatternId = string;

export interface MidiPatternRecord {
  id: MidiPatternId;
  name: string;
  /** The MIDI file, byte for byte. */
  content: ContentId;
  barCount: Bars;
  noteCount: number;
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

export function openMidiPatternStore(
  records: Records,
): Promise<RecordCollection<MidiPatternRecord>> {
  return RecordCollection.open<MidiPatternRecord>(records, {
    name: 'midi_patterns',
    isValid: isMidiPatternRecord,
    contentsOf: pattern => [pattern.content],
  });
}
