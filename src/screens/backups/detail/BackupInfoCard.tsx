import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { UnitPicture } from '../../../components/UnitPicture';
import { MODEL_NAMES } from '../../../music/models';
import type { BackupSummary } from '../../../storage/BackupStore';
import { formatSize } from '../../../text/quantities';
import { SPACE } from '../../../theme';

interface Props {
  summary: BackupSummary;
}

export function BackupInfoCard({ summary }: Props): ReactElement {
  const { model, firmware, serial, madeAt, createdAt, notes } = summary;
  const time = format(madeAt ?? createdAt, 'd MMM yyyy, HH:mm');
  const facts = [firmware && `OS ${firmware}`, formatSize(summary.sizeBytes)];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <UnitPicture model={model} width={56} />
        <View style={styles.labels}>
          <Text variant="strong">{summary.name}</Text>
          <Text
            variant="small"
            tone="soft"
          >{`${madeAt ? 'Made' : 'Added'} ${time}`}</Text>
          <Text variant="small" tone="soft">
            {MODEL_NAMES[model]} · {serial ? `unit ${serial}` : 'imported file'}
          </Text>
          <Text variant="mono" tone="soft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {notes !== '' && <Text>{notes}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  labels: { flex: 1 },
});
