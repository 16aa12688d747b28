import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSize } from '../../../../hooks/useSize';
import type { PadNumber } from '../../../../types/ids';
import { buildCellLayout } from './cellLayout';
import { StepButtons } from './StepButtons';
import { StepDrawing } from './StepDrawing';
import type { StepEditor } from './StepEditor';
import { useStrokeGesture } from './useStrokeGesture';

interface Props {
  editor: StepEditor;
  pads: readonly PadNumber[];
  columnCount: number;
  onInspect?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The editable steps of the current page, for all pads or for one. */
export function StepSurface({
  editor,
  pads,
  columnCount,
  onInspect,
  style,
}: Props): ReactElement {
  const size = useSize();
  const layout = buildCellLayout(pads, editor.page, columnCount, size);
  const gesture = useStrokeGesture(editor, layout, onInspect);
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Steps"
        onLayout={size.onLayout}
        style={style}
      >
        <StepDrawing editor={editor} layout={layout} />
        <StepButtons editor={editor} layout={layout} />
      </View>
    </GestureDetector>
  );
}
