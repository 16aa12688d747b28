import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useSubmission } from '../../../hooks/useSubmission';
import { formatPadList } from '../../../music/padEdits/padOperation';
import {
  buildBulkUpdates,
  findMixedFields,
  listFields,
} from '../../../music/padEdits/padUpdates';
import { BLANK_PAD, padAt } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import type { NoteTemplate } from '../../../music/tuning/noteTemplates';
import { capitalize } from '../../../text/sentences';
import { needsProjectWrite } from '../../../workflows/pads/liveFields';
import { EnvelopeFields, MidiFields, SoundFields } from '../fields/PadFields';
import { PlaybackFields } from '../fields/PlaybackFields';
import type { PadEditor } from '../usePadEditor';
import { describeChanges, formatFieldList } from './describeChanges';
import { FormFooter } from './FormFooter';
import { FieldColumns, FormPanel } from './FormPanel';
import { TemplatePicker } from './TemplatePicker';

interface Props {
  editor: PadEditor;
  /** As in `FormPanel`. */
  onClose?: () => void;
}

/** These belong to each pad's own sound, so a difference in them is not worth listing. */
const SOUND_FIELDS: readonly (keyof Pad)[] = [
  'slot',
  'trimStart',
  'trimLength',
  'tempo',
  'stretchBars',
  'knobs',
];

export function BulkSettings({
  editor: { bank, assignedPads },
  onClose,
}: Props): ReactElement {
  const submission = useSubmission();
  const [touchedValues, setTouchedValues] = useState<Partial<Pad>>({});
  const [template, setTemplate] = useState<NoteTemplate | null>(null);

  const pads = assignedPads.map(id => padAt(bank.project, id));
  const differingFields = findMixedFields(pads);
  const listedFields = differingFields.filter(
    field => !SOUND_FIELDS.includes(field),
  );
  const updates = buildBulkUpdates(
    bank.project,
    assignedPads,
    touchedValues,
    template,
  );
  const allChanges: Partial<Pad> = Object.assign(
    {},
    ...updates.map(update => update.changes),
  );
  const fieldProps = {
    values: { ...BLANK_PAD, ...pads[0], ...touchedValues },
    mixedFields: differingFields.filter(field => !(field in touchedValues)),
    onChange: (changes: Partial<Pad>) =>
      setTouchedValues(current => ({ ...current, ...changes })),
    disabled: submission.isBusy,
  };

  function resetForm(): void {
    setTouchedValues({});
    setTemplate(null);
  }

  async function applySettings(): Promise<void> {
    await bank.applyOperation({ kind: 'settings', updates });
    resetForm();
    onClose?.();
  }

  return (
    <FormPanel
      title="Bulk Settings"
      subtitle={capitalize(formatPadList(assignedPads))}
      dismissible={updates.length === 0}
      onClose={onClose}
      footer={
        <FormFooter
          bank={bank}
          submission={submission}
          summary={
            describeChanges(allChanges) ?? 'Only what you change is written.'
          }
          writesProject={needsProjectWrite(allChanges)}
          confirmLabel="Apply"
          canConfirm={updates.length > 0}
          onConfirm={applySettings}
        >
          <Button
            label="Revert"
            disabled={!template && listFields(touchedValues).length === 0}
            onPress={resetForm}
          />
        </FormFooter>
      }
    >
      {listedFields.length > 0 && (
        <Notice
          message={`These pads differ in ${formatFieldList(listedFields)}.`}
        />
      )}
      <FieldColumns>
        <SoundFields {...fieldProps} />
        <PlaybackFields {...fieldProps} target={bank.target} />
        <EnvelopeFields {...fieldProps} />
        <MidiFields {...fieldProps} hasNote={!template} />
        <TemplatePicker
          template={template}
          currentNotes={bank.project.pads[assignedPads[0]?.group ?? 'A'].map(
            pad => pad.root,
          )}
          onChange={setTemplate}
        />
      </FieldColumns>
    </FormPanel>
  );
}
