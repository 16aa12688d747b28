import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  allowAndCopyBackups,
  COPY_JOB,
  loadKeepFolder,
  pickKeepFolder,
  selectUncopiedBackups,
} from '../../../state/backups/keepFolder';
import { selectIsJobRunning } from '../../../state/jobs';
import { count } from '../../../text/quantities';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Picks the directory that receives a file copy of each backup. Renders nothing on phones. */
export function KeepFolderRow({ style }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const isSupported = useWorkflows().services.documents.keepFolder !== null;
  const directory = useAppSelector(state => state.keepFolder);
  const uncopiedCount = useAppSelector(
    state => selectUncopiedBackups(state).length,
  );
  const isCopying = useAppSelector(state =>
    selectIsJobRunning(state, COPY_JOB),
  );

  useEffect(() => {
    dispatch(loadKeepFolder());
  }, [dispatch]);

  if (!isSupported) {
    return null;
  }
  return (
    <RowGroup style={style}>
      {directory ? (
        <Row
          icon={FolderCheck}
          iconTone="good"
          title={`Copies go in “${directory.name}”`}
          detail="Change folder"
          onPress={() => dispatch(pickKeepFolder())}
        />
      ) : (
        <Row
          icon={FolderPlus}
          iconTone="warning"
          title="Choose a folder for copies"
          detail="A browser can clear its storage. A file in your own folder stays."
          onPress={() => dispatch(pickKeepFolder())}
        />
      )}
      {uncopiedCount > 0 && !isCopying && (
        <Row
          icon={FolderSync}
          iconTone="warning"
          title={`Copy ${count(uncopiedCount, 'backup')} now`}
          detail="Not in the folder yet"
          onPress={() => dispatch(allowAndCopyBackups())}
        />
      )}
    </RowGroup>
  );
}
