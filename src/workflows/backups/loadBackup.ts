import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import {
  getNumberedEntries,
  type BackupContents,
  type ByProject,
  type BySlot,
} from '../../music/backup';
import { NOTHING_KEPT, withKept } from '../../music/keptByApp';
import type {
  BackupId,
  BackupRecord,
  BackupSound,
} from '../../storage/BackupStore';
import type { ContentId } from '../../types/ids';
import type { Context } from '../Context';

export interface LoadedBackup {
  record: BackupRecord;
  /** The project archives, decoded. */
  files: ByProject<ProjectFile>;
  sounds: BySlot<BackupSound>;
  /** Every absent project and sound counts as damaged here, whatever its reason. */
  contents: BackupContents;
}

function buildLoadedBackup(
  record: BackupRecord,
  files: ByProject<ProjectFile>,
): LoadedBackup {
  const keptByNumber = new Map(
    record.projects.map(({ number, kept }) => [number, kept]),
  );
  return {
    record,
    files,
    sounds: Object.fromEntries(record.sounds.map(sound => [sound.slot, sound])),
    contents: {
      model: record.model,
      projects: Object.fromEntries(
        getNumberedEntries(files).map(([number, { project }]) => [
          number,
          withKept(project, keptByNumber.get(number) ?? NOTHING_KEPT),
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

function findProjectFile(
  backup: LoadedBackup | null,
  id: ContentId,
): ProjectFile | undefined {
  const project = backup?.record.projects.find(({ content }) => content === id);
  return project && backup?.files[project.number];
}

/** A backup that is still being imported is in memory. Returns null for any other. */
export function findUnsavedBackup(
  { backups }: Pick<Context, 'backups'>,
  id: BackupId,
): LoadedBackup | null {
  const unsaved = backups.getUnsavedBackup(id);
  return unsaved && buildLoadedBackup(unsaved.record, unsaved.files);
}

/** Reads a backup's manifest, and decodes the projects that `previous` lacks. It reads no audio. */
export async function loadBackup(
  context: Pick<Context, 'backups' | 'content'>,
  id: BackupId,
  previous: LoadedBackup | null = null,
): Promise<LoadedBackup> {
  const unsaved = findUnsavedBackup(context, id);
  if (unsaved) {
    return unsaved;
  }
  const record = await context.backups.loadRecord(id);
  const files = await Promise.all(
    record.projects.map(async ({ number, content }) => [
      number,
      findProjectFile(previous, content) ??
        openProject(await context.content.get(content)),
    ]),
  );
  return buildLoadedBackup(record, Object.fromEntries(files));
}
