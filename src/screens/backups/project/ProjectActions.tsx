import FileMusic from 'lucide-react-native/icons/file-music';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../hooks/useStore';
import { hasRecordedEvents } from '../../../music/backup';
import { saveExtractedProject } from '../../../state/backups/library';
import { openProjectCopy } from '../../../state/localProjects/thunks';
import { SPACE } from '../../../theme';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { isImporting } from '../describeBackup';
import { useHasInspector } from '../detail/DetailPage';
import { useLibraryNavigation } from '../useLibraryNavigation';
import { BackupMidiButton } from './BackupMidiButton';
import type { ProjectSource } from './ProjectSource';

interface Props {
  source: ProjectSource;
}

export function ProjectActions({ source }: Props): ReactElement {
  const { summary, number } = source;
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const { openDetail } = useLibraryNavigation();
  const [isExtracting, startExtracting] = useTransition();
  const [isCopying, startCopying] = useTransition();
  const hasInspector = useHasInspector();
  const canExtract = summary.kind === 'system';
  // Three buttons fit one narrow row only without their icons.
  const showsIcons = hasInspector || !canExtract;
  const buttonProps = { disabled: isImporting(summary), style: styles.button };

  async function extractProject(): Promise<void> {
    const id = await dispatch(saveExtractedProject(summary.id, number));
    if (id) {
      openDetail({ kind: 'backup', id });
    }
  }

  async function openCopy(): Promise<void> {
    if (await dispatch(openProjectCopy(summary.id, number))) {
      openScreen('Scene');
    }
  }

  return (
    <View style={styles.row}>
      {canExtract && (
        <Button
          label="Extract project"
          icon={showsIcons ? PackageOpen : undefined}
          busy={isExtracting}
          onPress={() => startExtracting(extractProject)}
          {...buttonProps}
        />
      )}
      <Button
        label="Open a copy"
        icon={showsIcons ? SquarePen : undefined}
        busy={isCopying}
        onPress={() => startCopying(openCopy)}
        {...buttonProps}
      />
      <BackupMidiButton
        source={source}
        icon={showsIcons ? FileMusic : undefined}
        {...buttonProps}
        disabled={isImporting(summary) || !hasRecordedEvents(source.project)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
