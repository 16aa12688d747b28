import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { PlayheadValue } from '../../../components/timeline/Playhead';
import type { Viewport } from '../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../components/timeline/ZoomButtons';
import { WaveformProgress } from '../../../components/waveform/WaveformProgress';
import { ZoomableWaveform } from '../../../components/waveform/ZoomableWaveform';
import { useLayout } from '../../../hooks/useLayout';
import { usePeakLevels } from '../../../hooks/usePeakLevels';
import { usePlaybackPosition } from '../../../hooks/usePlayer';
import { getTrimRange } from '../../../music/padEdits/trimRange';
import { convertThumbnailToLevels } from '../../../music/peakLevels';
import type { Pad } from '../../../music/project';
import { framesOf, getZones, type SoundInfo } from '../../../music/sound';
import { count, formatSeconds } from '../../../text/quantities';
import type { Tone } from '../../../theme';
import type { PadBank } from '../PadBank';
import { usePadPeaks } from '../usePadPeaks';
import { buildPadHandles } from './padHandles';
import { usePadSound } from './usePadSound';

interface Props {
  bank: PadBank;
  pad: Pad;
  info: SoundInfo;
  tone: Tone;
  playbackId: string;
  /** False where selecting a pad must not start a download, which would hold up mutes. */
  downloadsOnMount: boolean;
  onChange: (changes: Partial<Pad>) => void;
}

/** In frames. Hidden for a stretched pad, whose position does not follow from its pitch. */
function usePadPlayhead(
  playbackId: string,
  pad: Pad,
  info: SoundInfo,
): PlayheadValue {
  const position = usePlaybackPosition(playbackId);
  const { from, to } = getTrimRange(pad, info);
  const framesPerSecond = info.sampleRate * 2 ** (pad.pitch / 12);
  const isReversed = pad.timeMode === 'reverse';
  const isStretched = !isReversed && pad.timeMode !== 'off';
  return useDerivedValue(() => {
    const offset = position.get() * framesPerSecond;
    if (isStretched || offset < 0 || offset > to - from) {
      return null;
    }
    return isReversed ? to - offset : from + offset;
  });
}

/** Draws the thumbnail until the audio is in the app. */
export function PadWaveform({
  bank,
  pad,
  info,
  tone,
  playbackId,
  downloadsOnMount,
  onChange,
}: Props): ReactElement {
  const { short } = useLayout();
  const viewportRef = useRef<Viewport>(null);
  const [requestCount, setRequestCount] = useState(downloadsOnMount ? 1 : 0);
  const { sound, progress, failure } = usePadSound(
    bank.owner,
    pad.slot,
    requestCount,
  );
  const thumbnail = usePadPeaks(bank.owner, pad.slot);
  const thumbnailLevels = useMemo(
    () => convertThumbnailToLevels(thumbnail, framesOf(info)),
    [thumbnail, info],
  );
  const levels = usePeakLevels(sound) ?? thumbnailLevels;
  const playhead = usePadPlayhead(playbackId, pad, info);
  const { from, to } = getTrimRange(pad, info);
  const zoneCount = getZones(info).length;

  return (
    <View>
      <View style={short ? styles.shortFrame : styles.frame}>
        <ZoomableWaveform
          label="Waveform"
          levels={levels}
          handles={buildPadHandles(pad, info, onChange)}
          tone={tone}
          playhead={playhead}
          viewportRef={viewportRef}
        />
        {progress !== null && (
          <WaveformProgress label="Fetching the sound" value={progress} />
        )}
      </View>
      <View style={styles.toolbar}>
        <Text
          variant="mono"
          tone="soft"
          style={styles.readout}
        >{`${formatSeconds(from / info.sampleRate)} – ${formatSeconds(to / info.sampleRate)}`}</Text>
        {!sound &&
          progress === null &&
          bank.owner.home &&
          !bank.blockedReason && (
            <Button
              variant="quiet"
              label={thumbnail.length > 0 ? 'Full detail' : 'Show waveform'}
              onPress={() => setRequestCount(requestCount + 1)}
            />
          )}
        <ZoomButtons viewportRef={viewportRef} />
      </View>
      {zoneCount > 0 && (
        <Text variant="small" tone="soft">
          {`A multi-sample with ${count(zoneCount, 'zone')}. Trim each zone in the Sample Editor.`}
        </Text>
      )}
      {failure && <Notice tone="bad" message={failure.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168 },
  shortFrame: { height: 134 },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
});
