import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  deleteRecording,
  queueRecording,
  renameRecording,
  shareRecording,
} from '../../../state/samples/recordings';
import type { Thunk } from '../../../state/store';
import type { RecordingRecord } from '../../../storage/RecordingStore';
import { ActionGrid } from '../ActionGrid';
import { EditSoundButton } from '../editor/EditSoundButton';
import { SoundNameSheet } from '../SoundNameSheet';
import { RecordingPlayer } from './RecordingPlayer';

interface Props {
  recording: RecordingRecord;
  onClose: () => void;
}

export function RecordingDetail({ recording, onClose }: Props): ReactElement {
  const { id, sound } = recording;
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndDispatch(thunk: Thunk): void {
    onClose();
    dispatch(thunk);
  }

  return (
    <>
      <RecordingPlayer recording={recording} />
      <Button
        label="Upload to sampler"
        icon={Upload}
        variant="primary"
        onPress={() => closeAndDispatch(queueRecording(recording))}
      />
      <EditSoundButton source={{ kind: 'stored', sound }} onOpen={onClose} />
      <ActionGrid
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
          {
            label: 'Share',
            icon: Share,
            onPress: () => closeAndDispatch(shareRecording(recording)),
          },
          {
            label: 'Delete',
            icon: Trash,
            onPress: () => closeAndDispatch(deleteRecording(recording)),
          },
        ]}
      />
      {isRenaming && (
        <SoundNameSheet
          initialName={sound.info.name}
          onSave={name => dispatch(renameRecording(id, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
