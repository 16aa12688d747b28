import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { describeShortfall } from '../../../music/restore/cost';
import {
  getUploadCost,
  type UploadFormat,
} from '../../../music/samples/uploadFormat';
import type { SoundInfo } from '../../../music/sound';
import { formatSize } from '../../../text/quantities';
import type { ByteCount } from '../../../types/units';
import { REDUCED_SAMPLE_RATE } from './UploadOptions';

interface Props {
  sounds: readonly SoundInfo[];
  format: UploadFormat;
  shortfall: ByteCount;
}

const REDUCTIONS: { label: string; changes: Partial<UploadFormat> }[] = [
  { label: 'Make mono', changes: { isMono: true } },
  { label: 'Use 22 kHz', changes: { maxSampleRate: REDUCED_SAMPLE_RATE } },
];

export function ShortfallNotice({
  sounds,
  format,
  shortfall,
}: Props): ReactElement {
  const { uploadQueue } = useWorkflows();
  const actions = REDUCTIONS.flatMap(({ label, changes }) => {
    const reducedFormat = { ...format, ...changes };
    const saving =
      getUploadCost(sounds, format) - getUploadCost(sounds, reducedFormat);
    const onPress = (): void =>
      uploadQueue.updateState({ format: reducedFormat, failure: null });
    return saving > 0
      ? [{ label: `${label}, saves ${formatSize(saving)}`, onPress }]
      : [];
  });
  return (
    <Notice
      tone="bad"
      title="Not enough memory"
      message={`${describeShortfall(shortfall)} Lower the quality, remove a file, or delete unused sounds.`}
      actions={actions}
    />
  );
}
