import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { PositionLine } from '../../components/PositionLine';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import type { BitDepth } from '../../formats/pcm/stereoPcm';
import { usePlaybackPosition, usePlayer } from '../../hooks/usePlayer';
import { useSize } from '../../hooks/useSize';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { Stem, WavFileInfo } from '../../storage/BounceRecord';
import { SPACE } from '../../theme';
import { openStemAudio } from '../../workflows/bounce/openStemAudio';
import { getStemTitle } from '../../workflows/bounce/stemNames';
import { BOUNCE_SAMPLE_RATE } from '../../workflows/bounce/WavFileWriter';
import type { LoadPlayable } from '../../workflows/playback/Playable';
import { formatFrameDuration, WARNING_TEXT } from './bounceText';

interface Props {
  stem: Stem;
  file: WavFileInfo;
  bitDepth: BitDepth;
}

const PAD_WAVEFORM_HEIGHT = 28;
const MIX_WAVEFORM_HEIGHT = 64;

/** A stem's play button, name and waveform. Pressing the waveform plays from that point. */
export function StemPlayer({ stem, file, bitDepth }: Props): ReactElement {
  const { files } = useWorkflows().services;
  const player = usePlayer();
  const position = usePlaybackPosition(file.path);
  const { width, onLayout } = useSize();
  const pressX = useRef(0);
  const duration = Math.max(1, file.frameCount) / BOUNCE_SAMPLE_RATE;
  const tone = stem.group ?? 'accent';

  const loadAudio: LoadPlayable = async () => ({
    kind: 'frames',
    source: await openStemAudio(files, file, bitDepth),
  });

  return (
    <View style={styles.player}>
      <PlayButton id={file.path} name={getStemTitle(stem)} load={loadAudio} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.track}
        onLayout={onLayout}
        // In a browser only the press-in event carries a location.
        onPressIn={({ nativeEvent }) => {
          pressX.current = nativeEvent.locationX;
        }}
        onPress={() =>
          player.play(file.path, loadAudio, {
            position: (pressX.current / width) * duration,
          })
        }
      >
        <View style={styles.header}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            <Text variant="strong" tone={stem.group ?? 'text'}>
              {stem.label}
            </Text>
            {` ${stem.soundName}`}
          </Text>
          <Text variant="mono" tone="soft">
            {formatFrameDuration(file.frameCount)}
          </Text>
        </View>
        <View>
          <Waveform
            peaks={file.waveform}
            tone={tone}
            height={
              stem.pads.length === 1 ? PAD_WAVEFORM_HEIGHT : MIX_WAVEFORM_HEIGHT
            }
          />
          <PositionLine position={position} length={duration} wraps={false} />
        </View>
        {stem.warnings.length > 0 && (
          <Text variant="small" tone="warning">
            {stem.warnings
              .map(warning => WARNING_TEXT[warning].label)
              .join(' · ')}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  track: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACE.s,
    pointerEvents: 'box-only',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1 },
});
