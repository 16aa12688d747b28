import type { DeflatedEntry } from '../formats/zip/deflateEntry';
import type { WorkOptions } from '../types/work';

/** The CPU-heavy parts of reading and writing backup files, run without blocking the interface. */
export interface BackupCodec {
  deflateEntry(
    content: Uint8Array,
    options?: WorkOptions,
  ): Promise<DeflatedEntry>;
}
