import FileMusic from 'lucide-react-native/icons/file-music';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useJob } from '../../../hooks/useJobs';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  DAW_EXPORT_JOB,
  exportBounceMidi,
  exportDawProject,
} from '../../../state/bounce/thunks';
import type { BounceRecord } from '../../../storage/BounceRecord';
import { formatDecibels, toDecibels } from '../../../text/decibels';
import { count, formatSize, formatTempo } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { getTotalStemSize } from '../../../workflows/bounce/shareStems';
import { countUnrecordedTakes } from '../../../workflows/bounce/takes/saveTake';
import { formatBounceDate } from '../bounceText';

function formatFileCount({ stems }: BounceRecord): string {
  const extraCount = stems.filter(stem => stem.isExtra).length;
  const mainText = count(stems.length - extraCount, 'WAV file');
  return extraCount > 0
    ? `${mainText} and ${count(extraCount, 'extra')}`
    : mainText;
}

function describeProcessing(record: BounceRecord): string {
  const { isRealTime, ending, stagedEditCount, gain } = record;
  const realTimeVerb =
    countUnrecordedTakes(record.stems) > 0 ? 'Started' : 'Recorded';
  return [
    `${isRealTime ? realTimeVerb : 'Rendered'} ${formatBounceDate(record)}, ${ending === 'cut' ? 'cut to an exact loop' : 'with tails'}.`,
    stagedEditCount > 0 && `Includes ${count(stagedEditCount, 'staged edit')}.`,
    gain < 1 &&
      `Every file is turned down by ${formatDecibels(-toDecibels(gain))}, so that nothing clips.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function BounceSummary({
  record,
}: {
  record: BounceRecord;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isPhone = useLayout().size === 'phone';
  const isExporting = useJob(DAW_EXPORT_JOB) !== null;
  const figures = [
    `${formatTempo(record.tempo)} BPM`,
    count(record.bars, 'bar'),
    `${record.bitDepth}-bit`,
    formatSize(getTotalStemSize(record.stems)),
  ];
  return (
    <Card style={[styles.card, !isPhone && styles.row]}>
      <View style={[styles.text, !isPhone && styles.fill]}>
        <Text variant="heading">{formatFileCount(record)}</Text>
        <Text variant="mono">{figures.join(' · ')}</Text>
        <Text variant="small" tone="soft">
          {describeProcessing(record)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          icon={FileMusic}
          label="Export MIDI"
          onPress={() => dispatch(exportBounceMidi(record))}
        />
        <Button
          icon={FolderOutput}
          label="Export for a DAW"
          busy={isExporting}
          onPress={() => dispatch(exportDawProject(record))}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACE.xs },
  fill: { flex: 1 },
});
