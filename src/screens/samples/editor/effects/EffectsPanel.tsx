import Plus from 'lucide-react-native/icons/plus';
import equal from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { PanelColumns } from '../../../../components/PanelColumns';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { EFFECT_DEFINITIONS } from '../../../../music/processing/effectDefinitions';
import {
  createEffect,
  EFFECT_KINDS,
} from '../../../../music/processing/effects';
import { CHAIN_PRESETS } from '../../../../music/processing/presets';
import {
  appendEffect,
  createChain,
  MAX_CHAIN_LENGTH,
} from '../../../../music/sampleEdit/chain';
import type { ChainEntry } from '../../../../music/sampleEdit/SampleEdit';
import { SPACE } from '../../../../theme';
import { EffectCard } from './EffectCard';

interface Props {
  chain: readonly ChainEntry[];
  onChange: (chain: readonly ChainEntry[]) => void;
}

export function EffectsPanel({ chain, onChange }: Props): ReactElement {
  return (
    <PanelColumns>
      <Section title="Chain">
        {chain.map(({ id }, index) => (
          <EffectCard
            key={id}
            chain={chain}
            index={index}
            onChange={onChange}
          />
        ))}
        {chain.length === 0 && (
          <Card variant="dashed">
            <Text variant="small" tone="soft">
              Add an effect, or start from a preset.
            </Text>
          </Card>
        )}
      </Section>
      <View style={styles.choices}>
        <Section title="Add an effect">
          <View style={styles.chips}>
            {EFFECT_KINDS.map(kind => (
              <Chip
                key={kind}
                label={EFFECT_DEFINITIONS[kind].label}
                aria-label={`Add ${EFFECT_DEFINITIONS[kind].label}`}
                icon={Plus}
                disabled={chain.length >= MAX_CHAIN_LENGTH}
                onPress={() =>
                  onChange(appendEffect(chain, createEffect(kind)))
                }
              />
            ))}
          </View>
        </Section>
        <Section title="Presets">
          <View style={styles.chips}>
            {CHAIN_PRESETS.map(({ name, effects }) => (
              <Chip
                key={name}
                label={name}
                selected={equal(chain, createChain(effects))}
                onPress={() => onChange(createChain(effects))}
              />
            ))}
          </View>
        </Section>
      </View>
    </PanelColumns>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.m },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
