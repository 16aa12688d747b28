import { stepsBetween } from '../../types/steps';
import type { Steps } from '../../types/work';
import { splitWav, type WavParts } from '../wav/splitWav';
import { type CompressedEntry, inflateEntry } from '../zip/inflateEntry';
import { isCorruptionError } from './importErrors';

export interface CompressedSound extends CompressedEntry {
  name: string;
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

export function* decodeSounds(
  sounds: readonly CompressedSound[],
): Steps<(WavParts | null)[]> {
  const results: (WavParts | null)[] = [];
  for (const [index, sound] of sounds.entries()) {
    const start = index / sounds.length;
    const end = (index + 1) / sounds.length;
    results.push(yield* stepsBetween(start, end, decodeSound(sound)));
  }
  return results;
}
