import equal from 'fast-deep-equal';
import { hasCode } from '../../types/errors';
import type { Project } from '../project';
import type { Passage } from '../timeline';
import { applyEdit } from './applyEdit';
import { projectBefore, type Draft } from './draft';
import type { Edit, StagedEdit } from './edit';
import { refitEdit } from './refitEdit';

/** The two results between which the user chooses. */
interface ConflictVersions {
  /** The project without the conflicting edit. */
  theirs: Project;
  /** The project with the edit forced onto it. */
  ours: Project;
  /** The part of the project that the edit changes. */
  passage: Passage;
}

function findEditedPassage({ changes }: Edit): Passage {
  for (const change of changes) {
    if ('pattern' in change) {
      return { kind: 'pattern', pattern: change.pattern };
    }
    if (change.target === 'arrangement') {
      const sceneIndex = change.after.scenes.findIndex(
        (scene, index) => !equal(scene, change.before.scenes[index]),
      );
      if (sceneIndex >= 0) {
        return { kind: 'scene', scene: sceneIndex + 1 };
      }
    }
  }
  return { kind: 'song' };
}

/** Returns `project` if a limit prevents `edit`. Keep mine reports that limit. */
function forceEdit(draft: Draft, project: Project, edit: Edit): Project {
  try {
    return applyEdit(project, refitEdit(project, edit, draft.edits)) ?? project;
  } catch (error) {
    if (hasCode(error, 'limit')) {
      return project;
    }
    throw error;
  }
}

export function buildConflictVersions(
  draft: Draft,
  edit: StagedEdit,
): ConflictVersions {
  const theirs = projectBefore(draft, edit.id);
  const ours = forceEdit(draft, theirs, edit);
  return { theirs, ours, passage: findEditedPassage(edit) };
}
