import { convertToValue } from './axis';
import type { Interaction, Pointer } from './interaction';
import { readAxis, scrollAxis, type Viewport } from './useAxis';

export interface Position {
  x: number;
  y: number;
}

export interface PressTarget {
  viewport: Viewport;
  onPress?: (pointer: Pointer) => Interaction;
  onScrollStart: () => void;
}

interface PressTracker {
  startPress: (position: Position, isTouch: boolean) => void;
  movePress: (position: Position) => void;
  releasePress: (position: Position) => void;
  finalizePress: () => void;
}

interface Press {
  interaction: Interaction;
  origin: Position;
  position: Position;
  isTouch: boolean;
  isDragging: boolean;
}

const TOUCH_SLOP = 8;
const MOUSE_SLOP = 3;
const LONG_PRESS_MS = 450;
const DOUBLE_TAP_MS = 300;
const EDGE_SIZE = 24;
/** Points scrolled per frame, for each point that the pointer is inside the edge zone. */
const EDGE_SCROLL_RATE = 0.3;

/** Only an edge that the pointer has moved towards scrolls, so a drag can start beside one. */
function getEdgeScrollDistance(
  position: number,
  origin: number,
  size: number,
): number {
  const lowerEdge = Math.min(EDGE_SIZE, origin - TOUCH_SLOP);
  const upperEdge = Math.max(size - EDGE_SIZE, origin + TOUCH_SLOP);
  const depth =
    Math.min(0, position - lowerEdge) + Math.max(0, position - upperEdge);
  return depth * EDGE_SCROLL_RATE;
}

function getDistance(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getPointer(
  viewport: Viewport,
  position: Position,
  isTouch: boolean,
): Pointer {
  const x = readAxis(viewport.x);
  const y = readAxis(viewport.y);
  return {
    x: convertToValue(x, position.x),
    y: convertToValue(y, position.y),
    scaleX: x.scale,
    scaleY: y.scale,
    isTouch,
  };
}

/** Classifies a single-pointer press as a tap, long press, drag or scroll, and runs its interaction. */
export function createPressTracker(getTarget: () => PressTarget): PressTracker {
  let press: Press | null = null;
  let previousTap: { position: Position; time: number } | null = null;
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;

  function emitDrag({ interaction, position, isTouch }: Press): void {
    interaction.onDrag?.(getPointer(getTarget().viewport, position, isTouch));
  }

  function runEdgeScroll(drag: Press): void {
    if (press !== drag) {
      return;
    }
    const { x, y } = getTarget().viewport;
    const distanceX = getEdgeScrollDistance(
      drag.position.x,
      drag.origin.x,
      x.limits.size,
    );
    const distanceY = getEdgeScrollDistance(
      drag.position.y,
      drag.origin.y,
      y.limits.size,
    );
    if (distanceX !== 0 || distanceY !== 0) {
      scrollAxis(x, distanceX);
      scrollAxis(y, distanceY);
      emitDrag(drag);
    }
    requestAnimationFrame(() => runEdgeScroll(drag));
  }

  function startDrag(drag: Press): void {
    drag.isDragging = true;
    clearTimeout(longPressTimer);
    if (drag.interaction.onDrag) {
      runEdgeScroll(drag);
    } else {
      getTarget().onScrollStart();
    }
  }

  function handleLongPress(): void {
    if (press?.isTouch && press.interaction.onLongPress) {
      press.interaction.onFinalize?.();
      press.interaction = press.interaction.onLongPress();
    }
  }

  function finalizePress(): void {
    clearTimeout(longPressTimer);
    press?.interaction.onFinalize?.();
    press = null;
  }

  function startPress(position: Position, isTouch: boolean): void {
    finalizePress();
    const { viewport, onPress } = getTarget();
    const interaction =
      onPress?.(getPointer(viewport, position, isTouch)) ?? {};
    press = {
      interaction,
      origin: position,
      position,
      isTouch,
      isDragging: false,
    };
    longPressTimer = setTimeout(handleLongPress, LONG_PRESS_MS);
  }

  function movePress(position: Position): void {
    if (!press) {
      return;
    }
    press.position = position;
    const distance = getDistance(press.origin, position);
    if (
      !press.isDragging &&
      distance > (press.isTouch ? TOUCH_SLOP : MOUSE_SLOP)
    ) {
      startDrag(press);
    }
    if (press.isDragging) {
      emitDrag(press);
    }
  }

  function emitTap({ interaction, position }: Press): void {
    const isSecondTap =
      previousTap &&
      Date.now() - previousTap.time < DOUBLE_TAP_MS &&
      getDistance(previousTap.position, position) <= TOUCH_SLOP;
    previousTap = interaction.onDoubleTap
      ? { position, time: Date.now() }
      : null;
    if (isSecondTap && interaction.onDoubleTap) {
      interaction.onDoubleTap();
    } else {
      interaction.onTap?.();
    }
  }

  function releasePress(position: Position): void {
    movePress(position);
    if (press?.isDragging) {
      press.interaction.onDrop?.();
    } else if (press) {
      emitTap(press);
    }
    finalizePress();
  }

  return { startPress, movePress, releasePress, finalizePress };
}
