import type { Draft } from '../../music/edits/draft';
import type { StagedEdit } from '../../music/edits/edit';
import type { Project } from '../../music/project';
import type { TuningData } from '../../music/tuning/padTrack';
import { shiftStagedNotes } from '../../music/tuning/shiftStagedNotes';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { Context } from '../Context';
import { getUnitTuningData } from '../drafts/getTuningData';
import { withNewId } from '../stamps';
import type { ProjectWrite } from './UnitVisit';

type EditReplacement = Pick<ProjectWrite, 'editIds' | 'replacementEdits'>;

/** `shiftStagedNotes`, with new ids if the edits change. */
export function restageEdits(
  draft: Draft,
  written: Project,
  tuning: TuningData,
): readonly StagedEdit[] {
  const edits = shiftStagedNotes(draft, written, tuning);
  return edits === draft.edits ? edits : edits.map(withNewId);
}

/** Makes a write stage `edits` in place of those of `draft`. */
export function buildEditReplacement(
  draft: Draft,
  edits: readonly StagedEdit[],
): EditReplacement {
  if (edits === draft.edits) {
    return {};
  }
  return {
    editIds: draft.edits.map(edit => edit.id),
    replacementEdits: edits,
  };
}

/** Makes the write of `project` to `home` shift the staged notes to suit its pads. */
export function buildShiftedEdits(
  context: Context,
  home: ProjectHome,
  project: Project,
): EditReplacement {
  const id = idOfHome(home);
  // A project that has always been damaged has no record.
  if (!context.drafts.record(id)) {
    return {};
  }
  const { draft } = context.drafts.current(id);
  const tuning = getUnitTuningData(context, home.serial);
  return buildEditReplacement(draft, restageEdits(draft, project, tuning));
}
