import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFocusedDraft } from '../../hooks/useFocusedDraft';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import type { Draft } from '../../music/edits/draft';
import { SPACE } from '../../theme';
import { Screen } from '../navigation/Screen';
import { SceneGrid } from './grid/SceneGrid';
import { ProjectChooser } from './projects/ProjectChooser';
import { ProjectMenu } from './projects/ProjectMenu';
import { ProjectPlaceholder } from './projects/ProjectPlaceholder';
import { ReadFailureNotice } from './projects/ReadFailureNotice';
import { SONG_PASSAGE } from './song/describeSong';
import { SongCommitNotice } from './song/SongNotices';
import { SongSummary } from './song/SongSummary';
import { STAGED_BAR_JOB_KINDS, StagedBar } from './staging/StagedBar';

function ProjectContent({ draft }: { draft: Draft }): ReactElement {
  const isFocused = useIsFocused();
  const isPhone = useLayout().size === 'phone';
  const songSummary = <SongSummary draft={draft} />;
  return (
    <>
      <ReadFailureNotice />
      {isFocused && <SongCommitNotice draft={draft} />}
      <View style={styles.columns}>
        <SceneGrid draft={draft} footer={isPhone && songSummary} />
        {!isPhone && (
          <ScrollView
            style={styles.song}
            contentContainerStyle={styles.songContent}
          >
            {songSummary}
          </ScrollView>
        )}
      </View>
    </>
  );
}

export function ScenesScreen(): ReactElement {
  const draft = useFocusedDraft();
  const projectId = useAppSelector(state => state.projects.chosen?.id);
  return (
    <Screen
      title="Scenes"
      scrolls={!draft}
      width="full"
      footer={<StagedBar passage={SONG_PASSAGE} />}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
    >
      <ProjectChooser actions={draft && <ProjectMenu />} />
      {draft ? (
        <ProjectContent key={projectId} draft={draft} />
      ) : (
        <ProjectPlaceholder />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  song: { width: 344, flexGrow: 0, flexShrink: 0 },
  songContent: { paddingBottom: SPACE.m },
});
