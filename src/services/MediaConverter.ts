import type { Seconds } from '../types/units';
import type { WorkOptions } from '../types/work';
import type { ReadableFile } from './FileStore';

/**
 * The platform's codecs. Paths are `FileStore` paths, and an output appears complete or not at all.
 * A `file` must come from `Documents`. Failures have the code `audio`, or `unrecognisedFile` for an
 * input that cannot be decoded.
 */
export interface MediaConverter {
  /** Encodes a 44.1 or 48 kHz WAV file as AAC. */
  encodeM4a(wavPath: string, outputPath: string): Promise<void>;
  /** The duration of the first audio track, without decoding it. Null if there is no audio track. */
  readAudioDuration(file: ReadableFile): Promise<Seconds | null>;
  /** Decodes the first audio track of a video or compressed audio file to a 16-bit WAV file at its own sample rate. */
  extractAudio(
    file: ReadableFile,
    wavPath: string,
    options: WorkOptions,
  ): Promise<void>;
}
