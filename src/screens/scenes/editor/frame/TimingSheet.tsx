import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Section } from '../../../../components/Section';
import { Segmented } from '../../../../components/Segmented';
import { Sheet } from '../../../../components/Sheet';
import { Stepper } from '../../../../components/Stepper';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useStage } from '../../../../hooks/useStage';
import {
  parseTempo,
  planSetSignature,
  planSetTempo,
} from '../../../../music/arrange/sceneSettingEdits';
import { MAX_TEMPO, MIN_TEMPO } from '../../../../music/limits';
import { formatTempo } from '../../../../text/quantities';
import { SPACE } from '../../../../theme';

interface Props {
  target: EditorTarget;
  onClose: () => void;
}

const MAX_NUMERATOR = 16;
const DENOMINATOR_OPTIONS = [2, 4, 8, 16].map(value => ({
  value,
  label: `/${value}`,
  name: `Beat value ${value}`,
}));
const TEMPO_RANGE_TEXT = `from ${MIN_TEMPO} to ${MAX_TEMPO} BPM`;

/** Edits the project's tempo and the scene's time signature. */
export function TimingSheet({ target, onClose }: Props): ReactElement {
  const { draft, scene, sceneNumber } = target;
  const stage = useStage();
  const initialTempoText = formatTempo(draft.staged.tempo);
  const [tempoText, setTempoText] = useState(initialTempoText);
  const [signature, setSignature] = useState(scene.signature);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const tempo = parseTempo(tempoText);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (tempo !== null) {
      onClose();
      stage(project => planSetTempo(project, tempo));
      stage(project => planSetSignature(project, sceneNumber, signature));
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Tempo and time signature"
      dismissible={tempoText === initialTempoText}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Apply" variant="primary" onPress={handleSubmit} />
        </ButtonRow>
      }
    >
      <TextField
        label="Tempo"
        value={tempoText}
        onChange={setTempoText}
        onSubmitEditing={handleSubmit}
        inputMode="decimal"
        selectTextOnFocus
        hint={`For the whole project, ${TEMPO_RANGE_TEXT}`}
        error={
          hasSubmitted && tempo === null
            ? `Enter a tempo ${TEMPO_RANGE_TEXT}.`
            : undefined
        }
      />
      <Section title={`Time signature of Scene ${sceneNumber}`}>
        <View style={styles.signature}>
          <Stepper
            label="Beats in a bar"
            value={signature.numerator}
            min={1}
            max={Math.max(MAX_NUMERATOR, scene.signature.numerator)}
            onChange={numerator => setSignature({ ...signature, numerator })}
          />
          <Segmented
            role="radio"
            label="Beat value"
            options={DENOMINATOR_OPTIONS}
            value={signature.denominator}
            onChange={denominator =>
              setSignature({ ...signature, denominator })
            }
            style={styles.denominator}
          />
        </View>
        <Text variant="small" tone="soft">
          Notes keep their timing. Any that fall past the end of shorter bars
          are kept, but silent.
        </Text>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  signature: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  denominator: { flexGrow: 1 },
});
