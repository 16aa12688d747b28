import type { ReactElement } from 'react';
import { Dropdown } from '../../components/Dropdown';
import { useAppSelector } from '../../hooks/useStore';
import { hasMusic } from '../../music/backup';
import { scenesOf } from '../../music/blankProject';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { idOfHome } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import type { ProjectNumber, Serial } from '../../types/ids';
import type { ProjectView } from '../../workflows/drafts/Drafts';

interface Props {
  serial: Serial;
  value: ProjectNumber;
  onChange: (number: ProjectNumber) => void;
  disabled?: boolean;
}

function formatOptionLabel(number: ProjectNumber, view?: ProjectView): string {
  if (!view?.draft) {
    return `Project ${number}`;
  }
  const project = view.draft.stored;
  const size = hasMusic(project)
    ? count(scenesOf(project).length, 'scene')
    : 'empty';
  return `Project ${number} · ${view.record.name || size}`;
}

/** Selects one of a unit's nine projects, showing which are empty. */
export function UnitProjectPicker({
  serial,
  ...dropdownProps
}: Props): ReactElement {
  const views = useAppSelector(state => state.projects.views);
  const options = numbersUpTo(PROJECT_COUNT).map(number => ({
    value: number,
    label: formatOptionLabel(number, views[idOfHome({ serial, number })]),
  }));
  return (
    <Dropdown label="Choose project" options={options} {...dropdownProps} />
  );
}
