import { MAX_SOUND_NAME } from '../limits';
import { STEM_NAMES, type StemName } from '../processing/analysis';

const MAX_STEM_NAME_LENGTH = Math.max(...STEM_NAMES.map(name => name.length));

/** Truncates `name` so that `suffix` fits within the length limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const prefix = name.slice(0, MAX_SOUND_NAME - suffix.length - 1).trim();
  return `${prefix} ${suffix}`.trim();
}

/** Truncates `name` to the same length for every stem. */
export function appendStemName(name: string, stemName: StemName): string {
  const prefix = name.slice(0, MAX_SOUND_NAME - MAX_STEM_NAME_LENGTH - 1);
  return appendNameSuffix(prefix, stemName);
}
