import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { MAX_FONT_SCALE } from '../../components/SceneBadge';
import { spokenName } from '../../components/spokenName';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { describeProjectContents } from '../../music/describeProjectContents';
import { findBusiestScene } from '../../music/findBusiestScene';
import type { ProjectChoice } from '../../state/projects/slice';
import { formatProjectTitle } from '../../text/projectTitle';
import { capitalize } from '../../text/sentences';
import { makeStyles, SPACE, type Tone } from '../../theme';
import type { ProjectView } from '../../workflows/drafts/Drafts';

interface Props {
  choice: ProjectChoice;
  onPress: () => void;
}

const THUMBNAIL_HEIGHT = 52;

function getStatus(
  view: ProjectView | undefined,
  hasFailed: boolean,
): { text: string; tone: Tone } {
  if (view?.record.notWritten) {
    return { text: 'not written', tone: 'bad' };
  }
  if (view && view.editCount > 0) {
    return { text: `${view.editCount} staged`, tone: 'accent' };
  }
  if (hasFailed) {
    return { text: 'Unreadable', tone: 'bad' };
  }
  if (!view?.draft) {
    return { text: 'Reading…', tone: 'soft' };
  }
  return {
    text: capitalize(describeProjectContents(view.draft.staged)),
    tone: 'soft',
  };
}

export function ProjectTile({
  choice: { id, home },
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const view = useAppSelector(state => state.projects.views[id]);
  const hasFailed = useAppSelector(state =>
    Boolean(state.projects.failures[id]),
  );
  const isChosen = useAppSelector(state => state.projects.chosen?.id === id);
  const project = view?.draft?.staged;
  const name = view?.record.name;
  const title = formatProjectTitle(home, name);
  const status = getStatus(view, hasFailed);
  return (
    <Card
      padding="s"
      label={spokenName(title, status.text)}
      selected={isChosen}
      onPress={onPress}
    >
      {project ? (
        <NoteThumbnail
          project={project}
          passage={{ kind: 'scene', scene: findBusiestScene(project) }}
          height={THUMBNAIL_HEIGHT}
        />
      ) : (
        <View style={styles.placeholder} />
      )}
      <Text
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {home && name ? `${home.number} ${name}` : title}
      </Text>
      <Text
        variant="mono"
        tone={status.tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {status.text}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  placeholder: {
    height: THUMBNAIL_HEIGHT,
    borderRadius: radius.inner,
    backgroundColor: colours.well,
  },
  title: { marginTop: SPACE.xs },
}));
