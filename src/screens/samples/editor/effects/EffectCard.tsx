import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Power from 'lucide-react-native/icons/power';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { Slider } from '../../../../components/Slider';
import { Text } from '../../../../components/Text';
import {
  EFFECT_DEFINITIONS,
  type EffectParameter,
} from '../../../../music/processing/effectDefinitions';
import {
  listEffectFields,
  setEffectValue,
} from '../../../../music/processing/effects';
import { moveEntry, replaceEntry } from '../../../../music/sampleEdit/chain';
import type { ChainEntry } from '../../../../music/sampleEdit/SampleEdit';
import { SPACE } from '../../../../theme';

interface Props {
  chain: readonly ChainEntry[];
  index: number;
  onChange: (chain: readonly ChainEntry[]) => void;
}

function formatParameter(value: number, unit: EffectParameter['unit']): string {
  const separator = unit === '%' || unit === ':1' ? '' : ' ';
  return `${Number(value.toFixed(1))}${separator}${unit}`.replace('-', '−');
}

export function EffectCard({ chain, index, onChange }: Props): ReactElement {
  const entry = chain[index];
  const { effect, isEnabled } = entry;
  const { label } = EFFECT_DEFINITIONS[effect.kind];
  const updateEntry = (changes: Partial<ChainEntry>): void =>
    onChange(replaceEntry(chain, { ...entry, ...changes }));
  return (
    <View role="group" aria-label={label}>
      <Card padding="none">
        <View style={styles.header}>
          <IconButton
            label={`${label} on`}
            role="switch"
            icon={Power}
            selected={isEnabled}
            onPress={() => updateEntry({ isEnabled: !isEnabled })}
          />
          <Text
            variant="strong"
            tone={isEnabled ? 'text' : 'soft'}
            numberOfLines={1}
            style={styles.title}
          >
            {isEnabled ? label : `${label} · off`}
          </Text>
          <IconButton
            label={`Move ${label} earlier`}
            icon={ArrowUp}
            disabled={index === 0}
            onPress={() => onChange(moveEntry(chain, index, index - 1))}
          />
          <IconButton
            label={`Move ${label} later`}
            icon={ArrowDown}
            disabled={index === chain.length - 1}
            onPress={() => onChange(moveEntry(chain, index, index + 1))}
          />
          <IconButton
            label={`Remove ${label}`}
            icon={X}
            onPress={() => onChange(chain.filter(other => other !== entry))}
          />
        </View>
        {isEnabled && (
          <View style={styles.fields}>
            {listEffectFields(effect).map(field => (
              <Slider
                key={field.name}
                label={field.label}
                value={field.value}
                min={field.min}
                max={field.max}
                step={field.step}
                origin={field.min < 0 && field.max > 0 ? 0 : undefined}
                format={value => formatParameter(value, field.unit)}
                onCommit={value =>
                  updateEntry({
                    effect: setEffectValue(effect, field.name, value),
                  })
                }
                style={styles.field}
              />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  title: { flex: 1, marginLeft: SPACE.s },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingBottom: SPACE.s,
  },
  field: { flexGrow: 1, flexBasis: 220 },
});
