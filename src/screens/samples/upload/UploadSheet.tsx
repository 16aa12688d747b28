import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import { Notice } from '../../../components/Notice';
import { RestartNotice } from '../../../components/RestartNotice';
import { Sheet } from '../../../components/Sheet';
import { useConnection } from '../../../hooks/useConnection';
import { useDismissDuplicateToast } from '../../../hooks/useDismissDuplicateToast';
import { useJob } from '../../../hooks/useJobs';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getUploadCost } from '../../../music/samples/uploadFormat';
import { UPLOAD_JOB } from '../../../state/samples/uploading';
import { SPACE } from '../../../theme';
import {
  listPendingUploads,
  type UploadItem,
} from '../../../workflows/samples/UploadQueue';
import { SoundNameSheet } from '../SoundNameSheet';
import { CropSheet } from './CropSheet';
import { ShortfallNotice } from './ShortfallNotice';
import { UploadFooter } from './UploadFooter';
import { UploadItemRow } from './UploadItemRow';
import { UploadOptions } from './UploadOptions';
import { describeQueue } from './uploadText';
import { useUploadQueue } from './useUploadQueue';

/** The upload queue. Closing it leaves running work and unfinished items as they are. */
export function UploadSheet(): ReactElement | null {
  const { uploadQueue } = useWorkflows();
  const { items, isSheetOpen, format, failure } = useUploadQueue();
  const { unit } = useConnection();
  const isUploading = useJob(UPLOAD_JOB) !== null;
  const [editedId, setEditedId] = useState<string | null>(null);
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<UploadItem>>(null);
  const isVisible = isSheetOpen && isFocused;
  useDismissDuplicateToast(isVisible ? failure?.message : null);

  // The failure's notice is above the first row.
  useEffect(() => {
    if (failure) {
      listRef.current?.scrollToTop();
    }
  }, [failure]);

  if (!isVisible) {
    return null;
  }

  const sounds = listPendingUploads(items).map(({ sound }) => sound.info);
  const cost = getUploadCost(sounds, format);
  const shortfall = unit && !isUploading ? cost - unit.freeBytes : 0;
  const editedItem = items.find(({ id }) => id === editedId);

  function handleClose(): void {
    uploadQueue.updateState({ isSheetOpen: false });
    uploadQueue.removeItems(
      ({ status }) =>
        status.state === 'uploaded' || status.state === 'unreadable',
    );
  }

  const notices = (
    <View style={styles.notices}>
      <RestartNotice />
      {shortfall > 0 && (
        <ShortfallNotice
          sounds={sounds}
          format={format}
          shortfall={shortfall}
        />
      )}
      {shortfall <= 0 && failure && failure.code !== 'cancelled' && (
        <Notice
          tone="bad"
          title="Not finished"
          message={`${failure.message} The remaining files are still here.`}
        />
      )}
    </View>
  );
  return (
    <Sheet
      visible
      title="Upload sounds"
      subtitle={describeQueue(items)}
      scrolls={false}
      onClose={handleClose}
      footer={
        <UploadFooter
          soundCount={sounds.length}
          cost={cost}
          onClose={handleClose}
        />
      }
    >
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        contentContainerStyle={undefined}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={items.length}>
            <UploadItemRow
              item={item}
              format={format}
              isLocked={isUploading}
              onCrop={() => setEditedId(item.id)}
              onRename={() => setEditedId(item.id)}
            />
          </ListCell>
        )}
        ListHeaderComponent={notices}
        ListFooterComponent={
          sounds.length > 0 && !isUploading ? (
            <UploadOptions soundCount={sounds.length} />
          ) : null
        }
      />
      {editedItem?.status.state === 'tooLong' && (
        <CropSheet
          id={editedItem.id}
          title={editedItem.title}
          status={editedItem.status}
          onClose={() => setEditedId(null)}
        />
      )}
      {editedItem?.status.state === 'ready' && (
        <SoundNameSheet
          initialName={editedItem.status.sound.info.name}
          onSave={async name => uploadQueue.renameSound(editedItem.id, name)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.s, paddingBottom: SPACE.s },
});
