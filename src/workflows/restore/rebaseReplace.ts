import { openProject } from '../../formats/project/projectFile';
import { getNumberedEntries } from '../../music/backup';
import { slotsUsed } from '../../music/pads';
import {
  replayPadChange,
  type ProjectVersions,
} from '../../music/sampleEdit/replayPadChange';
import { framesOf } from '../../music/sound';
import type { ProjectChange, RestoreJournal } from '../../storage/RestoreStore';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import { buildPadChanges } from './buildPadChanges';

async function loadProjectVersions(
  { content }: Context,
  change: ProjectChange | undefined,
): Promise<ProjectVersions | null> {
  if (!change?.before || !change.after) {
    return null;
  }
  return {
    before: openProject(await content.get(change.before.content)).project,
    after: openProject(await content.get(change.after.content)).project,
  };
}

/**
 * Plans the trims and roots of a `replace` journal again, for the pads that use its sound now. No part of
 * `journal` may have been executed. Null for other journals, and if the slot holds another sound.
 */
export async function rebaseReplace(
  context: Context,
  journal: RestoreJournal,
  unit: UnitSnapshot,
): Promise<RestoreJournal | null> {
  const { frameMaps } = journal;
  if (!frameMaps) {
    return null;
  }
  const [{ slot, before, after }] = journal.sounds;
  if (!before || !after || unit.sounds[slot]?.crc !== before.info.crc) {
    return null;
  }
  const mapping = {
    previous: frameMaps.before,
    next: frameMaps.after,
    frameCount: framesOf(after.info),
  };
  const numbers = getNumberedEntries(unit.projects)
    .filter(([, project]) => slotsUsed(project).includes(slot))
    .map(([number]) => number);
  const projects: ProjectChange[] = [];
  for (const number of numbers) {
    const versions = await loadProjectVersions(
      context,
      journal.projects.find(change => change.number === number),
    );
    const changes = await buildPadChanges(context, unit, [number], project =>
      replayPadChange(project, slot, mapping, versions),
    );
    projects.push(...changes);
  }
  return { ...journal, projects };
}
