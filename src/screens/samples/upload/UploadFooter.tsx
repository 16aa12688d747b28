import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button, type Action } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { JobProgress } from '../../../components/JobProgress';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import { useJob } from '../../../hooks/useJobs';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  pickUploadFiles,
  startUpload,
  UPLOAD_JOB,
} from '../../../state/samples/uploading';
import { count, formatSize } from '../../../text/quantities';
import type { ByteCount } from '../../../types/units';
import { PREPARE_UPLOADS_JOB } from '../../../workflows/samples/prepareUploads';
import { useFirstRunActions } from '../../navigation/useFirstRunActions';

interface Props {
  soundCount: number;
  cost: ByteCount;
  onClose: () => void;
}

export function UploadFooter({
  soundCount,
  cost,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const { connect } = useFirstRunActions();
  const uploadJob = useJob(UPLOAD_JOB);
  const prepareJob = useJob(PREPARE_UPLOADS_JOB);
  const job = uploadJob ?? prepareJob;
  if (job) {
    return <JobProgress job={job} />;
  }

  function getMainAction(): Action {
    if (soundCount === 0) {
      return { label: 'Done', onPress: onClose };
    }
    if (!unit) {
      return { ...connect, label: 'Connect a device' };
    }
    return {
      label: `Upload ${count(soundCount, 'sound')}`,
      disabled: cost > unit.freeBytes,
      onPress: () => dispatch(startUpload()),
    };
  }

  return (
    <>
      {unit && soundCount > 0 && (
        <Text variant="small" tone={cost > unit.freeBytes ? 'bad' : 'soft'}>
          {`Needs ${formatSize(cost)}, with ${formatSize(unit.freeBytes)} free. Playback stops.`}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Add files"
          icon={Plus}
          onPress={() => dispatch(pickUploadFiles())}
        />
        <Button {...getMainAction()} variant="primary" />
      </ButtonRow>
    </>
  );
}
