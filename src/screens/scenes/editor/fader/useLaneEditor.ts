import { useMemo, useState } from 'react';
import type { Interval } from '../../../../components/timeline/axis';
import { OverlayStore } from '../../../../components/timeline/overlayStore';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useStage } from '../../../../hooks/useStage';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { getLane, type Lane } from '../../../../music/automation/lane';
import {
  planLaneEdit,
  type LaneEdit,
} from '../../../../music/automation/laneEdits';
import { getEndTick } from '../../../../music/notes/editScope';
import {
  buildCellGrid,
  buildGrid,
  type Grid,
} from '../../../../music/notes/grid';
import type { FaderParameter, TimeSignature } from '../../../../music/project';
import { editorMoved } from '../../../../state/editor';
import type { Ticks } from '../../../../types/units';

/** What a gesture in progress draws over the lane. */
interface LaneOverlay {
  edit?: LaneEdit;
  readout?: string;
}

export interface LaneEditor {
  lane: Lane;
  signature: TimeSignature;
  endTick: Ticks;
  /** The grid that the ends of a line snap to. */
  grid: Grid;
  /** As `grid`, but sixteenths while snap is off. */
  cellGrid: Grid;
  /** The ticks that the keyboard and the sliders edit. Null for the whole pattern. */
  range: Interval | null;
  overlay: OverlayStore<LaneOverlay>;
  setRange: (range: Interval | null) => void;
  selectParameter: (parameter: FaderParameter) => void;
  stageEdit: (edit: LaneEdit) => void;
}

export function useLaneEditor({
  draft,
  group,
  pattern,
  patternId,
  scene: { signature },
}: EditorTarget): LaneEditor {
  const dispatch = useAppDispatch();
  const stage = useStage();
  const [{ snap }] = useEditorTools();
  const [overlay] = useState(() => new OverlayStore<LaneOverlay>());
  const [range, setRange] = useState<Interval | null>(null);
  const fader = draft.staged.faders[group];
  const parameter =
    useAppSelector(state => state.editor.parameter) ?? fader.parameter;
  const endTick = getEndTick(pattern, signature);
  return {
    lane: useMemo(
      () => getLane(pattern, fader, parameter),
      [pattern, fader, parameter],
    ),
    signature,
    endTick,
    grid: buildGrid(snap, signature),
    cellGrid: buildCellGrid(snap, signature),
    range: range && range.to <= endTick ? range : null,
    overlay,
    setRange,
    selectParameter: selected => dispatch(editorMoved({ parameter: selected })),
    stageEdit: edit =>
      stage(project =>
        planLaneEdit(project, { patternId, signature }, parameter, edit),
      ),
  };
}
