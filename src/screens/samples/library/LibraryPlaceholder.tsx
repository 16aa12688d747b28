import AudioLines from 'lucide-react-native/icons/audio-lines';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ConnectPrompt } from '../../../components/ConnectPrompt';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAppDispatch } from '../../../hooks/useStore';
import { pickUploadFiles } from '../../../state/samples/uploading';
import { useFirstRunActions } from '../../navigation/useFirstRunActions';
import type { SampleLibrary } from './useSampleLibrary';

interface Props {
  library: SampleLibrary;
  onShowAll: () => void;
}

export function LibraryPlaceholder({
  library,
  onShowAll,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { importBackup, newProject } = useFirstRunActions();
  if (library.entries.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No sounds found"
        message="Try fewer words, or switch off the filter."
        actions={[{ label: 'Show all sounds', onPress: onShowAll }]}
      />
    );
  }
  if (!library.isConnected) {
    return (
      <ConnectPrompt
        message="Its sounds are listed here. You can record without it, and upload later."
        extraActions={[newProject, importBackup]}
      />
    );
  }
  if (library.isListing) {
    return <ProgressBar label="Listing the sounds" value={null} />;
  }
  return library.failure ? null : (
    <EmptyState
      icon={AudioLines}
      title="No sounds on this sampler"
      message="Upload audio files or videos, or record something."
      actions={[
        { label: 'Choose files', onPress: () => dispatch(pickUploadFiles()) },
      ]}
    />
  );
}
