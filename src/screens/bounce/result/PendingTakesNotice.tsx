import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import type { RootState } from '../../../state/store';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { idOfHome } from '../../../storage/ProjectStore';
import { listPendingTakes } from '../../../workflows/bounce/takes/saveTake';
import { formatPassTime } from '../bounceText';

interface Props {
  record: BounceRecord;
  onRecord: (stem: Stem) => void;
}

/** Whether `record` was rendered with staged edits, and its project still has some. */
function selectNeedsCommit(
  { projects }: RootState,
  { home, stagedEditCount }: BounceRecord,
): boolean {
  if (!home || stagedEditCount === 0) {
    return false;
  }
  return (projects.views[idOfHome(home)]?.editCount ?? 0) > 0;
}

export function PendingTakesNotice({
  record,
  onRecord,
}: Props): ReactElement | null {
  const needsCommit = useAppSelector(state => selectNeedsCommit(state, record));
  const pendingStems = listPendingTakes(record.stems);
  if (pendingStems.length === 0) {
    return null;
  }
  const hasTakes = record.stems.some(
    ({ origin, file }) => origin === 'take' && file,
  );
  const passTime = formatPassTime(pendingStems.length, record.frameCount);
  return (
    <Notice
      title={
        record.isRealTime ? 'Still to record' : 'Supertone is still to record'
      }
      message={
        needsCommit
          ? `${passTime}. Commit your staged edits first, so that the take matches.`
          : passTime
      }
      actions={[
        {
          label: hasTakes ? 'Resume recording' : 'Start recording',
          onPress: () => onRecord(pendingStems[0]),
        },
      ]}
    />
  );
}
