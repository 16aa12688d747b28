import { AppError } from '../../../src/types/errors';

/** "code: message" of the AppError that `action` throws, or "accepted". Other errors escape. */
export function outcomeOf(action: () => unknown) {
  try {
    action();
    return 'accepted';
  } catch (error) {
    if (error instanceof AppError) {
      return `${error.code}: ${error.message}`;
    }
    throw error;
  }
}
