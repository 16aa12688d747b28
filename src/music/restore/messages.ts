import { listed } from '../../text/quantities';
import { formatNames, formatSentence } from '../../text/sentences';
import { sortDistinct } from '../../types/numbers';
import { padName } from '../pads';
import type { PlanMessages, ProjectPad } from './plan';

/** A message category and its text. */
export type Line = [keyof PlanMessages, string];

/** Returns one line for `names`, or none if it is empty. `{is|are}` in `template` selects singular or plural. */
export function buildLines(
  list: keyof PlanMessages,
  noun: string,
  names: readonly (string | number)[],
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
    sortDistinct(pads.map(({ project }) => project)).map(number => {
      const names = pads
        .filter(({ project }) => project === number)
        .map(({ pad }) => padName(pad));
      return `${formatNames('pad', names)} of project ${number}`;
    }),
  );
}
