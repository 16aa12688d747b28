/** A finger or the mouse, in content units. */
export interface Pointer {
  x: number;
  y: number;
  /** Points per content unit, for hit tolerances. */
  scaleX: number;
  scaleY: number;
  isTouch: boolean;
}

/** The handlers for one press, from pointer down to pointer up. */
export interface Interaction {
  /** The pointer was released without moving. */
  onTap?: () => void;
  /** Replaces `onTap` for the second of two quick taps that both have this handler. */
  onDoubleTap?: () => void;
  /** A finger was held still. The returned interaction handles the rest of the press. */
  onLongPress?: () => Interaction;
  /** Without it, dragging scrolls the viewport. */
  onDrag?: (pointer: Pointer) => void;
  /** The pointer was released after a drag. */
  onDrop?: () => void;
  /** Always called last, also when the press was cancelled. */
  onFinalize?: () => void;
}
