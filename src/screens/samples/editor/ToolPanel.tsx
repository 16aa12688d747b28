import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { ChopPanel } from './chop/ChopPanel';
import { EditPanel } from './edit/EditPanel';
import { EffectsPanel } from './effects/EffectsPanel';
import { StemsPanel } from './stems/StemsPanel';
import type { Workspace } from './useWorkspace';
import { MultiSamplePanel } from './zones/MultiSamplePanel';

interface Props {
  workspace: Workspace;
  onChopAgain: () => void;
  onSplit: () => void;
}

export function ToolPanel({
  workspace,
  onChopAgain,
  onSplit,
}: Props): ReactElement {
  const { editor, playback, crop, chop, stems, zones, tool } = workspace;
  if (editor.isMultiSample && (tool === 'chop' || tool === 'stems')) {
    return (
      <Notice
        message="This needs a plain sound, and this one has zones."
        actions={[
          { label: 'Remove the zones', onPress: () => zones.setZones([]) },
        ]}
      />
    );
  }
  switch (tool) {
    case 'edit':
      return <EditPanel editor={editor} crop={crop} />;
    case 'effects':
      return (
        <EffectsPanel
          chain={editor.edit.chain}
          onChange={chain => editor.applyChanges({ chain })}
        />
      );
    case 'chop':
      return (
        <ChopPanel
          editor={editor}
          chop={chop}
          playback={playback}
          savedChop={workspace.savedChop}
          onChopAgain={onChopAgain}
        />
      );
    case 'stems':
      return <StemsPanel stems={stems} keptNames={editor.edit.stemNames} />;
    case 'multiSample':
      return (
        <MultiSamplePanel
          editor={editor}
          controls={zones}
          slices={chop.slices}
          onSplit={onSplit}
        />
      );
  }
}
