import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from './ActionMenu';
import type { IconShape } from './Icon';
import { IconButton } from './IconButton';
import type { SheetProps } from './Sheet';

interface Props extends Pick<SheetProps, 'title' | 'subtitle'> {
  /** The button's accessible name. */
  label: string;
  icon?: IconShape;
  actions: readonly MenuAction[];
}

/** An icon button that opens an `ActionMenu`. */
export function MenuButton({
  label,
  icon = Ellipsis,
  ...menu
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <ActionMenu {...menu} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
