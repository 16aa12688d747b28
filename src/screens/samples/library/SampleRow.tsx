import equal from 'fast-deep-equal';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import { Waveform } from '../../../components/Waveform';
import { useLayout } from '../../../hooks/useLayout';
import { useUnitSoundPeaks } from '../../../hooks/useUnitSoundPeaks';
import {
  formatSampleTitle,
  type SampleEntry,
} from '../../../music/samples/sampleList';
import { count, formatSize } from '../../../text/quantities';
import type { Serial, Slot } from '../../../types/ids';
import { formatLengthAndSize, formatPadSummary } from '../sampleText';

interface Props {
  serial: Serial | undefined;
  entry: SampleEntry;
  isActive: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  isUsageKnown: boolean;
  onPress: (slot: Slot) => void;
  onPlay: (slot: Slot) => void;
}

function SampleRowContent({
  serial,
  entry,
  isActive,
  isChecked,
  isUsageKnown,
  onPress,
  onPlay,
}: Props): ReactElement {
  const { slot, info, pads } = entry;
  const { size, narrow } = useLayout();
  const peaks = useUnitSoundPeaks(serial, slot);
  const title = formatSampleTitle(entry);
  const figures = info ? formatLengthAndSize(info) : formatSize(entry.size);
  const unusedText = isUsageKnown ? 'unused' : undefined;
  const usage = pads.length > 0 ? formatPadSummary(pads) : unusedText;
  const spokenUsage =
    pads.length > 0 ? `on ${count(pads.length, 'pad')}` : unusedText;
  const separator = narrow ? '\n' : ' · ';
  // On a phone the checkbox takes the waveform's width.
  const hasWaveform = size !== 'phone' || isChecked === undefined;
  return (
    <Row
      label={spokenName(`Sound ${title}`, figures, spokenUsage)}
      title={title}
      detail={usage ? `${figures}${separator}${usage}` : figures}
      detailVariant="mono"
      selected={isActive}
      checked={isChecked}
      onPress={() => onPress(slot)}
      trailing={
        hasWaveform ? (
          <Waveform peaks={peaks} height={32} style={waveformStyles[size]} />
        ) : null
      }
      actions={
        <IconButton
          icon={Play}
          label={`Play ${title}`}
          onPress={() => onPlay(slot)}
        />
      }
    />
  );
}

/** Compared by value, because every entry is rebuilt whenever one name arrives. */
export const SampleRow = memo(SampleRowContent, equal);

const waveformStyles = StyleSheet.create({
  phone: { width: '23%' },
  tablet: { width: '32%' },
  desktop: { width: '45%' },
});
