import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Section } from '../../../../components/Section';
import type { Position } from '../../../../components/timeline/pressTracker';
import { TimelineFrame } from '../../../../components/timeline/TimelineFrame';
import type { Viewport } from '../../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../../components/timeline/ZoomButtons';
import {
  useEditorTarget,
  type EditorTarget,
} from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useLayout } from '../../../../hooks/useLayout';
import type { PitchTool } from '../../../../state/editorTools';
import { EditorColumns } from '../EditorColumns';
import { Toolbar } from '../tools/Toolbar';
import { ToolPicker, type ToolOption } from '../tools/ToolPicker';
import { NoteActions } from './NoteActions';
import { NoteInspector } from './NoteInspector';
import { PianoRoll } from './PianoRoll';
import { RollPickers } from './RollPickers';
import { useNoteCommands } from './useNoteCommands';
import { useRollEditor } from './useRollEditor';
import { useRollShortcuts } from './useRollShortcuts';

interface Props {
  target: EditorTarget;
}

const TOOLS: readonly ToolOption<PitchTool>[] = [
  { tool: 'draw', label: 'Draw tool', icon: Pencil, keys: 'D' },
  { tool: 'select', label: 'Select tool', icon: SquareDashed, keys: 'S' },
  { tool: 'erase', label: 'Erase tool', icon: Eraser, keys: 'E' },
];

function PitchEditor({ target }: Props): ReactElement {
  const project = target.draft.staged;
  const { low } = useLayout();
  const [tools, setTools] = useEditorTools();
  const viewportRef = useRef<Viewport>(null);
  const surfaceRef = useRef<View>(null);
  const [menuPosition, setMenuPosition] = useState<Position | null>(null);
  const editor = useRollEditor(target);
  const commands = useNoteCommands(editor, project);
  const showsVelocity = tools.showsVelocity ?? !low;
  useRollShortcuts(editor, commands, surfaceRef);

  return (
    <EditorColumns
      inspector={
        <Section title="Note">
          <Card>
            <NoteInspector editor={editor} />
          </Card>
        </Section>
      }
    >
      <Toolbar
        pickers={
          <RollPickers
            project={project}
            editor={editor}
            showsVelocity={showsVelocity}
          />
        }
      >
        <ToolPicker
          options={TOOLS}
          value={tools.pitchTool}
          onChange={pitchTool => setTools({ pitchTool })}
        />
        <ZoomButtons viewportRef={viewportRef} />
        <NoteActions
          editor={editor}
          commands={commands}
          contextMenuPosition={menuPosition}
          onCloseContextMenu={() => setMenuPosition(null)}
        />
      </Toolbar>
      <TimelineFrame>
        {size => (
          <PianoRoll
            {...size}
            surfaceRef={surfaceRef}
            onOpenContextMenu={setMenuPosition}
            target={target}
            editor={editor}
            showsVelocity={showsVelocity}
            viewportRef={viewportRef}
          />
        )}
      </TimelineFrame>
    </EditorColumns>
  );
}

export function PitchTab(): ReactElement | null {
  const target = useEditorTarget();
  // The key resets the selection and the viewport for each pattern.
  return target && <PitchEditor key={target.patternId} target={target} />;
}
