import Drum from 'lucide-react-native/icons/drum';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useMemo } from 'react';
import { useKits } from '../../../hooks/useKits';
import type { KitRecord } from '../../../storage/KitStore';
import { count, formatSize } from '../../../text/quantities';
import { matchesQuery } from '../../../text/search';
import { capitalize } from '../../../text/sentences';
import type { LibraryItem } from './LibraryItem';

/** Such as "Kit · 9 sounds". */
export function describeKitContents({ kind, sounds }: KitRecord): string {
  const soundText =
    sounds.length > 0 ? count(sounds.length, 'sound') : 'no sounds';
  return `${capitalize(kind)} · ${soundText}`;
}

/** Such as "Kit · 9 sounds · 1.2 MB". */
export function describeKit(kit: KitRecord): string {
  const size = kit.sounds.reduce((total, sound) => total + sound.info.size, 0);
  const contents = describeKitContents(kit);
  return size > 0 ? `${contents} · ${formatSize(size)}` : contents;
}

function createItem(kit: KitRecord): LibraryItem {
  const isKit = kit.kind === 'kit';
  return {
    target: { kind: 'kit', id: kit.id },
    category: isKit ? 'Kits' : 'Snapshots',
    icon: isKit ? Drum : LayoutGrid,
    title: kit.name,
    detail: describeKit(kit),
    status: null,
    createdAt: kit.createdAt,
  };
}

function getSearchText({ name, sounds }: KitRecord): string {
  return [name, ...sounds.map(sound => sound.info.name)].join(' ');
}

/** The kits and snapshots whose name or sounds match `query`. */
export function useKitItems(query: string): LibraryItem[] {
  const kits = useKits();
  return useMemo(
    () =>
      kits
        .filter(kit => matchesQuery(getSearchText(kit), query))
        .map(createItem),
    [kits, query],
  );
}
