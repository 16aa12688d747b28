import { isSafeProject } from '../../formats/project/checkProject';
import { encodeProject } from '../../formats/project/encodeProject';
import { keptOf } from '../../music/keptByApp';
import type { Project } from '../../music/project';
import type { ProjectChange } from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';

function createProjectError(number: ProjectNumber): AppError {
  return new AppError(
    'damagedProject',
    `Padloft cannot safely update the pads of Project ${number}, so nothing was changed. Restore that project from a backup first.`,
  );
}

/** Journal entries for those of the projects `numbers` that `updatePads` changes. Throws if any of them is damaged. */
export async function buildPadChanges(
  { content }: Context,
  unit: UnitSnapshot,
  numbers: readonly ProjectNumber[],
  updatePads: (project: Project) => Project,
): Promise<ProjectChange[]> {
  const changes: ProjectChange[] = [];
  for (const number of numbers) {
    const file = unit.files[number];
    if (!file || unit.corruptedProjects.includes(number)) {
      throw createProjectError(number);
    }
    const project = updatePads(file.project);
    if (project === file.project) {
      continue;
    }
    const bytes = encodeProject(project, file, unit);
    if (!isSafeProject(bytes, unit)) {
      throw createProjectError(number);
    }
    const kept = keptOf(project, unit.hasSongs);
    changes.push({
      number,
      before: { content: await content.put(file.bytes), kept },
      after: { content: await content.put(bytes), kept },
      isPartial: true,
    });
  }
  return changes;
}
