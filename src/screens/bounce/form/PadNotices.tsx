import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { padName } from '../../../music/pads';
import { count, listed } from '../../../text/quantities';
import { formatPadSounds } from '../bounceText';
import type { BounceFormState } from './useBounceForm';

/** Names the pads that play but that a render cannot produce. */
export function PadNotices({
  form: { request, usage, hasUnit },
}: {
  form: BounceFormState;
}): ReactElement | null {
  const { score, options, soundOwner } = request;
  const { supertonePads, missingSoundPads } = usage;
  if (options.isRealTime) {
    return null;
  }
  const supertoneAdvice = soundOwner.home
    ? 'Bounce the rest now, then record just that into the same bounce.'
    : 'It will be silent here.';
  const canFetchSounds = soundOwner.home !== null && !hasUnit;
  const missingAdvice = canFetchSounds
    ? ' Connect the unit, and Padloft fetches the sounds.'
    : '';
  return (
    <>
      {supertonePads.length > 0 && (
        <Notice
          title={`Supertone on ${listed(supertonePads.map(padName))}`}
          message={`Supertone sounds only inside the unit. ${supertoneAdvice}`}
        />
      )}
      {missingSoundPads.length > 0 && (
        <Notice
          tone="warning"
          title={`Sound missing on ${count(missingSoundPads.length, 'pad')}`}
          message={`${formatPadSounds(score, missingSoundPads)} will be silent.${missingAdvice}`}
        />
      )}
    </>
  );
}
