import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ListMusic from 'lucide-react-native/icons/list-music';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useFocusedDraft } from '../../hooks/useFocusedDraft';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { slotsUsed } from '../../music/pads';
import { SPACE } from '../../theme';
import type { ScenesRoutes } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { ProjectChooser } from '../projects/ProjectChooser';
import { ProjectMenu } from '../projects/ProjectMenu';
import { ProjectPlaceholder } from '../projects/ProjectPlaceholder';
import { ReadFailureNotice } from '../projects/ReadFailureNotice';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../staging/StagedBar';
import { SceneGrid } from './grid/SceneGrid';
import { OfflineSoundsNotice } from './local/OfflineSoundsNotice';
import { ProjectSoundsRow } from './local/ProjectSoundsRow';
import { SONG_PASSAGE } from './song/describeSong';
import { SongCommitNotice } from './song/SongNotices';
import { SongSummary } from './song/SongSummary';

/** With more scenes than this, a phone's grid pushes the song summary off the screen. */
const MAX_SCENES_ABOVE_SONG = 8;

export function ScenesScreen({
  navigation,
}: NativeStackScreenProps<ScenesRoutes, 'Scenes'>): ReactElement {
  const draft = useFocusedDraft();
  const projectId = useAppSelector(state => state.projects.chosen?.id);
  const home = useAppSelector(state => state.projects.chosen?.home);
  const isFocused = useIsFocused();
  const isPhone = useLayout().size === 'phone';
  const isSongOffScreen =
    isPhone && (draft?.staged.scenes.length ?? 0) > MAX_SCENES_ABOVE_SONG;
  const songSummary = draft && <SongSummary draft={draft} />;
  return (
    <Screen
      title="Scenes"
      actions={
        isSongOffScreen && (
          <IconButton
            icon={ListMusic}
            label="Open the song"
            onPress={() => navigation.navigate('Song', {})}
          />
        )
      }
      scrolls={false}
      footer={<StagedBar passage={SONG_PASSAGE} />}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
      contentStyle={styles.columns}
    >
      <View style={styles.scenes}>
        <ProjectChooser actions={draft && <ProjectMenu />} />
        {draft ? (
          <Fragment key={projectId}>
            <ReadFailureNotice />
            {home && <OfflineSoundsNotice home={home} project={draft.staged} />}
            {(!home || slotsUsed(draft.staged).length === 0) && (
              <ProjectSoundsRow project={draft.staged} />
            )}
            {isFocused && <SongCommitNotice />}
            <SceneGrid draft={draft} footer={isPhone && songSummary} />
          </Fragment>
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            <ProjectPlaceholder />
          </ScrollView>
        )}
      </View>
      {draft && !isPhone && (
        <ScrollView
          style={styles.song}
          contentContainerStyle={styles.songContent}
        >
          {songSummary}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.m },
  scenes: { flex: 1, gap: SPACE.s },
  placeholder: { flexGrow: 1 },
  // The section's link extends `SPACE.s` past the column, and must not overflow the scroll view.
  song: {
    width: 344 + SPACE.s,
    marginRight: -SPACE.s,
    flexGrow: 0,
    flexShrink: 0,
  },
  songContent: {
    paddingTop: SPACE.s,
    paddingRight: SPACE.s,
    paddingBottom: SPACE.m,
  },
});
