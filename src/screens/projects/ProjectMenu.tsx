import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { MenuAction } from '../../components/ActionMenu';
import { MenuButton } from '../../components/MenuButton';
import { NameSheet } from '../../components/NameSheet';
import { usePlaybackGuard } from '../../components/usePlaybackGuard';
import { useConnection } from '../../hooks/useConnection';
import { useProjectRecord } from '../../hooks/useProject';
import { useAppDispatch } from '../../hooks/useStore';
import { exportProject } from '../../state/backups/exporting';
import {
  deleteProject,
  duplicateProject,
} from '../../state/localProjects/thunks';
import { renameProject } from '../../state/projects/catalog';
import { fetchProjectSounds } from '../../state/projects/offlineSounds';
import { refresh } from '../../state/projects/reading';
import { formatProjectTitle } from '../../text/projectTitle';

/** The button and menu for actions on the chosen project as a whole. */
export function ProjectMenu(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const record = useProjectRecord();
  const { unit } = useConnection();
  const [isRenaming, setIsRenaming] = useState(false);
  const refreshGuard = usePlaybackGuard(
    'refresh',
    () => record?.home && dispatch(refresh(record.home)),
  );
  if (!record) {
    return null;
  }
  const { id, home, name } = record;
  const actions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      label: 'Export project',
      detail: 'A .ppak with its sounds and staged edits',
      icon: Share,
      onPress: () => dispatch(exportProject(id)),
    },
  ];
  if (home) {
    const isConnected = home.serial === unit?.serial;
    actions.push(
      {
        label: 'Refresh',
        detail: isConnected
          ? 'Reads the latest take and keeps staged edits. Playback stops.'
          : 'Connect a device',
        icon: RefreshCw,
        disabled: !isConnected,
        onPress: refreshGuard.requestAction,
      },
      {
        label: 'Keep its sounds in Padloft',
        detail: isConnected
          ? 'To hear this project without the unit'
          : 'Connect a device',
        icon: Download,
        disabled: !isConnected,
        onPress: () => dispatch(fetchProjectSounds(id)),
      },
      {
        label: 'Earlier versions',
        icon: History,
        onPress: () => navigation.navigate('EarlierVersions', { home }),
      },
    );
  } else {
    actions.push(
      {
        label: 'Duplicate',
        icon: Copy,
        onPress: () => dispatch(duplicateProject(id)),
      },
      {
        label: 'Delete',
        icon: Trash,
        danger: true,
        onPress: () => dispatch(deleteProject(id)),
      },
    );
  }
  return (
    <>
      <MenuButton
        label="More for this project"
        title={formatProjectTitle(home, name)}
        actions={actions}
      />
      {refreshGuard.dialog}
      {isRenaming && (
        <NameSheet
          title="Name this project"
          initialName={name}
          onSave={newName => dispatch(renameProject(id, newName))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
