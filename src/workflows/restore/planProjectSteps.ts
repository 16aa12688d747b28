import equal from 'fast-deep-equal';
import {
  checkProject,
  isSafeProject,
} from '../../formats/project/checkProject';
import { isEmptyProject } from '../../formats/project/compareArchives';
import { encodeProject } from '../../formats/project/encodeProject';
import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import { extractKept, withKept, type KeptByApp } from '../../music/keptByApp';
import { repointPads } from '../../music/pads';
import type { Project } from '../../music/project';
import { mergeParts } from '../../music/restore/mergeParts';
import type { TuningData } from '../../music/tuning/padTrack';
import type {
  ProjectVersion,
  RestoreJournal,
} from '../../storage/RestoreStore';
import { hasCode } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { SlotMoves } from './readLaterMoves';

export interface ProjectStep {
  number: ProjectNumber;
  file: ProjectFile;
  /** Undefined leaves the scene labels and the app-only song as they are. */
  kept?: KeptByApp;
  /** `file` includes changes made on the unit since the restore was planned. */
  isMerged: boolean;
}

export interface ProjectSteps {
  writes: ProjectStep[];
  /** Projects in `writes` that would lose changes made on the unit. */
  conflicts: ProjectNumber[];
  /** Projects whose target version is damaged or unsafe, and is never written. */
  skipped: ProjectNumber[];
}

/** Ignores what a unit changes when a project is only opened or played. */
export function hasSameMusic(
  a: ProjectFile,
  b: ProjectFile | null | undefined,
): boolean {
  if (!b) {
    return false;
  }
  const { selectedScene } = b.project;
  return (
    equal({ ...a.project, selectedScene }, b.project) ||
    (isEmptyProject(a) && isEmptyProject(b))
  );
}

/** One version of a project: its archive, and the parts that only the app stores. */
interface OpenedVersion {
  file: ProjectFile;
  kept: KeptByApp;
}

interface MergedVersion extends OpenedVersion {
  hasConflict: boolean;
}

function buildProject({ file, kept }: OpenedVersion): Project {
  return withKept(file.project, kept);
}

/** The inverse of `buildProject`. */
function buildVersion(file: ProjectFile, project: Project): OpenedVersion {
  return { file, kept: extractKept(project, file.project) };
}

/** Opens `version` with its pads repointed through `slotMoves`. */
async function openVersion(
  { content }: Context,
  version: ProjectVersion,
  unit: UnitSnapshot,
  slotMoves: SlotMoves,
): Promise<OpenedVersion> {
  const stored = openProject(await content.get(version.content));
  const project = repointPads(stored.project, slotMoves);
  const file =
    project === stored.project
      ? stored
      : openProject(encodeProject(project, stored, unit));
  return buildVersion(file, withKept(project, version.kept));
}

function getCurrentVersion(
  unit: UnitSnapshot,
  number: ProjectNumber,
): OpenedVersion | null {
  const file = unit.files[number];
  const project = unit.projects[number];
  return file && project ? buildVersion(file, project) : null;
}

/** Adds the sounds that `journal` has yet to upload to empty slots. */
function addJournalSounds(
  tuning: TuningData,
  { sounds }: RestoreJournal,
): TuningData {
  const uploads = Object.fromEntries(
    sounds.map(({ slot, after }) => [slot, after?.info]),
  );
  return { ...tuning, sounds: { ...uploads, ...tuning.sounds } };
}

/** Returns null if the projects cannot be merged or the result fails the checks. */
function mergeVersions(
  base: OpenedVersion,
  target: OpenedVersion,
  current: OpenedVersion,
  unit: UnitSnapshot,
  tuning: TuningData,
): MergedVersion | null {
  try {
    const merged = mergeParts(
      buildProject(base),
      buildProject(target),
      buildProject(current),
      tuning,
    );
    if (!merged) {
      return null;
    }
    const bytes = encodeProject(merged.project, current.file, unit);
    checkProject(bytes, { target: unit, original: current.file.bytes });
    return {
      ...buildVersion(openProject(bytes), merged.project),
      hasConflict: merged.hasConflict,
    };
  } catch (error) {
    if (hasCode(error, 'unsafeProject') || hasCode(error, 'limit')) {
      return null;
    }
    throw error;
  }
}

/** Labels and song positions name scenes by number, so adding or removing a scene affects them too. */
function affectsKeptParts(
  base: OpenedVersion | null,
  target: OpenedVersion,
): boolean {
  return (
    !equal(base?.kept, target.kept) ||
    base?.file.project.scenes.length !== target.file.project.scenes.length
  );
}

function isSameVersion(
  first: OpenedVersion,
  second: OpenedVersion | null,
  comparesKeptParts: boolean,
): boolean {
  if (!second || !hasSameMusic(first.file, second.file)) {
    return false;
  }
  return !comparesKeptParts || equal(first.kept, second.kept);
}

/** A project that already has its target version stays in `writes`; `rewriteProject` skips the transfer. */
export async function planProjectSteps(
  context: Context,
  journal: RestoreJournal,
  unit: UnitSnapshot,
  slotMoves: SlotMoves,
): Promise<ProjectSteps> {
  const steps: ProjectSteps = { writes: [], conflicts: [], skipped: [] };
  const tuning = addJournalSounds(unit.tuning, journal);
  for (const { number, before, after, isPartial } of journal.projects) {
    const base =
      before && (await openVersion(context, before, unit, slotMoves));
    const target =
      after && (await openVersion(context, after, unit, slotMoves));
    if (!target || !isSafeProject(target.file.bytes, unit)) {
      steps.skipped.push(number);
      continue;
    }
    const current = getCurrentVersion(unit, number);
    const writesKeptParts = affectsKeptParts(base, target);
    let merged: MergedVersion | null = null;
    if (
      current &&
      !isSameVersion(current, base, writesKeptParts) &&
      !isSameVersion(current, target, writesKeptParts)
    ) {
      if (isPartial && base) {
        merged = mergeVersions(base, target, current, unit, tuning);
      }
      // A retry can find the merged version on the unit already.
      const isWritten = isSameVersion(current, merged, writesKeptParts);
      if (!merged || (merged.hasConflict && !isWritten)) {
        steps.conflicts.push(number);
      }
    }
    const { file, kept } = merged ?? target;
    steps.writes.push({
      number,
      file,
      kept: writesKeptParts ? kept : undefined,
      isMerged: merged !== null,
    });
  }
  return steps;
}
