import { clamp, MAX_VELOCITY } from '../limits';

/** A fixed MIDI velocity, or `position` to derive it from where the pad is hit. */
export type PadVelocityMode = number | 'position';

export const DEFAULT_PAD_VELOCITY = 100;

/** Rises from 1 at `y` = 0, the top of a key or pad, to 127 at `y` = `height`. */
export function getTouchVelocity(y: number, height: number): number {
  return clamp(Math.ceil((MAX_VELOCITY * y) / height), 1, MAX_VELOCITY);
}
