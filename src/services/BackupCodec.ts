import type { CompressedSound } from '../formats/backup/decodeSound';
import type { WavParts } from '../formats/wav/splitWav';
import type { DeflatedEntry } from '../formats/zip/deflateEntry';
import type { CompressedEntry } from '../formats/zip/inflateEntry';
import type { Steps, WorkOptions } from '../types/work';

/** The CPU-heavy parts of reading and writing backup files, run without blocking the interface. */
export interface BackupCodec {
  /** Inflates and verifies a small entry on the calling thread. Rejects with a `ZipError` if it is damaged. */
  inflateEntry(
    compressed: CompressedEntry,
    options?: WorkOptions,
  ): Promise<Uint8Array>;
  /** The result for a damaged sound is null. The buffer of each sound's `data` is unusable afterwards. */
  decodeSounds(
    sounds: readonly CompressedSound[],
    options?: WorkOptions,
  ): Promise<(WavParts | null)[]>;
  deflateEntry(
    content: Uint8Array,
    options?: WorkOptions,
  ): Promise<DeflatedEntry>;
  /** Frees the buffers behind `arrays` without waiting for the garbage collector. They are unusable afterwards. */
  releaseArrays(arrays: readonly Uint8Array[]): void;
  /** Runs in time slices on the calling thread, for work whose state cannot move to a worker. */
  runSteps<Result>(
    steps: Steps<Result>,
    options?: WorkOptions,
  ): Promise<Result>;
}
