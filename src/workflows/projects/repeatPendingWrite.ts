import { holdsSameProject } from '../../formats/project/compareArchives';
import {
  idOfHome,
  type PendingWrite,
  type ProjectHome,
} from '../../storage/ProjectStore';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { requireWritableUnit } from '../unit/connectedUnit';
import {
  requireReadableFile,
  type FreshProject,
  type ProjectWrite,
} from '../unit/UnitVisit';
import { visitUnit, type VisitOutcome } from '../unit/visitUnit';

/**
 * Sends the interrupted write of the project at `home` again, and leaves staged edits staged. The
 * result is false if the project has changed on the unit since, so that it was only repaired.
 */
export async function repeatPendingWrite(
  context: Context,
  home: ProjectHome,
  pending: PendingWrite,
  job: Job,
): Promise<VisitOutcome<boolean>> {
  const { content, drafts, link, preview } = context;
  const { operation, editIds, replacementEdits = [], kept } = pending;
  requireWritableUnit(link, home.serial);
  preview.stop();
  const intended = await content.get(pending.intended);

  function buildWrite(fresh: FreshProject): ProjectWrite {
    const { record } = drafts.current(idOfHome(home));
    if (record.content === operation?.base) {
      const { reason } = operation;
      return {
        bytes: intended,
        original: intended,
        reason,
        kept,
        editIds,
        replacementEdits,
      };
    }
    const { bytes } = requireReadableFile(fresh);
    return { bytes, original: bytes, reason: 'A cut write repaired' };
  }

  return visitUnit(context, home.serial, async visit => {
    await visit.rewriteProject(
      home.number,
      job.part(0, 0.75, 'Getting the unit ready'),
      buildWrite,
    );
    job.part(0.75, 1, 'Finishing');
    const { file } = drafts.current(idOfHome(home));
    return holdsSameProject(file.bytes, intended);
  });
}
