import type { Milliseconds } from '../types/units';
import type { Unsubscribe } from '../types/work';

/** Monotonic time. MIDI and audio are scheduled on it, and tests hand in one that they drive. */
export interface Clock {
  now(): Milliseconds;
  after(delay: Milliseconds, callback: () => void): Unsubscribe;
}
