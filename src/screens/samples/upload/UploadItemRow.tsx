import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import { Waveform } from '../../../components/Waveform';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { UploadFormat } from '../../../music/samples/uploadFormat';
import type { UploadItem } from '../../../workflows/samples/UploadQueue';
import { describeStatus } from './uploadText';

interface Props {
  item: UploadItem;
  format: UploadFormat;
  /** True during a batch, whose items can no longer be removed. */
  isLocked: boolean;
  onCrop: () => void;
  onRename: () => void;
}

const STATE_ICONS = {
  preparing: Hourglass,
  tooLong: Scissors,
  uploaded: CircleCheck,
  unreadable: CircleAlert,
  refused: CircleAlert,
};

export function UploadItemRow({
  item,
  format,
  isLocked,
  onCrop,
  onRename,
}: Props): ReactElement {
  const { id, title, status } = item;
  const { uploadQueue } = useWorkflows();
  const hasWaveform = status.state === 'ready' || status.state === 'uploading';
  const peaks = useSoundPeaks(hasWaveform ? status.sound : null);
  const { text, tone } = describeStatus(status, format);
  const canRename = status.state === 'ready' && !isLocked;
  return (
    <Row
      title={title}
      detail={text}
      detailTone={tone}
      label={spokenName(`Rename ${title}`, text)}
      onPress={canRename ? onRename : undefined}
      trailing={canRename && <Icon icon={Pencil} tone="soft" size={16} />}
      leading={
        <View style={styles.picture}>
          {hasWaveform ? (
            <Waveform peaks={peaks} height={28} style={styles.waveform} />
          ) : (
            <Icon icon={STATE_ICONS[status.state]} tone={tone} size={22} />
          )}
        </View>
      }
      actions={
        <>
          {status.state === 'tooLong' && (
            <Button
              label="Crop"
              aria-label={`Crop ${title}`}
              onPress={onCrop}
            />
          )}
          {!isLocked && status.state !== 'uploaded' && (
            <IconButton
              icon={X}
              tone="soft"
              label={`Remove ${title}`}
              onPress={() => uploadQueue.removeItems(other => other.id === id)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 36, alignItems: 'center' },
  waveform: { alignSelf: 'stretch' },
});
