import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PlayButton } from '../../components/PlayButton';
import { PositionLine } from '../../components/PositionLine';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { usePlaybackPosition } from '../../hooks/usePlayer';
import { framesOf, type SoundInfo } from '../../music/sound';
import { SPACE } from '../../theme';
import type { LoadPlayable } from '../../workflows/playback/Playable';
import { StoredKeyText } from './StoredKeyText';
import {
  formatAudioFormat,
  formatKeyMapping,
  formatLengthAndSize,
} from './sampleText';

interface Props {
  id: string;
  name: string;
  info: SoundInfo;
  peaks: ArrayLike<number>;
  load: LoadPlayable;
}

/** Plays a sound in the app, with its waveform, playhead and format. */
export function SamplePlayer({
  info,
  peaks,
  ...playback
}: Props): ReactElement {
  const position = usePlaybackPosition(playback.id);

  const duration = Math.max(1, framesOf(info)) / info.sampleRate;
  const keyMapping = formatKeyMapping(info);

  return (
    <Card style={styles.card}>
      <View style={styles.player}>
        <PlayButton {...playback} variant="primary" />
        <View style={styles.track}>
          <Waveform peaks={peaks} height={64} />
          <PositionLine position={position} length={duration} wraps={false} />
        </View>
      </View>
      <View style={styles.figures}>
        <Text variant="mono">{formatLengthAndSize(info)}</Text>
        <Text variant="mono" tone="soft">
          {formatAudioFormat(info)}
        </Text>
      </View>
      {keyMapping && (
        <Text variant="mono" tone="soft">
          {keyMapping}
        </Text>
      )}
      <StoredKeyText info={info} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  player: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
