import { getNumberedEntries, getNumberedKeys } from '../backup';
import { slotsUsed } from '../pads';
import { compareContents } from './compareContents';
import type { Comparison, Side } from './comparison';

/** A unit is a `system` side. */
export interface BackupSide extends Side {
  kind: 'system' | 'project';
}

/** The counterpart in `side` of the one project of `projectSide`, and the sounds relevant to either. */
function narrowToProject(side: BackupSide, projectSide: Side): Side {
  const [number = 1] = getNumberedKeys(projectSide.projects);
  const project =
    side.kind === 'project'
      ? Object.values(side.projects)[0]
      : side.projects[number];
  const usedSlots = new Set(project ? slotsUsed(project) : []);
  const sounds = getNumberedEntries(side.sounds).filter(
    ([slot]) =>
      side.kind === 'project' ||
      usedSlots.has(slot) ||
      slot in projectSide.sounds,
  );
  return {
    where: side.where,
    projects: { [number]: project },
    sounds: Object.fromEntries(sounds),
  };
}

/**
 * A project backup is compared with the same project of a system, ignoring the rest of it.
 * Two project backups are compared with each other, whatever their project numbers.
 */
export function compareBackups(
  first: BackupSide,
  second: BackupSide,
): Comparison {
  if (first.kind === 'project') {
    return compareContents(first, narrowToProject(second, first));
  }
  if (second.kind === 'project') {
    return compareContents(narrowToProject(first, second), second);
  }
  return compareContents(first, second);
}
