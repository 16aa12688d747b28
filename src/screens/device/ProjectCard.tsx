import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { spokenName } from '../../components/spokenName';
import { Text } from '../../components/Text';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BLANK_PROJECT } from '../../music/blankProject';
import { findBusiestScene } from '../../music/findBusiestScene';
import { chooseProject } from '../../state/projects/reading';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { SPACE } from '../../theme';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { describeProjectState } from './describeProjectState';

const THUMBNAIL_HEIGHTS = { phone: 48, tablet: 88, desktop: 136 };

interface Props {
  home: ProjectHome;
  isOpenOnUnit: boolean;
}

/** One of the unit's projects. Pressing it opens the project in the Scenes tab. */
export function ProjectCard({ home, isOpenOnUnit }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const { size } = useLayout();
  const id = idOfHome(home);
  const view = useFocusedSelector(state => state.projects.views[id]);
  const failure = useAppSelector(state => state.projects.failures[id]);
  const project = view?.draft?.staged ?? BLANK_PROJECT;
  const { details, tone, isEmpty } = describeProjectState(
    view,
    Boolean(failure),
  );
  const name = view?.record.name;
  const isWide = size !== 'phone';
  const title = `Project ${home.number}`;

  function openInScenes(): void {
    dispatch(chooseProject({ id, home }));
    openScreen('Scenes');
  }

  return (
    <Card
      padding="s"
      label={spokenName(
        title,
        name,
        ...details,
        isOpenOnUnit ? 'open on the unit' : undefined,
      )}
      onPress={openInScenes}
      style={[styles.card, isEmpty && styles.emptyCard]}
    >
      <NoteThumbnail
        project={project}
        passage={{ kind: 'scene', scene: findBusiestScene(project) }}
        height={THUMBNAIL_HEIGHTS[size]}
        style={isEmpty && styles.emptyThumbnail}
      />
      <View>
        <View style={styles.titleRow}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {isWide ? title : home.number}
            {name ? ` · ${name}` : ''}
          </Text>
          {isOpenOnUnit && (
            <Text variant="caption" tone="accent">
              Open
            </Text>
          )}
        </View>
        <Text variant="small" tone={tone} numberOfLines={1}>
          {isWide ? details.join(' · ') : details[0]}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  emptyCard: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  emptyThumbnail: { backgroundColor: 'transparent' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flex: 1 },
});
