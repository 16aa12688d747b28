import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useSubmission } from '../../hooks/useSubmission';
import { MAX_SOUND_NAME } from '../../music/limits';
import { sanitizeSoundName } from '../../music/soundLimits';

interface Props {
  initialName: string;
  /** If it rejects, the sheet stays open and shows the error. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function SoundNameSheet({
  initialName,
  onSave,
  onClose,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const { isBusy, failure, submit } = useSubmission();
  const savedName = sanitizeSoundName(name.trim());
  const canSave = savedName.trim() !== '';
  const hint =
    canSave && savedName !== name.trim()
      ? `It will be saved as “${savedName}”.`
      : `Up to ${MAX_SOUND_NAME} plain letters, digits and signs.`;

  function handleSave(): void {
    submit(async () => {
      await onSave(name);
      onClose();
    });
  }

  return (
    <FormSheet
      title="Rename"
      isEdited={name !== initialName}
      onClose={onClose}
      confirmAction={{
        label: 'Save',
        busy: isBusy,
        disabled: !canSave,
        onPress: handleSave,
      }}
    >
      <TextField
        label="Name"
        value={name}
        onChange={setName}
        limit={MAX_SOUND_NAME}
        hint={hint}
        error={failure?.message}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={canSave && !isBusy ? handleSave : undefined}
      />
    </FormSheet>
  );
}
