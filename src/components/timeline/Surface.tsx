import {
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffectEvent,
} from 'react';
import {
  StyleSheet,
  View,
  type PointerEvent,
  type ViewProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useHost } from '../../hooks/useWorkflows';
import type {
  MouseCursor,
  SecondaryClick,
  WheelTurn,
} from '../../services/Host';
import type { Interaction, Pointer } from './interaction';
import { getPointer, type Position } from './pressTracker';
import { scrollAxis, zoomAxis, type Viewport } from './useAxis';
import { useSurfaceGesture } from './useSurfaceGesture';
import { getMaxOffset } from './axis';

interface Props extends Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  /** The accessible name. */
  label: string;
  viewport: Viewport;
  /** Called on pointer down. Returns the handlers for that press. */
  onPress?: (pointer: Pointer) => Interaction;
  /** Called as the mouse moves with no button down, and with null when it leaves. */
  onHover?: (pointer: Pointer | null) => void;
  /** The mouse cursor at `pointer`. A drag keeps the one that it started with. */
  getCursor?: (pointer: Pointer) => MouseCursor;
  onSecondaryClick?: (pointer: Pointer, windowPosition: Position) => void;
  /** Makes it a tab stop, where arrow keys reach the screen's shortcuts. A click always focuses it. */
  isTabStop?: boolean;
  /** For moving the keyboard focus here. */
  ref?: Ref<View>;
  children: ReactNode;
}

/** The wheel distance that doubles or halves the scale. */
const WHEEL_ZOOM_DISTANCE = 240;

function applyWheel({ x, y }: Viewport, turn: WheelTurn): void {
  const factor = 2 ** (-turn.deltaY / WHEEL_ZOOM_DISTANCE);
  const canScrollY = getMaxOffset(y.scale.get(), y.limits) >= 1;
  if (turn.alt) {
    zoomAxis(y, factor, turn.y);
  } else if (turn.zoom) {
    zoomAxis(x, factor, turn.x);
  } else if (turn.shift || !canScrollY) {
    scrollAxis(x, turn.deltaX + turn.deltaY);
  } else {
    scrollAxis(x, turn.deltaX);
    scrollAxis(y, turn.deltaY);
  }
}

/** A clipped view of the viewport's size that scrolls and zooms by drag, pinch and wheel. */
export function Surface({
  label,
  viewport,
  onPress,
  onHover,
  getCursor,
  onSecondaryClick,
  isTabStop,
  ref,
  children,
  ...accessibilityProps
}: Props): ReactElement {
  const host = useHost();
  const view = useRef<View>(null);
  const { gesture, cancelPress } = useSurfaceGesture(viewport, onPress);
  useEffect(
    () => host.onWheel(view.current, turn => applyWheel(viewport, turn)),
    [host, viewport],
  );

  const handleSecondaryClick = useEffectEvent(
    ({ viewPosition, windowPosition }: SecondaryClick) => {
      // On macOS, Control with the primary button has also started a press.
      cancelPress();
      onSecondaryClick?.(
        getPointer(viewport, viewPosition, false),
        windowPosition,
      );
    },
  );
  useEffect(
    () =>
      host.onSecondaryClick(view.current, click => handleSecondaryClick(click)),
    [host],
  );

  function handleHover(
    { nativeEvent, currentTarget }: PointerEvent,
    isInside: boolean,
  ): void {
    if (nativeEvent.buttons === 0 && nativeEvent.pointerType === 'mouse') {
      const { offsetX: x, offsetY: y } = nativeEvent;
      const pointer = getPointer(viewport, { x, y }, false);
      onHover?.(isInside ? pointer : null);
      host.setCursor(currentTarget, getCursor?.(pointer) ?? 'auto');
    }
  }

  return (
    <View
      ref={view}
      style={[
        styles.surface,
        { width: viewport.x.limits.size, height: viewport.y.limits.size },
      ]}
    >
      {children}
      <GestureDetector gesture={gesture}>
        <View
          ref={ref}
          role="group"
          aria-label={label}
          tabIndex={isTabStop ? 0 : -1}
          accessible
          {...accessibilityProps}
          collapsable={false}
          style={styles.input}
          onPointerMove={event => handleHover(event, true)}
          onPointerLeave={event => handleHover(event, false)}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  input: { width: '100%', height: '100%' },
});
