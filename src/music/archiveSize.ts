import { sumValues } from '../types/numbers';
import type { ByteCount } from '../types/units';
import type { Project } from './project';

const TAR_BLOCK_SIZE: ByteCount = 512;
/** 6 directories take 1 block each, and the scenes 3. The 48 pads, settings, effects and end mark take 2 each. */
const SIZE_WITHOUT_PATTERNS: ByteCount = 111 * TAR_BLOCK_SIZE;
/** The EP-40's, which is the longest. */
const PATTERN_HEADER_SIZE: ByteCount = 6;
const EVENT_SIZE: ByteCount = 8;

/** The size of a pattern's archive member. `eventCount` is undefined for an absent pattern. */
export function estimatePatternSize(eventCount: number | undefined): ByteCount {
  if (eventCount === undefined) {
    return 0;
  }
  const contentSize = PATTERN_HEADER_SIZE + eventCount * EVENT_SIZE;
  return (1 + Math.ceil(contentSize / TAR_BLOCK_SIZE)) * TAR_BLOCK_SIZE;
}

/** The size of the project's archive with every member present, computed without encoding it. */
export function estimateArchiveSize({ patterns }: Project): ByteCount {
  const patternSizes = Object.values(patterns).map(pattern =>
    estimatePatternSize(pattern?.events.length),
  );
  return SIZE_WITHOUT_PATTERNS + sumValues(patternSizes);
}
