import { AppError } from '../types/errors';
import { count } from './quantities';

const MESSAGES = {
  full: 'This phone or computer has no room left. Earlier work is safe. Free some space and try again.',
  notSaved:
    'Padloft could not save this. Everything saved before is safe. Check that this phone or computer has free space, then try again.',
  notRead:
    'Padloft could not read its saved data, and has left it as it is. Close Padloft and open it again.',
  missing: 'A file that Padloft saved is missing.',
  damaged: 'A file that Padloft saved is damaged.',
  newer:
    'Your data was saved by a newer Padloft, and has been left as it is. Update Padloft to open it.',
  tooOld:
    'This Padloft cannot open data from the version that saved yours, and has left it as it is. Update Padloft to open it.',
  document:
    'Padloft could not read the file. If it has been moved or changed, choose it again.',
  folder:
    'Padloft cannot save to your folder. Nothing in it has changed. Allow access to it, or choose it again.',
  closed:
    'Padloft is now open in another window, so this one can no longer save. Carry on there.',
};

type StorageProblem = keyof typeof MESSAGES;

/** How browsers, Android, iOS and SQLite each say that the disk is full. */
const DISK_FULL =
  /QuotaExceeded|ENOSPC|no space left|out of space|enough space|disk is full/i;

export function storageError(
  problem: StorageProblem,
  cause?: unknown,
): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  const detail = cause === undefined ? undefined : String(cause);
  const isFull = problem === 'notSaved' && DISK_FULL.test(detail ?? '');
  return new AppError('storage', MESSAGES[isFull ? 'full' : problem], detail);
}

/** Runs `work`, and puts whatever the platform throws in the musician's words. */
export async function failingAs<Result>(
  problem: StorageProblem,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw storageError(problem, error);
  }
}

export function formatDamageNotice(rowCount: number): string {
  return `Padloft has set aside ${count(rowCount, 'damaged item')} from its saved data. Check your staged edits, kits and backups.`;
}
