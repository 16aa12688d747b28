import type { Project } from '../../../music/project';
import type { BackupSummary } from '../../../storage/BackupStore';
import type { ProjectNumber } from '../../../types/ids';
import type { LoadedBackup } from '../../../workflows/backups/loadBackup';

/** One project, and the backup that contains it. */
export interface ProjectSource {
  summary: BackupSummary;
  backup: LoadedBackup;
  number: ProjectNumber;
  project: Project;
}

export function getPlaybackId(
  { summary, number }: ProjectSource,
  partName: string,
): string {
  return `${summary.id}/${number}/${partName}`;
}
