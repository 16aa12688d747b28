import equal from 'fast-deep-equal';
import type { ProjectFile } from '../../formats/project/projectFile';
import { draftOf } from '../../music/edits/draft';
import { findWrittenEdits } from '../../music/edits/findWrittenEdits';
import { markAmbiguousEdits } from '../../music/edits/markAmbiguousEdits';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { UnitStore } from '../../storage/UnitStore';
import type { ContentId } from '../../types/ids';
import type { CoreContext } from '../CoreContext';
import { loadedFrom, type LoadedProject } from './Drafts';
import { followPadChanges } from './followPadChanges';
import { getTuningData } from './getTuningData';
import { writeTargetOf } from './writeTarget';

function isSongOnUnit(
  units: UnitStore,
  { home, model, firmware }: ProjectRecord,
  file: ProjectFile,
): boolean {
  const target =
    home && model && writeTargetOf(units, { ...home, model, firmware });
  return file.project.song !== null || Boolean(target?.hasSongs);
}

/**
 * Moves the staged edits onto `file`, a later reading of the unit, and clears those that `file` holds.
 * With `isShared`, another install may have committed them, so it marks those that `file` partly holds.
 * `updatedAt` stays, because a reading must not win a sync conflict.
 */
export function rebaseProject(
  context: CoreContext,
  { record, draft: previousDraft }: LoadedProject,
  file: ProjectFile,
  content: ContentId,
  { isShared }: { isShared: boolean },
): LoadedProject {
  const tuning = getTuningData(context, record);
  const draft = followPadChanges(previousDraft, file.project, tuning);
  const hasSongs = isSongOnUnit(context.units, record, file);
  const writtenEdits = findWrittenEdits(draft, file.project, hasSongs);
  const { staged: committed } = draftOf(
    draft.stored,
    draft.edits.filter(edit => writtenEdits.has(edit)),
  );
  const readings = { expected: committed, found: file.project };
  const edits = isShared
    ? markAmbiguousEdits(draft, writtenEdits, readings, hasSongs)
    : draft.edits.filter(edit => !writtenEdits.has(edit));
  if (equal(edits, previousDraft.edits)) {
    return loadedFrom({ ...record, content }, file, previousDraft.edits);
  }

  const kept = {
    sceneLabels: committed.sceneLabels,
    song: hasSongs ? record.kept.song : committed.song,
  };
  const statesBeforeClearing = [
    ...(record.statesBeforeClearing ?? []),
    { kept: record.kept, edits: previousDraft.edits },
  ];
  const notWritten = edits.length > 0 ? record.notWritten : null;
  return loadedFrom(
    { ...record, content, kept, notWritten, statesBeforeClearing },
    file,
    edits,
  );
}
