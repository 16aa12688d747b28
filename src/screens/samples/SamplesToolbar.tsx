import Mic from 'lucide-react-native/icons/mic';
import Scissors from 'lucide-react-native/icons/scissors';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MemoryMeter } from '../../components/MemoryMeter';
import { MicrophoneNotice } from '../../components/MicrophoneNotice';
import { RestartNotice } from '../../components/RestartNotice';
import { Segmented } from '../../components/Segmented';
import { UnfinishedRestoreNotice } from '../../components/UnfinishedRestoreNotice';
import { useConnection } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { pickUploadFiles } from '../../state/samples/uploading';
import { SPACE } from '../../theme';
import { useOpenSampleEditor } from './editor/useOpenSampleEditor';
import { useMicrophonePermission } from './recordings/useMicrophonePermission';
import { UploadQueueRow } from './upload/UploadQueueRow';

export type SamplesTab = 'sounds' | 'recordings';

interface Props {
  tab: SamplesTab;
  soundCount: number;
  recordingCount: number;
  onTabChange: (tab: SamplesTab) => void;
  onRecord: () => void;
}

function formatTabLabel(name: string, itemCount: number): string {
  return itemCount > 0 ? `${name} · ${itemCount}` : name;
}

export function SamplesToolbar({
  tab,
  soundCount,
  recordingCount,
  onTabChange,
  onRecord,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const { short } = useLayout();
  const openEditor = useOpenSampleEditor();
  const microphone = useMicrophonePermission();
  // An empty list and a recording have their own main action.
  const isUploadPrimary = unit && tab === 'sounds' && soundCount > 0;
  return (
    <View style={styles.toolbar}>
      <RestartNotice />
      <UnfinishedRestoreNotice />
      {unit && <MemoryMeter unit={unit} />}
      <View style={[styles.toolbar, short && styles.singleRow]}>
        <View style={[styles.buttons, short && styles.grow]}>
          <Button
            label="Upload"
            icon={Upload}
            variant={isUploadPrimary ? 'primary' : 'secondary'}
            style={styles.button}
            onPress={() => dispatch(pickUploadFiles())}
          />
          <Button
            label="Record"
            icon={Mic}
            disabled={microphone.isDenied}
            style={styles.button}
            onPress={onRecord}
          />
          <Button
            label="Edit file"
            icon={Scissors}
            style={styles.button}
            onPress={() => openEditor()}
          />
        </View>
        <Segmented<SamplesTab>
          label="Show"
          role="tab"
          options={[
            { value: 'sounds', label: formatTabLabel('Sampler', soundCount) },
            {
              value: 'recordings',
              label: formatTabLabel('Recordings', recordingCount),
            },
          ]}
          value={tab}
          onChange={onTabChange}
          style={short && styles.grow}
        />
      </View>
      {microphone.isDenied && (
        <MicrophoneNotice onRetry={microphone.checkPermission} />
      )}
      <UploadQueueRow />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12 },
  singleRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  grow: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
