import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { padName } from '../../../music/pads';
import { count, listed } from '../../../text/quantities';
import type { BounceRequest } from '../../../workflows/bounce/BounceRequest';
import { formatPadSounds } from '../bounceText';
import type { BounceFormState } from './useBounceForm';

function getSupertoneAdvice({
  soundOwner,
  stagedEditCount,
}: BounceRequest): string {
  if (!soundOwner.home) {
    return 'It will be silent here.';
  }
  return stagedEditCount > 0
    ? 'Bounce the rest now, then commit your staged edits and record it.'
    : 'Bounce the rest now, then record it into the same bounce.';
}

/** Names the pads that play but that a render cannot produce. */
export function PadNotices({
  form: { request, usage, hasUnit },
}: {
  form: BounceFormState;
}): ReactElement | null {
  const { score, options, soundOwner } = request;
  const { supertonePads, missingSoundPads, liveLoopPads } = usage;
  if (options.isRealTime) {
    return null;
  }
  const liveLoopAdvice = soundOwner.home
    ? 'Use Real-time to record what it plays.'
    : 'Put the project on an EP-40 to record it in real time.';
  const canFetchSounds = soundOwner.home !== null && !hasUnit;
  const missingAdvice = canFetchSounds
    ? ' Connect the unit, and Padloft fetches the sounds.'
    : '';
  return (
    <>
      {supertonePads.length > 0 && (
        <Notice
          title={`Supertone on ${listed(supertonePads.map(padName))}`}
          message={`Only the unit can play it. ${getSupertoneAdvice(request)}`}
        />
      )}
      {liveLoopPads.length > 0 && (
        <Notice
          title="This project plays loops, not notes"
          message={`The unit starts ${count(liveLoopPads.length, 'loop')} by itself. ${liveLoopAdvice}`}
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
