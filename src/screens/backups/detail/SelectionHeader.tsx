import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import type { ItemSelection } from '../../../hooks/useSelection';

interface Props<Item> {
  title: string;
  /** The selectable items of the list below. Selected items outside it are left as they are. */
  items: readonly Item[];
  selection: ItemSelection<Item>;
}

/** A list's caption with its Select All or Select None button. */
export function SelectionHeader<Item>({
  title,
  items,
  selection,
}: Props<Item>): ReactElement {
  const listedItems = new Set(items);
  const otherItems = selection.items.filter(item => !listedItems.has(item));
  const isAllSelected =
    selection.items.length - otherItems.length === items.length;
  const action = isAllSelected
    ? { label: 'Select None', onPress: () => selection.setItems(otherItems) }
    : {
        label: 'Select All',
        onPress: () => selection.setItems([...otherItems, ...items]),
      };
  return (
    <Section title={title} action={items.length > 0 ? action : undefined} />
  );
}
