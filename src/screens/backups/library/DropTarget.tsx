import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { useFileDrop } from '../../../hooks/useFileDrop';
import { useOpenedFiles } from '../../../hooks/useOpenedFiles';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ReadableFile } from '../../../services/FileStore';
import { startImport } from '../../../state/backups/importing';
import { queueFiles } from '../../../state/samples/uploading';
import { makeStyles, SPACE } from '../../../theme';
import { isMediaFileName } from '../../../workflows/samples/openAudioFile';
import { useOpenScreen } from '../../navigation/useOpenScreen';

/** Imports files that are dropped on the window or opened from another app, and shows their tab. */
export function DropTarget(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();

  function handleFiles(files: ReadableFile[]): void {
    const mediaFiles = files.filter(({ name }) => isMediaFileName(name));
    const otherFiles = files.filter(({ name }) => !isMediaFileName(name));
    if (otherFiles.length > 0) {
      openScreen('Backups');
      dispatch(startImport(otherFiles));
    }
    if (mediaFiles.length > 0) {
      openScreen('Samples');
      dispatch(queueFiles(mediaFiles));
    }
  }

  useOpenedFiles(handleFiles);
  const isHovering = useFileDrop(handleFiles);
  if (!isHovering) {
    return null;
  }
  return (
    <View role="status" style={styles.backdrop}>
      <View style={styles.frame}>
        <EmptyState
          icon={Import}
          title="Drop to import"
          message="Backups and MIDI files go to Backups, and audio files and videos to Samples. Nothing is written to your sampler."
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    padding: SPACE.l,
    pointerEvents: 'none',
    backgroundColor: colours.page,
  },
  frame: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: radius.card,
  },
}));
