import { useState, type ReactElement } from 'react';
import { GroupPicker } from '../../../../components/GroupPicker';
import { Sheet } from '../../../../components/Sheet';
import { useStage } from '../../../../hooks/useStage';
import { useAppDispatch } from '../../../../hooks/useStore';
import { planCopyPattern } from '../../../../music/edits/patternEdits';
import { undo } from '../../../../state/projects/staging';
import { showToast } from '../../../../state/toast';
import type { PatternId } from '../../../../types/ids';
import type { EditorTarget } from '../useEditorTarget';
import { PatternList } from './PatternList';

interface Props {
  target: EditorTarget;
  onClose: () => void;
}

export function CopyPatternSheet({ target, onClose }: Props): ReactElement {
  const { draft, patternId } = target;
  const dispatch = useAppDispatch();
  const stage = useStage();
  const [group, setGroup] = useState(target.group);

  function copyPattern(destination: PatternId): void {
    onClose();
    if (stage(project => planCopyPattern(project, patternId, destination))) {
      dispatch(showToast(`Copied ${patternId} to ${destination}`, undo()));
    }
  }

  return (
    <Sheet
      visible
      scrolls={false}
      onClose={onClose}
      title={`Copy ${patternId} to`}
      subtitle="The copy replaces what is there. You can undo it."
    >
      <GroupPicker value={group} onChange={setGroup} />
      <PatternList
        project={draft.staged}
        group={group}
        selectedId={patternId}
        onSelect={copyPattern}
      />
    </Sheet>
  );
}
