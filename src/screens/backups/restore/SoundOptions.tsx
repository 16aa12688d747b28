import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/RowGroup';
import { Switch } from '../../../components/Switch';
import { padName } from '../../../music/pads';
import type { RestorePlan } from '../../../music/restore/plan';
import { formatNames, formatSentence } from '../../../text/sentences';
import type { OptionsProps } from './DestinationOptions';

interface Props extends OptionsProps {
  plan: RestorePlan;
}

function describeOldSounds(oldSounds: RestorePlan['oldSounds']): string {
  if (oldSounds.length === 1) {
    return oldSounds[0].words;
  }
  const padNames = oldSounds.map(({ pad }) => padName(pad));
  return formatSentence(
    `${formatNames('pad', padNames)} are different on the sampler`,
  );
}

/** The optional choices about sounds that `plan` offers, if any. */
export function SoundOptions({
  plan,
  request,
  onChange,
  disabled,
}: Props): ReactElement | null {
  const offersOldSounds = request.kind === 'parts' && plan.oldSounds.length > 0;
  const offersSubstitutes =
    request.useUnitsSounds ||
    plan.absent.some(
      ({ outcome, pads }) => outcome === 'emptied' && pads.length > 0,
    );
  if (!offersOldSounds && !offersSubstitutes) {
    return null;
  }
  return (
    <RowGroup>
      {offersOldSounds && (
        <Switch
          label="Bring back the old sounds"
          detail={describeOldSounds(plan.oldSounds)}
          value={request.includeOldSounds ?? false}
          disabled={disabled}
          onChange={includeOldSounds =>
            onChange({ ...request, includeOldSounds })
          }
        />
      )}
      {offersSubstitutes && (
        <Switch
          label="Fill gaps with the sampler’s sounds"
          detail="A pad whose sound is missing plays what is in that slot now."
          value={request.useUnitsSounds ?? false}
          disabled={disabled}
          onChange={useUnitsSounds => onChange({ ...request, useUnitsSounds })}
        />
      )}
    </RowGroup>
  );
}
