import {
  type ByProject,
  type ConversionLosses,
  mapNumberedValues,
} from '../../music/backup';
import { ALL_PADS, padAt } from '../../music/pads';
import type { Project } from '../../music/project';
import type { ProjectWrite } from '../../music/restore/plan';
import { AppError } from '../../types/errors';
import type { CheckedArchive } from '../project/checkedArchive';
import { checkProject } from '../project/checkProject';
import { convertProject } from '../project/convertProject';
import { encodeProject, type WriteTarget } from '../project/encodeProject';
import { padFeaturesMissingFrom } from '../project/features';
import { blankProjectFile, type ProjectFile } from '../project/projectFile';

interface ConvertedProjects {
  files: ByProject<ProjectFile>;
  /** These two go into the `BackupContents` that a restore is planned from. */
  projects: ByProject<Project>;
  losses: ByProject<ConversionLosses>;
}

function padLosses(
  project: Project,
  target: WriteTarget,
): ConversionLosses['pads'] {
  return padFeaturesMissingFrom(target).map(
    ({ name, needs, outcome, isUsedBy }) => ({
      feature: { name, needs, outcome },
      pads: ALL_PADS.filter(pad => isUsedBy(padAt(project, pad))),
    }),
  );
}

/** A backup's projects in the form that a unit takes. */
export function convertProjects(
  originals: ByProject<ProjectFile>,
  target: WriteTarget,
): ConvertedProjects {
  const converted = mapNumberedValues(originals, original => ({
    ...convertProject(original, target),
    pads: padLosses(original.project, target),
  }));
  return {
    files: mapNumberedValues(converted, ({ file }) => file),
    projects: mapNumberedValues(converted, ({ file }) => file.project),
    losses: mapNumberedValues(converted, ({ losses, pads }) => ({
      whole: losses,
      pads,
    })),
  };
}

/**
 * The bytes for one write of a plan, from the files that the plan was made from. Encode them
 * all before the first transfer, since it throws `unsafeProject` for one that must not be sent.
 */
export function encodeWrite(
  { base, from, to, result }: ProjectWrite,
  files: Record<'backup' | 'unit', ByProject<ProjectFile>>,
  target: WriteTarget,
): CheckedArchive {
  const original = {
    unit: files.unit[to],
    backup: files.backup[from],
    blank: blankProjectFile(),
  }[base];
  if (!original) {
    throw new AppError(
      'conflict',
      `Project ${to} has changed since this restore was planned. Nothing was written. Try again.`,
    );
  }
  const bytes = encodeProject(result, original, target);
  return checkProject(bytes, { target, original: original.bytes });
}
