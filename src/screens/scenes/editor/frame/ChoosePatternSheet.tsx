import type { ReactElement } from 'react';
import { Sheet } from '../../../../components/Sheet';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useStage } from '../../../../hooks/useStage';
import { planChoosePattern } from '../../../../music/arrange/sceneSettingEdits';
import type { PatternId } from '../../../../types/ids';
import { PatternList } from './PatternList';

interface Props {
  target: EditorTarget;
  onClose: () => void;
}

export function ChoosePatternSheet({ target, onClose }: Props): ReactElement {
  const { draft, sceneNumber, group, patternId } = target;
  const stage = useStage();

  function choosePattern(id: PatternId): void {
    onClose();
    stage(project => planChoosePattern(project, sceneNumber, id));
  }

  return (
    <Sheet
      visible
      scrolls={false}
      onClose={onClose}
      title="Choose pattern"
      subtitle={`What group ${group} plays in Scene ${sceneNumber}`}
    >
      <PatternList
        project={draft.staged}
        group={group}
        selectedId={patternId}
        onSelect={choosePattern}
      />
    </Sheet>
  );
}
