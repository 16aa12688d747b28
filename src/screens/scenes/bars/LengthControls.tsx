import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Stepper } from '../../../components/Stepper';
import { useStage } from '../../../hooks/useStage';
import { getMaxBars } from '../../../music/bars/barLimits';
import type { BarsTarget } from '../../../music/edits/BarsRequest';
import {
  countUncoveredNotes,
  getTargetBars,
  planBars,
} from '../../../music/bars/planBars';
import type { Project } from '../../../music/project';
import { getScene } from '../../../music/scenes';
import type { EditPlan } from '../../../state/projects/planning';
import { count } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { getAvailability } from '../getAvailability';

interface Props {
  project: Project;
  target: BarsTarget;
}

/** Extend and Double, each with its result or the limit that prevents it. */
export function LengthControls({ project, target }: Props): ReactElement {
  const stage = useStage();
  const [requestedBars, setRequestedBars] = useState(1);
  const bars = getTargetBars(project, target);
  const maxAddedBars = Math.max(
    1,
    getMaxBars(getScene(project, target.scene).signature) - bars,
  );
  const addedBars = Math.min(requestedBars, maxAddedBars);
  const planExtend: EditPlan = current =>
    planBars(current, target, { kind: 'extend', addedBars });
  const planDouble: EditPlan = current =>
    planBars(current, target, { kind: 'double' });
  const extendLimit = getAvailability(project, planExtend).detail;
  const doubleLimit = getAvailability(project, planDouble).detail;
  const uncoveredCount = extendLimit
    ? 0
    : countUncoveredNotes(project, target, addedBars);
  return (
    <Section title="Make it longer">
      <RowGroup>
        <View style={styles.extendRow}>
          <Stepper
            label="Bars to add"
            value={addedBars}
            min={1}
            max={maxAddedBars}
            format={value => `To ${bars + value} bars`}
            onChange={setRequestedBars}
            style={styles.stepper}
          />
          <Button
            label="Extend"
            disabled={extendLimit !== undefined}
            onPress={() => stage(planExtend)}
          />
        </View>
        <Row
          title={`To ${bars * 2} bars`}
          detail={doubleLimit ?? 'Notes and fader moves play twice.'}
          detailTone={doubleLimit ? 'warning' : 'soft'}
          actions={
            <Button
              label="Double"
              disabled={doubleLimit !== undefined}
              onPress={() => stage(planDouble)}
            />
          }
        />
      </RowGroup>
      {extendLimit && <Notice tone="warning" message={extendLimit} />}
      {uncoveredCount > 0 && (
        <Notice
          tone="warning"
          message={`Extending uncovers ${count(uncoveredCount, 'note')} hidden past bar ${bars}.`}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  extendRow: { flexDirection: 'row', gap: SPACE.s, padding: SPACE.s },
  stepper: { flex: 1 },
});
