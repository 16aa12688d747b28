import type { PadId, ProjectNumber, Slot } from '../../types/ids';
import { type ByProject, numberedEntries } from '../backup';
import { ALL_PADS, isSupertone, padAt } from '../pads';
import type { Project } from '../project';
import type { ProjectPad, ProjectWrite } from './plan';

/** The pads that name each slot. */
export type SlotUsers = ReadonlyMap<Slot, ProjectPad[]>;

function usersAmong(
  projects: readonly [ProjectNumber, Project, readonly PadId[]][],
): SlotUsers {
  const users = new Map<Slot, ProjectPad[]>();
  for (const [number, project, ids] of projects) {
    for (const id of ids) {
      const pad = padAt(project, id);
      if (pad.slot > 0 && !isSupertone(pad)) {
        const others = users.get(pad.slot) ?? [];
        users.set(pad.slot, [...others, { project: number, pad: id }]);
      }
    }
  }
  return users;
}

export function hasPad(ids: readonly PadId[], id: PadId): boolean {
  return ids.some(({ group, pad }) => group === id.group && pad === id.pad);
}

/** By the backup's slots. */
export function restoredUsers(drafts: readonly ProjectWrite[]): SlotUsers {
  return usersAmong(drafts.map(({ to, result, pads }) => [to, result, pads]));
}

/** The unit's pads that the drafts leave alone, by the unit's slots. */
export function stayingUsers(
  projects: ByProject<Project>,
  drafts: readonly ProjectWrite[],
): SlotUsers {
  return usersAmong(
    numberedEntries(projects).map(([number, project]) => {
      const restored = drafts.find(({ to }) => to === number)?.pads ?? [];
      return [number, project, ALL_PADS.filter(id => !hasPad(restored, id))];
    }),
  );
}

export function namesSlot(
  projects: ByProject<Project>,
  { project, pad }: ProjectPad,
  slot: Slot,
): boolean {
  const held = projects[project];
  return held !== undefined && padAt(held, pad).slot === slot;
}
