import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import type { BackupContents, ByProject, BySlot } from '../../music/backup';
import { NOTHING_KEPT, withKept } from '../../music/keptByApp';
import type {
  BackupId,
  BackupRecord,
  BackupSound,
} from '../../storage/BackupStore';
import type { Context } from '../Context';

export interface LoadedBackup {
  record: BackupRecord;
  /** The project archives, decoded. */
  files: ByProject<ProjectFile>;
  sounds: BySlot<BackupSound>;
  /** Every absent project and sound counts as damaged here, whatever its reason. */
  contents: BackupContents;
}

/** Reads a backup's manifest and decodes its projects. It reads no audio. */
export async function loadBackup(
  { backups, content }: Pick<Context, 'backups' | 'content'>,
  id: BackupId,
): Promise<LoadedBackup> {
  const record = await backups.loadRecord(id);
  const unsavedFiles = backups.getUnsavedFiles(id);
  const projects = await Promise.all(
    record.projects.map(async project => ({
      ...project,
      file:
        unsavedFiles[project.number] ??
        openProject(await content.get(project.content)),
    })),
  );
  return {
    record,
    files: Object.fromEntries(
      projects.map(({ number, file }) => [number, file]),
    ),
    sounds: Object.fromEntries(record.sounds.map(sound => [sound.slot, sound])),
    contents: {
      model: record.model,
      projects: Object.fromEntries(
        projects.map(({ number, file, kept }) => [
          number,
          withKept(file.project, kept ?? NOTHING_KEPT),
        ]),
      ),
      sounds: Object.fromEntries(
        record.sounds.map(({ slot, info }) => [slot, info]),
      ),
      damagedProjects: record.absentProjects.map(project => project.number),
      damagedSounds: record.absentSounds.map(sound => sound.slot),
    },
  };
}
