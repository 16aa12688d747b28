import {
  useCallback,
  useEffect,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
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
  MAX_FADER_LEVEL,
} from '../../../../music/faders';
import { indexAtTick } from '../../../../music/patterns';
import { count } from '../../../../text/quantities';
import { SPACE, TYPE, useTheme } from '../../../../theme';
import { EmptyHint } from '../tools/EmptyHint';
import { usePatternRuler } from '../tools/usePatternRuler';
import { CurveLayer } from './CurveLayer';
import { startDraw } from './gestures/draw';
import { startErase } from './gestures/erase';
import { startLine } from './gestures/line';
import { formatSample, getPointerSample } from './gestures/pointerSample';
import { convertLevelToY, LEVEL_AXIS_LENGTH } from './laneGeometry';
import { getLaneBand, LABELLED_LEVELS, paintBackdrop } from './paintLane';
import type { LaneEditor } from './useLaneEditor';

interface Props extends FrameSize {
  target: EditorTarget;
  editor: LaneEditor;
  viewportRef: Ref<Viewport>;
}

const GUTTER_WIDTH = 36;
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
  const restingLevel = convertToFaderLevel(lane.restingValue);
  const getLevelTop = (level: number): number =>
    (convertLevelToY(level) / LEVEL_AXIS_LENGTH) * laneHeight;
  const isRestingHigh = restingLevel > MAX_FADER_LEVEL / 2;
  const restingLabelTop =
    getLevelTop(restingLevel) - (isRestingHigh ? 0 : TYPE.mono.lineHeight);

  return (
    <>
      <Ruler {...ruler} />
      <View style={styles.lane}>
        <View aria-hidden style={styles.gutter}>
          {LABELLED_LEVELS.map(level => (
            <Text
              key={level}
              variant="mono"
              tone="soft"
              allowFontScaling={false}
              style={[styles.level, { top: getLevelTop(level) }]}
            >
              {level}
            </Text>
          ))}
        </View>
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
          <Text
            variant="mono"
            tone="soft"
            allowFontScaling={false}
            style={[styles.resting, { top: restingLabelTop }]}
          >
            Rests at {restingLevel}
          </Text>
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
  gutter: { width: GUTTER_WIDTH },
  level: {
    position: 'absolute',
    right: 6,
    marginTop: -TYPE.mono.lineHeight / 2,
    fontSize: 11,
  },
  resting: { position: 'absolute', left: SPACE.s, fontSize: 11 },
});
