import type { MidiPatternRecord } from '../../storage/MidiPatternStore';
import { count } from '../../text/quantities';

export function formatPatternSize({
  barCount,
  noteCount,
}: MidiPatternRecord): string {
  return `${count(barCount, 'bar')} · ${count(noteCount, 'note')}`;
}
