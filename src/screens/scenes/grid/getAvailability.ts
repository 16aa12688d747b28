import type { Edit } from '../../../music/edits/edit';
import { hasCode } from '../../../types/errors';

export interface Availability {
  disabled: boolean;
  /** Why the action is disabled. */
  detail?: string;
}

/** Dry-runs `plan`, so that a control can explain a limit before the user hits it. */
export function getAvailability(
  plan: () => Edit | null,
  noChangeDetail?: string,
): Availability {
  try {
    return plan()
      ? { disabled: false }
      : { disabled: true, detail: noChangeDetail };
  } catch (error) {
    if (hasCode(error, 'limit')) {
      return { disabled: true, detail: error.message };
    }
    throw error;
  }
}
