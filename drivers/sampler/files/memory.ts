import { memoryCost } from '../../../src/music/sound';
import { formatSize } from '../../../src/text/quantities';
import { AppError } from '../../../src/types/errors';
import type { ByteCount, Milliseconds } from '../../../src/types/units';
import { throwIfCancelled } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { waitUntil } from '../waitUntil';
import { readMemory } from './metadata';

// Space starts to come back about a second after a delete, then block by block.
const RECLAIM_TIMEOUT: Milliseconds = 3000;
const POLL_INTERVAL: Milliseconds = 200;

export async function refreshMemory(link: Connection): Promise<void> {
  link.update(await readMemory(link.channel));
}

/** Resolves with the free memory once it reaches `requiredBytes` or has stopped rising. */
export async function waitForMemory(
  link: Connection,
  requiredBytes: ByteCount,
  signal: AbortSignal | undefined,
): Promise<ByteCount> {
  const { clock } = link.context;
  await refreshMemory(link);
  while (
    link.unit.freeBytes < requiredBytes &&
    clock.now() - link.spaceFreedAt <= RECLAIM_TIMEOUT
  ) {
    await waitUntil(clock, clock.now() + POLL_INTERVAL);
    throwIfCancelled(signal);
    await refreshMemory(link);
  }
  return link.unit.freeBytes;
}

/** Refuses a file that does not fit, but not while the unit is still freeing space. */
export async function requireFreeMemory(
  link: Connection,
  size: ByteCount,
  signal: AbortSignal | undefined,
): Promise<void> {
  const cost = memoryCost(size);
  const shortfall = cost - (await waitForMemory(link, cost, signal));
  if (shortfall > 0) {
    throw new AppError(
      'notEnoughMemory',
      `Not enough memory: the sampler needs ${formatSize(shortfall)} more. Nothing was written. Delete some sounds and try again.`,
    );
  }
}
