import type { ByteCount, Milliseconds, Seconds } from '../../types/units';
import { BLANK_PROJECT } from '../blankProject';
import type { Project } from '../project';
import { memoryCost } from '../sound';
import type { MemoryNeed, RestoreWork } from './plan';
import type { UnitContents } from './request';

// As measured on an EP-133.
const READ_PAGE = { size: 324, time: 2.3 };
const WRITE_PAGE = { size: 433, time: 5 };
const LAST_WRITE_PAGE: Milliseconds = 175;
const SHORT_REQUEST: Milliseconds = 4.8;
const SWITCH_AWAY_AND_BACK: Milliseconds = 2700;
const FREED_PER_MILLISECOND: ByteCount = 100;
/** Opening a file, and its settings there and back. */
const REQUESTS_PER_FILE = 6;

const BLOCK: ByteCount = 512;
/** The folders, 48 pads, scenes, settings and effects. */
const SIZE_WITHOUT_PATTERNS: ByteCount = 111 * BLOCK;

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function likelySize({ patterns }: Project): ByteCount {
  const blocks = Object.values(patterns).map(
    pattern => 1 + Math.ceil((6 + 8 * (pattern?.events.length ?? 0)) / BLOCK),
  );
  return SIZE_WITHOUT_PATTERNS + sum(blocks) * BLOCK;
}

function transferTime(size: ByteCount, page: typeof READ_PAGE): Milliseconds {
  return (
    Math.ceil(size / page.size) * page.time + REQUESTS_PER_FILE * SHORT_REQUEST
  );
}

function writeTime(size: ByteCount): Milliseconds {
  return transferTime(size, WRITE_PAGE) + LAST_WRITE_PAGE;
}

/** To fetch files of these sizes from a unit, as a backup does. */
export function downloadDuration(sizes: readonly ByteCount[]): Seconds {
  return sum(sizes.map(size => transferTime(size, READ_PAGE))) / 1000;
}

/** The sounds, and beside them the room that a project needs while it is written. */
export function memoryNeed(
  { uploads, writes, removals }: RestoreWork,
  unit: UnitContents,
): MemoryNeed {
  const largest = Math.max(
    0,
    ...writes.map(({ result }) => likelySize(result)),
  );
  const sizes = [largest, ...uploads.map(({ sound }) => sound.size)];
  const freed = removals.map(slot => memoryCost(unit.sounds[slot]?.size ?? 0));
  const needed = sum(sizes.map(memoryCost));
  const available = Math.min(unit.capacityBytes, unit.freeBytes + sum(freed));
  return { needed, available, shortfall: Math.max(0, needed - available) };
}

export function restoreDuration(
  work: RestoreWork,
  unit: UnitContents,
): Seconds {
  const { uploads, writes, removals, updates } = work;
  const sent = writes.map(({ result }) => likelySize(result));
  const saved = writes.map(({ to }) =>
    likelySize(unit.projects[to] ?? BLANK_PROJECT),
  );
  const { needed, available } = memoryNeed(work, unit);
  const awaited = Math.max(0, Math.min(needed, available) - unit.freeBytes);
  const time = sum([
    ...uploads.map(({ sound }) => writeTime(sound.size)),
    ...sent.map(writeTime),
    (removals.length + updates.length) * SHORT_REQUEST,
    awaited / FREED_PER_MILLISECOND,
    writes.length > 0 ? SWITCH_AWAY_AND_BACK : 0,
  ]);
  // Each project is saved before it is written, and read back after.
  return time / 1000 + downloadDuration([...saved, ...sent]);
}
