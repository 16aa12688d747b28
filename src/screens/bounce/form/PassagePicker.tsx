import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Dropdown } from '../../../components/Dropdown';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import type { Option } from '../../../components/Option';
import { Text } from '../../../components/Text';
import { scenesOf } from '../../../music/blankProject';
import { numbersUpTo } from '../../../music/limits';
import type { Project } from '../../../music/project';
import type { Score, ScorePassage } from '../../../music/score';
import { buildTimeline } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';
import { getPassageFrameCount } from '../../../workflows/bounce/BounceRequest';
import { formatFrameDuration } from '../bounceText';

interface Props {
  score: Score;
  onChange: (passage: ScorePassage) => void;
}

function listOptions(project: Project): Option<SceneNumber | 'song'>[] {
  const sceneOptions = numbersUpTo(scenesOf(project).length).map(scene => ({
    value: scene,
    label: [`Scene ${scene}`, project.sceneLabels[scene]?.name]
      .filter(Boolean)
      .join(' · '),
  }));
  return project.song
    ? [{ value: 'song', label: 'Song' }, ...sceneOptions]
    : sceneOptions;
}

export function PassagePicker({ score, onChange }: Props): ReactElement {
  const { project, passage } = score;
  const barCount = buildTimeline(project, passage).bars;
  return (
    <Card padding="s" style={styles.card}>
      <View style={styles.header}>
        <Dropdown<SceneNumber | 'song'>
          label="Scene or song"
          options={listOptions(project)}
          value={passage.kind === 'song' ? 'song' : passage.scene}
          onChange={value =>
            onChange(
              value === 'song'
                ? { kind: 'song' }
                : { kind: 'scene', scene: value },
            )
          }
          style={styles.dropdown}
        />
        <Text variant="mono" tone="soft">
          {`${count(barCount, 'bar')} · ${formatFrameDuration(getPassageFrameCount(score))}`}
        </Text>
      </View>
      <NoteThumbnail project={project} passage={passage} height={64} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingRight: SPACE.s,
  },
  dropdown: { flex: 1 },
});
