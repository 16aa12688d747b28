import type { ReactElement } from 'react';
import { Dropdown } from '../../../../components/Dropdown';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useKits } from '../../../../hooks/useKits';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatSlot } from '../../../../music/backup';
import { getRetainedReferences } from '../../../../music/restore/slotReferences';
import type { Destination } from '../../../../state/sampleEditor/SaveRequest';
import { selectLibraryProjects } from '../../../../state/samples/selectors';
import { count } from '../../../../text/quantities';
import { formatNames } from '../../../../text/sentences';
import { listEmptyKitPads } from '../../../../workflows/sampleEditor/kitSounds';
import type { ReplaceRequest } from '../../../../workflows/sampleEditor/replaceSound';
import { FirstSlotField } from '../../FirstSlotField';
import { PadOptions } from './PadOptions';
import type { SaveForm } from './saveForm';

interface FormProps {
  form: SaveForm;
  onChange: (changes: Partial<SaveForm>) => void;
}

function ReplaceSummary({
  target: { slot },
  frameMap,
}: ReplaceRequest): ReactElement {
  const projects = useAppSelector(selectLibraryProjects);
  const references = getRetainedReferences(projects, []).get(slot) ?? [];
  const projectNumbers = [...new Set(references.map(({ project }) => project))];
  const padEffect = frameMap
    ? 'Trims and root notes follow the edit, and a pad whose part was cropped away gets the whole sound.'
    : 'Trims are reset, and recorded notes take their pitch from the zones.';
  const sentences = [
    references.length > 0 &&
      `It is on ${count(references.length, 'pad')} in ${formatNames('Project', projectNumbers)}. ${padEffect}`,
    'Padloft keeps the old sound, so you can undo this. Playback stops.',
  ];
  return (
    <Notice
      tone="warning"
      title={`Replaces sound ${formatSlot(slot)}`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function KitOptions({ form, onChange }: FormProps): ReactElement {
  const kits = useKits().filter(kit => listEmptyKitPads(kit).length > 0);
  const options = [
    { value: null, label: 'New kit' },
    ...kits.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Dropdown
        label="Kit"
        options={options}
        value={form.kitId}
        onChange={kitId => onChange({ kitId })}
      />
      <Text variant="small" tone="soft">
        Fills the kit’s empty pads. Kits are in Backups.
      </Text>
    </>
  );
}

export function DestinationOptions({
  destination,
  soundCount,
  ...formProps
}: FormProps & { destination: Destination; soundCount: number }): ReactElement {
  switch (destination.kind) {
    case 'replace':
      return <ReplaceSummary {...destination} />;
    case 'slots':
      return (
        <FirstSlotField
          firstSlot={destination.firstSlot}
          soundCount={soundCount}
          onChange={firstSlot => formProps.onChange({ firstSlot })}
        />
      );
    case 'pads':
      return <PadOptions {...formProps} pads={destination.assignment.pads} />;
    case 'kit':
      return <KitOptions {...formProps} />;
    case 'slicedKit':
      return (
        <Text variant="small" tone="soft">
          The kit is kept in Backups, ready to load onto any group.
        </Text>
      );
    case 'files':
      return (
        <Text variant="small" tone="soft">
          {soundCount === 1
            ? 'A 16-bit WAV that carries the sound’s settings.'
            : 'A 16-bit WAV for each sound, with its settings.'}
        </Text>
      );
  }
}
