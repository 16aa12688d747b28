import equal from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import type { DragSession } from '../../../components/drag/DragSession';
import { useDragSession } from '../../../components/drag/useDragSession';
import { ALL_PADS, padAt } from '../../../music/pads';
import { GROUPS, type PadId } from '../../../types/ids';
import type { PadEditor } from '../usePadEditor';
import { FIRST_GROUP_INDEX, PadDropZone } from './PadDropZone';

export interface PadDrag {
  session: DragSession<PadId>;
  dropZone: PadDropZone;
}

/** A drop opens the Move sheet. Dragging over a group's tab shows that group, and a drop there keeps the key. */
export function usePadDrag({ bank, selection, setSheet }: PadEditor): PadDrag {
  const { showGroup } = selection;
  const session = useDragSession<PadId>((pad, dropIndex) => {
    const destination = ALL_PADS[dropIndex] ?? {
      group: GROUPS[dropIndex - FIRST_GROUP_INDEX],
      pad: pad.pad,
    };
    if (padAt(bank.project, pad).slot > 0 && !equal(pad, destination)) {
      setSheet({ kind: 'move', pad, destination });
    }
  });
  const [drag] = useState(() => ({ session, dropZone: new PadDropZone() }));

  useEffect(() => {
    session.dropZone = drag.dropZone;
    return session.subscribe(() => {
      const dropIndex = session.getState()?.dropIndex ?? -1;
      if (dropIndex >= FIRST_GROUP_INDEX) {
        showGroup(GROUPS[dropIndex - FIRST_GROUP_INDEX]);
      }
    });
  }, [drag, session, showGroup]);

  return drag;
}
