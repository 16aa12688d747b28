import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Checkbox } from '../../../components/Checkbox';
import { JobProgress } from '../../../components/JobProgress';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { useBackupEstimate } from '../../../hooks/useBackupEstimate';
import { useConnection } from '../../../hooks/useConnection';
import { useJob } from '../../../hooks/useJobs';
import type { RestoreController } from '../../../hooks/useRestore';
import type { RestorePlan } from '../../../music/restore/plan';
import { replacesContents } from '../../../music/restore/request';
import { BACKUP_JOB } from '../../../state/backups/backUp';
import { RESTORE_JOB } from '../../../state/restore/slice';
import { formatEstimate } from '../../../text/estimates';
import { formatSize } from '../../../text/quantities';
import { SPACE } from '../../../theme';

interface CostProps {
  plan: RestorePlan;
  includesBackup: boolean;
}

function PlanCost({ plan, includesBackup }: CostProps): ReactElement {
  const backupDuration = useBackupEstimate({ kind: 'system' });
  const duration = plan.duration + (includesBackup ? backupDuration : 0);
  const { needed, available, shortfall } = plan.memory;
  const memoryText = `${formatSize(needed)} of ${formatSize(available)} free`;
  return (
    <View style={styles.cost}>
      <View style={styles.labels}>
        <Text variant="caption">Memory needed</Text>
        <Text variant="mono" tone={shortfall > 0 ? 'bad' : 'text'}>
          {memoryText}
        </Text>
      </View>
      <Meter
        label="Memory needed"
        value={needed / available}
        valueText={memoryText}
        tone={shortfall > 0 ? 'bad' : 'accent'}
      />
      <Text
        variant="small"
        tone="soft"
      >{`About ${formatEstimate(duration)}. Playback on the sampler stops.`}</Text>
    </View>
  );
}

interface Props {
  restore: RestoreController;
  plan: RestorePlan;
  confirmLabel: string;
  onClose: () => void;
}

export function RestoreFooter({
  restore,
  plan,
  confirmLabel,
  onClose,
}: Props): ReactElement {
  const { status } = useConnection();
  const restoreJob = useJob(RESTORE_JOB);
  const backupJob = useJob(BACKUP_JOB);
  const [acceptsLoopLoss, setAcceptsLoopLoss] = useState(false);
  const needsRestart = status.state === 'connected' && status.restart !== null;
  const isReplacing = replacesContents(restore.request);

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
      <PlanCost plan={plan} includesBackup={isReplacing} />
      {plan.endsLiveLoops && (
        <Checkbox
          label="Stop the loops starting by themselves"
          checked={acceptsLoopLoss}
          onChange={setAcceptsLoopLoss}
        />
      )}
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button
          label={isReplacing ? 'Back up and replace' : confirmLabel}
          icon={History}
          variant="primary"
          disabled={
            plan.refusal !== null ||
            needsRestart ||
            (plan.endsLiveLoops && !acceptsLoopLoss)
          }
          onPress={restore.confirm}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  cost: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
