import { MAX_SOUND_NAME } from '../limits';

/** Truncates `name` so that `suffix` fits within the length limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const prefix = name.slice(0, MAX_SOUND_NAME - suffix.length - 1).trim();
  return `${prefix} ${suffix}`.trim();
}
