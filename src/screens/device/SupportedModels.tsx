import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { UnitPicture } from '../../components/UnitPicture';
import { MODEL_NAMES } from '../../music/models';
import { SPACE } from '../../theme';
import { MODELS } from '../../types/ids';

export function SupportedModels(): ReactElement {
  return (
    <Section title="Works with">
      <Card style={styles.row}>
        {MODELS.map(model => (
          <View key={model} style={styles.model}>
            <UnitPicture model={model} width={84} />
            <Text variant="mono" tone="soft">
              {MODEL_NAMES[model]}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  model: { alignItems: 'center', gap: SPACE.s },
});
