import {
  LAST_SLOT,
  PADS_PER_GROUP,
  PROJECT_COUNT,
} from '../../../src/music/limits';
import { AppError } from '../../../src/types/errors';
import {
  GROUPS,
  type Group,
  type PadId,
  type ProjectNumber,
  type Slot,
} from '../../../src/types/ids';

/** The id of a file or folder on a unit. */
export type NodeId = number;

export const SOUNDS_NODE: NodeId = 1000;
export const PROJECTS_NODE: NodeId = 2000;
const PROJECT_STEP = 1000;
const GROUP_STEP = 100;

export function isWholeUpTo(value: number, last: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= last;
}

// All nodes share one range of ids, so a number out of range would name some other file.
function checked(noun: string, value: number, last: number): number {
  if (!isWholeUpTo(value, last)) {
    throw new AppError('limit', `The sampler has no ${noun} ${value}.`);
  }
  return value;
}

export function soundNode(slot: Slot): NodeId {
  return checked('sound slot', slot, LAST_SLOT);
}

export function projectNode(project: ProjectNumber): NodeId {
  return (
    PROJECTS_NODE + PROJECT_STEP * checked('project', project, PROJECT_COUNT)
  );
}

export function groupsNode(project: ProjectNumber): NodeId {
  return projectNode(project) + GROUP_STEP;
}

export function groupNode(project: ProjectNumber, group: Group): NodeId {
  return groupsNode(project) + GROUP_STEP * (GROUPS.indexOf(group) + 1);
}

export function padNode(project: ProjectNumber, { group, pad }: PadId): NodeId {
  return groupNode(project, group) + checked('pad', pad, PADS_PER_GROUP);
}

export function isSoundNode(node: NodeId): boolean {
  return isWholeUpTo(node, LAST_SLOT);
}

/** The project that is, or holds, this node. */
export function projectOfNode(node: NodeId): ProjectNumber | null {
  const project = Math.floor((node - PROJECTS_NODE) / PROJECT_STEP);
  return isWholeUpTo(project, PROJECT_COUNT) ? project : null;
}

export function padOfNode(
  node: NodeId,
): { project: ProjectNumber; pad: PadId } | null {
  const project = projectOfNode(node);
  const pad = node % GROUP_STEP;
  if (project === null || !isWholeUpTo(pad, PADS_PER_GROUP)) {
    return null;
  }
  const group = GROUPS.find(each => groupNode(project, each) === node - pad);
  return group ? { project, pad: { group, pad } } : null;
}
