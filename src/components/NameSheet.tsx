import { useState, type ReactElement, type ReactNode } from 'react';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  initialName: string;
  hint?: string;
  onSave: (name: string) => void;
  onClose: () => void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

export const MAX_NAME_LENGTH = 40;

/** Edits a name. Mount it only while it is open. */
export function NameSheet({
  title,
  initialName,
  hint = 'The unit has no names, so Padloft keeps this one.',
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);

  function handleSave(): void {
    onClose();
    onSave(name);
  }

  return (
    <FormSheet
      title={title}
      isEdited={name !== initialName}
      onClose={onClose}
      confirmAction={{ label: 'Save', onPress: handleSave }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        hint={hint}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChange={setName}
        onSubmitEditing={handleSave}
      />
      {children}
    </FormSheet>
  );
}
