import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { formatSlot } from '../../../music/backup';
import { count } from '../../../text/quantities';
import { formatNames } from '../../../text/sentences';
import type { SoundEntry } from '../detail/soundEntries';

interface Props {
  soundEntries: readonly SoundEntry[];
}

/** Names the slots that pads refer to but that the backup's source did not have. */
export function MissingSoundsNotice({
  soundEntries,
}: Props): ReactElement | null {
  const slots = soundEntries
    .filter(entry => !entry.stored && entry.reason === 'missing')
    .map(entry => formatSlot(entry.slot));
  if (slots.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${count(slots.length, 'sound is', 'sounds are')} missing`}
      message={`Pads use ${formatNames('sound', slots)}, which this backup does not have.`}
    />
  );
}
