import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import type { Option } from '../../../components/Option';
import { Segmented } from '../../../components/Segmented';
import type { Viewport } from '../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../components/timeline/ZoomButtons';
import type { WaveformHandle } from '../../../components/waveform/WaveformHandle';
import { WaveformProgress } from '../../../components/waveform/WaveformProgress';
import { ZoomableWaveform } from '../../../components/waveform/ZoomableWaveform';
import { useLayout } from '../../../hooks/useLayout';
import { usePeakLevels } from '../../../hooks/usePeakLevels';
import { usePlaybackPosition } from '../../../hooks/usePlayer';
import { SPACE } from '../../../theme';
import type { Frames } from '../../../types/units';
import type { EditorPlayback, Version } from './useEditorPlayback';
import type { SampleEditor } from './useSampleEditor';

interface Props {
  editor: SampleEditor;
  playback: EditorPlayback;
  /** In frames of the result. */
  handles: readonly WaveformHandle[];
  /** Replaces the default action on the result, which plays from `frame`. */
  onTap?: (frame: Frames) => void;
}

const VERSION_OPTIONS: Option<Version>[] = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

export function EditorWaveform({
  editor,
  playback,
  handles,
  onTap,
}: Props): ReactElement {
  const { original, plan, rendered } = editor;
  const { narrow } = useLayout();
  const viewportRef = useRef<Viewport>(null);
  const isResult = playback.version === 'after';
  const originalLevels = usePeakLevels(isResult ? null : original.audio);
  const levels = isResult ? rendered.latest?.levels : originalLevels;
  const isEditable = isResult && levels?.frameCount === plan.format.frameCount;

  const sampleRate = playback.audio?.sampleRate ?? 1;
  const position = usePlaybackPosition(playback.id);
  const rangePosition = usePlaybackPosition(playback.rangeId);
  const playhead = useDerivedValue(
    () => Math.max(position.get(), rangePosition.get()) * sampleRate,
  );

  return (
    <View style={styles.container}>
      <View style={styles.fill}>
        {levels ? (
          <ZoomableWaveform
            key={levels.frameCount}
            label={isResult ? 'Waveform' : 'Waveform before editing'}
            levels={levels}
            tone={isResult ? 'accent' : 'soft'}
            handles={isEditable ? handles : []}
            playhead={playhead}
            viewportRef={viewportRef}
            onTap={(isEditable && onTap) || playback.playFrom}
          />
        ) : (
          <Card variant="well" style={styles.fill} />
        )}
        {rendered.isPending && (
          <WaveformProgress
            label="Processing the sound"
            value={rendered.progress}
          />
        )}
      </View>
      <View style={styles.transport}>
        <IconButton
          label={playback.isPlaying ? 'Stop the sound' : 'Play the sound'}
          icon={playback.isPlaying ? Square : Play}
          variant="secondary"
          disabled={!playback.audio}
          onPress={playback.togglePlayback}
        />
        <IconButton
          label="Loop"
          icon={Repeat}
          selected={playback.isLooping}
          onPress={() => playback.setIsLooping(!playback.isLooping)}
          style={!narrow && styles.loop}
        />
        <Segmented
          label="Version"
          role="radio"
          hasEqualWidths
          options={VERSION_OPTIONS}
          value={playback.version}
          onChange={playback.setVersion}
          style={styles.versions}
        />
        <ZoomButtons viewportRef={viewportRef} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.s },
  fill: { flex: 1 },
  transport: { flexDirection: 'row', alignItems: 'center' },
  loop: { marginHorizontal: SPACE.xs },
  versions: { width: 160, flexShrink: 1, marginRight: 'auto' },
});
