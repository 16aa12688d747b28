import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import type { BackupSummary } from '../../storage/BackupStore';
import type { Tone } from '../../theme';

export const BACKUP_KIND_NAMES = {
  system: 'System backup',
  project: 'Project backup',
};

export interface StatusLabel {
  text: string;
  tone: Tone;
}

/** The date on which the unit was read or, if the file does not say, the date of the import. */
export function formatBackupDate({ madeAt, createdAt }: BackupSummary): string {
  const time = madeAt ?? createdAt;
  if (isToday(time)) {
    return `Today ${format(time, 'HH:mm')}`;
  }
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function isImporting({ source, pendingCount }: BackupSummary): boolean {
  return source === 'import' && pendingCount > 0;
}

/** Null for a complete backup. */
export function getBackupStatus(summary: BackupSummary): StatusLabel | null {
  if (isImporting(summary)) {
    return { text: 'Checking its sounds…', tone: 'soft' };
  }
  const isIncomplete = summary.pendingCount + summary.failedCount > 0;
  return isIncomplete ? { text: 'Incomplete', tone: 'warning' } : null;
}
