import type { ByteCount } from '../../types/units';
import { listZip } from '../zip/listZip';
import type { RangedBytes } from '../zip/rangedBytes';
import type { ZipEntry } from '../zip/records';
import { roleOf } from './entryNames';
import { MOST_ENTRIES, tooLarge } from './refusals';

const MEGABYTE: ByteCount = 1e6;
const MOST_MEGABYTES = 512;
/** Projects, unlike sounds, are all held in memory. This is about 500 of them. */
const MOST_PROJECT_MEGABYTES = 32;

/** How much more one file may hold, with the archives inside it. */
export class Allowance {
  private entries = MOST_ENTRIES;
  private bytes = MOST_MEGABYTES * MEGABYTE;
  private projectBytes = MOST_PROJECT_MEGABYTES * MEGABYTE;

  /** An inner archive's entries count in place of the size at which it was `counted` itself. */
  async list(zip: RangedBytes, counted: ByteCount): Promise<ZipEntry[]> {
    const entries = await listZip(zip, this.entries);
    this.entries -= entries.length;
    this.bytes += counted;
    for (const { name, size } of entries) {
      this.bytes -= size;
      this.projectBytes -= roleOf(name)?.kind === 'project' ? size : 0;
    }
    if (this.bytes < 0) {
      throw tooLarge(`${MOST_MEGABYTES} MB`);
    }
    if (this.projectBytes < 0) {
      throw tooLarge(`${MOST_PROJECT_MEGABYTES} MB of projects`);
    }
    return entries;
  }
}
