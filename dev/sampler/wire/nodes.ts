import { GROUPS } from '../../../src/types/ids';
import type { PadId, ProjectNumber } from '../../../src/types/ids';
import { be16, be32, digits, join, oneTo } from '../bytes';
import type { SoundBank } from '../memory/SoundBank';
import { refuseUnless } from '../objections';

export const SOUNDS = 1000;
export const PROJECTS = 2000;

const FOLDER = 0x0e;
const FILE = 0x1d;

export interface FileNode {
  id: number;
  parent: number;
  flags: number;
  size: number;
  name: string;
}

export function isSlot(id: number): boolean {
  return id >= 1 && id < SOUNDS;
}

export function projectNodeId(project: ProjectNumber): number {
  return PROJECTS + 1000 * project;
}

export function padNodeId(project: ProjectNumber, id: PadId): number {
  return projectNodeId(project) + 200 + 100 * GROUPS.indexOf(id.group) + id.pad;
}

/** The project that a node lies in. */
export function projectAt(id: number): ProjectNumber {
  return Math.floor((id - PROJECTS) / 1000);
}

function node(
  flags: number,
  id: number,
  parent: number,
  name: string,
): FileNode {
  return { id, parent, flags, size: 0, name };
}

function nodesOfProject(project: ProjectNumber): FileNode[] {
  const id = projectNodeId(project);
  const groups = GROUPS.flatMap(group => {
    const groupId = padNodeId(project, { group, pad: 0 });
    const pads = oneTo(12).map(pad =>
      node(FILE, groupId + pad, groupId, digits(pad, 2)),
    );
    return [node(FOLDER, groupId, id + 100, group), ...pads];
  });
  return [
    node(FOLDER, id, PROJECTS, digits(project, 2)),
    node(FOLDER, id + 100, id, 'groups'),
    ...groups,
  ];
}

const FIXED_NODES = [
  node(FOLDER, SOUNDS, 0, 'sounds'),
  node(FOLDER, PROJECTS, 0, 'projects'),
  ...oneTo(9).flatMap(nodesOfProject),
];
const FIXED_BY_ID = new Map(FIXED_NODES.map(fixed => [fixed.id, fixed]));

/** Null for a node that is no pad. */
export function padAt(id: number): PadId | null {
  const group = GROUPS[Math.floor((id % 1000) / 100) - 2];
  return FIXED_BY_ID.get(id)?.flags === FILE ? { group, pad: id % 100 } : null;
}

export function isProject(id: number): boolean {
  return FIXED_BY_ID.get(id)?.parent === PROJECTS;
}

export function findNode(id: number, sounds: SoundBank): FileNode {
  const sound = sounds.get(id);
  if (sound) {
    const name = `${digits(id, 3)}.pcm`;
    return { ...node(FILE, id, SOUNDS, name), size: sound.pcm.length };
  }
  const fixed = FIXED_BY_ID.get(id);
  refuseUnless(fixed, 'invalid id');
  return fixed;
}

export function childIds(id: number, sounds: SoundBank): number[] {
  if (id === SOUNDS) {
    return sounds.entries().map(([slot]) => slot);
  }
  const children = FIXED_NODES.filter(fixed => fixed.parent === id);
  refuseUnless(children.length > 0, 'not a folder');
  return children.map(child => child.id);
}

/** A node as List, Open and the "added" event give it. */
export function entryOf({ id, flags, size, name }: FileNode): Uint8Array {
  return join([be16(id), [flags], be32(size), name, [0]]);
}
