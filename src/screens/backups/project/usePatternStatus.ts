import { useMemo } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { comparePatterns } from '../../../music/compare/comparePatterns';
import { selectUnit } from '../../../state/connection/slice';
import { idOfHome } from '../../../storage/ProjectStore';
import type { PatternId } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';
import type { ProjectSource } from './ProjectSource';

const SAME: StatusLabel = { text: 'Same on the unit', tone: 'soft' };
const CHANGED: StatusLabel = { text: 'Differs on the unit', tone: 'warning' };
const ABSENT: StatusLabel = { text: 'Not on the unit', tone: 'warning' };

/** Compares each pattern with the connected unit's project of the same number, as last read. Null without one. */
export function usePatternStatus({
  project,
  number,
}: ProjectSource): (id: PatternId) => StatusLabel | null {
  const unitProject = useAppSelector(state => {
    const unit = selectUnit(state);
    return (
      unit &&
      state.projects.views[idOfHome({ serial: unit.serial, number })]?.draft
        ?.stored
    );
  });
  const differences = useMemo(() => {
    const side = { sounds: {}, where: '' };
    return (
      unitProject &&
      comparePatterns({ ...side, project }, { ...side, project: unitProject })
    );
  }, [project, unitProject]);

  return id => {
    if (!differences) {
      return null;
    }
    const difference = differences.find(
      item => item.part === 'pattern' && item.pattern === id,
    );
    if (!difference) {
      return SAME;
    }
    return difference.status === 'onlyFirst' ? ABSENT : CHANGED;
  };
}
