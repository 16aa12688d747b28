import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { useVersionComparison } from '../../../hooks/useEarlierVersions';
import { BLANK_PROJECT } from '../../../music/blankProject';
import { MODEL_NAMES } from '../../../music/models';
import type { EarlierVersion } from '../../../storage/EarlierVersionStore';
import { SPACE } from '../../../theme';
import { formatVersionTime, summariseComparison } from './describeVersion';

interface Props {
  version: EarlierVersion;
  /** Names the version's unit, for a list that covers several. */
  showsUnit: boolean;
  selected: boolean;
  onPress: () => void;
}

export function VersionCard({
  version,
  showsUnit,
  selected,
  onPress,
}: Props): ReactElement {
  const comparison = useVersionComparison(version);
  const title = `Project ${version.home.number}`;
  const unitName = showsUnit
    ? `${MODEL_NAMES[version.model]} ${version.home.serial}`
    : undefined;
  const time = formatVersionTime(version);
  const cause = `Before: ${version.replacedBy}`;
  const summary = summariseComparison(comparison);
  return (
    <Card
      padding="s"
      label={spokenName(title, unitName, time, cause, summary)}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      <NoteThumbnail
        project={comparison.earlier ?? BLANK_PROJECT}
        passage={{ kind: 'song' }}
        height={72}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="mono" tone="soft">
          {time}
        </Text>
        {unitName && (
          <Text variant="mono" tone="soft">
            {unitName}
          </Text>
        )}
        <Text variant="small" tone="soft" numberOfLines={2}>
          {cause}
        </Text>
        <Text variant="small" tone={comparison.failure ? 'bad' : 'text'}>
          {summary}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: SPACE.s,
  },
  thumbnail: { width: 116 },
  texts: { flex: 1 },
});
