import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { MAX_NAME_LENGTH } from '../../../components/NameSheet';
import { Section } from '../../../components/Section';
import { FormSheet } from '../../../components/FormSheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { UnitPicture } from '../../../components/UnitPicture';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { MODEL_NAMES } from '../../../music/models';
import { selectUniqueProjectName } from '../../../state/localProjects/selectors';
import { newProjectClosed } from '../../../state/localProjects/slice';
import { startNewProject } from '../../../state/localProjects/thunks';
import { SPACE } from '../../../theme';
import { MODELS, type Model } from '../../../types/ids';
import { useOpenScreen } from '../../navigation/useOpenScreen';

function NewProjectForm(): ReactElement {
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const store = useAppStore();
  const lastModel = useAppSelector(state => state.settings.lastModel);
  const [defaultName] = useState(() =>
    selectUniqueProjectName(store.getState(), 'New beat'),
  );
  const [name, setName] = useState(defaultName);
  const [model, setModel] = useState<Model>(lastModel ?? 'ep133');
  const { isBusy, failure, submit } = useSubmission();

  function closeSheet(): void {
    dispatch(newProjectClosed());
  }

  async function createProject(): Promise<void> {
    await dispatch(startNewProject(name.trim() || defaultName, model));
    closeSheet();
    openScreen('Scenes');
  }

  return (
    <FormSheet
      title="New Project"
      subtitle="It stays in Padloft until you commit it to a sampler."
      isEdited={name !== defaultName}
      onClose={closeSheet}
      confirmAction={{
        label: 'Create',
        busy: isBusy,
        onPress: () => submit(createProject),
      }}
      failure={failure}
    >
      <TextField
        selectTextOnFocus
        label="Name"
        value={name}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        disabled={isBusy}
        onChange={setName}
        onSubmitEditing={() => submit(createProject)}
      />
      <Section title="Made for">
        <View role="radiogroup" aria-label="Model" style={styles.models}>
          {MODELS.map(option => (
            <Card
              key={option}
              role="radio"
              padding="s"
              label={MODEL_NAMES[option]}
              selected={option === model}
              onPress={() => setModel(option)}
              style={styles.model}
            >
              <UnitPicture model={option} width={64} />
              <Text
                variant="strong"
                tone={option === model ? 'accent' : 'text'}
              >
                {MODEL_NAMES[option]}
              </Text>
            </Card>
          ))}
        </View>
      </Section>
    </FormSheet>
  );
}

/** Mounted once. Any screen opens it by dispatching `newProjectRequested`. */
export function NewProjectSheet(): ReactElement | null {
  const isOpen = useAppSelector(state => state.newProject.isSheetOpen);
  return isOpen ? <NewProjectForm /> : null;
}

const styles = StyleSheet.create({
  models: { flexDirection: 'row', gap: SPACE.s },
  model: { flex: 1, alignItems: 'center', gap: SPACE.s, paddingTop: SPACE.m },
});
