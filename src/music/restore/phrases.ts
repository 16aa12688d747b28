import { listed } from '../../text/quantities';
import { padName } from '../pads';
import type { PlanWords, ProjectPad } from './plan';
import { inOrder } from './request';

const MOST_NAMED = 6;

type Name = string | number;

/** A sentence, and the list of the plan that it belongs in. */
export type Line = [keyof PlanWords, string];

/** Such as "scene 2", "scenes 2 and 3" or "sounds 001, 002 and 40 more". */
export function named(noun: string, names: readonly Name[]): string {
  const more = names.length - MOST_NAMED;
  const shown =
    more > 1 ? [...names.slice(0, MOST_NAMED), `${more} more`] : names;
  return `${noun}${names.length === 1 ? '' : 's'} ${listed(shown)}`;
}

export function sentence(words: string): string {
  return `${words[0].toUpperCase()}${words.slice(1)}.`;
}

/** One sentence about all of `names`, or none if there are none. `{is|are}` picks by their number. */
export function about(
  list: keyof PlanWords,
  noun: string,
  names: readonly Name[],
  saying: string,
): Line[] {
  const form = names.length === 1 ? '$1' : '$2';
  const said = saying.replace(/\{([^|]*)\|([^}]*)\}/g, form);
  return names.length > 0
    ? [[list, sentence(`${named(noun, names)} ${said}`)]]
    : [];
}

/** Such as "pads A7 and B1 of project 2 and pad A7 of project 3". */
export function namedPads(pads: readonly ProjectPad[]): string {
  return listed(
    inOrder(pads.map(({ project }) => project)).map(number => {
      const names = pads
        .filter(({ project }) => project === number)
        .map(({ pad }) => padName(pad));
      return `${named('pad', names)} of project ${number}`;
    }),
  );
}
