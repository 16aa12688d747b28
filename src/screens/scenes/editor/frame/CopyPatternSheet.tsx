import { useState, type ReactElement } from 'react';
import { GroupPicker } from '../../../../components/GroupPicker';
import { Sheet } from '../../../../components/Sheet';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useProjectRecord } from '../../../../hooks/useProject';
import { useStageWithToast } from '../../../../hooks/useStage';
import { useWorkflows } from '../../../../hooks/useWorkflows';
import { planCopyPattern } from '../../../../music/notes/patternEdits';
import type { PatternId } from '../../../../types/ids';
import { getTuningData } from '../../../../workflows/drafts/getTuningData';
import { PatternList } from './PatternList';

interface Props {
  target: EditorTarget;
  onClose: () => void;
}

export function CopyPatternSheet({ target, onClose }: Props): ReactElement {
  const { draft, patternId } = target;
  const stageWithToast = useStageWithToast();
  const context = useWorkflows();
  const record = useProjectRecord();
  const [group, setGroup] = useState(target.group);

  function copyPattern(destination: PatternId): void {
    onClose();
    if (!record) {
      return;
    }
    const tuning = getTuningData(context, record);
    stageWithToast(
      project => planCopyPattern(project, patternId, destination, tuning),
      `Copied ${patternId} to ${destination}`,
    );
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
