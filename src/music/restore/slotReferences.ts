import type { PadId, ProjectNumber, Slot } from '../../types/ids';
import { type ByProject, getNumberedEntries } from '../backup';
import { ALL_PADS, hasPad, hasSampleSlot, padAt } from '../pads';
import type { Project } from '../project';
import type { ProjectPad, ProjectWrite } from './plan';

/** The pads that reference each slot. */
export type SlotReferences = ReadonlyMap<Slot, ProjectPad[]>;

function collectReferences(
  projects: readonly [ProjectNumber, Project, readonly PadId[]][],
): SlotReferences {
  const users = new Map<Slot, ProjectPad[]>();
  for (const [number, project, ids] of projects) {
    for (const id of ids) {
      const pad = padAt(project, id);
      if (hasSampleSlot(pad)) {
        const others = users.get(pad.slot) ?? [];
        users.set(pad.slot, [...others, { project: number, pad: id }]);
      }
    }
  }
  return users;
}

/** Returns the restored pads, keyed by backup slot. */
export function getRestoredReferences(
  drafts: readonly ProjectWrite[],
): SlotReferences {
  return collectReferences(
    drafts.map(({ to, result, pads }) => [to, result, pads]),
  );
}

/** Returns the pads that `drafts` do not change, keyed by unit slot. */
export function getRetainedReferences(
  projects: ByProject<Project>,
  drafts: readonly ProjectWrite[],
): SlotReferences {
  return collectReferences(
    getNumberedEntries(projects).map(([number, project]) => {
      const restored = drafts.find(({ to }) => to === number)?.pads ?? [];
      return [number, project, ALL_PADS.filter(id => !hasPad(restored, id))];
    }),
  );
}

export function referencesSlot(
  projects: ByProject<Project>,
  { project, pad }: ProjectPad,
  slot: Slot,
): boolean {
  const existing = projects[project];
  return existing !== undefined && padAt(existing, pad).slot === slot;
}
