import equal from 'fast-deep-equal';
import {
  holdsSameProject,
  isRemnantOf,
} from '../../formats/project/compareArchives';
import { detectCutWrite } from '../../formats/project/cutWrite';
import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import type { Draft } from '../../music/edits/draft';
import type { StagedEdit } from '../../music/edits/edit';
import { alreadyHolds, editsBetween } from '../../music/edits/editsBetween';
import {
  hasOwnSoundsOrScenes,
  recordedSince,
} from '../../music/edits/recordedSince';
import { withKept } from '../../music/keptByApp';
import type { Project } from '../../music/project';
import type { TuningData } from '../../music/tuning/padTrack';
import { shiftStagedNotes } from '../../music/tuning/shiftStagedNotes';
import type { PendingWrite } from '../../storage/ProjectStore';
import type { ContentId } from '../../types/ids';
import { loadedFrom, type LoadedProject } from '../drafts/Drafts';
import { withNewId } from '../stamps';

/** A project's bytes as just read from a unit. They may be broken. */
export interface Reading {
  bytes: Uint8Array;
  content: ContentId;
}

/** Edits that were merely staged during another kind of write have not failed. */
function hasEditsToRetry(
  pending: PendingWrite,
  edits: readonly StagedEdit[],
): boolean {
  return edits.length > 0 && !pending.operation;
}

/** The edits of `draft`, with their notes shifted to suit the pads of `intended`. */
function restageEdits(
  draft: Draft,
  intended: Uint8Array,
  tuning: TuningData,
): readonly StagedEdit[] {
  if (draft.edits.length === 0) {
    return [];
  }
  const edits = shiftStagedNotes(draft, openProject(intended).project, tuning);
  return equal(edits, draft.edits) ? draft.edits : edits.map(withNewId);
}

/** The write went through: its edits are no longer staged, and later ones still are. */
function settleAsWritten(
  project: LoadedProject,
  pending: PendingWrite,
  intended: Uint8Array,
  found: Reading,
  tuning: TuningData,
): LoadedProject {
  const { edits, staged } = project.draft;
  const file = openProject(found.bytes);
  const record = {
    ...project.record,
    content: found.content,
    kept: pending.kept,
    pending: null,
    notWritten: null,
  };
  if (pending.editIds.every((id, index) => edits[index]?.id === id)) {
    const remainingEdits =
      pending.editIds.length === 0
        ? restageEdits(project.draft, intended, tuning)
        : edits.slice(pending.editIds.length);
    return loadedFrom(record, file, [
      ...(pending.replacementEdits ?? []),
      ...remainingEdits,
    ]);
  }
  // Some were undone meanwhile, so stage what it takes to get from the unit's to the user's.
  const corrections = editsBetween(
    withKept(file.project, pending.kept),
    staged,
  );
  return loadedFrom(record, file, corrections.map(withNewId));
}

/** The staged edits that `file` does not already contain. */
function getUnappliedEdits(
  { draft, record }: LoadedProject,
  pending: PendingWrite,
  file: ProjectFile,
): readonly StagedEdit[] {
  if (pending.editIds.length === 0) {
    return draft.edits;
  }
  const current = withKept(file.project, record.kept);
  return editsBetween(draft.stored, draft.staged)
    .filter(edit => !alreadyHolds(current, edit))
    .map(withNewId);
}

/** Whether the write went through cannot be told, so only what is not there yet stays staged. */
function settleAsSuperseded(
  project: LoadedProject,
  pending: PendingWrite,
  file: ProjectFile,
  content: ContentId,
): LoadedProject {
  const { record } = project;
  const edits = getUnappliedEdits(project, pending, file);
  const notWritten = hasEditsToRetry(pending, edits) ? record.notWritten : null;
  return loadedFrom(
    { ...record, content, pending: null, notWritten },
    file,
    edits,
  );
}

/** Moves the staged edits onto `archive`, which the unit does not hold yet. */
function rebaseOntoArchive(
  project: LoadedProject,
  pending: PendingWrite,
  archive: Uint8Array,
): LoadedProject {
  if (holdsSameProject(archive, project.file.bytes)) {
    return project;
  }
  const file = openProject(archive);
  return loadedFrom(
    project.record,
    file,
    getUnappliedEdits(project, pending, file),
  );
}

function stageRecordedEvents(
  { record, file, draft }: LoadedProject,
  found: Project,
  intended: Project,
): LoadedProject {
  const recorded = recordedSince(found, intended, draft.staged).map(withNewId);
  return loadedFrom(record, file, [...draft.edits, ...recorded]);
}

/**
 * Works out what became of an unproved write from what the unit holds now. While the result
 * still has `pending`, the unit's copy is corrupt and the stored version is the true one.
 */
export function settlePendingWrite(
  project: LoadedProject,
  pending: PendingWrite,
  intended: Uint8Array,
  found: Reading,
  tuning: TuningData,
): LoadedProject {
  const { record, file, draft } = project;
  if (holdsSameProject(intended, found.bytes)) {
    return settleAsWritten(project, pending, intended, found, tuning);
  }
  if (holdsSameProject(file.bytes, found.bytes)) {
    const notWritten = hasEditsToRetry(pending, draft.edits)
      ? record.notWritten
      : null;
    return { ...project, record: { ...record, pending: null, notWritten } };
  }
  const corruptedRecord = {
    ...record,
    pending: { ...pending, replaced: found.content },
  };
  if (
    found.content === pending.replaced ||
    isRemnantOf(found.bytes, intended)
  ) {
    return { ...project, record: corruptedRecord };
  }
  const newer = openProject(found.bytes);
  const ours = openProject(intended).project;
  const cut = detectCutWrite({
    stored: file.bytes,
    intended,
    found: found.bytes,
  });
  // A project that the user has started in an emptied slot is not mixed with the old one.
  const isNewProject =
    !cut?.hasIntactPad && hasOwnSoundsOrScenes(newer.project, ours);
  const changesPads =
    pending.replacementEdits !== undefined ||
    (pending.operation !== undefined && !equal(file.project.pads, ours.pads));
  // The unit has the new pads, so the staged edits must follow them despite the newer music.
  if (!cut && changesPads && equal(newer.project.pads, ours.pads)) {
    return settleAsWritten(project, pending, intended, found, tuning);
  }
  if (!cut || isNewProject) {
    return settleAsSuperseded(project, pending, newer, found.content);
  }
  const rebased = rebaseOntoArchive(
    { ...project, record: corruptedRecord },
    pending,
    cut.mergedArchive,
  );
  return stageRecordedEvents(rebased, newer.project, ours);
}
