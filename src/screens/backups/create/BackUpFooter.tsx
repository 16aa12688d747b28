import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { JobProgress } from '../../../components/JobProgress';
import { useConnection } from '../../../hooks/useConnection';
import { useJob } from '../../../hooks/useJobs';
import { BACKUP_JOB } from '../../../state/backups/backUp';

interface Props {
  label: string;
  onConfirm: () => void;
}

/** The button that starts a backup, or the progress of the running one. */
export function BackUpFooter({ label, onConfirm }: Props): ReactElement {
  const { status } = useConnection();
  const job = useJob(BACKUP_JOB);
  if (job) {
    return <JobProgress job={job} />;
  }
  return (
    <ButtonRow>
      <Button
        label={label}
        icon={ShieldCheck}
        variant="primary"
        disabled={status.state !== 'connected' || status.restart !== null}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}
