import type {
  AbsenceReason,
  BackupManifest,
  BackupSound,
} from '../../../storage/BackupStore';
import type { Slot } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';

/** A sound as the pages list it. `missing` is a slot that a pad names but the source did not have. */
export type SoundEntry = { slot: Slot; name: string } & (
  { stored: BackupSound } | { stored: null; reason: AbsenceReason | 'missing' }
);

/** Every sound of the backup, stored or absent, in slot order. */
export function listSoundEntries({
  sounds,
  absentSounds,
}: BackupManifest): SoundEntry[] {
  const entries: SoundEntry[] = [
    ...sounds.map(stored => ({
      slot: stored.slot,
      name: stored.info.name,
      stored,
    })),
    ...absentSounds.map(sound => ({ ...sound, stored: null })),
  ];
  return entries.sort((a, b) => a.slot - b.slot);
}

export function findSoundEntry(
  entries: readonly SoundEntry[],
  slot: Slot,
): SoundEntry {
  return (
    entries.find(entry => entry.slot === slot) ?? {
      slot,
      name: '',
      stored: null,
      reason: 'missing',
    }
  );
}

export const ABSENCE_LABELS: Record<AbsenceReason | 'missing', StatusLabel> = {
  pending: { text: 'Not copied yet', tone: 'soft' },
  damaged: { text: 'Damaged', tone: 'bad' },
  unreadable: { text: 'Unreadable', tone: 'bad' },
  missing: { text: 'Missing', tone: 'warning' },
};
