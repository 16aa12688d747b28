import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useKeepFolder } from '../../../hooks/useKeepFolder';

/** Picks the directory that receives a file copy of each backup. Renders nothing on phones. */
export function KeepFolderRow(): ReactElement | null {
  const keepFolder = useKeepFolder();
  if (!keepFolder) {
    return null;
  }
  const { directoryName, pickDirectory } = keepFolder;
  return (
    <RowGroup>
      {directoryName === null ? (
        <Row
          icon={FolderPlus}
          iconTone="warning"
          title="Choose a folder for copies"
          detail="A browser can clear its storage. A file in your own folder stays."
          onPress={pickDirectory}
        />
      ) : (
        <Row
          icon={FolderCheck}
          iconTone="good"
          title={`A copy goes in “${directoryName}”`}
          detail="Change folder"
          onPress={pickDirectory}
        />
      )}
    </RowGroup>
  );
}
