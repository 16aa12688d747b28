import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../../../hooks/useSize';
import { PAD_NUMBERS } from '../../../../music/pads';
import { buildCellLayout } from './cellLayout';
import { PadRows } from './PadRows';
import { StepDrawing } from './StepDrawing';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
}

/** All twelve pads in cells too small to edit by touch. A press only selects a pad. */
export function StepOverview({ editor }: Props): ReactElement {
  const size = useSize();
  const { page } = editor;
  const layout = buildCellLayout(PAD_NUMBERS, page, page.stepCount, size);
  return (
    <PadRows editor={editor} isCompact style={styles.card}>
      <View onLayout={size.onLayout} style={styles.cells}>
        <StepDrawing editor={editor} layout={layout} isCompact />
      </View>
    </PadRows>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 186, maxHeight: 340 },
  cells: { flex: 1, pointerEvents: 'none' },
});
