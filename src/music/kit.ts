import { GROUPS, type Group, type Model } from '../types/ids';
import { BLANK_PROJECT } from './blankProject';
import type { Project } from './project';

/** A kit is one group's 12 pads, and a snapshot is all 48. */
export const KIT_KINDS = ['kit', 'snapshot'] as const;
export type KitKind = (typeof KIT_KINDS)[number];

export const MAX_KIT_NAME_LENGTH = 40;

export interface Kit {
  kind: KitKind;
  name: string;
  /** The model that it was made on or for. Loading converts it. */
  model: Model;
  /** A kit uses only group A. */
  pads: Project['pads'];
}

export function listKitGroups(kind: KitKind): readonly Group[] {
  return kind === 'kit' ? ['A'] : GROUPS;
}

/** A project with the kit's pads and nothing else, for playing, editing and encoding them. */
export function buildKitProject({ pads }: Pick<Kit, 'pads'>): Project {
  return { ...BLANK_PROJECT, pads };
}

/** The pads of a snapshot of `project`, or with a `group` those of a kit. */
export function extractKitPads(
  project: Project,
  group: Group | null,
): Kit['pads'] {
  return group
    ? { ...BLANK_PROJECT.pads, A: project.pads[group] }
    : project.pads;
}
