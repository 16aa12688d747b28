import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import { useConnection } from '../../../hooks/useConnection';
import { useProjectRecord } from '../../../hooks/useProject';
import { useAppDispatch } from '../../../hooks/useStore';
import { renameProject } from '../../../state/projects/catalog';
import { refresh } from '../../../state/projects/reading';
import { formatProjectTitle } from './describeProject';
import { NameSheet } from './NameSheet';

/** The button and menu for actions on the chosen project as a whole. */
export function ProjectMenu(): ReactElement | null {
  const dispatch = useAppDispatch();
  const record = useProjectRecord();
  const { unit } = useConnection();
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | null>(null);
  if (!record) {
    return null;
  }
  const { id, home, name } = record;
  const closeSheet = (): void => setOpenSheet(null);
  const actions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('name') },
  ];
  if (home) {
    const isConnected = home.serial === unit?.serial;
    actions.push({
      label: 'Refresh',
      detail: isConnected
        ? 'Reads the latest take and keeps staged edits. Playback stops.'
        : 'Connect a device',
      icon: RefreshCw,
      disabled: !isConnected,
      onPress: () => dispatch(refresh(home)),
    });
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More for this project"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        title={formatProjectTitle(home, name)}
        visible={openSheet === 'menu'}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'name' && (
        <NameSheet
          title="Name this project"
          initialName={name}
          onSave={newName => dispatch(renameProject(id, newName))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
