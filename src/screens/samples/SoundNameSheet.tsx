import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { MAX_SOUND_NAME } from '../../music/limits';
import { sanitizeSoundName } from '../../music/soundLimits';
import type { Failure } from '../../types/errors';

interface Props {
  initialName: string;
  /** Resolves with null on success. */
  onSave: (name: string) => Promise<Failure | null>;
  onClose: () => void;
}

export function SoundNameSheet({
  initialName,
  onSave,
  onClose,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const savedName = sanitizeSoundName(name.trim());
  const canSave = savedName.trim() !== '';
  const hint =
    canSave && savedName !== name.trim()
      ? `It will be saved as “${savedName}”.`
      : `Up to ${MAX_SOUND_NAME} plain letters, digits and signs.`;

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    const saveFailure = await onSave(name);
    setIsSaving(false);
    setFailure(saveFailure);
    if (!saveFailure) {
      onClose();
    }
  }

  return (
    <FormSheet
      title="Rename"
      isEdited={name !== initialName}
      onClose={onClose}
      confirmAction={{
        label: 'Save',
        busy: isSaving,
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
        onSubmitEditing={canSave ? handleSave : undefined}
      />
    </FormSheet>
  );
}
