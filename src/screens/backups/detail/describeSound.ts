import { framesOf, type SoundInfo } from '../../../music/sound';
import type { AbsenceReason } from '../../../storage/BackupStore';
import type { StatusLabel } from '../describeBackup';

export const ABSENCE_LABELS: Record<AbsenceReason | 'missing', StatusLabel> = {
  pending: { text: 'Not copied yet', tone: 'soft' },
  damaged: { text: 'Damaged', tone: 'bad' },
  unreadable: { text: 'Unreadable', tone: 'bad' },
  missing: { text: 'Missing', tone: 'warning' },
};

/** Such as "0.36s". */
export function formatSoundLength(info: SoundInfo): string {
  return `${(framesOf(info) / info.sampleRate).toFixed(2)}s`;
}
