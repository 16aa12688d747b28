import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Dropdown } from '../../../components/Dropdown';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Text } from '../../../components/Text';
import type { Score, ScorePassage } from '../../../music/score';
import { buildTimeline } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { getPassageFrameCount } from '../../../workflows/bounce/BounceRequest';
import { formatFrameDuration } from '../bounceText';
import {
  listPassageOptions,
  toPassage,
  type PassageKey,
} from '../passageOptions';

interface Props {
  score: Score;
  onChange: (passage: ScorePassage) => void;
}

export function PassagePicker({ score, onChange }: Props): ReactElement {
  const { project, passage } = score;
  const barCount = buildTimeline(project, passage).bars;
  return (
    <Card padding="s" style={styles.card}>
      <View style={styles.header}>
        <Dropdown<PassageKey>
          label="Scene or song"
          options={listPassageOptions(project)}
          value={passage.kind === 'song' ? 'song' : passage.scene}
          onChange={key => onChange(toPassage(key))}
          style={styles.dropdown}
        />
        <Text variant="mono" tone="soft">
          {`${count(barCount, 'bar')} · ${formatFrameDuration(getPassageFrameCount(score))}`}
        </Text>
      </View>
      {!project.hasLiveLoops && (
        <View style={styles.thumbnail}>
          <NoteThumbnail project={project} passage={passage} height={64} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  thumbnail: { paddingVertical: SPACE.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingRight: SPACE.s,
  },
  dropdown: { flex: 1 },
});
