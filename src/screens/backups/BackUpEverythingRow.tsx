import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { Row } from '../../components/Row';
import { useConnection } from '../../hooks/useConnection';
import { useJob } from '../../hooks/useJobs';
import { useAppSelector } from '../../hooks/useStore';
import type { UnitInfo } from '../../services/DeviceLink';
import {
  BACKUP_JOB,
  selectInterruptedBackup,
  selectLastFullBackup,
} from '../../state/backups/backUp';
import type { BackupSummary } from '../../storage/BackupStore';
import { BackUpSheet } from './create/BackUpSheet';

function formatStatus(
  unit: UnitInfo | null,
  lastBackup: BackupSummary | null,
  isInterrupted: boolean,
): string {
  if (unit && !unit.model) {
    return 'To a file';
  }
  if (isInterrupted) {
    return 'The last backup is incomplete';
  }
  return lastBackup
    ? `Last backup ${formatDistanceToNow(lastBackup.createdAt, { addSuffix: true })}`
    : 'No backup yet';
}

/** The Device screen's entry to a backup. It belongs in a `RowGroup`. */
export function BackUpEverythingRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { unit } = useConnection();
  const serial = unit?.serial ?? null;
  const isRunning = useJob(BACKUP_JOB) !== null;
  const lastBackup = useAppSelector(state =>
    selectLastFullBackup(state, serial),
  );
  const isInterrupted = useAppSelector(
    state => selectInterruptedBackup(state, serial) !== null,
  );
  return (
    <>
      <Row
        icon={ShieldCheck}
        title="Back up everything"
        detail={
          isRunning
            ? 'Backing up now'
            : formatStatus(unit, lastBackup, isInterrupted)
        }
        detailTone={isInterrupted && !isRunning ? 'warning' : 'soft'}
        onPress={() => setIsSheetOpen(true)}
      />
      <BackUpSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
