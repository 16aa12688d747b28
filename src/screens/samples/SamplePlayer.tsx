import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { PlayButton } from '../../components/PlayButton';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { usePlaybackPosition } from '../../hooks/usePlayer';
import { useSize } from '../../hooks/useSize';
import { framesOf, type SoundInfo } from '../../music/sound';
import { makeStyles, SPACE } from '../../theme';
import type { LoadPlayable } from '../../workflows/playback/Playable';
import { formatAudioFormat, formatLengthAndSize } from './sampleText';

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
  const styles = useStyles();
  const position = usePlaybackPosition(playback.id);
  const { width, onLayout } = useSize();
  const pointsPerSecond =
    (width * info.sampleRate) / Math.max(1, framesOf(info));
  const playheadStyle = useAnimatedStyle(() => ({
    opacity: position.get() < 0 ? 0 : 1,
    transform: [{ translateX: Math.max(0, position.get()) * pointsPerSecond }],
  }));
  return (
    <Card style={styles.card}>
      <View style={styles.player}>
        <PlayButton {...playback} variant="primary" />
        <View style={styles.track} onLayout={onLayout}>
          <Waveform peaks={peaks} height={64} />
          <Animated.View style={[styles.playhead, playheadStyle]} />
        </View>
      </View>
      <View style={styles.figures}>
        <Text variant="mono">{formatLengthAndSize(info)}</Text>
        <Text variant="mono" tone="soft">
          {formatAudioFormat(info)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: { gap: SPACE.s },
  player: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { flex: 1 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colours.text,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
}));
