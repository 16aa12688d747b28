import { AppError } from '../../types/errors';
import type { ZipFaultReason } from '../zip/records';

/** `cause` is whole sentences. The screen adds the title. */
export function unrecognised(cause: string): AppError {
  return new AppError('unrecognisedBackup', cause);
}

export const MOST_ENTRIES = 5000;

export function tooLarge(amount: string): AppError {
  return new AppError(
    'limit',
    `This file holds more than ${amount}, which is too much to import at once. If it is a .zip of several backups, import them one by one.`,
  );
}

const CAUSES: Record<Exclude<ZipFaultReason, 'tooManyEntries'>, string> = {
  notZip:
    'is not a backup. Choose a .pak or .ppak file, a .zip of them, or a project’s .tar.',
  incomplete: 'is incomplete. Download or copy it again.',
  damaged: 'is damaged. Try another copy of it.',
  encrypted:
    'is locked with a password. Unzip it, and zip it again without one.',
  unknownMethod:
    'is compressed in a way that Padloft cannot read. Unzip it, and zip it again with the usual settings.',
};

export function refusalFor(
  reason: ZipFaultReason,
  subject: string = 'This file',
): AppError {
  return reason === 'tooManyEntries'
    ? tooLarge('5,000 files')
    : unrecognised(`${subject} ${CAUSES[reason]}`);
}
