import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { FooterBar } from '../../components/FooterBar';
import { MenuButton } from '../../components/MenuButton';
import { NameSheet } from '../../components/NameSheet';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useMidiPatterns } from '../../hooks/useMidiPatterns';
import { useDraft, useProjectRecord } from '../../hooks/useProject';
import { useAppDispatch } from '../../hooks/useStore';
import {
  deleteMidiPattern,
  renameMidiPattern,
  shareMidiPattern,
} from '../../state/midiPatterns';
import type {
  MidiPatternId,
  MidiPatternRecord,
} from '../../storage/MidiPatternStore';
import { formatProjectTitle } from '../../text/projectTitle';
import { SPACE } from '../../theme';
import { MidiImportSheet } from '../midi/MidiImportSheet';
import { MidiSongView } from '../midi/MidiSongView';
import { useMidiSong } from '../midi/useMidiSong';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { DetailPage } from './detail/DetailPage';

function PatternPage({
  pattern,
}: {
  pattern: MidiPatternRecord;
}): ReactElement {
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const draft = useDraft();
  const record = useProjectRecord();
  const { newProject } = useFirstRunActions();
  const { song, failure } = useMidiSong(pattern);
  const [openSheet, setOpenSheet] = useState<'name' | 'import' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const menuActions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('name') },
    {
      label: 'Export or share',
      detail: 'As a MIDI file',
      icon: Share,
      onPress: () => dispatch(shareMidiPattern(pattern)),
    },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      onPress: () => dispatch(deleteMidiPattern(pattern)),
    },
  ];

  const footer = (
    <FooterBar>
      <View style={styles.footer}>
        <Text variant="small" tone="soft" numberOfLines={2} style={styles.fill}>
          {record
            ? `For ${formatProjectTitle(record.home, record.name)}`
            : 'Open or start a project to use it.'}
        </Text>
        {draft ? (
          <Button
            label="Use in a scene"
            variant="primary"
            disabled={!song}
            onPress={() => setOpenSheet('import')}
          />
        ) : (
          <Button variant="primary" {...newProject} />
        )}
      </View>
    </FooterBar>
  );

  return (
    <DetailPage
      title={pattern.name}
      subtitle="MIDI pattern"
      actions={
        <MenuButton
          label="Pattern actions"
          title={pattern.name}
          actions={menuActions}
        />
      }
      footer={footer}
    >
      {failure && (
        <Notice
          tone="bad"
          title="This pattern could not be read"
          message={failure.message}
        />
      )}
      {!failure && !song && (
        <ProgressBar label="Reading the pattern" value={null} />
      )}
      {song && <MidiSongView pattern={pattern} song={song} />}
      {openSheet === 'name' && (
        <NameSheet
          title="Name this pattern"
          hint="Shown in Backups"
          initialName={pattern.name}
          onSave={name => dispatch(renameMidiPattern(pattern.id, name))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'import' && song && draft && (
        <MidiImportSheet
          name={pattern.name}
          song={song}
          project={draft.staged}
          onStaged={() => openScreen('Scene')}
          onClose={closeSheet}
        />
      )}
    </DetailPage>
  );
}

export function MidiPatternDetail({
  id,
}: {
  id: MidiPatternId;
}): ReactElement | undefined {
  const pattern = useMidiPatterns().find(other => other.id === id);
  return pattern && <PatternPage pattern={pattern} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  fill: { flex: 1 },
});
