import type { ReactElement } from 'react';
import { CardGrid } from '../../components/CardGrid';
import { Section } from '../../components/Section';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import type { UnitInfo } from '../../services/DeviceLink';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { ProjectCard } from './ProjectCard';

interface Props {
  unit: UnitInfo;
}

export function ProjectGrid({ unit }: Props): ReactElement {
  const { newProject } = useFirstRunActions();
  return (
    <Section title="Projects on the unit" action={newProject}>
      <CardGrid>
        {numbersUpTo(PROJECT_COUNT).map(number => (
          <ProjectCard
            key={number}
            home={{ serial: unit.serial, number }}
            isOpenOnUnit={number === unit.openProject}
          />
        ))}
      </CardGrid>
    </Section>
  );
}
