import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { NameSheet } from '../../components/NameSheet';
import { KIT_EXTENSION } from '../../formats/kit/kitFile';
import { useAppDispatch } from '../../hooks/useStore';
import {
  deleteKit,
  duplicateKit,
  renameKit,
  shareKit,
} from '../../state/kits/thunks';
import type { KitRecord } from '../../storage/KitStore';
import { describeKit } from './useKitItems';

export function KitMenu({ kit }: { kit: KitRecord }): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('name') },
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
      <IconButton
        icon={Ellipsis}
        label={`More for this ${kit.kind}`}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        visible={openSheet === 'menu'}
        title={kit.name}
        subtitle={describeKit(kit)}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'name' && (
        <NameSheet
          title={`Name this ${kit.kind}`}
          hint="It also names the shared file."
          initialName={kit.name}
          onSave={name => dispatch(renameKit(kit.id, name))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
