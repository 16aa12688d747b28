import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../../components/FormSheet';
import { TextField } from '../../../components/TextField';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { MAX_BACKUP_NAME_LENGTH } from '../../../music/limits';
import { saveBackupDetails } from '../../../state/backups/library';
import type { BackupSummary } from '../../../storage/BackupStore';

const MAX_NOTES_LENGTH = 2000;

interface Props {
  summary: BackupSummary;
  onClose: () => void;
}

export function RenameSheet({ summary, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState(summary.name);
  const [notes, setNotes] = useState(summary.notes);
  const { failure, submit } = useSubmission();
  const isNameEmpty = name.trim() === '';
  const isEdited = name !== summary.name || notes !== summary.notes;

  function handleSave(): void {
    const details = { name: name.trim(), notes: notes.trim() };
    submit(async () => {
      await dispatch(saveBackupDetails(summary.id, details));
      onClose();
    });
  }

  return (
    <FormSheet
      title="Name and notes"
      isEdited={isEdited}
      onClose={onClose}
      confirmAction={{
        label: 'Save',
        disabled: isNameEmpty,
        onPress: handleSave,
      }}
      failure={failure}
    >
      <TextField
        label="Name"
        value={name}
        onChange={setName}
        maxLength={MAX_BACKUP_NAME_LENGTH}
        error={isNameEmpty ? 'Give the backup a name.' : undefined}
        onSubmitEditing={isNameEmpty ? undefined : handleSave}
      />
      <TextField
        label="Notes"
        value={notes}
        onChange={setNotes}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        hint="Search finds notes. They are not part of an exported file."
      />
    </FormSheet>
  );
}
