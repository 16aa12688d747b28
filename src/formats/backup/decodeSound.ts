import { stepsBetween } from '../../types/steps';
import type { Steps } from '../../types/work';
import { splitWav, type WavParts } from '../wav/readWav';
import { inflateEntry } from '../zip/inflateEntry';
import type { ZipEntry } from '../zip/records';
import { isCorruptionError } from './importErrors';

/** Plain data, so that it can be posted to a worker. */
export interface CompressedSound {
  name: string;
  entry: ZipEntry;
  data: Uint8Array;
}

/** Inflates, verifies and parses one sound. Returns null if it is damaged. */
export function* decodeSound({
  name,
  entry,
  data,
}: CompressedSound): Steps<WavParts | null> {
  try {
    const wav = yield* stepsBetween(0, 0.9, inflateEntry(data, entry));
    return yield* stepsBetween(0.9, 1, splitWav(wav, name));
  } catch (error) {
    if (isCorruptionError(error)) {
      return null;
    }
    throw error;
  }
}
