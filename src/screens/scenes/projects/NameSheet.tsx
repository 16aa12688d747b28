import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';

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

/** Edits the name of a project or a scene. Mount it only while it is open. */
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
    <Sheet
      visible
      title={title}
      dismissible={name === initialName}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Save" variant="primary" onPress={handleSave} />
        </ButtonRow>
      }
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
    </Sheet>
  );
}
