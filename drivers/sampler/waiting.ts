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

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Gives a function that starts each piece of work once the one before has settled. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
