import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Checkbox } from '../../components/Checkbox';
import { JobProgress } from '../../components/JobProgress';
import { useBackupEstimate } from '../../hooks/useBackupEstimate';
import { useConnection } from '../../hooks/useConnection';
import { useJob } from '../../hooks/useJobs';
import type { RestoreController } from '../../hooks/useRestore';
import type { RestorePlan } from '../../music/restore/plan';
import { replacesContents } from '../../music/restore/request';
import { BACKUP_JOB } from '../../state/backups/backUp';
import { RESTORE_JOB } from '../../state/restore/slice';
import { formatEstimate } from '../../text/estimates';
import { formatSize } from '../../text/quantities';
import { MemoryFooter } from './MemoryFooter';

interface CostProps {
  plan: RestorePlan;
  children: ReactNode;
}

function PlanCost({ plan, children }: CostProps): ReactElement {
  const backupDuration = useBackupEstimate({ kind: 'system' });
  const duration = plan.duration + (plan.needsBackup ? backupDuration : 0);
  const backupNote = plan.needsBackup ? ' with the backup' : '';
  const { needed, available, shortfall } = plan.memory;
  return (
    <MemoryFooter
      label="Memory needed"
      value={needed / available}
      valueText={`${formatSize(needed)} · ${formatSize(available)} free`}
      isShort={shortfall > 0}
      hint={
        shortfall > 0
          ? `This needs ${formatSize(shortfall)} more than the sampler has free.`
          : `About ${formatEstimate(duration)}${backupNote}. Playback stops.`
      }
    >
      {children}
    </MemoryFooter>
  );
}

interface Props {
  restore: RestoreController;
  plan: RestorePlan;
  confirmLabel: string;
  onMakeRoom: () => void;
  onClose: () => void;
}

export function RestoreFooter({
  restore,
  plan,
  confirmLabel,
  onMakeRoom,
  onClose,
}: Props): ReactElement {
  const { status } = useConnection();
  const restoreJob = useJob(RESTORE_JOB);
  const backupJob = useJob(BACKUP_JOB);
  const [acceptsLoopLoss, setAcceptsLoopLoss] = useState(false);
  const needsRestart = status.state === 'connected' && status.restart !== null;
  const verb = replacesContents(restore.request)
    ? 'replace'
    : confirmLabel.toLowerCase();

  const job = backupJob ?? restoreJob;
  if (job) {
    return <JobProgress job={job} />;
  }
  if (plan.nothingToDo) {
    return (
      <ButtonRow>
        {restore.outcome?.state !== 'nothingToDo' && (
          <Button
            label="Stop playback and check"
            disabled={needsRestart}
            onPress={restore.confirm}
          />
        )}
        <Button label="Done" variant="primary" onPress={onClose} />
      </ButtonRow>
    );
  }
  return (
    <>
      {plan.endsLiveLoops && (
        <Checkbox
          label="Stop the loops starting by themselves"
          checked={acceptsLoopLoss}
          onChange={setAcceptsLoopLoss}
        />
      )}
      <PlanCost plan={plan}>
        <ButtonRow>
          <Button label="Cancel" onPress={onClose} />
          {restore.needsRemovals ? (
            <Button label="Make room" variant="primary" onPress={onMakeRoom} />
          ) : (
            <Button
              label={plan.needsBackup ? `Back up and ${verb}` : confirmLabel}
              variant="primary"
              disabled={
                plan.refusal !== null ||
                needsRestart ||
                (plan.endsLiveLoops && !acceptsLoopLoss)
              }
              onPress={restore.confirm}
            />
          )}
        </ButtonRow>
      </PlanCost>
    </>
  );
}
