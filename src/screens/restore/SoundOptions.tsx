import type { ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Switch } from '../../components/Switch';
import type { ByProject } from '../../music/backup';
import { padName } from '../../music/pads';
import type { Project } from '../../music/project';
import type { RestorePlan } from '../../music/restore/plan';
import { includesOldSounds } from '../../music/restore/request';
import { formatNames, formatSentence } from '../../text/sentences';
import type { OptionsProps } from './DestinationOptions';

export interface PlanOptionsProps extends OptionsProps {
  plan: RestorePlan;
  /** The unit's projects before the restore. */
  projects: ByProject<Project>;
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
  projects,
  request,
  onChange,
  disabled,
}: PlanOptionsProps): ReactElement | null {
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
          value={includesOldSounds(request, { projects })}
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
