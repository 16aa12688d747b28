import { slotsUsed } from '../../music/pads';
import type { BackupRecord } from '../../storage/BackupStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import { newId, timeNow } from '../stamps';
import type { LoadedBackup } from './loadBackup';

/** Builds a project backup with only the sounds that the project uses. No audio is copied. */
export function extractProjectBackup(
  { record, contents }: LoadedBackup,
  number: ProjectNumber,
): BackupRecord {
  const project = contents.projects[number];
  if (!project) {
    throw new AppError(
      'damagedProject',
      `Project ${number} is not in this backup.`,
    );
  }
  const usedSlots = new Set(slotsUsed(project));
  const absentSounds = record.absentSounds.filter(sound =>
    usedSlots.has(sound.slot),
  );
  if (absentSounds.some(sound => sound.reason === 'pending')) {
    throw new AppError(
      'conflict',
      `This backup does not have all of Project ${number}’s sounds yet. Try again when it is finished.`,
    );
  }
  const now = timeNow();
  return {
    ...record,
    id: newId(),
    kind: 'project',
    name:
      record.kind === 'project'
        ? record.name
        : `Project ${number} from ${record.name}`,
    notes: '',
    createdAt: now,
    updatedAt: now,
    projects: record.projects.filter(stored => stored.number === number),
    sounds: record.sounds.filter(sound => usedSlots.has(sound.slot)),
    absentProjects: [],
    absentSounds,
    meta: undefined,
  };
}
