import { useMemo, useState } from 'react';
import { toggleItem } from '../types/toggleItem';

export interface ItemSelection<Item> {
  items: readonly Item[];
  toggleItem(item: Item): void;
  setItems(items: readonly Item[]): void;
}

export function useSelection<Item>(
  initialItems: readonly Item[] = [],
): ItemSelection<Item> {
  const [items, setItems] = useState(initialItems);
  return useMemo(
    () => ({
      items,
      toggleItem: item => setItems(current => toggleItem(current, item)),
      setItems,
    }),
    [items],
  );
}
