import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useStage } from '../../../hooks/useStage';
import type { BarsTarget } from '../../../music/edits/BarsRequest';
import { getTargetBars, planBars } from '../../../music/bars/planBars';
import type { Project } from '../../../music/project';
import type { EditPlan } from '../../../state/projects/planning';
import { SPACE } from '../../../theme';
import { getAvailability } from '../getAvailability';
import { BarPicker } from './BarPicker';

interface Props {
  project: Project;
  target: BarsTarget;
}

/** Selects one bar, and inserts an empty bar before it or removes it. */
export function SingleBarControls({ project, target }: Props): ReactElement {
  const stage = useStage();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const bars = getTargetBars(project, target);
  const barIndex = Math.min(requestedIndex, bars - 1);
  const planInsert: EditPlan = current =>
    planBars(current, target, { kind: 'insert', barIndex });
  const planRemove: EditPlan = current =>
    planBars(current, target, { kind: 'remove', barIndex });
  const insertLimit = getAvailability(project, planInsert).detail;
  const removeLimit = getAvailability(project, planRemove).detail;
  return (
    <View style={styles.container}>
      <BarPicker
        project={project}
        target={target}
        barIndex={barIndex}
        onSelect={setRequestedIndex}
      />
      <Stepper
        label="Bar"
        value={barIndex + 1}
        min={1}
        max={bars}
        format={barNumber => `Bar ${barNumber} of ${bars}`}
        onChange={barNumber => setRequestedIndex(barNumber - 1)}
      />
      <View style={styles.buttons}>
        <Button
          label={`Insert before ${barIndex + 1}`}
          icon={BetweenVerticalStart}
          disabled={insertLimit !== undefined}
          onPress={() => stage(planInsert)}
          style={styles.button}
        />
        <Button
          label={`Remove bar ${barIndex + 1}`}
          icon={Scissors}
          disabled={removeLimit !== undefined}
          onPress={() => stage(planRemove)}
          style={styles.button}
        />
      </View>
      <Text variant="small" tone="soft">
        {insertLimit ??
          removeLimit ??
          'Notes held across the cut are shortened, and faders keep their value after it.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
