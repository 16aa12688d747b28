import { useCallback, type ReactElement } from 'react';
import { useOverlayField } from '../../../../components/timeline/overlayStore';
import type { Painter } from '../../../../components/timeline/shapes';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import type { Viewport } from '../../../../components/timeline/useAxis';
import type { Note } from '../../../../music/project';
import { useTheme } from '../../../../theme';
import { Readout } from '../tools/Readout';
import {
  buildHandlePath,
  buildRegionPath,
  buildRollNotesPath,
  filterVisibleNotes,
} from './paintRoll';
import type { RollEditor } from './RollEditor';
import { getNoteRegion } from './rollGeometry';
import { usePreviewShift } from './usePreviewShift';

interface Props {
  editor: RollEditor;
  viewport: Viewport;
}

const NO_NOTES: readonly Note[] = [];
/** A larger selection can still be resized, but its handles would hide the notes. */
const MAX_HANDLE_NOTE_COUNT = 8;

/** The selection and the gesture in progress. Each layer is painted again only when its own input changes. */
export function OverlayLayers({ editor, viewport }: Props): ReactElement {
  const { colours } = useTheme();
  const { cursor, overlay } = editor;
  const edit = useOverlayField(overlay, 'edit');
  const selection = useOverlayField(overlay, 'selection');
  const region = useOverlayField(overlay, 'region');
  const hoveredEdge = useOverlayField(overlay, 'hoveredEdge');
  const tickShift = usePreviewShift(overlay, 'tickShift');
  const rowShift = usePreviewShift(overlay, 'rowShift');
  const { step } = editor.cellGrid;
  const colour = colours[editor.padId.group];
  const dimmed = edit?.before ?? NO_NOTES;
  const previewed = edit?.after ?? NO_NOTES;
  const selected = edit ? NO_NOTES : (selection ?? editor.selection);

  const paintSelection = useCallback<Painter>(
    tile => {
      const resizable =
        selected.length <= MAX_HANDLE_NOTE_COUNT
          ? filterVisibleNotes(tile, selected)
          : [];
      const handles = resizable.map(
        note =>
          buildHandlePath(tile, note, 'start') +
          buildHandlePath(tile, note, 'end'),
      );
      return [
        {
          d: buildRollNotesPath(tile, dimmed),
          fill: colours.well,
          fillOpacity: 0.75,
        },
        {
          d: buildRollNotesPath(tile, selected),
          fill: colours.text,
          fillOpacity: 0.55,
        },
        { d: handles.join(''), fill: colours.text },
      ];
    },
    [selected, dimmed, colours],
  );
  const paintPreview = useCallback<Painter>(
    tile => [{ d: buildRollNotesPath(tile, previewed), fill: colour }],
    [previewed, colour],
  );
  const paintPointer = useCallback<Painter>(
    tile => {
      const showsEdge =
        hoveredEdge && filterVisibleNotes(tile, [hoveredEdge.note]).length > 0;
      return [
        {
          d: cursor
            ? buildRegionPath(tile, getNoteRegion({ ...cursor, length: step }))
            : '',
          stroke: colours.accent,
          strokeWidth: 2,
        },
        {
          d: region ? buildRegionPath(tile, region) : '',
          fill: colours.text,
          fillOpacity: 0.08,
          stroke: colours.text,
          strokeOpacity: 0.5,
        },
        {
          d: showsEdge
            ? buildHandlePath(tile, hoveredEdge.note, hoveredEdge.edge)
            : '',
          fill: colours.accent,
        },
      ];
    },
    [cursor, step, region, hoveredEdge, colours],
  );

  return (
    <>
      <TileLayer
        viewport={viewport}
        paint={selected.length + dimmed.length > 0 ? paintSelection : null}
      />
      <TileLayer
        viewport={viewport}
        paint={edit ? paintPreview : null}
        shiftX={tickShift}
        shiftY={rowShift}
      />
      <TileLayer
        viewport={viewport}
        paint={cursor || region || hoveredEdge ? paintPointer : null}
      />
      <Readout overlay={overlay} />
    </>
  );
}
