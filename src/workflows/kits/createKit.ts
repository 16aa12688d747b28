import { openProject } from '../../formats/project/projectFile';
import { BLANK_PROJECT } from '../../music/blankProject';
import { buildKitProject, extractKitPads } from '../../music/kit';
import { slotsUsed } from '../../music/pads';
import type { BackupId } from '../../storage/BackupStore';
import type { KitRecord } from '../../storage/KitStore';
import {
  idOfHome,
  type ProjectHome,
  type ProjectId,
} from '../../storage/ProjectStore';
import type { Group, Model, ProjectNumber } from '../../types/ids';
import { throwIfCancelled } from '../../types/work';
import { extractProjectBackup } from '../backups/extractProjectBackup';
import { loadBackup } from '../backups/loadBackup';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { refreshProject } from '../projects/reading';
import { isUnitConnected, requireUnit } from '../unit/connectedUnit';
import { buildKitRecord } from './kitRecords';

export type KitOrigin =
  | { kind: 'empty'; model: Model }
  | { kind: 'project'; id: ProjectId }
  | { kind: 'backup'; id: BackupId; number: ProjectNumber };

export interface KitRequest {
  name: string;
  origin: KitOrigin;
  /** The group that a kit is made from. Null makes a snapshot. */
  group: Group | null;
}

type KitContents = Pick<KitRecord, 'model' | 'pads' | 'sounds'>;

/** Reads the project afresh, so playback stops, and downloads the sounds that the app lacks. */
async function captureFromUnit(
  context: Context,
  home: ProjectHome,
  group: Group | null,
  job: Job,
): Promise<void> {
  await refreshProject(context, home, job.part(0, 0.2));
  const { record, draft } = context.drafts.current(idOfHome(home));
  const slots = slotsUsed(
    buildKitProject({ pads: extractKitPads(draft.staged, group) }),
  );
  await context.projectSounds.load(
    record,
    slots,
    job.part(0.2, 1, 'Copying the sounds'),
  );
}

async function readProjectContents(
  context: Context,
  id: ProjectId,
  group: Group | null,
  job: Job,
): Promise<KitContents> {
  const { drafts, link, projectSounds } = context;
  await drafts.load(id);
  const { home } = drafts.current(id).record;
  if (home && isUnitConnected(link, home.serial)) {
    await captureFromUnit(context, home, group, job);
  }
  const { record, draft } = drafts.current(id);
  const pads = extractKitPads(draft.staged, group);
  const slots = slotsUsed(buildKitProject({ pads }));
  const sounds = slots.flatMap(
    slot => projectSounds.findStoredSound(record, slot) ?? [],
  );
  // Only the connected unit can tell a deleted sound from one that was never downloaded.
  if (home && sounds.length < slots.length) {
    requireUnit(link, home.serial);
  }
  return { model: record.model ?? 'ep133', pads, sounds };
}

async function readContents(
  context: Context,
  { origin, group }: KitRequest,
  job: Job,
): Promise<KitContents> {
  switch (origin.kind) {
    case 'empty':
      return { model: origin.model, pads: BLANK_PROJECT.pads, sounds: [] };
    case 'project':
      return readProjectContents(context, origin.id, group, job);
    case 'backup': {
      const { model, projects, sounds } = extractProjectBackup(
        await loadBackup(context, origin.id),
        origin.number,
      );
      const { project } = openProject(
        await context.content.get(projects[0].content),
      );
      return { model, pads: extractKitPads(project, group), sounds };
    }
  }
}

/** Stores a new kit or snapshot. Rejects with `noDevice` if it needs sounds that only an absent unit has. */
export async function createKit(
  context: Context,
  request: KitRequest,
  job: Job,
): Promise<KitRecord> {
  const contents = await readContents(context, request, job);
  const kit = buildKitRecord({
    ...contents,
    name: request.name,
    kind: request.group ? 'kit' : 'snapshot',
  });
  throwIfCancelled(job.signal);
  await context.kits.saveRecord(kit);
  return kit;
}
