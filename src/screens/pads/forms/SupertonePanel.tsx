import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Meter } from '../../../components/Meter';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { LAST_SLOT } from '../../../music/limits';
import type { Pad } from '../../../music/project';
import { formatPercent } from '../../../text/quantities';
import { SPACE } from '../../../theme';

const MAX_KNOB_VALUE = 254;

/** Indexed by engine. */
const KNOB_NAMES = [
  ['Tone', 'Age'],
  ['Cutoff', 'Resonance'],
  ['Cutoff', 'Unison'],
  ['Cutoff', 'Resonance'],
  ['Cutoff', 'Pulse width'],
  ['Tone', 'Length'],
  ['Length', 'Sweep'],
  ['Tune', 'Speed'],
  ['Tune', 'Speed'],
  ['Tune', 'Speed'],
];

/** Read-only. `pad` must be a Supertone pad. */
export function SupertonePanel({ pad }: { pad: Pad }): ReactElement {
  const engine = pad.slot - LAST_SLOT - 1;
  return (
    <Section title={`Supertone engine ${engine}`}>
      <Card style={styles.card}>
        {KNOB_NAMES[engine].map((name, index) => {
          const fraction = (pad.knobs?.[index] ?? 0) / MAX_KNOB_VALUE;
          const valueText = formatPercent(fraction);
          return (
            <Fragment key={name}>
              <View style={styles.row}>
                <Text tone="soft">{name}</Text>
                <Text variant="mono">{valueText}</Text>
              </View>
              <Meter label={name} value={fraction} valueText={valueText} />
            </Fragment>
          );
        })}
        <Text variant="small" tone="soft">
          Turn these knobs on the unit. Only the unit can play Supertone, so
          Audition uses a plain tone.
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
