import { FlashList } from '@shopify/flash-list';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import type { RecordingRecord } from '../../../storage/RecordingStore';
import { SPACE } from '../../../theme';
import { SamplesLayout } from '../SamplesLayout';
import { RecordingDetail } from './RecordingDetail';
import { RecordingRow } from './RecordingRow';
import { useMicrophonePermission } from './useMicrophonePermission';

interface Props {
  recordings: readonly RecordingRecord[];
  toolbar: ReactElement;
  onRecord: () => void;
}

export function RecordingsPane({
  recordings,
  toolbar,
  onRecord,
}: Props): ReactElement {
  const microphone = useMicrophonePermission();
  const [activeId, setActiveId] = useState<string | null>(null);
  const activeRecording = recordings.find(({ id }) => id === activeId);
  const closeDetail = (): void => setActiveId(null);
  const detail = activeRecording && {
    title: activeRecording.sound.info.name,
    content: (
      <RecordingDetail
        key={activeId}
        recording={activeRecording}
        onClose={closeDetail}
      />
    ),
  };
  return (
    <SamplesLayout
      toolbar={toolbar}
      detail={detail}
      detailHint={
        recordings.length > 0
          ? 'Choose a recording to edit, upload or share it.'
          : undefined
      }
      onCloseDetail={closeDetail}
      renderList={header => (
        <FlashList
          {...LIST_PROPS}
          data={recordings}
          keyExtractor={recording => recording.id}
          renderItem={({ item, index }) => (
            <ListCell index={index} rowCount={recordings.length}>
              <RecordingRow
                recording={item}
                isActive={item.id === activeId}
                onPress={() => setActiveId(item.id)}
              />
            </ListCell>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={
            <EmptyState
              icon={Mic}
              title="No recordings yet"
              message="Sample anything around you, with or without your sampler."
              actions={[
                {
                  label: 'Make a recording',
                  disabled: microphone.isDenied,
                  onPress: onRecord,
                },
              ]}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.m },
});
