import type { DragSession } from '../../../components/drag/DragSession';
import { useDragSession } from '../../../components/drag/useDragSession';
import { useStage } from '../../../hooks/useStage';
import {
  createRange,
  getMoveIndex,
  getRangeLength,
  isInRange,
  type IndexRange,
} from '../../../music/arrange/indexRange';
import {
  getPositions,
  planInsertPosition,
  planMovePositions,
} from '../../../music/arrange/songEdits';
import type { Project } from '../../../music/project';
import type { SceneNumber } from '../../../types/ids';
import type { SongSelection } from './useSongSelection';

export interface SongDragItem {
  sceneNumber: SceneNumber;
  /** Null for a scene dragged in from the palette. */
  positionIndex: number | null;
}

export type SongDragSession = DragSession<SongDragItem>;

export function getPositionDragItem(
  project: Project,
  positionIndex: number,
): SongDragItem {
  return { sceneNumber: getPositions(project)[positionIndex], positionIndex };
}

/** Dragging a selected position drags the whole selection. */
export function getDraggedRange(
  positionIndex: number,
  selectedRange: IndexRange | null,
): IndexRange {
  return selectedRange && isInRange(positionIndex, selectedRange)
    ? selectedRange
    : createRange(positionIndex);
}

export function useSongDrag(selection?: SongSelection): SongDragSession {
  const range = selection?.range ?? null;
  const stage = useStage();
  return useDragSession<SongDragItem>(
    ({ sceneNumber, positionIndex }, dropIndex) => {
      if (positionIndex === null) {
        stage(project => planInsertPosition(project, dropIndex, sceneNumber));
        selection?.actions.selectRange(null);
        return;
      }
      const draggedRange = getDraggedRange(positionIndex, range);
      const toIndex = getMoveIndex(draggedRange, dropIndex);
      if (stage(project => planMovePositions(project, draggedRange, toIndex))) {
        selection?.actions.selectRange(
          draggedRange === range
            ? createRange(toIndex, getRangeLength(range))
            : null,
        );
      }
    },
  );
}
