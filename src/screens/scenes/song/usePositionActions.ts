import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Replace from 'lucide-react-native/icons/replace';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { MenuAction } from '../../../components/ActionMenu';
import type { IconShape } from '../../../components/Icon';
import { useStage } from '../../../hooks/useStage';
import {
  createRange,
  getRangeLength,
  type IndexRange,
} from '../../../music/arrange/indexRange';
import {
  getPositions,
  planMakePositionUnique,
  planMovePositions,
  planRemovePositions,
  planRepeatPositions,
} from '../../../music/arrange/songEdits';
import type { Project } from '../../../music/project';
import type { EditPlan } from '../../../state/projects/planning';
import { getAvailability, type Availability } from '../getAvailability';
import { useOpenScene } from '../grid/useOpenScene';
import type { PositionSheetKind } from './PositionSheet';
import type { SongPlayback } from './useSongPlayback';
import type { SongSelection } from './useSongSelection';

export interface PositionAction extends MenuAction {
  icon: IconShape;
  /** Defined for a toggle. */
  selected?: boolean;
}

export type PositionActions = Record<
  | 'play'
  | 'loop'
  | 'open'
  | 'duplicate'
  | 'repeat'
  | 'replace'
  | 'makeUnique'
  | 'bars'
  | 'moveUp'
  | 'moveDown'
  | 'remove',
  PositionAction
>;

/** The actions on the selected positions, shared by the toolbar, the inspector and the shortcuts. */
export function usePositionActions(
  project: Project,
  { range, actions: selectionActions }: SongSelection,
  playback: SongPlayback,
  openSheet: (kind: PositionSheetKind) => void,
): PositionActions | null {
  const stage = useStage();
  const openScene = useOpenScene();
  if (!range) {
    return null;
  }
  const positions = getPositions(project);
  const length = getRangeLength(range);
  const singlePositionOnly = length > 1 && {
    disabled: true,
    detail: 'Select one position',
  };

  const selectAndReveal = (nextRange: IndexRange): void => {
    selectionActions.selectRange(nextRange);
    selectionActions.reveal({ index: nextRange.start });
  };
  const bindEdit = (
    plan: EditPlan,
    nextRange: IndexRange,
  ): Availability & { onPress: () => void } => ({
    ...getAvailability(project, plan),
    onPress: () => {
      if (stage(plan)) {
        selectAndReveal(nextRange);
      }
    },
  });
  const bindMove = (
    toIndex: number,
  ): Availability & { onPress: () => void } => ({
    disabled: toIndex < 0 || toIndex + length > positions.length,
    onPress: () => {
      // Passing an equal position stages nothing, but the selection must still move.
      stage(current => planMovePositions(current, range, toIndex));
      selectAndReveal(createRange(toIndex, length));
    },
  });
  const duplicate = bindEdit(
    current => planRepeatPositions(current, range, 2),
    createRange(range.end, length),
  );
  const makeUnique = bindEdit(
    current => planMakePositionUnique(current, range.start),
    range,
  );
  const indexAfterRemoval = Math.min(
    range.start,
    positions.length - length - 1,
  );

  return {
    play: {
      label: 'Play from here',
      icon: Play,
      onPress: playback.playSelection,
    },
    loop: {
      label: 'Loop',
      icon: Repeat,
      selected: playback.isLooping,
      onPress: playback.toggleLooping,
    },
    open: {
      label: 'Open scene',
      icon: Pencil,
      onPress: () => openScene({ scene: positions[range.start] }),
      ...singlePositionOnly,
    },
    duplicate: { label: 'Duplicate', icon: Copy, ...duplicate },
    repeat: {
      label: 'Repeat',
      icon: Layers,
      ...duplicate,
      onPress: () => openSheet('repeat'),
    },
    replace: {
      label: 'Replace',
      icon: Replace,
      onPress: () => openSheet('replace'),
    },
    makeUnique: {
      label: 'Make unique',
      icon: Unlink,
      ...makeUnique,
      detail:
        makeUnique.detail ??
        (makeUnique.disabled
          ? 'It shares nothing'
          : 'Gives it its own scene and patterns'),
      ...singlePositionOnly,
    },
    bars: {
      label: 'Bars',
      icon: Ruler,
      onPress: () => openSheet('bars'),
      ...singlePositionOnly,
    },
    moveUp: { label: 'Move up', icon: ArrowUp, ...bindMove(range.start - 1) },
    moveDown: {
      label: 'Move down',
      icon: ArrowDown,
      ...bindMove(range.start + 1),
    },
    remove: {
      label: 'Remove',
      icon: Trash,
      danger: true,
      ...bindEdit(
        current => planRemovePositions(current, range),
        createRange(indexAfterRemoval),
      ),
    },
  };
}
