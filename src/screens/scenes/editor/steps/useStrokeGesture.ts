import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useHost } from '../../../../hooks/useWorkflows';
import {
  isSameAddress,
  type StepAddress,
} from '../../../../music/steps/StepMatrix';
import {
  extendStroke,
  startPaintStroke,
  type Stroke,
} from '../../../../music/steps/stroke';
import { findAddressAt, type CellLayout } from './cellLayout';
import type { StepEditor } from './StepEditor';

const DRAG_DISTANCE = 8;
const LONG_PRESS_MS = 400;

/**
 * Turns taps and drags into strokes. The select tool, Shift or a long press moves a step instead
 * of painting, and calls `onInspect` if the step is released where it was.
 */
export function useStrokeGesture(
  editor: StepEditor,
  layout: CellLayout,
  onInspect?: () => void,
): ComposedGesture {
  const host = useHost();
  // A pan activates after it has moved, so its origin is recorded when it begins.
  const originRef = useRef(editor.cursor);
  const strokeRef = useRef<Stroke | null>(null);

  function startStroke(address: StepAddress, isLongPress: boolean): void {
    const isHoldingNote =
      isLongPress && editor.matrix.getCell(address) !== null;
    const isMove =
      isHoldingNote || editor.tool === 'select' || host.modifiers().shift;
    strokeRef.current = isMove
      ? { kind: 'move', from: address, to: address }
      : startPaintStroke(editor.matrix, address);
    editor.showStroke(strokeRef.current);
  }

  function updateStroke(position: { x: number; y: number }): void {
    const stroke = strokeRef.current;
    const nextStroke =
      stroke &&
      extendStroke(editor.matrix, stroke, findAddressAt(layout, position));
    if (nextStroke !== stroke) {
      strokeRef.current = nextStroke;
      editor.showStroke(nextStroke);
    }
  }

  function endStroke({ canceled }: { canceled: boolean }): void {
    const stroke = strokeRef.current;
    strokeRef.current = null;
    if (canceled || !stroke) {
      editor.showStroke(null);
      return;
    }
    editor.stageStroke(stroke);
    const isSelection =
      stroke.kind === 'move' && isSameAddress(stroke.from, stroke.to);
    if (isSelection && editor.matrix.getCell(stroke.to)) {
      onInspect?.();
    }
  }

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: position => {
      originRef.current = findAddressAt(layout, position);
    },
    onActivate: position => {
      startStroke(originRef.current, false);
      updateStroke(position);
    },
    onUpdate: updateStroke,
    onDeactivate: endStroke,
  });
  const longPress = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: () => startStroke(originRef.current, true),
    onUpdate: updateStroke,
    onDeactivate: endStroke,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_DISTANCE,
    onActivate: position => {
      startStroke(findAddressAt(layout, position), false);
      endStroke({ canceled: false });
    },
  });
  return useCompetingGestures(drag, longPress, tap);
}
