import type { ContentId } from '../types/ids';
import type { Bars, IsoTime } from '../types/units';
import { Records, type Table } from './Records';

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

export function getMidiPatternTable(
  records: Records,
): Table<MidiPatternRecord> {
  return records.table<MidiPatternRecord>({
    name: 'midi_patterns',
    idOf: pattern => pattern.id,
    contentsOf: pattern => [pattern.content],
  });
}
