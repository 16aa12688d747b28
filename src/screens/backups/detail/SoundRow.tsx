import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PlayButton } from '../../../components/PlayButton';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import { Waveform } from '../../../components/Waveform';
import { useLayout } from '../../../hooks/useLayout';
import type { ItemSelection } from '../../../hooks/useSelection';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { formatSlot } from '../../../music/backup';
import type { BackupId } from '../../../storage/BackupStore';
import type { Slot } from '../../../types/ids';
import { useOpenSampleEditor } from '../../samples/editor/useOpenSampleEditor';
import {
  formatKeyMapping,
  formatLengthAndSize,
} from '../../samples/sampleText';
import { ABSENCE_LABELS, type SoundEntry } from './soundEntries';

interface Props {
  backupId: BackupId;
  entry: SoundEntry;
  selection: ItemSelection<Slot>;
}

export const SoundRow = memo(function SoundRowContent({
  backupId,
  entry,
  selection,
}: Props): ReactElement {
  const { narrow } = useLayout();
  const { sounds } = useWorkflows();
  const openEditor = useOpenSampleEditor();
  const peaks = useSoundPeaks(entry.stored);
  const title = `${formatSlot(entry.slot)} ${entry.name}`.trim();
  if (!entry.stored) {
    const { text, tone } = ABSENCE_LABELS[entry.reason];
    return (
      <Row
        title={title}
        detail={text}
        detailTone={tone}
        leading={<Icon icon={CircleDashed} tone={tone} size={22} />}
      />
    );
  }
  const { slot, stored } = entry;
  const figures = formatLengthAndSize(stored.info);
  const keyMapping = formatKeyMapping(stored.info) ?? undefined;
  return (
    <Row
      label={spokenName(`Sound ${title}`, figures, keyMapping)}
      title={title}
      detail={keyMapping ? `${figures}\n${keyMapping}` : figures}
      detailVariant="mono"
      checked={selection.items.includes(slot)}
      onPress={() => selection.toggleItem(slot)}
      trailing={
        !narrow && (
          <Waveform peaks={peaks} height={32} style={styles.waveform} />
        )
      }
      actions={
        <>
          <IconButton
            label={`Edit a copy of sound ${title}`}
            icon={Pencil}
            onPress={() => openEditor({ kind: 'stored', sound: stored })}
          />
          <PlayButton
            id={`${backupId}/sound/${slot}`}
            name={`sound ${title}`}
            load={async () => ({
              kind: 'sound',
              sound: await sounds.get(stored),
            })}
          />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  waveform: { width: '24%' },
});
