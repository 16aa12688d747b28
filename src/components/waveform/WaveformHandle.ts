import { clamp } from '../../music/limits';
import type { Tone } from '../../theme';
import type { Frames } from '../../types/units';

/** A marker on a waveform that edits one value, by drag, keyboard or screen reader. */
export interface WaveformHandle {
  /** The accessible name. Unique among a waveform's handles. */
  label: string;
  /** One or two characters for the grip. */
  symbol: string;
  value: number;
  min: number;
  max: number;
  /** The change per arrow key. A drag is not limited to it. */
  step: number;
  /** For a value that is not itself a frame. Both functions must be monotonic. */
  mapping?: {
    convertToFrame(value: number): Frames;
    convertToValue(frame: Frames): number;
  };
  formatValue(value: number): string;
  /** Called once, when a drag or a key press ends on a new value. */
  onCommit(value: number): void;
  /** Handles that can coincide need different lanes. */
  lane: 'top' | 'middle' | 'bottom';
  tone?: Tone;
  /** Dims the waveform on that side of the handle. */
  shade?: 'before' | 'after';
  /** Draws a fade between frame `anchor` and the handle. `peak` is the end at full level. */
  ramp?: { anchor: Frames; peak: 'anchor' | 'handle' };
}

export function getHandleFrame(
  { mapping }: WaveformHandle,
  value: number,
): Frames {
  return mapping ? mapping.convertToFrame(value) : value;
}

export function getHandleValue(
  { mapping, min, max }: WaveformHandle,
  frame: Frames,
): number {
  return clamp(
    mapping ? mapping.convertToValue(frame) : Math.round(frame),
    min,
    max,
  );
}
