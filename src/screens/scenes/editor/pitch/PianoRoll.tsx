import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Playhead } from '../../../../components/timeline/Playhead';
import type { Position } from '../../../../components/timeline/pressTracker';
import { Ruler, useRulerHeight } from '../../../../components/timeline/Ruler';
import { Surface } from '../../../../components/timeline/Surface';
import type { FrameSize } from '../../../../components/timeline/TimelineFrame';
import type { Viewport } from '../../../../components/timeline/useAxis';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useLayout } from '../../../../hooks/useLayout';
import { useHost } from '../../../../hooks/useWorkflows';
import { clamp } from '../../../../music/limits';
import { padName } from '../../../../music/pads';
import { count } from '../../../../text/quantities';
import { SPACE } from '../../../../theme';
import { EmptyHint } from '../tools/EmptyHint';
import { usePatternRuler } from '../tools/usePatternRuler';
import { getHoverOverlay, getRollCursor } from './gestures/hover';
import { selectMenuTarget } from './gestures/selectMenuTarget';
import { startRollGesture } from './gestures/startRollGesture';
import { NotesLayer } from './NotesLayer';
import { OverlayLayers } from './OverlayLayers';
import { PianoKeys } from './PianoKeys';
import type { RollEditor } from './RollEditor';
import {
  runScreenReaderAction,
  SCREEN_READER_ACTIONS,
} from './screenReaderActions';
import { useRollViewport } from './useRollViewport';
import { VelocityLane } from './VelocityLane';

interface Props extends FrameSize {
  target: EditorTarget;
  editor: RollEditor;
  showsVelocity: boolean;
  viewportRef: Ref<Viewport>;
  surfaceRef: Ref<View>;
  onOpenContextMenu: (windowPosition: Position) => void;
}

/** `tickScale` and `rowHeight` are the initial zoom. */
const MOUSE_METRICS = {
  gutterWidth: 56,
  tickScale: 0.45,
  rowHeight: 22,
  velocityHeight: 100,
};
const TOUCH_METRICS = {
  gutterWidth: 48,
  tickScale: 0.8,
  rowHeight: 24,
  velocityHeight: 88,
};
const MAX_VELOCITY_FRACTION = 0.15;
const MIN_VELOCITY_HEIGHT = 44;

export function PianoRoll({
  target,
  editor,
  showsVelocity,
  viewportRef,
  surfaceRef,
  onOpenContextMenu,
  width,
  height,
}: Props): ReactElement {
  const host = useHost();
  const [{ pitchTool }] = useEditorTools();
  const metrics =
    useLayout().size === 'desktop' ? MOUSE_METRICS : TOUCH_METRICS;
  const laneHeight = clamp(
    Math.round(height * MAX_VELOCITY_FRACTION),
    MIN_VELOCITY_HEIGHT,
    metrics.velocityHeight,
  );
  const rollHeight =
    height - useRulerHeight() - (showsVelocity ? laneHeight : 0);
  const ruler = usePatternRuler(
    target,
    width - metrics.gutterWidth,
    metrics.tickScale,
  );
  const { axis, timeline, playhead } = ruler;
  const viewport = useRollViewport(editor, axis, rollHeight, metrics.rowHeight);
  useImperativeHandle(viewportRef, () => viewport, [viewport]);

  return (
    <>
      <Ruler {...ruler} />
      <View style={styles.roll}>
        <PianoKeys
          axis={viewport.y}
          width={metrics.gutterWidth - SPACE.xs}
          onKeyPress={editor.auditionNote}
        />
        <Surface
          ref={surfaceRef}
          isTabStop
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            runScreenReaderAction(editor, nativeEvent.actionName)
          }
          label={`Piano roll, ${count(editor.notes.length, 'note')}, ${editor.selection.length} selected`}
          viewport={viewport}
          onPress={pointer =>
            startRollGesture(editor, pitchTool, host, pointer)
          }
          getCursor={pointer => getRollCursor(editor, pitchTool, pointer)}
          onSecondaryClick={(pointer, windowPosition) => {
            selectMenuTarget(editor, pointer);
            onOpenContextMenu(windowPosition);
          }}
          onHover={pointer =>
            editor.overlay.set(
              pointer && getHoverOverlay(editor, pitchTool, pointer),
            )
          }
        >
          <NotesLayer
            target={target}
            editor={editor}
            timeline={timeline}
            viewport={viewport}
          />
          {editor.notes.length === 0 && (
            <EmptyHint
              text={`No notes on ${padName(editor.padId)} yet. Tap the grid to draw one.`}
            />
          )}
          <Playhead axis={axis} value={playhead} />
          <OverlayLayers editor={editor} viewport={viewport} />
        </Surface>
      </View>
      {showsVelocity && (
        <VelocityLane
          editor={editor}
          axis={axis}
          height={laneHeight}
          timeline={timeline}
          playhead={playhead}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roll: { flexDirection: 'row', gap: SPACE.xs },
});
