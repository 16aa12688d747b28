import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Link from 'lucide-react-native/icons/link';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import {
  planClearScene,
  planDeleteScene,
  planDuplicateScene,
} from '../../../music/arrange/sceneEdits';
import {
  getPositions,
  planInsertPosition,
} from '../../../music/arrange/songEdits';
import { scenesOf } from '../../../music/blankProject';
import type { Project } from '../../../music/project';
import { getSceneName } from '../../../music/scenes';
import { count } from '../../../text/quantities';
import type { SceneNumber } from '../../../types/ids';
import { useExportActions } from '../../bounce/useExportActions';
import { getAvailability } from '../getAvailability';
import type { SceneActions } from './useSceneActions';

interface Props {
  project: Project;
  sceneNumber: SceneNumber;
  actions: SceneActions;
  onOpenSheet: (kind: 'label' | 'bars') => void;
  onClose: () => void;
}

export function SceneMenu({
  project,
  sceneNumber,
  actions,
  onOpenSheet,
  onClose,
}: Props): ReactElement {
  const exportActions = useExportActions({ kind: 'scene', scene: sceneNumber });
  const positionCount = getPositions(project).filter(
    number => number === sceneNumber,
  ).length;
  const menuActions: MenuAction[] = [
    {
      label: 'Add to song',
      icon: ListPlus,
      onPress: () => actions.addToSong(sceneNumber),
      ...getAvailability(project, current =>
        planInsertPosition(current, 0, sceneNumber),
      ),
    },
    {
      label: 'Name and colour',
      icon: Tag,
      onPress: () => onOpenSheet('label'),
    },
    {
      label: 'Bars',
      detail: 'Extend, double, insert or remove',
      icon: Ruler,
      onPress: () => onOpenSheet('bars'),
    },
    {
      label: 'Duplicate',
      detail: 'An independent copy with its own patterns',
      icon: Copy,
      onPress: () => actions.duplicateScene(sceneNumber, 'independent'),
      ...getAvailability(project, current =>
        planDuplicateScene(current, sceneNumber, 'independent'),
      ),
    },
    {
      label: 'Duplicate, sharing patterns',
      detail: 'An edit to either is heard in both',
      icon: Link,
      onPress: () => actions.duplicateScene(sceneNumber, 'shared'),
      ...getAvailability(project, current =>
        planDuplicateScene(current, sceneNumber, 'shared'),
      ),
    },
    {
      label: 'Move earlier',
      icon: ArrowLeft,
      disabled: sceneNumber === 1,
      onPress: () => actions.moveScene(sceneNumber, sceneNumber - 1),
    },
    {
      label: 'Move later',
      icon: ArrowRight,
      disabled: sceneNumber === scenesOf(project).length,
      onPress: () => actions.moveScene(sceneNumber, sceneNumber + 1),
    },
    ...exportActions,
    {
      label: 'Clear',
      detail: 'Empties this scene and no other',
      icon: Eraser,
      onPress: () => actions.clearScene(sceneNumber),
      ...getAvailability(
        project,
        current => planClearScene(current, sceneNumber),
        'It is already empty',
      ),
    },
    {
      label: 'Delete',
      detail:
        positionCount > 0
          ? `Also removes its ${count(positionCount, 'song position')}`
          : 'Its patterns stay in the project',
      icon: Trash,
      danger: true,
      onPress: () => actions.deleteScene(sceneNumber),
      ...getAvailability(project, current =>
        planDeleteScene(current, sceneNumber),
      ),
    },
  ];
  return (
    <ActionMenu
      visible
      title={getSceneName(project, sceneNumber)}
      actions={menuActions}
      onClose={onClose}
    />
  );
}
