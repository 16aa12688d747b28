import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAbsentItems } from '../../../hooks/useAbsentItems';
import { useJob } from '../../../hooks/useJobs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { BACKUP_JOB, resumeBackup } from '../../../state/backups/backUp';
import { selectBackup } from '../../../state/backups/slice';
import type { BackupId, BackupSummary } from '../../../storage/BackupStore';
import { count } from '../../../text/quantities';

interface Props {
  backupId: BackupId;
  onResume?: () => void;
}

interface DetailsProps extends Pick<Props, 'onResume'> {
  backup: BackupSummary;
}

function IncompleteDetails({ backup, onResume }: DetailsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isRunning = useJob(BACKUP_JOB) !== null;
  const failedItems = useAbsentItems(backup);
  const isInterrupted = backup.pendingCount > 0;
  const sentences = [
    isInterrupted &&
      `${count(backup.pendingCount, 'sound is', 'sounds are')} still to be copied.`,
    failedItems && `Padloft could not read ${failedItems}.`,
    'The rest is safe.',
  ];
  const handleResume = (): void => {
    dispatch(resumeBackup(backup.id));
    onResume?.();
  };
  return (
    <Notice
      tone="warning"
      title={`“${backup.name}” is incomplete`}
      message={sentences.filter(Boolean).join(' ')}
      actions={[
        {
          label: isInterrupted ? 'Resume backup' : 'Retry',
          busy: isRunning,
          onPress: handleResume,
        },
      ]}
    />
  );
}

/** Names what a backup made from a unit lacks, and resumes it. Renders nothing for any other backup. */
export function IncompleteBackupNotice({
  backupId,
  onResume,
}: Props): ReactElement | null {
  const backup = useAppSelector(state => selectBackup(state, backupId));
  if (!backup?.serial || backup.pendingCount + backup.failedCount === 0) {
    return null;
  }
  return <IncompleteDetails backup={backup} onResume={onResume} />;
}
