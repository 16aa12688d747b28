import { listed } from '../../text/quantities';
import { padName } from '../pads';
import type { PlanMessages, ProjectPad } from './plan';
import { sortUnique } from './request';

const MAX_LISTED_NAMES = 6;

type Name = string | number;

/** A message category and its text. */
export type Line = [keyof PlanMessages, string];

/** Examples: "scene 2", "scenes 2 and 3" or "sounds 001, 002 and 40 more". */
export function formatNames(noun: string, names: readonly Name[]): string {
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

/** Returns one line for `names`, or none if it is empty. `{is|are}` in `template` selects singular or plural. */
export function buildLines(
  list: keyof PlanMessages,
  noun: string,
  names: readonly Name[],
  template: string,
): Line[] {
  const form = names.length === 1 ? '$1' : '$2';
  const predicate = template.replace(/\{([^|]*)\|([^}]*)\}/g, form);
  return names.length > 0
    ? [[list, formatSentence(`${formatNames(noun, names)} ${predicate}`)]]
    : [];
}

/** Example: "pads A7 and B1 of project 2 and pad A7 of project 3". */
export function formatPadNames(pads: readonly ProjectPad[]): string {
  return listed(
    sortUnique(pads.map(({ project }) => project)).map(number => {
      const names = pads
        .filter(({ project }) => project === number)
        .map(({ pad }) => padName(pad));
      return `${formatNames('pad', names)} of project ${number}`;
    }),
  );
}
