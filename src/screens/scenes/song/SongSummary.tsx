import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DragPreview } from '../../../components/drag/DragPreview';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { Draft } from '../../../music/edits/draft';
import { buildTimeline } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import type { ScenesRoutes } from '../../navigation/routes';
import { SceneDragPreview } from '../grid/SceneDragPreview';
import { formatLength, SONG_PASSAGE } from './describeSong';
import { SummaryRows } from './SummaryRows';
import { useSongDrag } from './useSongDrag';

const MAX_ROW_COUNT = 12;

/** The song's first positions, which can be reordered. A press opens the Song editor there. */
export function SongSummary({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
  const session = useSongDrag();
  const project = draft.staged;
  const openSong = (positionIndex?: number): void =>
    navigation.navigate('Song', { positionIndex });
  const editAction = { label: 'Edit song', onPress: () => openSong() };
  if (!project.song) {
    return (
      <Section title="Song" action={editAction}>
        <RowGroup>
          <Row
            icon={ListMusic}
            title="No song yet"
            detail="Put scenes in the order that they should play."
            onPress={editAction.onPress}
          />
        </RowGroup>
      </Section>
    );
  }
  const { sections } = buildTimeline(project, SONG_PASSAGE);
  const hiddenCount = sections.length - MAX_ROW_COUNT;
  return (
    <Section
      title={`Song · ${formatLength(sections, project.tempo)}`}
      action={editAction}
    >
      <Card padding="none" style={styles.card}>
        <SummaryRows
          draft={draft}
          sections={sections.slice(0, MAX_ROW_COUNT)}
          session={session}
          onPress={openSong}
        />
        {hiddenCount > 0 && (
          <Row
            title={count(hiddenCount, 'more position')}
            onPress={() => openSong(MAX_ROW_COUNT)}
          />
        )}
      </Card>
      <DragPreview
        session={session}
        renderItem={({ sceneNumber }) => (
          <SceneDragPreview project={project} sceneNumber={sceneNumber} />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
