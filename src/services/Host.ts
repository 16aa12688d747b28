import type { Unsubscribe } from '../types/work';

export interface KeyPress {
  /** As `KeyboardEvent.key` names it. */
  key: string;
  /** Command or Control. */
  command: boolean;
  shift: boolean;
  alt: boolean;
}

export type PhysicalKeyEvent =
  /** `code` is a `KeyboardEvent.code`, which does not depend on the keyboard layout. */
  | { type: 'down' | 'up'; code: string }
  /** The window lost focus, so the keys that are down will report no `up`. */
  | { type: 'cancel' };

export interface WheelTurn {
  /** Points, within the view. */
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** Command or Control is held, or a trackpad is pinched. */
  zoom: boolean;
  shift: boolean;
  alt: boolean;
}

export interface SecondaryClick {
  viewPosition: { x: number; y: number };
  windowPosition: { x: number; y: number };
}

export type MouseCursor =
  'auto' | 'crosshair' | 'ew-resize' | 'move' | 'pointer';

/** The small things that the phone, tablet or computer does for the app. */
export interface Host {
  deviceClass: 'phone' | 'tablet' | 'desktop';
  /** Keeps the screen on and the app running until released. Holds may overlap. */
  stayAwake(): Unsubscribe;
  /** Makes the host ask before its window closes, until released. Absent on phones, which cannot ask. */
  confirmBeforeClose?(): Unsubscribe;
  /** The app came to the front or left it. */
  onForeground(listener: (inFront: boolean) => void): Unsubscribe;
  /** A light tick under the finger. */
  haptic(): void;
  /** Hardware keys pressed outside text fields. The newest listener is asked first, and returns true to take the key. */
  onKey(listener: (press: KeyPress) => boolean): Unsubscribe;
  /** Hardware keys by position. `down` omits repeats, shortcuts and keys typed into a text field. */
  onPhysicalKey(listener: (event: PhysicalKeyEvent) => void): Unsubscribe;
  /** The modifier keys held now, for clicks and drags. */
  modifiers(): Omit<KeyPress, 'key'>;
  /** Takes the mouse wheel over a mounted view, given by its ref's value. */
  onWheel(view: unknown, listener: (turn: WheelTurn) => void): Unsubscribe;
  /** Replaces the system's context menu over a mounted view. */
  onSecondaryClick(
    view: unknown,
    listener: (click: SecondaryClick) => void,
  ): Unsubscribe;
  /** Sets the mouse cursor over a mounted view. React Native's `cursor` style has only `pointer`. */
  setCursor(view: unknown, cursor: MouseCursor): void;
  /** Keeps the pixels of a mounted view, so that a transform does not rasterise it again. */
  promoteToLayer(view: unknown): void;
}
