import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldStepper } from '../../../components/FieldStepper';
import { MAX_NAME_LENGTH } from '../../../components/NameSheet';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { spokenName } from '../../../components/spokenName';
import { TextField } from '../../../components/TextField';
import { useSubmission } from '../../../hooks/useSubmission';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { MAX_PITCH } from '../../../music/limits';
import { padKey } from '../../../music/pads';
import type { NoteTemplate } from '../../../music/tuning/noteTemplates';
import { findUniqueName } from '../../../text/uniqueName';
import type { PadNumber } from '../../../types/ids';
import { timeNow } from '../../../workflows/stamps';
import { Keypad } from '../fields/Keypad';
import { formatMidiNote } from '../fields/padFieldText';

interface Props {
  template: NoteTemplate;
  /** Receives the saved template, or null after a deletion. */
  onChange: (template: NoteTemplate | null) => void;
  onClose: () => void;
}

/** Creates, edits or deletes one of the user's note templates. */
export function TemplateSheet({
  template,
  onChange,
  onClose,
}: Props): ReactElement {
  const { noteTemplates } = useWorkflows();
  const { failure, isBusy, submit } = useSubmission();
  const [name, setName] = useState(template.name);
  const [notes, setNotes] = useState(template.notes);
  const [activePad, setActivePad] = useState<PadNumber>(1);
  const [isDeleting, setIsDeleting] = useState(false);
  const isStored = noteTemplates.findRecord(template.id) !== null;
  const defaultName =
    template.name ||
    findUniqueName(
      'My template',
      noteTemplates.listRecords().map(record => record.name),
    );

  async function saveTemplate(): Promise<void> {
    const record = {
      id: template.id,
      name: name.trim() || defaultName,
      notes,
      updatedAt: timeNow(),
    };
    await noteTemplates.saveRecord(record);
    onChange(record);
    onClose();
  }

  async function deleteTemplate(): Promise<void> {
    setIsDeleting(false);
    await noteTemplates.removeRecord(template.id);
    onChange(null);
    onClose();
  }

  return (
    <Sheet
      visible
      title={isStored ? 'Edit template' : 'New template'}
      dismissible={name === template.name && notes === template.notes}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isStored && (
            <Button
              label="Delete"
              variant="danger"
              onPress={() => setIsDeleting(true)}
            />
          )}
          <Button
            label="Save template"
            variant="primary"
            busy={isBusy}
            onPress={() => submit(saveTemplate)}
          />
        </ButtonRow>
      }
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      <TextField
        label="Name"
        placeholder={defaultName}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChange={setName}
      />
      <Keypad
        getKey={pad => {
          const text = formatMidiNote(notes[pad - 1]);
          return {
            label: spokenName(`Key ${padKey(pad)}`, text),
            text,
            isSelected: pad === activePad,
          };
        }}
        onPress={setActivePad}
      />
      <FieldStepper
        label={`Note of key ${padKey(activePad)}`}
        value={notes[activePad - 1]}
        min={0}
        max={MAX_PITCH}
        format={formatMidiNote}
        onChange={pitch =>
          setNotes(
            notes.map((other, index) =>
              index === activePad - 1 ? pitch : other,
            ),
          )
        }
      />
      <ConfirmDialog
        visible={isDeleting}
        danger
        title={`Delete “${template.name}”?`}
        message="Pads that it was applied to keep their notes."
        confirmLabel="Delete template"
        onConfirm={() => submit(deleteTemplate)}
        onCancel={() => setIsDeleting(false)}
      />
    </Sheet>
  );
}
