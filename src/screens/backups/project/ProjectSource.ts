import { slotsUsed } from '../../../music/pads';
import type { Project } from '../../../music/project';
import type { Passage } from '../../../music/timeline';
import type { BackupSummary } from '../../../storage/BackupStore';
import type { ProjectNumber } from '../../../types/ids';
import type { LoadedBackup } from '../../../workflows/backups/loadBackup';
import type { Context } from '../../../workflows/Context';
import type { Playable } from '../../../workflows/playback/Playable';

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

export async function loadPassage(
  { projectSounds }: Context,
  { project, backup }: ProjectSource,
  passage: Passage,
): Promise<Playable> {
  const owner = { home: null, sounds: backup.record.sounds };
  const sounds = await projectSounds.loadCached(owner, slotsUsed(project));
  return { kind: 'passage', project, passage, sounds };
}
