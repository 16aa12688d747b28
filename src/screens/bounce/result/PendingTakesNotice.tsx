import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { listPendingTakes } from '../../../workflows/bounce/takes/saveTake';
import { formatPassTime } from '../bounceText';

interface Props {
  record: BounceRecord;
  onRecord: (stem: Stem) => void;
}

export function PendingTakesNotice({
  record,
  onRecord,
}: Props): ReactElement | null {
  const pendingStems = listPendingTakes(record.stems);
  if (pendingStems.length === 0) {
    return null;
  }
  const hasTakes = record.stems.some(
    ({ origin, file }) => origin === 'take' && file,
  );
  return (
    <Notice
      title={
        record.isRealTime ? 'Still to record' : 'Supertone is still to record'
      }
      message={formatPassTime(pendingStems.length, record.frameCount)}
      actions={[
        {
          label: hasTakes ? 'Resume recording' : 'Start recording',
          onPress: () => onRecord(pendingStems[0]),
        },
      ]}
    />
  );
}
