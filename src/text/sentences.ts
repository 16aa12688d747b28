import { listed } from './quantities';

const MAX_LISTED_NAMES = 6;

/** Examples: "scene 2", "scenes 2 and 3" or "sounds 001, 002 and 40 more". */
export function formatNames(
  noun: string,
  names: readonly (string | number)[],
): string {
  const more = names.length - MAX_LISTED_NAMES;
  const shown =
    more > 1 ? [...names.slice(0, MAX_LISTED_NAMES), `${more} more`] : names;
  return `${noun}${names.length === 1 ? '' : 's'} ${listed(shown)}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSentence(text: string): string {
  return `${capitalize(text)}.`;
}
