import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import { hasUsbAudio } from '../../../music/models';
import type { UnitInfo } from '../../../services/DeviceLink';
import type { BounceRequest } from '../../../workflows/bounce/BounceRequest';
import type { BounceFormState } from './useBounceForm';

const METHODS = [
  { value: false, label: 'Rendered' },
  { value: true, label: 'Real-time' },
];

function describeMethod(
  { options, soundOwner }: BounceRequest,
  unit: UnitInfo | null,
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
    'Records the unit as it plays, with Supertone, effects and your performance.',
    options.target !== 'stereo' &&
      'Each pass turns the other pads down, then puts them back.',
    lacksUsbAudio &&
      'This unit has no USB audio, so plug its output into an audio input.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function MethodSection({
  form: { request, select },
}: {
  form: BounceFormState;
}): ReactElement {
  const { unit } = useConnection();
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
        {describeMethod(request, unit)}
      </Text>
    </Section>
  );
}
