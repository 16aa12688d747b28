import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACE } from '../../../../theme';
import { EmptyPadOffer } from '../../local/EmptyPadOffer';
import { ToolPicker, type ToolOption } from '../tools/ToolPicker';
import type { StepEditor, StepTool } from './StepEditor';

interface Props {
  editor: StepEditor;
  /** Absent where the inspector is always visible. */
  onInspect?: () => void;
  children?: ReactNode;
}

const TOOLS: readonly ToolOption<StepTool>[] = [
  { tool: 'draw', label: 'Draw tool', icon: Pencil, keys: 'D' },
  { tool: 'select', label: 'Select tool', icon: MousePointer2, keys: 'S' },
];

/** The no-break spaces make a hint wrap at its comma. */
const TOOL_HINTS: Record<StepTool, string> = {
  draw: 'Tap to add, hold\u00A0to\u00A0edit',
  select: 'Tap to edit, drag\u00A0to\u00A0move',
};

export function StepTools({
  editor,
  onInspect,
  children,
}: Props): ReactElement {
  const { tool, setTool } = editor;
  const { size, short, narrow } = useLayout();
  const isCrowded = narrow || (size === 'phone' && short);
  const InspectButton = isCrowded ? IconButton : Chip;
  return (
    <View style={styles.toolbar}>
      <View style={styles.tools}>
        <ToolPicker options={TOOLS} value={tool} onChange={setTool} />
        <IconButton
          icon={ArrowRightToLine}
          label="Follow the playhead"
          selected={editor.isFollowing}
          onPress={editor.toggleFollowing}
        />
      </View>
      <EmptyPadOffer
        pad={{ group: editor.target.group, pad: editor.cursor.pad }}
      >
        <Text variant="tiny" tone="soft" numberOfLines={3} style={styles.hint}>
          {!narrow && TOOL_HINTS[tool]}
        </Text>
      </EmptyPadOffer>
      {onInspect && (
        <InspectButton
          icon={SlidersHorizontal}
          label="Edit step"
          onPress={onInspect}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  tools: { flexDirection: 'row' },
  hint: { flex: 1 },
});
