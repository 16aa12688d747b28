import type { Clock } from '../services/Clock';
import type { Milliseconds } from '../types/units';

export function sleep(clock: Clock, duration: Milliseconds): Promise<void> {
  return new Promise(resolve => clock.after(duration, resolve));
}
