import type { ReactElement } from 'react';
import { CardGrid } from '../../components/CardGrid';
import { Section } from '../../components/Section';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { selectUnit } from '../../state/connection/slice';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { ProjectCard } from './ProjectCard';

export function ProjectGrid(): ReactElement | null {
  // Mounting the cards under another screen would delay the first read of that screen's project.
  const unit = useFocusedSelector(state => selectUnit(state));
  const { newProject } = useFirstRunActions();
  if (!unit) {
    return null;
  }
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
