import { completeScenes } from '../../formats/project/completeScenes';
import { encodeProject } from '../../formats/project/encodeProject';
import { openProject } from '../../formats/project/projectFile';
import { withKept } from '../../music/keptByApp';
import type { Project } from '../../music/project';
import {
  earlierVersionStore,
  type EarlierVersion,
} from '../../storage/EarlierVersionStore';
import { idOfHome } from '../../storage/ProjectStore';
import type { ContentId } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { requireWritableUnit } from '../unit/connectedUnit';
import { visitUnit, type VisitOutcome } from '../unit/visitUnit';

/** The versions of every unit, newest first. */
export async function listEarlierVersions({
  records,
}: Context): Promise<EarlierVersion[]> {
  const versions = await earlierVersionStore(records).all();
  return versions.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Throws `damagedProject` for a version that was already damaged when it was replaced. */
export async function loadEarlierVersion(
  { content }: Context,
  version: EarlierVersion,
): Promise<Project> {
  const { project } = openProject(await content.get(version.content));
  return withKept(project, version.kept);
}

/**
 * Writes `version` to its slot, and leaves staged edits staged on top of it. The result is the
 * version that this write replaced, or null if no readable project was replaced.
 */
export async function restoreEarlierVersion(
  context: Context,
  version: EarlierVersion,
  job: Job,
): Promise<VisitOutcome<EarlierVersion | null>> {
  const { home, kept } = version;
  const projectId = idOfHome(home);
  requireWritableUnit(context.link, home.serial);
  const file = openProject(await context.content.get(version.content));
  // A unit can leave a scene without a pattern in some group, which no write may do.
  const project = completeScenes(file.project, file.project);

  return visitUnit(context, home.serial, async visit => {
    let replacedContent: ContentId | undefined;
    await visit.rewriteProject(
      home.number,
      job.part(0, 0.75, 'Getting the unit ready'),
      fresh => {
        if (fresh.file) {
          replacedContent = context.drafts.current(projectId).record.content;
        }
        return {
          bytes: encodeProject(project, file, visit.target),
          original: file.bytes,
          reason: 'Earlier version brought back',
          kept,
        };
      },
    );
    job.part(0.75, 1, 'Finishing');
    const versions = await listEarlierVersions(context);
    const replacedVersion = versions.find(
      other =>
        idOfHome(other.home) === projectId && other.content === replacedContent,
    );
    return replacedVersion ?? null;
  });
}
