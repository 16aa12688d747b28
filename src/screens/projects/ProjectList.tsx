import type { ReactElement } from 'react';
import { CardGrid } from '../../components/CardGrid';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAllProjects } from '../../hooks/useAllProjects';
import { useConnection } from '../../hooks/useConnection';
import type { ProjectChoice } from '../../state/projects/slice';
import { buildProjectSections } from './projectSections';
import { ProjectTile } from './ProjectTile';

interface Props {
  onChoose: (choice: ProjectChoice) => void;
}

/** Every project that the app can open, in a section per unit. */
export function ProjectList({ onChoose }: Props): ReactElement {
  const { unit } = useConnection();
  const views = useAllProjects();
  const records = Object.values(views).flatMap(view =>
    view ? [view.record] : [],
  );

  return (
    <>
      {!unit && (
        <Notice message="Connect a device to read its projects. Those read before can be edited without it." />
      )}
      {buildProjectSections(records, unit).map(({ title, choices }) => (
        <Section key={title} title={title}>
          <CardGrid>
            {choices.map(choice => (
              <ProjectTile
                key={choice.id}
                choice={choice}
                onPress={() => onChoose(choice)}
              />
            ))}
          </CardGrid>
        </Section>
      ))}
    </>
  );
}
