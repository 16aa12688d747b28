import type { Project } from '../project';
import { applyChanges } from './applyEdit';
import type { Change } from './edit';

type BuildChanges = (project: Project) => readonly Change[];

/** Concatenates the changes of `builders`, giving each the project that the earlier ones produce. */
export function chainChanges(
  project: Project,
  builders: readonly BuildChanges[],
): Change[] {
  const allChanges: Change[] = [];
  let current = project;
  for (const buildChanges of builders) {
    const changes = buildChanges(current);
    allChanges.push(...changes);
    current = applyChanges(current, changes) ?? current;
  }
  return allChanges;
}
