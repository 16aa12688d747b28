import { count, listed } from '../../text/quantities';
import type { ProjectNumber } from '../../types/ids';
import { hasMusic, getNumberedKeys } from '../backup';
import { compareProjects } from './compareProjects';
import { compareSounds } from './compareSounds';
import {
  type Comparison,
  onlyOnOneSide,
  type ProjectComparison,
  type Side,
} from './comparison';

function compareSlot(
  first: Side,
  second: Side,
  project: ProjectNumber,
): ProjectComparison {
  const subject = `Project ${project}`;
  const [a, b] = [first, second].map(({ projects }) => {
    const held = projects[project];
    return held && hasMusic(held) ? held : null;
  });
  if (!a && !b) {
    const words = `${subject} is empty.`;
    return { project, status: 'same', words, differences: [] };
  }
  if (!a || !b) {
    const only = onlyOnOneSide(subject, a ? first : second, !b);
    return { project, ...only, differences: [] };
  }
  const differences = compareProjects(
    { ...first, project: a },
    { ...second, project: b },
  );
  if (differences.length === 0) {
    const words = `${subject} is the same.`;
    return { project, status: 'same', words, differences };
  }
  const words = `${subject} has ${count(differences.length, 'difference')}.`;
  return { project, status: 'changed', words, differences };
}

function differing(
  items: readonly { status: string }[],
  noun: string,
): string[] {
  const amount = items.filter(({ status }) => status !== 'same').length;
  return amount > 0 ? [count(amount, noun)] : [];
}

/** Each side is a backup or a unit. For a project backup, extract that project from the other. */
export function compareContents(first: Side, second: Side): Comparison {
  const numbers = new Set(
    [first, second].flatMap(side => getNumberedKeys(side.projects)),
  );
  const projects = [...numbers]
    .sort((a, b) => a - b)
    .map(number => compareSlot(first, second, number));
  const sounds = compareSounds(first, second);
  const found = [
    ...differing(projects, 'project'),
    ...differing(sounds, 'sound'),
  ];
  const same = found.length === 0;
  const summary = same ? 'No differences.' : `Differences in ${listed(found)}.`;
  return { projects, sounds, same, summary };
}
