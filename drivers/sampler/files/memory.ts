import { memoryCost } from '../../../src/music/sound';
import { formatSize } from '../../../src/text/quantities';
import { AppError } from '../../../src/types/errors';
import type { ByteCount, Milliseconds } from '../../../src/types/units';
import { throwIfCancelled } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { waitUntil } from '../waiting';
import { readMemory } from './metadata';

// Space starts to come back about a second after a delete, then block by block.
const RECLAIM_TIMEOUT: Milliseconds = 3000;
const POLL_INTERVAL: Milliseconds = 200;

export async function refreshMemory(link: Connection): Promise<void> {
  link.update(await readMemory(link.channel));
}

/** Refuses a file that does not fit, but not while the unit is still freeing space. */
export async function requireFreeMemory(
  link: Connection,
  size: ByteCount,
  signal: AbortSignal | undefined,
): Promise<void> {
  const { clock } = link.context;
  const cost = memoryCost(size);
  await refreshMemory(link);
  while (link.unit.freeBytes < cost) {
    if (clock.now() - link.spaceFreedAt > RECLAIM_TIMEOUT) {
      const missing = formatSize(cost - link.unit.freeBytes);
      throw new AppError(
        'notEnoughMemory',
        `Not enough memory: the sampler needs ${missing} more. Nothing was written. Delete some sounds and try again.`,
      );
    }
    await waitUntil(clock, clock.now() + POLL_INTERVAL);
    throwIfCancelled(signal);
    await refreshMemory(link);
  }
}
