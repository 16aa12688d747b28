import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Meter } from '../../../../components/Meter';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { getEffectName } from '../../../../music/effects';
import {
  FADER_PARAMETERS,
  getRestingPosition,
  convertToFaderLevel,
} from '../../../../music/faders';
import { MAX_FADER_VALUE } from '../../../../music/limits';
import type { Project } from '../../../../music/project';
import { formatPercent } from '../../../../text/quantities';
import { SPACE, type Tone } from '../../../../theme';
import { GROUPS } from '../../../../types/ids';

interface Props {
  project: Project;
}

interface LabelledMeterProps {
  label: string;
  value: number;
  text: string;
  tone?: Tone;
}

function LabelledMeter({
  label,
  value,
  text,
  tone,
}: LabelledMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.captions}>
        <Text tone="soft">{label}</Text>
        <Text variant="mono">{text}</Text>
      </View>
      <Meter label={label} value={value} valueText={text} tone={tone} />
    </View>
  );
}

/** The project's effect, and what each group's fader is set to. */
export function MixSummary({ project }: Props): ReactElement {
  const { effects, faders } = project;
  return (
    <>
      <Section title="Effect">
        <Card style={styles.card}>
          <Text variant="heading">{getEffectName(project) ?? 'Off'}</Text>
          {effects && effects.effect > 0 && (
            <>
              <LabelledMeter
                label="Knob X"
                value={effects.x}
                text={formatPercent(effects.x)}
              />
              <LabelledMeter
                label="Knob Y"
                value={effects.y}
                text={formatPercent(effects.y)}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title="Faders">
        <Card style={styles.card}>
          {GROUPS.map(group => {
            const { parameter } = faders[group];
            const position = getRestingPosition(faders[group], parameter);
            return (
              <LabelledMeter
                key={group}
                label={`${group} · ${FADER_PARAMETERS[parameter]}`}
                tone={group}
                value={position}
                text={String(convertToFaderLevel(position * MAX_FADER_VALUE))}
              />
            );
          })}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  meter: { gap: SPACE.xs },
  captions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
