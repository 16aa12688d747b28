import { hasCode } from '../../types/errors';
import type { Edit } from '../edits/edit';
import type { Project } from '../project';

/** Dry-runs `plan`, and returns the message of the limit that it would exceed, if any. */
export function findLimitMessage(
  project: Project,
  plan: (project: Project) => Edit | null,
): string | undefined {
  try {
    plan(project);
    return undefined;
  } catch (error) {
    if (hasCode(error, 'limit')) {
      return error.message;
    }
    throw error;
  }
}
