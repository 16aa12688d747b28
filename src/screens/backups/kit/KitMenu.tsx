import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { MenuAction } from '../../../components/ActionMenu';
import { MenuButton } from '../../../components/MenuButton';
import { NameSheet } from '../../../components/NameSheet';
import { KIT_EXTENSION } from '../../../formats/kit/kitFile';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  deleteKit,
  duplicateKit,
  renameKit,
  shareKit,
} from '../../../state/kits/thunks';
import type { KitRecord } from '../../../storage/KitStore';
import { describeKit } from '../library/useKitItems';

export function KitMenu({ kit }: { kit: KitRecord }): ReactElement {
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const actions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => dispatch(duplicateKit(kit)),
    },
    {
      label: 'Share',
      detail: `One ${KIT_EXTENSION} file with its sounds`,
      icon: Share,
      onPress: () => dispatch(shareKit(kit)),
    },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      onPress: () => dispatch(deleteKit(kit)),
    },
  ];
  return (
    <>
      <MenuButton
        label={`More for this ${kit.kind}`}
        title={kit.name}
        subtitle={describeKit(kit)}
        actions={actions}
      />
      {isRenaming && (
        <NameSheet
          title={`Name this ${kit.kind}`}
          hint="It also names the shared file."
          initialName={kit.name}
          onSave={name => dispatch(renameKit(kit.id, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
