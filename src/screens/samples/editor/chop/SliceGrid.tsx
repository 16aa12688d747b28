import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Grid } from '../../../../components/Grid';
import { Text } from '../../../../components/Text';
import { Waveform } from '../../../../components/Waveform';
import { listPadsInNoteOrder } from '../../../../music/chop/slicePads';
import type { FrameRange } from '../../../../music/frameRange';
import { PAD_NUMBERS } from '../../../../music/pads';
import {
  getThumbnailPeaks,
  type PeakLevels,
} from '../../../../music/peakLevels';
import { SPACE } from '../../../../theme';
import { formatFrames } from '../editorText';
import type { SampleEditor } from '../useSampleEditor';

interface Props {
  editor: SampleEditor;
  slices: readonly FrameRange[];
  selectedIndex: number | null;
  onPress: (index: number) => void;
}

const COLUMN_COUNT = 3;
const PEAK_COUNT = 48;
const NOTE_ORDER = listPadsInNoteOrder('A').map(id => id.pad);

/** Omits the last peak, which overlaps the attack of the next slice. */
function getSlicePeaks(levels: PeakLevels, slice: FrameRange): number[] {
  return getThumbnailPeaks(levels, slice, PEAK_COUNT).slice(0, -1);
}

/** The slices in the positions of the pads that they will go to. */
export function SliceGrid({
  editor,
  slices,
  selectedIndex,
  onPress,
}: Props): ReactElement {
  const levels = editor.rendered.current?.levels;
  const cellCount = Math.ceil(slices.length / COLUMN_COUNT) * COLUMN_COUNT;
  return (
    <Grid columnCount={COLUMN_COUNT} gap={SPACE.s}>
      {PAD_NUMBERS.slice(PAD_NUMBERS.length - cellCount).map(pad => {
        const index = NOTE_ORDER.indexOf(pad);
        if (index >= slices.length) {
          return <Card key={pad} variant="dashed" style={styles.cell} />;
        }
        const slice = slices[index];
        const duration = formatFrames(
          slice.to - slice.from,
          editor.plan.format.sampleRate,
        );
        return (
          <Card
            key={pad}
            label={`Slice ${index + 1}, ${duration}`}
            padding="s"
            selected={index === selectedIndex}
            onPress={() => onPress(index)}
            style={styles.cell}
          >
            <View style={styles.labels}>
              <Text variant="button" tone="accent">
                {index + 1}
              </Text>
              <Text variant="mono" tone="soft">
                {duration}
              </Text>
            </View>
            {levels && (
              <Waveform peaks={getSlicePeaks(levels, slice)} height={20} />
            )}
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: 56 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
