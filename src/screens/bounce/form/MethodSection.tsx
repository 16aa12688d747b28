import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import { hasUsbAudio } from '../../../music/models';
import type { UnitInfo } from '../../../services/DeviceLink';
import { useNeedsManualSceneChanges } from '../useNeedsManualSceneChanges';
import type { BounceFormState } from './useBounceForm';

const METHODS = [
  { value: false, label: 'Rendered' },
  { value: true, label: 'Real-time' },
];

function describeMethod(
  { request: { options, soundOwner }, usage }: BounceFormState,
  unit: UnitInfo | null,
  needsManualSceneChanges: boolean,
): string {
  if (!soundOwner.home) {
    return 'Made by Padloft from the notes and sounds. Real-time needs a project that is on a unit.';
  }
  if (!options.isRealTime) {
    return 'Made by Padloft from the notes and sounds, much faster than playing it.';
  }
  const lacksUsbAudio =
    unit?.model && !hasUsbAudio({ model: unit.model, firmware: unit.firmware });
  return [
    usage.supertonePads.length > 0
      ? 'Records the unit as it plays, with Supertone, effects and your performance.'
      : 'Records the unit as it plays, with its effects and your performance.',
    needsManualSceneChanges &&
      'It has no song mode, so you change its scenes by hand while Padloft counts you in.',
    options.target !== 'stereo' &&
      'Each pass turns the other pads down, then puts them back.',
    lacksUsbAudio &&
      'This unit has no USB audio, so plug its output into an audio input.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function MethodSection({
  form,
}: {
  form: BounceFormState;
}): ReactElement {
  const { request, select } = form;
  const { unit } = useConnection();
  const needsManualSceneChanges = useNeedsManualSceneChanges(
    request.score.passage,
  );
  return (
    <Section title="Method">
      {request.soundOwner.home && (
        <Segmented
          role="radio"
          label="Method"
          options={METHODS}
          value={request.options.isRealTime}
          onChange={isRealTime => select({ isRealTime })}
        />
      )}
      <Text variant="small" tone="soft">
        {describeMethod(form, unit, needsManualSceneChanges)}
      </Text>
    </Section>
  );
}
