import type { ReactElement } from 'react';
import type { IndexRange } from '../../../music/arrange/indexRange';
import { getPositions } from '../../../music/arrange/songEdits';
import type { Project } from '../../../music/project';
import { BarsSheet } from '../bars/BarsSheet';
import { RepeatSheet } from './RepeatSheet';
import { ReplaceSheet } from './ReplaceSheet';

export type PositionSheetKind = 'repeat' | 'replace' | 'bars';

interface Props {
  kind: PositionSheetKind;
  project: Project;
  range: IndexRange;
  onClose: () => void;
}

/** The sheet of an action on the selected positions that needs further input. */
export function PositionSheet({
  kind,
  project,
  range,
  onClose,
}: Props): ReactElement {
  const positions = getPositions(project);
  switch (kind) {
    case 'repeat':
      return (
        <RepeatSheet
          range={range}
          positionCount={positions.length}
          onClose={onClose}
        />
      );
    case 'replace':
      return <ReplaceSheet project={project} range={range} onClose={onClose} />;
    case 'bars':
      return (
        <BarsSheet visible scene={positions[range.start]} onClose={onClose} />
      );
  }
}
