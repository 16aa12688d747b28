import { assertEditFits } from '../../formats/project/assertEditFits';
import type { Project } from '../../music/project';
import type { EditPlan } from '../../state/projects/planning';
import { hasCode } from '../../types/errors';

export interface Availability {
  disabled: boolean;
  /** Why the action is disabled. */
  detail?: string;
}

/** Dry-runs `plan`, so that a control can explain a limit before the user hits it. */
export function getAvailability(
  project: Project,
  plan: EditPlan,
  noChangeDetail?: string,
): Availability {
  try {
    const edit = plan(project);
    if (!edit) {
      return { disabled: true, detail: noChangeDetail };
    }
    assertEditFits(project, edit);
    return { disabled: false };
  } catch (error) {
    if (hasCode(error, 'limit')) {
      return { disabled: true, detail: error.message };
    }
    throw error;
  }
}
