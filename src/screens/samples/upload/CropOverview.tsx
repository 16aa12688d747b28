import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Waveform } from '../../../components/Waveform';
import type { AudioFile } from '../../../formats/pcm/AudioFile';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { makeStyles, withAlpha } from '../../../theme';
import type { WorkOptions } from '../../../types/work';
import type { FrameRange } from '../../../workflows/playback/Playable';
import { readOverviewPeaks } from '../../../workflows/samples/previewAudio';

interface Props {
  file: AudioFile;
  range: FrameRange;
}

/** The whole file's waveform, dimmed outside `range`. */
export function CropOverview({ file, range }: Props): ReactElement {
  const styles = useStyles();
  const loadPeaks = useCallback(
    ({ signal }: Required<WorkOptions>) => readOverviewPeaks(file, signal),
    [file],
  );
  // An unreadable file is drawn flat. Playing or cropping it reports the error.
  const peaks = useAsyncValue(loadPeaks).current ?? [];

  return (
    <Card variant="well" padding="s">
      <View>
        <Waveform peaks={peaks} height={88} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={[styles.excluded, { flex: range.from }]} />
          <View style={[styles.included, { flex: range.to - range.from }]} />
          <View
            style={[styles.excluded, { flex: file.frameCount - range.to }]}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  overlay: { flexDirection: 'row' },
  excluded: { backgroundColor: withAlpha(colours.well, 0.7) },
  included: {
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colours.text,
  },
}));
