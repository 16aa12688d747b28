import {
  useCallback,
  useEffect,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Playhead } from '../../../../components/timeline/Playhead';
import { Ruler, useRulerHeight } from '../../../../components/timeline/Ruler';
import type { Painter } from '../../../../components/timeline/shapes';
import { Surface } from '../../../../components/timeline/Surface';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import { paintTimeGrid } from '../../../../components/timeline/timeGrid';
import type { FrameSize } from '../../../../components/timeline/TimelineFrame';
import {
  scrollIntoView,
  useAxis,
  useViewport,
  type Viewport,
} from '../../../../components/timeline/useAxis';
import { useViewportShortcuts } from '../../../../components/timeline/useViewportShortcuts';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import {
  convertToFaderLevel,
  FADER_PARAMETERS,
} from '../../../../music/faders';
import { indexAtTick } from '../../../../music/patterns';
import { count } from '../../../../text/quantities';
import { useTheme } from '../../../../theme';
import { EmptyHint } from '../tools/EmptyHint';
import { usePatternRuler } from '../tools/usePatternRuler';
import { CurveLayer } from './CurveLayer';
import { startDraw } from './gestures/draw';
import { startErase } from './gestures/erase';
import { startLine } from './gestures/line';
import { formatSample, getPointerSample } from './gestures/pointerSample';
import { LEVEL_AXIS_LENGTH } from './laneGeometry';
import { GUTTER_WIDTH, LevelGutter } from './LevelGutter';
import { getLaneBand, paintBackdrop } from './paintLane';
import type { LaneEditor } from './useLaneEditor';

interface Props extends FrameSize {
  target: EditorTarget;
  editor: LaneEditor;
  viewportRef: Ref<Viewport>;
}

/** Points per tick. A phone opens on about eight bars. */
const INITIAL_TICK_SCALE = 0.1;
const GESTURES = { draw: startDraw, line: startLine, erase: startErase };

export function FaderCanvas({
  target,
  editor,
  viewportRef,
  width,
  height,
}: Props): ReactElement {
  const { pattern } = target;
  const { lane, endTick, range } = editor;
  const { step } = editor.cellGrid;
  const { colours } = useTheme();
  const [{ faderTool }] = useEditorTools();
  const laneHeight = height - useRulerHeight();
  const ruler = usePatternRuler(
    target,
    width - GUTTER_WIDTH,
    INITIAL_TICK_SCALE,
  );
  const { axis, timeline, playhead } = ruler;
  const viewport = useViewport(
    axis,
    useAxis({ size: laneHeight, length: LEVEL_AXIS_LENGTH }),
  );
  useImperativeHandle(viewportRef, () => viewport, [viewport]);
  useViewportShortcuts(viewport);
  useEffect(() => {
    if (range) {
      scrollIntoView(axis, range);
    }
  }, [axis, range]);

  const paint = useCallback<Painter>(
    tile => [
      ...paintTimeGrid(tile, timeline, colours, step),
      ...paintBackdrop(
        tile,
        getLaneBand(tile, endTick),
        pattern,
        lane.restingValue,
        colours,
      ),
    ],
    [timeline, colours, step, endTick, pattern, lane.restingValue],
  );

  const name = FADER_PARAMETERS[lane.parameter];
  const pointCount = indexAtTick(lane.points, endTick);

  return (
    <>
      <Ruler {...ruler} />
      <View style={styles.lane}>
        <LevelGutter
          height={laneHeight}
          restingLevel={convertToFaderLevel(lane.restingValue)}
        />
        <Surface
          label={`${name} automation, ${count(pointCount, 'point')}`}
          viewport={viewport}
          isTabStop
          onPress={pointer => GESTURES[faderTool](editor, pointer)}
          getCursor={() => 'crosshair'}
          onHover={pointer =>
            editor.overlay.set(
              pointer && {
                readout: formatSample(
                  editor,
                  getPointerSample(editor, pointer),
                ),
              },
            )
          }
        >
          <TileLayer viewport={viewport} paint={paint} />
          {pointCount === 0 && (
            <EmptyHint
              text={`No ${name} moves yet. Drag across the grid to draw one.`}
            />
          )}
          <Playhead axis={axis} value={playhead} />
          <CurveLayer target={target} editor={editor} viewport={viewport} />
        </Surface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row' },
});
