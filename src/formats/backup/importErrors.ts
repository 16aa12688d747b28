import { AppError, type ErrorCode } from '../../types/errors';
import { ZipError, type ZipErrorReason } from '../zip/records';

/** `cause` is whole sentences. The screen adds the title. */
export function createUnrecognisedError(cause: string): AppError {
  return new AppError('unrecognisedBackup', cause);
}

export function createNoBackupError(): AppError {
  return createUnrecognisedError(
    'This file holds no projects or sounds from a sampler.',
  );
}

const CORRUPTION_CODES: ErrorCode[] = [
  'damagedProject',
  'damagedSound',
  'unrecognisedFile',
];

/** Whether `error` is caused by an entry's bytes, and not by I/O or cancellation. */
export function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof ZipError ||
    (error instanceof AppError && CORRUPTION_CODES.includes(error.code))
  );
}

export const MAX_ENTRY_COUNT = 5000;

export function createLimitError(amount: string): AppError {
  return new AppError(
    'limit',
    `This file holds more than ${amount}, which is too much to import at once. If it is a .zip of several backups, import them one by one.`,
  );
}

const CAUSES: Record<Exclude<ZipErrorReason, 'tooManyEntries'>, string> = {
  notZip:
    'is not a backup. Choose a .pak or .ppak file, a .zip of them, or a project’s .tar.',
  incomplete: 'is incomplete. Download or copy it again.',
  damaged: 'is damaged. Try another copy of it.',
  encrypted:
    'is locked with a password. Unzip it, and zip it again without one.',
  unknownMethod:
    'is compressed in a way that Padloft cannot read. Unzip it, and zip it again with the usual settings.',
};

export function createArchiveError(
  reason: ZipErrorReason,
  subject: string = 'This file',
): AppError {
  return reason === 'tooManyEntries'
    ? createLimitError('5,000 files')
    : createUnrecognisedError(`${subject} ${CAUSES[reason]}`);
}
