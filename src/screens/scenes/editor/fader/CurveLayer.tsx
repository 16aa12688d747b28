import { useMemo, type ReactElement } from 'react';
import { useOverlayField } from '../../../../components/timeline/overlayStore';
import {
  buildColumnPath,
  type Painter,
} from '../../../../components/timeline/shapes';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import type { Viewport } from '../../../../components/timeline/useAxis';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { getLane } from '../../../../music/automation/lane';
import {
  applyLaneEdit,
  getEditedRange,
} from '../../../../music/automation/laneEdits';
import { patternAt } from '../../../../music/patterns';
import { useTheme } from '../../../../theme';
import { Readout } from '../tools/Readout';
import { getLaneBand, paintCurve } from './paintLane';
import type { LaneEditor } from './useLaneEditor';

interface Props {
  target: EditorTarget;
  editor: LaneEditor;
  viewport: Viewport;
}

/** The automation curve as it will be once the gesture in progress is staged. */
export function CurveLayer({
  target: { draft, group, patternId },
  editor,
  viewport,
}: Props): ReactElement {
  const { lane, endTick, range } = editor;
  const { stored } = draft;
  const { colours } = useTheme();
  const edit = useOverlayField(editor.overlay, 'edit');

  const paint = useMemo((): Painter => {
    const storedLane = getLane(
      patternAt(stored, patternId),
      stored.faders[group],
      lane.parameter,
    );
    const editedLane = edit ? applyLaneEdit(lane, edit, endTick) : lane;
    const highlight = edit ? getEditedRange(edit, endTick) : range;
    return tile => [
      {
        d: highlight ? buildColumnPath(tile, highlight.from, highlight.to) : '',
        fill: edit?.kind === 'erase' ? colours.bad : colours.text,
        fillOpacity: 0.07,
      },
      ...paintCurve(
        getLaneBand(tile, endTick),
        editedLane,
        storedLane,
        colours[group],
        colours,
      ),
    ];
  }, [stored, patternId, group, lane, edit, endTick, range, colours]);

  return (
    <>
      <TileLayer viewport={viewport} paint={paint} />
      <Readout overlay={editor.overlay} />
    </>
  );
}
