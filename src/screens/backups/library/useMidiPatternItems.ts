import Piano from 'lucide-react-native/icons/piano';
import { useMemo } from 'react';
import { useMidiPatterns } from '../../../hooks/useMidiPatterns';
import { matchesQuery } from '../../../text/search';
import { formatPatternSize } from '../../midi/formatPatternSize';
import type { LibraryItem } from './LibraryItem';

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
