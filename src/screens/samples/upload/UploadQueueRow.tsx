import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { describeQueue } from './uploadText';
import { useUploadQueue } from './useUploadQueue';

/** Reopens the upload sheet. Renders nothing while the queue is empty. */
export function UploadQueueRow(): ReactElement | null {
  const { uploadQueue } = useWorkflows();
  const { items } = useUploadQueue();
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={ListMusic}
        title="Upload queue"
        detail={describeQueue(items)}
        onPress={() => uploadQueue.updateState({ isSheetOpen: true })}
      />
    </RowGroup>
  );
}
