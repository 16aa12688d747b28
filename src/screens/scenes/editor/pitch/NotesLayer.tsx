import { useCallback, useMemo, type ReactElement } from 'react';
import {
  STAGED_DASH,
  type Painter,
} from '../../../../components/timeline/shapes';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import { paintTimeGrid } from '../../../../components/timeline/timeGrid';
import type { Viewport } from '../../../../components/timeline/useAxis';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { diffEvents } from '../../../../music/edits/diffEvents';
import { isNote } from '../../../../music/patterns';
import type { Timeline } from '../../../../music/timeline';
import { useTheme } from '../../../../theme';
import { buildRollNotesPath, paintNotes, paintScaleGuide } from './paintRoll';
import type { RollEditor } from './RollEditor';

interface Props {
  target: EditorTarget;
  editor: RollEditor;
  timeline: Timeline;
  viewport: Viewport;
}

/** Everything in the roll that a gesture leaves unchanged: guides, ghosts, notes and staged marks. */
export function NotesLayer({
  target: { draft, pattern, patternId },
  editor,
  timeline,
  viewport,
}: Props): ReactElement {
  const { notes, tonality } = editor;
  const { group, pad } = editor.padId;
  const { step } = editor.cellGrid;
  const theme = useTheme();
  const [{ showsOtherPads }] = useEditorTools();
  const ghosts = useMemo(
    () =>
      showsOtherPads
        ? pattern.events.filter(isNote).filter(note => note.pad !== pad)
        : [],
    [showsOtherPads, pattern, pad],
  );
  const diff = useMemo(() => {
    const { added, removed } = diffEvents(draft, patternId);
    return {
      added: added.filter(isNote).filter(note => note.pad === pad),
      removed: removed.filter(isNote).filter(note => note.pad === pad),
    };
  }, [draft, patternId, pad]);

  const paint = useCallback<Painter>(
    tile => {
      const { colours } = theme;
      return [
        ...paintScaleGuide(tile, tonality, theme),
        ...paintTimeGrid(tile, timeline, colours, step),
        {
          d: buildRollNotesPath(tile, ghosts),
          fill: colours.soft,
          fillOpacity: 0.18,
        },
        {
          d: buildRollNotesPath(tile, diff.removed),
          stroke: colours[group],
          strokeOpacity: 0.5,
        },
        ...paintNotes(tile, notes, colours[group]),
        {
          d: buildRollNotesPath(tile, diff.added),
          stroke: colours.text,
          strokeWidth: 1.5,
          strokeDasharray: STAGED_DASH,
        },
      ];
    },
    [theme, tonality, timeline, step, ghosts, diff, notes, group],
  );
  return <TileLayer viewport={viewport} paint={paint} />;
}
