import { convertProjects } from '../../formats/backup/restoreFiles';
import { isSafeProject } from '../../formats/project/checkProject';
import type { WriteTarget } from '../../formats/project/encodeProject';
import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import {
  getNumberedEntries,
  type BackupContents,
  type ByProject,
} from '../../music/backup';
import { NOTHING_KEPT, withKept, type KeptByApp } from '../../music/keptByApp';
import { slotsUsed } from '../../music/pads';
import type { Project } from '../../music/project';
import type { JournalKind } from '../../music/restore/journalWording';
import type { Selection } from '../../music/restore/request';
import type { BackupRecord } from '../../storage/BackupStore';
import type { CommitOrigin } from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { ContentId, Model, ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';

/** Anything that can be written to a unit: a backup, a kit, or a project that exists only in the app. */
export interface RestoreSource {
  title: string;
  /** True for a kit, a snapshot or the sound for one pad. */
  isKit?: boolean;
  /** Present for the commit of an app-only project. */
  commitOrigin?: CommitOrigin;
  model: Model;
  /** `content` is the project archive in the `ContentStore`. */
  projects: readonly {
    number: ProjectNumber;
    content: ContentId;
    kept?: KeptByApp;
  }[];
  sounds: readonly StoredSound[];
  damagedProjects?: readonly ProjectNumber[];
  damagedSounds?: readonly Slot[];
}

/** The part of a source that a selection needs, converted for one unit. */
export interface ConvertedSource {
  original: RestoreSource;
  files: ByProject<ProjectFile>;
  contents: BackupContents;
}

export function createBackupSource(record: BackupRecord): RestoreSource {
  return {
    title: record.name,
    model: record.model,
    projects: record.projects,
    sounds: record.sounds,
    damagedProjects: record.absentProjects.map(({ number }) => number),
    damagedSounds: record.absentSounds.map(({ slot }) => slot),
  };
}

export function getSourceJournalKind({
  commitOrigin,
  isKit,
}: RestoreSource): JournalKind {
  if (commitOrigin) {
    return 'commit';
  }
  return isKit ? 'load' : 'restore';
}

function selectSounds(
  source: RestoreSource,
  selection: Selection,
  projects: readonly Project[],
): readonly StoredSound[] {
  if (selection.kind === 'everything') {
    return source.sounds;
  }
  const selectedSlots =
    selection.kind === 'project' ? [] : (selection.sounds ?? []);
  const slots = new Set([...selectedSlots, ...projects.flatMap(slotsUsed)]);
  return source.sounds.filter(({ slot }) => slots.has(slot));
}

export async function convertSource(
  { content }: Context,
  source: RestoreSource,
  selection: Selection,
  target: WriteTarget,
): Promise<ConvertedSource> {
  const isEverything = selection.kind === 'everything';
  const hasSelectedSounds =
    'sounds' in selection && Boolean(selection.sounds?.length);
  const originals: Record<ProjectNumber, ProjectFile> = {};
  const unselectedProjects: Record<ProjectNumber, Project> = {};
  for (const project of source.projects) {
    if (
      isEverything ||
      ('from' in selection && selection.from === project.number)
    ) {
      originals[project.number] = openProject(
        await content.get(project.content),
      );
    } else if (hasSelectedSounds) {
      const file = openProject(await content.get(project.content));
      unselectedProjects[project.number] = file.project;
    }
  }

  const { files, losses } = convertProjects(originals, target);
  const projects: Record<ProjectNumber, Project> = {};
  const damagedProjects = [...(source.damagedProjects ?? [])];
  for (const [number, file] of getNumberedEntries(files)) {
    // One unsafe project must not block the other eight.
    if (isEverything && !isSafeProject(file.bytes, target)) {
      damagedProjects.push(number);
    } else {
      const kept = source.projects.find(
        project => project.number === number,
      )?.kept;
      projects[number] = withKept(file.project, kept ?? NOTHING_KEPT);
    }
  }

  const sounds = selectSounds(source, selection, Object.values(projects));
  return {
    original: source,
    files,
    contents: {
      model: source.model,
      projectName: source.commitOrigin ? source.title : undefined,
      projects,
      unselectedProjects,
      sounds: Object.fromEntries(sounds.map(({ slot, info }) => [slot, info])),
      damagedProjects,
      damagedSounds: source.damagedSounds,
      losses,
    },
  };
}
