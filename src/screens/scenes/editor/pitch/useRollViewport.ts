import { useEffect, useEffectEvent, useRef } from 'react';
import {
  readAxis,
  scrollAxis,
  scrollIntoView,
  useAxis,
  useViewport,
  type Axis,
  type Viewport,
} from '../../../../components/timeline/useAxis';
import { convertToPosition } from '../../../../components/timeline/axis';
import { useViewportShortcuts } from '../../../../components/timeline/useViewportShortcuts';
import { useAppSelector } from '../../../../hooks/useStore';
import { clamp } from '../../../../music/limits';
import { getPitchRange } from '../../../../music/notes/patternIndex';
import { indexAtTick } from '../../../../music/patterns';
import { TICKS_PER_STEP } from '../../../../music/time';
import type { Ticks } from '../../../../types/units';
import type { RollEditor } from './RollEditor';
import { getPitchRow, ROW_COUNT } from './rollGeometry';

const MIN_ROW_HEIGHT = 7;
const MAX_ROW_HEIGHT = 56;
/** A rotation changes the height by more points than this, and a notice by fewer. */
const MIN_RECENTER_DELTA = 90;

/** The middle of the pad's pitch range, moved as far as is needed to show the note nearest `tick`. */
function getCenterRow(
  { notes, rootPitch }: RollEditor,
  tick: Ticks,
  visibleRowCount: number,
): number {
  if (notes.length === 0) {
    return getPitchRow(rootPitch) + 0.5;
  }
  const { lowest, highest } = getPitchRange(notes);
  const { pitch } = notes[Math.max(0, indexAtTick(notes, tick + 1) - 1)];
  const reach = Math.max(0, visibleRowCount / 2 - 1);
  return (
    getPitchRow(clamp((lowest + highest) / 2, pitch - reach, pitch + reach)) +
    0.5
  );
}

/** Adds the pitch axis to `tickAxis`, and keeps the pad's notes and the cursor in view. */
export function useRollViewport(
  editor: RollEditor,
  tickAxis: Axis,
  height: number,
  rowHeight: number,
): Viewport {
  const editorTick = useAppSelector(state => state.editor.tick);
  const pitchAxis = useAxis({
    size: height,
    length: ROW_COUNT,
    minScale: MIN_ROW_HEIGHT,
    maxScale: MAX_ROW_HEIGHT,
    initialScale: rowHeight,
    initialCenter: getCenterRow(editor, editorTick, height / rowHeight),
  });
  const viewport = useViewport(tickAxis, pitchAxis);
  useViewportShortcuts(viewport);

  const centerNotes = useEffectEvent(() => {
    const transform = readAxis(pitchAxis);
    const centerRow = getCenterRow(
      editor,
      editorTick,
      height / transform.scale,
    );
    scrollAxis(pitchAxis, convertToPosition(transform, centerRow) - height / 2);
  });
  useEffect(() => centerNotes(), [editor.padId.pad]);

  const previousHeight = useRef(height);
  useEffect(() => {
    if (Math.abs(height - previousHeight.current) > MIN_RECENTER_DELTA) {
      centerNotes();
    }
    previousHeight.current = height;
  }, [height]);

  const { revealRequests } = editor;
  useEffect(
    () =>
      revealRequests.add(({ tick, pitch }) => {
        const row = getPitchRow(pitch);
        tickAxis.isPagingPaused.set(true);
        scrollIntoView(tickAxis, {
          from: tick - TICKS_PER_STEP,
          to: tick + 2 * TICKS_PER_STEP,
        });
        scrollIntoView(pitchAxis, { from: row - 1, to: row + 2 });
      }),
    [revealRequests, tickAxis, pitchAxis],
  );

  return viewport;
}
