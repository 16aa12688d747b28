import { count, listed } from '../../text/quantities';
import type { ProjectNumber } from '../../types/ids';
import { hasMusic, getNumberedKeys } from '../backup';
import { compareProjects } from './compareProjects';
import { compareSounds } from './compareSounds';
import {
  type Comparison,
  describeOneSided,
  type ProjectComparison,
  type Side,
} from './comparison';

function compareProjectSlot(
  first: Side,
  second: Side,
  project: ProjectNumber,
): ProjectComparison {
  const subject = `Project ${project}`;
  const [a, b] = [first, second].map(({ projects }) => {
    const candidate = projects[project];
    return candidate && hasMusic(candidate) ? candidate : null;
  });
  if (!a && !b) {
    const description = `${subject} is empty.`;
    return { project, status: 'same', description, differences: [] };
  }
  if (!a || !b) {
    const only = describeOneSided(subject, a ? first : second, !b);
    return { project, ...only, differences: [] };
  }
  const differences = compareProjects(
    { ...first, project: a },
    { ...second, project: b },
  );
  if (differences.length === 0) {
    const description = `${subject} is the same.`;
    return { project, status: 'same', description, differences };
  }
  const description = `${subject} has ${count(differences.length, 'difference')}.`;
  return { project, status: 'changed', description, differences };
}

function describeChangedCount(
  items: readonly { status: string }[],
  noun: string,
): string[] {
  const matchCount = items.filter(({ status }) => status !== 'same').length;
  return matchCount > 0 ? [count(matchCount, noun)] : [];
}

/** Each side is a backup or a unit. For a project backup, extract that project from the other. */
export function compareContents(first: Side, second: Side): Comparison {
  const numbers = new Set(
    [first, second].flatMap(side => getNumberedKeys(side.projects)),
  );
  const projects = [...numbers]
    .sort((a, b) => a - b)
    .map(number => compareProjectSlot(first, second, number));
  const sounds = compareSounds(first, second);
  const found = [
    ...describeChangedCount(projects, 'project'),
    ...describeChangedCount(sounds, 'sound'),
  ];
  const same = found.length === 0;
  const summary = same ? 'No differences.' : `Differences in ${listed(found)}.`;
  return { projects, sounds, same, summary };
}
