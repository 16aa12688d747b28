import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Slash from 'lucide-react-native/icons/slash';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { Dropdown } from '../../../../components/Dropdown';
import { IconButton } from '../../../../components/IconButton';
import type { Option } from '../../../../components/Option';
import { Section } from '../../../../components/Section';
import { Sheet } from '../../../../components/Sheet';
import { TimelineFrame } from '../../../../components/timeline/TimelineFrame';
import type { Viewport } from '../../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../../components/timeline/ZoomButtons';
import {
  useEditorTarget,
  type EditorTarget,
} from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useLayout } from '../../../../hooks/useLayout';
import { FADER_DESCRIPTIONS, FADER_PARAMETERS } from '../../../../music/faders';
import { indexPattern } from '../../../../music/notes/patternIndex';
import type { FaderParameter, Pattern } from '../../../../music/project';
import type { FaderTool } from '../../../../state/editorTools';
import { EditorColumns } from '../EditorColumns';
import { SnapDropdown } from '../tools/SnapDropdown';
import { Toolbar } from '../tools/Toolbar';
import { ToolPicker, type ToolOption } from '../tools/ToolPicker';
import { FaderCanvas } from './FaderCanvas';
import { LaneInspector } from './LaneInspector';
import { useLaneEditor } from './useLaneEditor';
import { useLaneShortcuts } from './useLaneShortcuts';

interface Props {
  target: EditorTarget;
}

const TOOLS: readonly ToolOption<FaderTool>[] = [
  { tool: 'draw', label: 'Draw tool', icon: Pencil, keys: 'D' },
  { tool: 'line', label: 'Line tool', icon: Slash, keys: 'L' },
  { tool: 'erase', label: 'Erase tool', icon: Eraser, keys: 'E' },
];

function listParameterOptions(pattern: Pattern): Option<FaderParameter>[] {
  return FADER_PARAMETERS.map((code, value) => {
    const isAutomated =
      indexPattern(pattern).pointsByParameter[value].length > 0;
    const name = `${code} ${FADER_DESCRIPTIONS[code]}`;
    return isAutomated
      ? { value, label: `${name} •`, name: `${name}, automated` }
      : { value, label: name };
  });
}

function FaderEditor({ target }: Props): ReactElement {
  const { size } = useLayout();
  const [{ faderTool }, setTools] = useEditorTools();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const viewportRef = useRef<Viewport>(null);
  const editor = useLaneEditor(target);
  useLaneShortcuts(editor);

  return (
    <EditorColumns
      inspector={
        <Section title="Fader">
          <Card>
            <LaneInspector editor={editor} />
          </Card>
        </Section>
      }
    >
      <Toolbar
        pickers={
          <>
            <Dropdown
              label="Parameter"
              options={listParameterOptions(target.pattern)}
              value={editor.lane.parameter}
              onChange={editor.selectParameter}
              style={styles.parameter}
            />
            <SnapDropdown />
          </>
        }
      >
        <ToolPicker
          options={TOOLS}
          value={faderTool}
          onChange={tool => setTools({ faderTool: tool })}
        />
        <ZoomButtons viewportRef={viewportRef} />
        {size !== 'desktop' && (
          <IconButton
            label="Edit exact values"
            icon={SlidersHorizontal}
            onPress={() => setSheetVisible(true)}
          />
        )}
      </Toolbar>
      <TimelineFrame>
        {frameSize => (
          <FaderCanvas
            {...frameSize}
            target={target}
            editor={editor}
            viewportRef={viewportRef}
          />
        )}
      </TimelineFrame>
      <Sheet
        title="Fader"
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      >
        <LaneInspector editor={editor} />
      </Sheet>
    </EditorColumns>
  );
}

export function FaderTab(): ReactElement | null {
  const target = useEditorTarget();
  // The key resets the range and the viewport for each pattern.
  return target && <FaderEditor key={target.patternId} target={target} />;
}

const styles = StyleSheet.create({ parameter: { flexGrow: 1 } });
