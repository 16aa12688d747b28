import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { CardGrid } from '../../../components/CardGrid';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Section } from '../../../components/Section';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import {
  getNumberedEntries,
  hasMusic,
  hasRecordedEvents,
  type ByProject,
} from '../../../music/backup';
import { scenesOf } from '../../../music/blankProject';
import { findBusiestScene } from '../../../music/findBusiestScene';
import type { Project } from '../../../music/project';
import { count, formatTempo } from '../../../text/quantities';
import { formatNames, formatSentence } from '../../../text/sentences';
import { SPACE } from '../../../theme';
import type { ProjectNumber } from '../../../types/ids';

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
  const title = `Project ${number}`;
  const tempo = `${formatTempo(project.tempo)} BPM`;
  const contents = hasRecordedEvents(project)
    ? count(scenesOf(project).length, 'scene')
    : 'Pads only';
  return (
    <Card
      padding="s"
      label={spokenName(title, tempo, contents)}
      onPress={onPress}
    >
      <NoteThumbnail
        project={project}
        passage={{ kind: 'scene', scene: findBusiestScene(project) }}
        height={48}
        style={styles.thumbnail}
      />
      <Text variant="strong">{title}</Text>
      <Text variant="mono" tone="soft">{`${tempo}\n${contents}`}</Text>
    </Card>
  );
}

function describeEmptyProjects(numbers: ProjectNumber[]): string {
  const verb = numbers.length === 1 ? 'is' : 'are';
  return formatSentence(`${formatNames('project', numbers)} ${verb} empty`);
}

export function ProjectGrid({ projects, onOpen }: Props): ReactElement | null {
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
      <CardGrid>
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

const styles = StyleSheet.create({
  thumbnail: { marginBottom: SPACE.xs },
});
