import type { ByteCount } from '../../types/units';
import type { RangedBytes } from '../rangedBytes';
import { listZip } from '../zip/listZip';
import type { ZipEntry } from '../zip/records';
import { parseEntryRole } from './entryNames';
import { createLimitError, MAX_ENTRY_COUNT } from './importErrors';

const MEGABYTE: ByteCount = 1e6;
const MAX_MEGABYTES = 512;
/** Projects, unlike sounds, are all held in memory. This is about 500 of them. */
const MAX_PROJECT_MEGABYTES = 32;

/** The entry count and uncompressed size that one file, with its nested archives, has left. */
export class ImportBudget {
  private remainingEntries = MAX_ENTRY_COUNT;
  private remainingBytes = MAX_MEGABYTES * MEGABYTE;
  private remainingProjectBytes = MAX_PROJECT_MEGABYTES * MEGABYTE;

  /** `chargedSize` is what a nested `zip` has already been charged as an entry of its parent. */
  async listEntries(
    zip: RangedBytes,
    chargedSize: ByteCount,
  ): Promise<ZipEntry[]> {
    const entries = await listZip(zip, this.remainingEntries);
    this.remainingEntries -= entries.length;
    this.remainingBytes += chargedSize;
    for (const { name, size } of entries) {
      this.remainingBytes -= size;
      if (parseEntryRole(name)?.kind === 'project') {
        this.remainingProjectBytes -= size;
      }
    }
    if (this.remainingBytes < 0) {
      throw createLimitError(`${MAX_MEGABYTES} MB`);
    }
    if (this.remainingProjectBytes < 0) {
      throw createLimitError(`${MAX_PROJECT_MEGABYTES} MB of projects`);
    }
    return entries;
  }
}
