import type { ProjectFile } from '../../formats/project/projectFile';
import type { ByProject, Contents } from '../../music/backup';
import type { KnownSound } from '../../music/compare/isSameSound';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { slotsUsed } from '../../music/pads';
import type { Project } from '../../music/project';
import {
  filterBySourceSizes,
  type UnitContents,
} from '../../music/restore/request';
import type { UnitFiles } from '../../services/DeviceLink';
import { idOfHome } from '../../storage/ProjectStore';
import { hasCode } from '../../types/errors';
import type { ProjectNumber, Serial, Slot } from '../../types/ids';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { getUnitTuningData } from '../drafts/getTuningData';
import { writeTargetOf } from '../drafts/writeTarget';
import type { Job } from '../jobs/Job';
import { readSavedProject } from '../projects/reading';
import { requireUnit } from '../unit/connectedUnit';
import type { UnitVisit } from '../unit/UnitVisit';

/** Fraction of the progress range that the project reads take. */
const PROJECTS_FRACTION = 0.6;

/** A unit's projects and sound metadata at one point in time. Damaged projects are omitted. */
export interface UnitSnapshot extends UnitContents {
  serial: Serial;
  files: ByProject<ProjectFile>;
  /** Projects that an interrupted write corrupted on the unit; `files` has their stored versions. */
  corruptedProjects: ProjectNumber[];
}

export interface SnapshotOptions extends WorkOptions {
  /** Limits metadata reads to the sounds that could equal one of these. Defaults to every sound. */
  candidates?: Pick<Contents, 'sounds'>;
  /** The projects whose sounds `tuning` must have. */
  tunedProjects?: readonly ProjectNumber[];
}

interface SnapshotReader {
  serial: Serial;
  files: UnitFiles;
  /** Brings the stored copy of project `number` up to date. Resolves false if it is damaged. */
  updateProject(number: ProjectNumber): Promise<boolean>;
}

/** Reads every project afresh, including the open project's unsaved changes. */
export function createVisitReader(visit: UnitVisit, job: Job): SnapshotReader {
  return {
    serial: visit.unit.serial,
    files: visit.files,
    async updateProject(number) {
      const { file } = await visit.readProject(number, job.part(0, 0));
      return file !== null;
    },
  };
}

async function readSounds(
  { soundCache }: Context,
  reader: SnapshotReader,
  tunedSlots: readonly Slot[],
  { candidates, signal, onProgress }: SnapshotOptions,
): Promise<Record<Slot, KnownSound>> {
  const listing = await soundCache.list(reader);
  const sounds: Record<Slot, KnownSound> = {};
  const required = new Set(
    candidates ? filterBySourceSizes(listing, candidates) : listing,
  );
  for (const entry of listing) {
    const { slot, size } = entry;
    const cached = soundCache.lastSeen(reader.serial, slot)?.info;
    const isCached = cached?.size === size;
    sounds[slot] = { size, name: isCached ? cached.name : '' };
    if (!isCached && tunedSlots.includes(slot)) {
      required.add(entry);
    }
  }
  const toDescribe = [...required];
  for (const [index, entry] of toDescribe.entries()) {
    throwIfCancelled(signal);
    sounds[entry.slot] = (await soundCache.describe(reader, entry)).info;
    const fraction = (index + 1) / toDescribe.length;
    onProgress?.(PROJECTS_FRACTION + (1 - PROJECTS_FRACTION) * fraction);
  }
  return sounds;
}

export async function readSnapshot(
  context: Context,
  reader: SnapshotReader,
  options: SnapshotOptions,
): Promise<UnitSnapshot> {
  const { serial } = reader;
  const target = writeTargetOf(
    context.units,
    requireUnit(context.link, serial),
  );
  const files: Record<ProjectNumber, ProjectFile> = {};
  const projects: Record<ProjectNumber, Project> = {};
  const corruptedProjects: ProjectNumber[] = [];
  for (const number of numbersUpTo(PROJECT_COUNT)) {
    throwIfCancelled(options.signal);
    if (await reader.updateProject(number)) {
      const stored = context.drafts.current(idOfHome({ serial, number }));
      files[number] = stored.file;
      projects[number] = stored.draft.stored;
      if (stored.record.pending) {
        corruptedProjects.push(number);
      }
    }
    options.onProgress?.((PROJECTS_FRACTION * number) / PROJECT_COUNT);
  }
  const tunedSlots = (options.tunedProjects ?? []).flatMap(number =>
    projects[number] ? slotsUsed(projects[number]) : [],
  );
  const sounds = await readSounds(context, reader, tunedSlots, options);
  const { freeBytes, capacityBytes } = await reader.files.info();
  return {
    ...target,
    serial,
    files,
    projects,
    corruptedProjects,
    sounds,
    freeBytes,
    capacityBytes,
    tuning: getUnitTuningData(context, serial),
  };
}

/**
 * Reads the connected unit's projects as it last saved them, and its sound metadata.
 * It does not switch projects, so playback continues and an unsaved take is not included.
 */
export async function readUnitContents(
  context: Context,
  options: SnapshotOptions = {},
): Promise<UnitSnapshot> {
  const { serial } = requireUnit(context.link);
  const updateProject = async (number: ProjectNumber): Promise<boolean> => {
    try {
      const { saved } = await readSavedProject(context, { serial, number });
      await saved;
      return true;
    } catch (error) {
      if (hasCode(error, 'damagedProject')) {
        return false;
      }
      throw error;
    }
  };
  return readSnapshot(
    context,
    { serial, files: context.link, updateProject },
    options,
  );
}
