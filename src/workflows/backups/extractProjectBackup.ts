import { extractProject } from '../../music/backup';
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
  const extracted = extractProject(contents, number);
  if (!extracted) {
    throw new AppError(
      'damagedProject',
      `Project ${number} is not in this backup.`,
    );
  }
  const missingSlots = new Set(extracted.missing.map(sound => sound.slot));
  const absentSounds = record.absentSounds.filter(sound =>
    missingSlots.has(sound.slot),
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
    sounds: record.sounds.filter(sound => sound.slot in extracted.sounds),
    absentProjects: [],
    absentSounds,
    meta: undefined,
    keepFolderId: undefined,
  };
}
