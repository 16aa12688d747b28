import Pencil from 'lucide-react-native/icons/pencil';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../../components/Dropdown';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { padKey } from '../../../music/pads';
import {
  BUILT_IN_TEMPLATES,
  type NoteTemplate,
} from '../../../music/tuning/noteTemplates';
import type { MidiPitch } from '../../../types/units';
import { newId } from '../../../workflows/stamps';
import { Keypad } from '../fields/Keypad';
import { formatMidiNote } from '../fields/padFieldText';
import { TemplateSheet } from './TemplateSheet';

interface Props {
  template: NoteTemplate | null;
  /** The notes that a new template starts from while none is chosen. */
  currentNotes: readonly MidiPitch[];
  onChange: (template: NoteTemplate | null) => void;
}

const NO_TEMPLATE = { value: '', label: 'No template' };

export function TemplatePicker({
  template,
  currentNotes,
  onChange,
}: Props): ReactElement {
  const { noteTemplates } = useWorkflows();
  const ownTemplates = useSyncExternalStore(
    noteTemplates.onChange,
    noteTemplates.listRecords,
  );
  const [editedTemplate, setEditedTemplate] = useState<NoteTemplate | null>(
    null,
  );
  const templates = [
    ...[...ownTemplates].sort((a, b) => a.name.localeCompare(b.name)),
    ...BUILT_IN_TEMPLATES,
  ];
  const isOwnTemplate = ownTemplates.some(({ id }) => id === template?.id);
  const startTemplate = (): void =>
    setEditedTemplate({
      id: newId(),
      name: '',
      notes: template?.notes ?? currentNotes,
    });

  return (
    <Section
      title="Note template"
      action={{ label: 'New template', onPress: startTemplate }}
    >
      <View style={styles.row}>
        <Dropdown
          label="Note template"
          options={[
            NO_TEMPLATE,
            ...templates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={template?.id ?? NO_TEMPLATE.value}
          onChange={id =>
            onChange(templates.find(other => other.id === id) ?? null)
          }
          style={styles.dropdown}
        />
        {isOwnTemplate && (
          <IconButton
            icon={Pencil}
            label="Edit template"
            onPress={() => setEditedTemplate(template)}
          />
        )}
      </View>
      {template && (
        <Keypad
          getKey={pad => ({
            label: `Key ${padKey(pad)}`,
            text: formatMidiNote(template.notes[pad - 1]),
          })}
        />
      )}
      <Text variant="small" tone="soft">
        Gives each selected pad the MIDI note of its key. Recorded notes shift
        with their pads, so they sound the same.
      </Text>
      {editedTemplate && (
        <TemplateSheet
          template={editedTemplate}
          onChange={onChange}
          onClose={() => setEditedTemplate(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dropdown: { flex: 1 },
});
