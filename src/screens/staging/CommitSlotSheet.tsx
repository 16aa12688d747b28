import { useEffect, type ReactElement } from 'react';
import { CardGrid } from '../../components/CardGrid';
import { ConnectPrompt } from '../../components/ConnectPrompt';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useConnection } from '../../hooks/useConnection';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hasMusic } from '../../music/backup';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { loadStoredProjects } from '../../state/projects/catalog';
import { choiceOfHome } from '../../state/projects/slice';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { ProjectTile } from '../projects/ProjectTile';

interface Props {
  onChoose: (home: ProjectHome) => void;
  onClose: () => void;
}

/** Picks the unit's project that an app-only project is written to. Empty ones come first. */
export function CommitSlotSheet({ onChoose, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const views = useAppSelector(state => state.projects.views);
  useEffect(() => {
    dispatch(loadStoredProjects());
  }, [dispatch]);

  function isEmpty(home: ProjectHome): boolean {
    const draft = views[idOfHome(home)]?.draft;
    return draft ? !hasMusic(draft.stored) && draft.edits.length === 0 : false;
  }

  const homes = unit
    ? numbersUpTo(PROJECT_COUNT).map(number => ({
        serial: unit.serial,
        number,
      }))
    : [];
  const sections = [
    { title: 'Empty', homes: homes.filter(isEmpty) },
    { title: 'Replace a project', homes: homes.filter(home => !isEmpty(home)) },
  ].filter(section => section.homes.length > 0);

  return (
    <Sheet
      visible
      title="Commit to which project?"
      subtitle="You see what it would replace before anything is written."
      onClose={onClose}
    >
      {!unit && (
        <ConnectPrompt message="Until then your project is not written, and stays safe in Padloft." />
      )}
      {sections.map(section => (
        <Section key={section.title} title={section.title}>
          <CardGrid>
            {section.homes.map(home => (
              <ProjectTile
                key={home.number}
                choice={choiceOfHome(home)}
                onPress={() => onChoose(home)}
              />
            ))}
          </CardGrid>
        </Section>
      ))}
    </Sheet>
  );
}
