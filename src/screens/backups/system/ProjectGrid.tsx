import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CardGrid } from '../../../components/CardGrid';
import { Icon } from '../../../components/Icon';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Section } from '../../../components/Section';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import {
  getNumberedEntries,
  hasMusic,
  hasRecordedEvents,
  type ByProject,
} from '../../../music/backup';
import { describeProjectContents } from '../../../music/describeProjectContents';
import { findBusiestScene } from '../../../music/findBusiestScene';
import type { Project } from '../../../music/project';
import { formatTempo, listed } from '../../../text/quantities';
import { capitalize } from '../../../text/sentences';
import { makeStyles, SPACE } from '../../../theme';
import type { ProjectNumber } from '../../../types/ids';

const THUMBNAIL_HEIGHT = 48;

interface Props {
  projects: ByProject<Project>;
  onOpen: (number: ProjectNumber) => void;
}

interface CardProps {
  number: ProjectNumber;
  project: Project;
  onPress: () => void;
}

function ProjectCard({ number, project, onPress }: CardProps): ReactElement {
  const styles = useStyles();
  const title = `Project ${number}`;
  const tempo = `${formatTempo(project.tempo)} BPM`;
  const hasEvents = hasRecordedEvents(project);
  const contents = capitalize(describeProjectContents(project));
  return (
    <Card
      padding="s"
      label={spokenName(title, tempo, contents)}
      onPress={onPress}
    >
      {hasEvents ? (
        <NoteThumbnail
          project={project}
          passage={{ kind: 'scene', scene: findBusiestScene(project) }}
          height={THUMBNAIL_HEIGHT}
          style={styles.thumbnail}
        />
      ) : (
        <View style={[styles.thumbnail, styles.iconWell]}>
          <Icon icon={Grid3x3} tone="soft" />
        </View>
      )}
      <Text variant="strong">{title}</Text>
      <Text variant="mono" tone="soft">{`${tempo}\n${contents}`}</Text>
    </Card>
  );
}

function describeEmptyProjects(numbers: ProjectNumber[]): string {
  return numbers.length === 1
    ? `Project ${numbers[0]} is empty.`
    : `Projects ${listed(numbers)} are empty.`;
}

export function ProjectGrid({ projects, onOpen }: Props): ReactElement | null {
  const { narrow } = useLayout();
  const entries = getNumberedEntries(projects);
  const usedEntries = entries.filter(([, project]) => hasMusic(project));
  const emptyNumbers = entries
    .filter(([, project]) => !hasMusic(project))
    .map(([number]) => number);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title="Projects">
      <CardGrid columnCount={narrow ? 2 : 3}>
        {usedEntries.map(([number, project]) => (
          <ProjectCard
            key={number}
            number={number}
            project={project}
            onPress={() => onOpen(number)}
          />
        ))}
      </CardGrid>
      {emptyNumbers.length > 0 && (
        <Text variant="small" tone="soft">
          {describeEmptyProjects(emptyNumbers)}
        </Text>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  iconWell: {
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
    backgroundColor: colours.well,
  },
  thumbnail: { marginBottom: SPACE.xs },
}));
