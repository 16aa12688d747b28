import { checkProject } from '../../formats/project/checkProject';
import {
  encodeProject,
  type WriteTarget,
} from '../../formats/project/encodeProject';
import { isKnownToHaveSongs } from '../../music/models';
import { slotsUsed } from '../../music/pads';
import type { BackupManifest, BackupRecord } from '../../storage/BackupStore';
import type { ProjectId, ProjectRecord } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { writeTargetOf } from '../drafts/writeTarget';
import { newId, timeNow } from '../stamps';
import { isUnitConnected } from '../unit/connectedUnit';

function getExportTarget(
  { units }: Context,
  { home, model, firmware }: ProjectRecord,
): WriteTarget {
  if (!model) {
    throw new AppError(
      'readOnly',
      'Padloft does not know this model, so it cannot export its projects.',
    );
  }
  return home
    ? writeTargetOf(units, { serial: home.serial, model, firmware })
    : { model, firmware, hasSongs: isKnownToHaveSongs({ model, firmware }) };
}

async function collectSounds(
  { link, projectSounds }: Context,
  record: ProjectRecord,
  slots: Slot[],
  options: WorkOptions,
): Promise<Pick<BackupManifest, 'sounds' | 'absentSounds'>> {
  // With its unit connected, a slot that is not loaded is empty. Otherwise it may hold a sound.
  const isUnitAbsent =
    record.home !== null && !isUnitConnected(link, record.home.serial);
  const loaded = await projectSounds.load(record, slots, options);
  const absentSlots = isUnitAbsent
    ? slots.filter(slot => !loaded.has(slot))
    : [];
  return {
    sounds: slots
      .filter(slot => loaded.has(slot))
      .flatMap(slot => projectSounds.findStoredSound(record, slot) ?? []),
    absentSounds: absentSlots.map(slot => ({
      slot,
      name: '',
      reason: 'unreadable',
    })),
  };
}

/** Builds an unsaved project backup of project `id` with its staged edits applied. */
export async function buildEditedProjectBackup(
  context: Context,
  id: ProjectId,
  options: WorkOptions,
): Promise<BackupRecord> {
  const { record, file, draft } = context.drafts.current(id);
  if (draft.conflicts.length > 0) {
    throw new AppError(
      'conflict',
      'Some staged edits no longer fit this project. Review them, then export again.',
    );
  }
  const target = getExportTarget(context, record);
  const { bytes } = checkProject(encodeProject(draft.staged, file, target), {
    target,
    original: file.bytes,
  });
  const number = record.home?.number ?? 1;
  const sounds = await collectSounds(
    context,
    record,
    slotsUsed(draft.staged),
    options,
  );
  const content = await context.content.put(bytes);
  const now = timeNow();
  return {
    id: newId(),
    kind: 'project',
    source: 'device',
    name: record.name || `Project ${number}`,
    notes: '',
    model: target.model,
    firmware: target.firmware,
    sku: null,
    baseSku: null,
    serial: record.home?.serial ?? null,
    madeAt: now,
    createdAt: now,
    updatedAt: now,
    projects: [{ number, content, size: bytes.length }],
    absentProjects: [],
    ...sounds,
  };
}
