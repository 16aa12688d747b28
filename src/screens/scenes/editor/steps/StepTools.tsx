import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { SPACE } from '../../../../theme';
import type { StepEditor, StepTool } from './StepEditor';

interface Props {
  editor: StepEditor;
  /** Absent where the inspector is always visible. */
  onInspect?: () => void;
  children?: ReactNode;
}

const TOOL_HINTS: Record<StepTool, string> = {
  draw: 'Hold a note to edit or move it',
  select: 'Tap to edit, drag to move',
};

export function StepTools({
  editor,
  onInspect,
  children,
}: Props): ReactElement {
  const { tool, setTool } = editor;
  return (
    <View style={styles.toolbar}>
      <View style={styles.tools}>
        <IconButton
          icon={Pencil}
          label="Draw"
          selected={tool === 'draw'}
          onPress={() => setTool('draw')}
        />
        <IconButton
          icon={MousePointer2}
          label="Select"
          selected={tool === 'select'}
          onPress={() => setTool('select')}
        />
        <IconButton
          icon={ArrowRightToLine}
          label="Follow the playhead"
          selected={editor.isFollowing}
          onPress={editor.toggleFollowing}
        />
      </View>
      <Text variant="tiny" tone="soft" numberOfLines={2} style={styles.hint}>
        {TOOL_HINTS[tool]}
      </Text>
      {onInspect && (
        <Chip icon={SlidersHorizontal} label="Edit step" onPress={onInspect} />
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
