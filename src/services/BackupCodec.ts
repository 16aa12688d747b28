import type { CompressedSound } from '../formats/backup/decodeSound';
import type { WavParts } from '../formats/wav/readWav';
import type { DeflatedEntry } from '../formats/zip/deflateEntry';
import type { Steps, WorkOptions } from '../types/work';

/** The CPU-heavy parts of reading and writing backup files, run without blocking the interface. */
export interface BackupCodec {
  /** Resolves with null if the sound is damaged. The buffer of `sound.data` is unusable afterwards. */
  decodeSound(
    sound: CompressedSound,
    options?: WorkOptions,
  ): Promise<WavParts | null>;
  /** Frees the memory of a result of `decodeSound`, whose arrays are unusable afterwards. */
  releaseSound(parts: WavParts): void;
  deflateEntry(
    content: Uint8Array,
    options?: WorkOptions,
  ): Promise<DeflatedEntry>;
  /** Runs in time slices on the calling thread, for work whose state cannot move to a worker. */
  runSteps<Result>(
    steps: Steps<Result>,
    options?: WorkOptions,
  ): Promise<Result>;
}
