import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Columns4 from 'lucide-react-native/icons/columns-4';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Piano from 'lucide-react-native/icons/piano';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../../../components/ActionMenu';
import { usePlaybackGuard } from '../../../../components/usePlaybackGuard';
import { useConnection } from '../../../../hooks/useConnection';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useProjectRecord } from '../../../../hooks/useProject';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../../hooks/useStore';
import { editorMoved } from '../../../../state/editor';
import { refresh } from '../../../../state/projects/reading';
import { useExportActions } from '../../../bounce/useExportActions';
import { useSceneActions } from '../../grid/useSceneActions';
import { describeSharing } from './describeSharing';
import type { EditorSheet } from './EditorSheet';
import { useOpenRecorder } from './useOpenRecorder';
import { useSceneCommands } from './useSceneCommands';

interface Props {
  target: EditorTarget;
  visible: boolean;
  onChangeSheet: (sheet: EditorSheet | null) => void;
}

export function EditorMenu({
  target,
  visible,
  onChangeSheet,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const home = useProjectRecord()?.home;
  const { unit } = useConnection();
  const commands = useSceneCommands(target);
  const exportActions = useExportActions({
    kind: 'scene',
    scene: target.sceneNumber,
  });
  const sceneActions = useSceneActions(scene =>
    dispatch(editorMoved({ scene })),
  );
  const openRecorder = useOpenRecorder();
  const sharingText = describeSharing(target);
  const refreshGuard = usePlaybackGuard(
    'refresh',
    () => home && dispatch(refresh(home)),
  );
  useShortcuts(
    home
      ? [
          {
            section: 'Scene',
            keys: 'Shift+F',
            label: 'Refresh',
            run: refreshGuard.requestAction,
          },
        ]
      : [],
  );

  const actions: MenuAction[] = [
    {
      label: 'Record',
      icon: CircleDot,
      onPress: openRecorder,
    },
    {
      label: 'Import MIDI',
      icon: Piano,
      onPress: () => onChangeSheet('importMidi'),
    },
    {
      label: 'Choose pattern',
      icon: LayoutGrid,
      onPress: () => onChangeSheet('choosePattern'),
    },
    {
      label: 'Copy pattern',
      icon: Copy,
      onPress: () => onChangeSheet('copyPattern'),
    },
    {
      label: 'Clear pattern',
      icon: Eraser,
      disabled: target.pattern.events.length === 0,
      onPress: commands.clearPattern,
    },
    { label: 'Bars', icon: Columns4, onPress: () => onChangeSheet('bars') },
    {
      label: 'Tempo and time signature',
      icon: Timer,
      onPress: () => onChangeSheet('timing'),
    },
    {
      label: 'Duplicate scene',
      icon: CopyPlus,
      onPress: () =>
        sceneActions.duplicateScene(target.sceneNumber, 'independent'),
    },
    {
      label: 'Add to song',
      icon: ListPlus,
      onPress: () => sceneActions.addToSong(target.sceneNumber),
    },
    ...exportActions,
  ];
  if (sharingText) {
    actions.unshift({
      label: 'Make unique',
      detail: sharingText,
      icon: Unlink,
      onPress: commands.makeUnique,
    });
  }
  if (commands.hasPreviousScene) {
    actions.push({
      label: 'Previous scene',
      icon: ChevronUp,
      onPress: () => commands.openAdjacentScene(-1),
    });
  }
  if (commands.hasNextScene) {
    actions.push({
      label: 'Next scene',
      icon: ChevronDown,
      onPress: () => commands.openAdjacentScene(1),
    });
  }
  if (home) {
    const isConnected = home.serial === unit?.serial;
    actions.push(
      {
        label: 'Refresh',
        detail: isConnected
          ? 'Reads the unit again. Playback stops.'
          : 'Connect a device',
        icon: RefreshCw,
        disabled: !isConnected,
        onPress: refreshGuard.requestAction,
      },
      {
        label: 'Earlier versions',
        icon: History,
        onPress: () => navigation.navigate('EarlierVersions', { home }),
      },
    );
  }

  return (
    <>
      <ActionMenu
        visible={visible}
        onClose={() => onChangeSheet(null)}
        title={`Scene ${target.sceneNumber} · Pattern ${target.patternId}`}
        actions={actions}
      />
      {refreshGuard.dialog}
    </>
  );
}
