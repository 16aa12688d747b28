import type { ReactElement } from 'react';
import { Dropdown } from '../../components/Dropdown';
import { useAppSelector } from '../../hooks/useStore';
import { describeProjectContents } from '../../music/describeProjectContents';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { idOfHome } from '../../storage/ProjectStore';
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
  const contents = describeProjectContents(view.draft.stored);
  return `Project ${number} · ${view.record.name || contents}`;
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
