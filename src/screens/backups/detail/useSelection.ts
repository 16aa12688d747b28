import { useMemo, useState } from 'react';

export interface ItemSelection<Item> {
  items: readonly Item[];
  toggleItem(item: Item): void;
  setItems(items: readonly Item[]): void;
}

export function useSelection<Item>(
  initialItems: readonly Item[] = [],
): ItemSelection<Item> {
  const [items, setItems] = useState(initialItems);
  return useMemo(() => {
    const toggleItem = (item: Item): void =>
      setItems(current =>
        current.includes(item)
          ? current.filter(other => other !== item)
          : [...current, item],
      );
    return { items, toggleItem, setItems };
  }, [items]);
}
