import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { JobProgress } from '../../../components/JobProgress';
import { useCancelJob, useJob } from '../../../hooks/useJobs';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { BACKUP_JOB } from '../../../state/backups/backUp';
import { TAKE_JOB } from '../../../state/bounce/thunks';
import { hasUsableTake } from '../../../workflows/bounce/takes/saveTake';
import type { TakeStatus } from '../../../workflows/bounce/takes/TakeRecorder';
import type { Recorder } from './useRecorder';

interface Props {
  recorder: Recorder;
  canArm: boolean;
  onClose: () => void;
}

function ActiveTakeButtons({ status }: { status: TakeStatus }): ReactElement {
  const { takeRecorder } = useWorkflows();
  const job = useJob(TAKE_JOB);
  const cancelJob = useCancelJob();
  return (
    <ButtonRow>
      <Button
        label="Cancel"
        disabled={job?.cancelling}
        onPress={() => job && cancelJob(job.id)}
      />
      {status.phase === 'overdue' && (
        <Button
          variant="primary"
          label="Start a manual take"
          onPress={() => takeRecorder.startManually()}
        />
      )}
      {status.phase === 'recording' && (
        <Button
          variant={status.isManual ? 'primary' : 'secondary'}
          icon={Square}
          label="End take"
          onPress={() => takeRecorder.stopManually()}
        />
      )}
    </ButtonRow>
  );
}

export function RecorderButtons({
  recorder,
  canArm,
  onClose,
}: Props): ReactElement {
  const { stem, nextStem, status, armTake, selectStem } = recorder;
  const backupJob = useJob(BACKUP_JOB);
  if (status) {
    return <ActiveTakeButtons status={status} />;
  }
  // Arm can start the first backup, and the pass waits for it.
  if (backupJob) {
    return <JobProgress job={backupJob} />;
  }
  const armAction = {
    label: stem.file ? 'Retake' : 'Arm',
    icon: stem.file ? RotateCcw : CircleDot,
    disabled: !canArm,
    onPress: () => armTake(stem),
  };
  if (!hasUsableTake(stem)) {
    return (
      <ButtonRow>
        {nextStem && (
          <Button label="Skip" onPress={() => selectStem(nextStem)} />
        )}
        <Button variant="primary" {...armAction} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button {...armAction} />
      {nextStem ? (
        <Button
          variant="primary"
          icon={CircleDot}
          label="Arm next pass"
          disabled={!canArm}
          onPress={() => armTake(nextStem)}
        />
      ) : (
        <Button variant="primary" label="Done" onPress={onClose} />
      )}
    </ButtonRow>
  );
}
