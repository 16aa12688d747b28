import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { usePlaybackState } from '../../../hooks/usePlayer';
import { addDefaultSong } from '../../../music/addDefaultSong';
import { hasRecordedEvents } from '../../../music/backup';
import { scenesOf } from '../../../music/blankProject';
import { slotsUsed } from '../../../music/pads';
import { ticksToSeconds } from '../../../music/time';
import { buildTimeline, type Passage } from '../../../music/timeline';
import { count, formatDuration, formatTempo } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { useBounceNavigation } from '../../bounce/useBounceNavigation';
import { formatBackupDate, isImporting } from '../describeBackup';
import { MixScrubber } from './MixScrubber';
import { PassagePlayButton } from './PassagePlayButton';
import { getPlaybackId, type ProjectSource } from './ProjectSource';

const SONG: Passage = { kind: 'song' };
const MIX_NAME = 'stereo mix';

interface Props {
  source: ProjectSource;
}

/** Plays the project's song as a stereo mix, over a drawing of its notes. */
export function MixCard({ source }: Props): ReactElement {
  const navigation = useBounceNavigation();
  const { summary, backup } = source;
  const project = useMemo(
    () => addDefaultSong(source.project),
    [source.project],
  );
  const mixSource = { ...source, project };
  const playbackId = getPlaybackId(source, MIX_NAME);
  const { unrendered } = usePlaybackState(playbackId);
  const duration = ticksToSeconds(
    buildTimeline(project, SONG).length,
    project.tempo,
  );
  const soundCount = slotsUsed(project).filter(
    slot => backup.sounds[slot],
  ).length;
  const facts = [
    `${formatTempo(project.tempo)} BPM`,
    count(scenesOf(project).length, 'scene'),
    count(soundCount, 'sound'),
    formatDuration(duration),
  ];
  const origin = `From “${summary.name}” · ${formatBackupDate(summary)}`;

  function openBounce(): void {
    navigation.navigate('Bounce', {
      backup: { backupId: summary.id, projectNumber: source.number },
      passage: { kind: 'song' },
      target: 'stereo',
    });
  }

  if (!hasRecordedEvents(project)) {
    return (
      <Card style={styles.card}>
        <Text variant="small" tone="soft">
          {origin}
        </Text>
        <Text>Pads only. Nothing is recorded, so there is no mix.</Text>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="small" tone="soft" numberOfLines={2} style={styles.fill}>
          {origin}
        </Text>
        <Button
          label="Bounce mix"
          variant="link"
          disabled={isImporting(summary)}
          onPress={openBounce}
          style={styles.link}
        />
      </View>
      <View style={styles.player}>
        <PassagePlayButton
          source={mixSource}
          passage={SONG}
          name={MIX_NAME}
          variant="primary"
        />
        <MixScrubber
          source={mixSource}
          passage={SONG}
          playbackId={playbackId}
          duration={duration}
        />
      </View>
      <Text variant="mono" tone="soft">
        {facts.join(' · ')}
      </Text>
      {project.song && !source.project.song && (
        <Text variant="small" tone="soft">
          It has no song, so each scene plays once.
        </Text>
      )}
      {unrendered.some(pad => pad.cause === 'supertone') && (
        <Text variant="small" tone="soft">
          Supertone pads play as a plain tone here.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s, paddingVertical: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  link: { marginTop: -12, marginBottom: -SPACE.s },
  player: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
