import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { spokenName } from '../../components/spokenName';
import { useLayout } from '../../hooks/useLayout';
import { useDraft, useProjectRecord } from '../../hooks/useProject';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatTempoAndKey } from '../../music/scales';
import { newProjectRequested } from '../../state/localProjects/slice';
import { chooseProject } from '../../state/projects/reading';
import type { ProjectChoice } from '../../state/projects/slice';
import { formatProjectTitle } from '../../text/projectTitle';
import { ProjectList } from './ProjectList';

interface Props {
  /** Controls rendered at the end of the row. */
  actions?: ReactNode;
}

/** Shows the app's chosen project, and opens a sheet that changes it. */
export function ProjectChooser({ actions }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.projects.chosen);
  const record = useProjectRecord();
  const draft = useDraft();
  const { low } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const title = chosen
    ? formatProjectTitle(chosen.home, record?.name)
    : undefined;
  const unreadDetail = chosen ? 'Not read yet' : undefined;

  function handleChoose(choice: ProjectChoice): void {
    setIsOpen(false);
    dispatch(chooseProject(choice));
  }

  function handleNewProject(): void {
    setIsOpen(false);
    dispatch(newProjectRequested());
  }

  return (
    <>
      <RowGroup>
        <Row
          label={spokenName('Choose project', title)}
          title={title ?? 'Choose project'}
          maxTitleLineCount={low ? 1 : 2}
          detail={draft ? formatTempoAndKey(draft.staged) : unreadDetail}
          detailVariant="mono"
          trailing={<Icon icon={ChevronsUpDown} size={18} />}
          actions={actions}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        title="Choose project"
        visible={isOpen}
        footer={
          <Button label="New Project" icon={Plus} onPress={handleNewProject} />
        }
        onClose={() => setIsOpen(false)}
      >
        <ProjectList onChoose={handleChoose} />
      </Sheet>
    </>
  );
}
