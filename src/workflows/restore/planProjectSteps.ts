import equal from 'fast-deep-equal';
import {
  checkProject,
  isSafeProject,
} from '../../formats/project/checkProject';
import { isEmptyProject } from '../../formats/project/compareArchives';
import {
  encodeProject,
  type WriteTarget,
} from '../../formats/project/encodeProject';
import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import type { KeptByApp } from '../../music/keptByApp';
import { mergeParts } from '../../music/restore/mergeParts';
import type { ProjectChange } from '../../storage/RestoreStore';
import { hasCode } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';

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

interface MergedFile {
  file: ProjectFile;
  hasConflict: boolean;
}

/** Returns null if the projects cannot be merged or the result fails the checks. */
function mergeFiles(
  base: ProjectFile,
  target: ProjectFile,
  current: ProjectFile,
  unit: WriteTarget,
): MergedFile | null {
  const merged = mergeParts(base.project, target.project, current.project);
  if (!merged) {
    return null;
  }
  try {
    const bytes = encodeProject(merged.project, current, unit);
    checkProject(bytes, { target: unit, original: current.bytes });
    return { file: openProject(bytes), hasConflict: merged.hasConflict };
  } catch (error) {
    if (hasCode(error, 'unsafeProject')) {
      return null;
    }
    throw error;
  }
}

/** A project that already has its target version stays in `writes`; `rewriteProject` skips the transfer. */
export async function planProjectSteps(
  { content }: Context,
  changes: readonly ProjectChange[],
  unit: UnitSnapshot,
): Promise<ProjectSteps> {
  const steps: ProjectSteps = { writes: [], conflicts: [], skipped: [] };
  for (const { number, before, after, isPartial } of changes) {
    const base = before && openProject(await content.get(before.content));
    const target = after && openProject(await content.get(after.content));
    if (!target || !isSafeProject(target.bytes, unit)) {
      steps.skipped.push(number);
      continue;
    }
    const current = unit.files[number];
    let merged: MergedFile | null = null;
    if (
      current &&
      !hasSameMusic(current, base) &&
      !hasSameMusic(current, target)
    ) {
      merged =
        isPartial && base ? mergeFiles(base, target, current, unit) : null;
      if (!merged || merged.hasConflict) {
        steps.conflicts.push(number);
      }
    }
    const kept = equal(before?.kept, after.kept) ? undefined : after.kept;
    steps.writes.push({
      number,
      file: merged?.file ?? target,
      kept,
      isMerged: merged !== null,
    });
  }
  return steps;
}
