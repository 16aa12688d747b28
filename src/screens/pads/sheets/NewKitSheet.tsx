import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dropdown } from '../../../components/Dropdown';
import { GroupPicker } from '../../../components/GroupPicker';
import { JobProgress } from '../../../components/JobProgress';
import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/Option';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useJob } from '../../../hooks/useJobs';
import { useKits } from '../../../hooks/useKits';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { MAX_KIT_NAME_LENGTH, type KitKind } from '../../../music/kit';
import { KIT_JOB, saveNewKit } from '../../../state/kits/thunks';
import type { KitRecord } from '../../../storage/KitStore';
import type { ProjectId } from '../../../storage/ProjectStore';
import { findUniqueName } from '../../../text/uniqueName';
import type { Group } from '../../../types/ids';
import { useKitOrigins } from './useKitOrigins';

interface Props {
  initialProjectId?: ProjectId;
  initialGroup?: Group;
  /** Called after `onClose`. */
  onCreated?: (kit: KitRecord) => void;
  onClose: () => void;
}

const KIND_OPTIONS: Option<KitKind>[] = [
  { value: 'kit', label: 'Kit · 12 pads' },
  { value: 'snapshot', label: 'Snapshot · 48 pads' },
];

/** Creates a kit or snapshot: empty, or from a project or a backup. Mount it only while it is open. */
export function NewKitSheet({
  initialProjectId,
  initialGroup = 'A',
  onCreated,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { failure, isBusy, submit } = useSubmission();
  const job = useJob(KIT_JOB);
  const origins = useKitOrigins();
  const [name, setName] = useState('');
  const [kind, setKind] = useState<KitKind>('kit');
  const [originKey, setOriginKey] = useState(initialProjectId);
  const [group, setGroup] = useState(initialGroup);
  const { value, origin, isOnUnit } =
    origins.find(option => option.value === originKey) ?? origins[0];
  const defaultName = findUniqueName(
    `New ${kind}`,
    useKits().map(kit => kit.name),
  );

  async function saveKit(): Promise<void> {
    const kit = await dispatch(
      saveNewKit({
        name: name.trim() || defaultName,
        origin,
        group: kind === 'kit' ? group : null,
      }),
    );
    onClose();
    onCreated?.(kit);
  }

  return (
    <Sheet
      visible
      title={`New ${kind}`}
      dismissible={name === ''}
      onClose={onClose}
      footer={
        isBusy && job ? (
          <JobProgress job={job} />
        ) : (
          <ButtonRow>
            <Button label="Cancel" onPress={onClose} />
            <Button
              label="Save"
              variant="primary"
              busy={isBusy}
              onPress={() => submit(saveKit)}
            />
          </ButtonRow>
        )
      }
    >
      <TextField
        label="Name"
        placeholder={defaultName}
        value={name}
        maxLength={MAX_KIT_NAME_LENGTH}
        onChange={setName}
      />
      <Segmented
        role="radio"
        label="Size"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <Section title="Start from">
        <Dropdown
          label="Start from"
          options={origins}
          value={value}
          onChange={setOriginKey}
        />
        {kind === 'kit' && origin.kind !== 'empty' && (
          <GroupPicker value={group} onChange={setGroup} />
        )}
        {isOnUnit && (
          <Text variant="small" tone="soft">
            The pads and their sounds are copied from the unit. Playback stops.
          </Text>
        )}
      </Section>
      {failure &&
        (failure.code === 'noDevice' ? (
          <Notice
            tone="warning"
            title={failure.message}
            message="Some of these sounds are only on the sampler."
          />
        ) : (
          <Notice tone="bad" message={failure.message} />
        ))}
    </Sheet>
  );
}
