import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';

/** Never resolves early, although a platform's timer may fire a little before its time. */
export async function waitUntil(
  clock: Clock,
  time: Milliseconds,
): Promise<void> {
  while (clock.now() < time) {
    const delay = Math.ceil(time - clock.now());
    await new Promise<void>(resolve => clock.after(delay, resolve));
  }
}
