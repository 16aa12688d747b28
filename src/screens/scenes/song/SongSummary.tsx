import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { Draft } from '../../../music/edits/draft';
import { buildTimeline } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import type { ScenesRoutes } from '../routes';
import { formatLength, SONG_PASSAGE } from './describeSong';
import { PositionButton } from './PositionButton';

const MAX_ROW_COUNT = 12;

/** The song's first positions, each of which opens the Song editor there. */
export function SongSummary({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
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
      <RowGroup>
        {sections.slice(0, MAX_ROW_COUNT).map((section, index) => (
          <PositionButton
            key={index}
            draft={draft}
            index={index}
            section={section}
            thumbnailWidth={88}
            onPress={() => openSong(index)}
          />
        ))}
        {hiddenCount > 0 && (
          <Row
            title={count(hiddenCount, 'more position')}
            onPress={() => openSong(MAX_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
