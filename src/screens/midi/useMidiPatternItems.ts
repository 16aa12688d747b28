import Piano from 'lucide-react-native/icons/piano';
import { useMemo } from 'react';
import { useMidiPatterns } from '../../hooks/useMidiPatterns';
import type { MidiPatternRecord } from '../../storage/MidiPatternStore';
import { count } from '../../text/quantities';
import { matchesQuery } from '../../text/search';
import type { LibraryItem } from '../backups/library/LibraryItem';

export function formatPatternSize({
  barCount,
  noteCount,
}: MidiPatternRecord): string {
  return `${count(barCount, 'bar')} · ${count(noteCount, 'note')}`;
}

/** The stored MIDI patterns that match `query`, as rows of the Backups list. */
export function useMidiPatternItems(query: string): LibraryItem[] {
  const patterns = useMidiPatterns();
  return useMemo(
    () =>
      patterns
        .filter(pattern => matchesQuery(`${pattern.name} MIDI`, query))
        .map(pattern => ({
          target: { kind: 'midi', id: pattern.id },
          category: 'MIDI',
          icon: Piano,
          title: pattern.name,
          detail: `MIDI · ${formatPatternSize(pattern)}`,
          status: null,
          createdAt: pattern.createdAt,
        })),
    [patterns, query],
  );
}
