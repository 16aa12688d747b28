import { useMemo, useState } from 'react';
import { OverlayStore } from '../../../../components/timeline/overlayStore';
import { useAuditionNote } from '../../../../hooks/useAuditionNote';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useStage } from '../../../../hooks/useStage';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useHost } from '../../../../hooks/useWorkflows';
import { applyChanges } from '../../../../music/edits/applyEdit';
import type { Edit } from '../../../../music/edits/edit';
import { clamp, PADS_PER_GROUP } from '../../../../music/limits';
import {
  buildStepMatrix,
  planSetStepField,
} from '../../../../music/steps/stepEdits';
import { buildStepPages, containsStep } from '../../../../music/steps/stepGrid';
import type {
  StepAddress,
  StepCell,
  StepMatrix,
} from '../../../../music/steps/StepMatrix';
import type { StepField } from '../../../../music/steps/stepValues';
import {
  planStroke,
  startPaintStroke,
  type Stroke,
} from '../../../../music/steps/stroke';
import { TICKS_PER_STEP } from '../../../../music/time';
import { editorMoved } from '../../../../state/editor';
import type { PadNumber } from '../../../../types/ids';
import { useActivePad } from '../useActivePad';
import type { StepEditor, StepOverlay, StepTool } from './StepEditor';
import { usePlayingStep } from './usePlayingStep';

export function useStepEditor(
  target: EditorTarget,
  preferredStepCount: number,
): StepEditor {
  const {
    draft,
    patternId,
    pattern,
    scene: { signature },
  } = target;
  const dispatch = useAppDispatch();
  const stage = useStage();
  const host = useHost();
  const auditionNote = useAuditionNote();
  const activePad = useActivePad(target);
  const tick = useAppSelector(state => state.editor.tick);
  const playingStep = usePlayingStep(target);
  const [isFollowing, setIsFollowing] = useState(false);
  const [tool, setTool] = useState<StepTool>('draw');
  const [overlay] = useState(() => new OverlayStore<StepOverlay>());

  const stepTarget = { patternId, signature };
  const matrix = buildStepMatrix(draft.staged, stepTarget);
  const cursor = { pad: activePad, step: matrix.findStep(tick) };
  const pages = useMemo(
    () => buildStepPages(pattern.bars, signature, preferredStepCount),
    [pattern.bars, signature, preferredStepCount],
  );

  function buildEditedMatrix(edit: Edit | null): StepMatrix {
    const project = edit && applyChanges(draft.staged, edit.changes);
    return project ? buildStepMatrix(project, stepTarget) : matrix;
  }

  function auditionCell(cell: StepCell | null): void {
    if (cell) {
      auditionNote(
        { group: target.group, pad: cell.pad },
        cell.pitch,
        cell.velocity,
      );
    }
  }

  function setCursor(address: StepAddress): void {
    setIsFollowing(false);
    const step = clamp(address.step, 0, matrix.stepCount - 1);
    dispatch(
      editorMoved({
        pad: clamp(address.pad, 1, PADS_PER_GROUP),
        tick: step * TICKS_PER_STEP,
      }),
    );
  }

  function selectPad(pad: PadNumber): void {
    setCursor({ ...cursor, pad });
    auditionNote({ group: target.group, pad });
  }

  function showStroke(stroke: Stroke | null): void {
    if (!stroke) {
      overlay.clear();
      return;
    }
    const editedMatrix = buildEditedMatrix(
      planStroke(draft.staged, stepTarget, stroke),
    );
    overlay.set({ matrix: editedMatrix });
    setIsFollowing(false);
    host.haptic();
    auditionCell(editedMatrix.getCell(stroke.to));
  }

  function stageStroke(stroke: Stroke): void {
    overlay.clear();
    setCursor(stroke.to);
    stage(project => planStroke(project, stepTarget, stroke));
  }

  function runStroke(stroke: Stroke): void {
    showStroke(stroke);
    stageStroke(stroke);
  }

  function moveCursorCell(delta: StepAddress): void {
    const to = matrix.getCell(cursor) && matrix.findEmptyAddress(cursor, delta);
    if (to) {
      runStroke({ kind: 'move', from: cursor, to });
    }
  }

  function setCursorField(field: StepField, value: number): void {
    // Fixes the active pad, whose default depends on note counts.
    setCursor(cursor);
    stage(project => {
      const edit = planSetStepField(project, stepTarget, cursor, field, value);
      auditionCell(buildEditedMatrix(edit).getCell(cursor));
      return edit;
    });
  }

  return {
    target,
    matrix,
    overlay,
    storedMatrix: buildStepMatrix(draft.stored, stepTarget),
    pages,
    page: pages.find(page => containsStep(page, cursor.step)) ?? pages[0],
    cursor,
    cursorCell: matrix.getCell(cursor),
    playingStep,
    isFollowing,
    toggleFollowing: () => setIsFollowing(!isFollowing),
    tool,
    setTool,
    setCursor,
    selectPad,
    openPage: index =>
      pages[index] && setCursor({ ...cursor, step: pages[index].firstStep }),
    showStroke,
    stageStroke,
    toggleStep: address => runStroke(startPaintStroke(matrix, address)),
    moveCursorCell,
    setCursorField,
  };
}
