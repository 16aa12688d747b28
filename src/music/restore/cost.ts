import { formatSize } from '../../text/quantities';
import { sumValues } from '../../types/numbers';
import type { ByteCount, Milliseconds, Seconds } from '../../types/units';
import { estimateArchiveSize } from '../archiveSize';
import { BLANK_PROJECT } from '../blankProject';
import { getTotalMemoryCost } from '../memory';
import { memoryCost } from '../sound';
import type {
  MemoryRequirement,
  ProjectWrite,
  RestoreWork,
  Upload,
} from './plan';
import type { UnitContents } from './request';

// As measured on an EP-133.
const READ_PAGE = { size: 324, time: 2.3 };
const WRITE_PAGE = { size: 433, time: 5 };
const LAST_WRITE_PAGE: Milliseconds = 175;
const SHORT_REQUEST: Milliseconds = 4.8;
const PROJECT_SWITCH_ROUND_TRIP: Milliseconds = 2700;
const FREED_PER_MILLISECOND: ByteCount = 100;
/** Requests to open a file and to write and verify its metadata. */
const REQUESTS_PER_FILE = 6;

function estimateTransferTime(
  size: ByteCount,
  page: typeof READ_PAGE,
): Milliseconds {
  return (
    Math.ceil(size / page.size) * page.time + REQUESTS_PER_FILE * SHORT_REQUEST
  );
}

export function estimateWriteTime(size: ByteCount): Milliseconds {
  return estimateTransferTime(size, WRITE_PAGE) + LAST_WRITE_PAGE;
}

/** Estimates the time to download files of the given `sizes`. */
export function estimateDownloadDuration(sizes: readonly ByteCount[]): Seconds {
  return (
    sumValues(sizes.map(size => estimateTransferTime(size, READ_PAGE))) / 1000
  );
}

interface MemoryOperations extends Pick<RestoreWork, 'removals'> {
  uploads: readonly Pick<Upload, 'sound'>[];
  writes: readonly Pick<ProjectWrite, 'result'>[];
}

export function describeShortfall(shortfall: ByteCount): string {
  return `This needs ${formatSize(shortfall)} more memory than the sampler has free. Nothing was written.`;
}

/** Counts the uploads plus temporary space for the largest project write. */
export function getMemoryRequirement(
  { uploads, writes, removals }: MemoryOperations,
  unit: UnitContents,
): MemoryRequirement {
  const largest = Math.max(
    0,
    ...writes.map(({ result }) => estimateArchiveSize(result)),
  );
  const sizes = [largest, ...uploads.map(({ sound }) => sound.size)];
  const freed = removals.map(slot => memoryCost(unit.sounds[slot]?.size ?? 0));
  const needed = getTotalMemoryCost(sizes);
  const available = Math.min(
    unit.capacityBytes,
    unit.freeBytes + sumValues(freed),
  );
  return { needed, available, shortfall: Math.max(0, needed - available) };
}

/**
 * Returns the memory that an undo of `work` would lack. An undo can write the previous projects before
 * it uploads the removed sounds, so it lacks some only if one of those projects is larger than the new ones.
 */
export function getUndoShortfall(
  { writes, removals }: RestoreWork,
  unit: UnitContents,
): ByteCount {
  const previousProjects = writes.flatMap(({ to }) => unit.projects[to] ?? []);
  const undoWrites = previousProjects.map(result => ({ result }));
  return getMemoryRequirement(
    { uploads: [], writes: undoWrites, removals },
    unit,
  ).shortfall;
}

export function estimateRestoreDuration(
  work: RestoreWork,
  unit: UnitContents,
): Seconds {
  const { uploads, writes, removals, updates } = work;
  const sent = writes.map(({ result }) => estimateArchiveSize(result));
  const saved = writes.map(({ to }) =>
    estimateArchiveSize(unit.projects[to] ?? BLANK_PROJECT),
  );
  const { needed, available } = getMemoryRequirement(work, unit);
  const bytesToFree = Math.max(0, Math.min(needed, available) - unit.freeBytes);
  const time = sumValues([
    ...uploads.map(({ sound }) => estimateWriteTime(sound.size)),
    ...sent.map(estimateWriteTime),
    (removals.length + updates.length) * SHORT_REQUEST,
    bytesToFree / FREED_PER_MILLISECOND,
    writes.length > 0 ? PROJECT_SWITCH_ROUND_TRIP : 0,
  ]);
  // Each project is downloaded twice: before the write and for verification.
  return time / 1000 + estimateDownloadDuration([...saved, ...sent]);
}
