import { useState, type ReactElement } from 'react';
import { JobProgress } from '../../../components/JobProgress';
import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/Option';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Switch } from '../../../components/Switch';
import { useJob } from '../../../hooks/useJobs';
import { useAppDispatch } from '../../../hooks/useStore';
import { SHARE_JOB, shareBounce } from '../../../state/bounce/thunks';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { count, formatSize } from '../../../text/quantities';
import { GROUPS, type Group } from '../../../types/ids';
import {
  getTotalStemSize,
  type ShareFormat,
} from '../../../workflows/bounce/shareStems';
import { getStemFileName } from '../../../workflows/bounce/stemNames';
import { countUnrecordedTakes } from '../../../workflows/bounce/takes/saveTake';

interface Props {
  record: BounceRecord;
  /** One stem, or all of the record's. */
  stems: readonly Stem[];
  onClose: () => void;
}

const GROUP_OPTIONS: Option<Group | 'all'>[] = [
  { value: 'all', label: 'All', name: 'All groups' },
  ...GROUPS.map(group => ({
    value: group,
    label: group,
    name: `Group ${group}`,
  })),
];

export function ShareSheet({ record, stems, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const job = useJob(SHARE_JOB);
  const [group, setGroup] = useState<Group | 'all'>('all');
  const [omitsSilent, setOmitsSilent] = useState(false);
  const isSingleFile = stems.length === 1;
  const groupStems = stems.filter(
    stem => group === 'all' || stem.group === group,
  );
  const audibleStems = groupStems.filter(stem => stem.file);
  const selectedStems = omitsSilent ? audibleStems : groupStems;
  const silentCount = groupStems.length - audibleStems.length;
  const unrecordedCount = countUnrecordedTakes(groupStems);
  const sizeText =
    audibleStems.length > 0
      ? formatSize(getTotalStemSize(audibleStems))
      : 'silent';

  async function handleShare(format: ShareFormat): Promise<void> {
    // iOS dismisses the system share sheet together with the modal that presented it.
    await dispatch(shareBounce({ record, stems: selectedStems, format }));
    onClose();
  }

  return (
    <Sheet
      visible
      title={
        isSingleFile ? 'Share' : `Share ${count(selectedStems.length, 'file')}`
      }
      subtitle={
        isSingleFile ? getStemFileName(record, stems[0], 'wav') : record.name
      }
      footer={job && <JobProgress job={job} />}
      onClose={onClose}
    >
      {!isSingleFile && record.target === 'pads' && (
        <Segmented
          role="radio"
          label="Groups to share"
          options={GROUP_OPTIONS}
          value={group}
          onChange={setGroup}
        />
      )}
      {unrecordedCount > 0 && (
        <Notice
          tone="warning"
          title={`${count(unrecordedCount, 'pass is', 'passes are')} not recorded yet`}
          message="What you share now will lack that sound."
        />
      )}
      {!isSingleFile && silentCount > 0 && (
        <RowGroup>
          <Switch
            label={`Leave out ${count(silentCount, 'silent file')}`}
            value={omitsSilent}
            onChange={setOmitsSilent}
          />
        </RowGroup>
      )}
      <RowGroup>
        <Row
          title="Share as WAV"
          detail={`Lossless, for a DAW · ${sizeText}`}
          disabled={job !== null || selectedStems.length === 0}
          onPress={() => handleShare('wav')}
        />
        <Row
          title="Share as M4A"
          detail="Much smaller, for sending and listening"
          disabled={job !== null || selectedStems.length === 0}
          onPress={() => handleShare('m4a')}
        />
      </RowGroup>
    </Sheet>
  );
}
