import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACE } from '../../../../theme';
import { PadPicker } from '../PadPicker';
import { PagePicker } from './PagePicker';
import { StepOverview } from './StepOverview';
import { StepSurface } from './StepSurface';
import { StepTools } from './StepTools';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  onInspect: () => void;
}

const MAX_STRIP_COLUMN_COUNT = 8;
const STRIP_ROW_HEIGHT = 56;
/** In a lower portrait window only one of the two fits, so the strip comes before the overview. */
const FULL_WINDOW_HEIGHT = 760;

/** The phone layout: an overview of all pads, and the active pad's steps as a large strip. */
export function CompactSteps({ editor, onInspect }: Props): ReactElement {
  const { short } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const isStripFirst = height / fontScale < FULL_WINDOW_HEIGHT;
  const { page, cursor, target } = editor;
  const rowCount = Math.ceil(page.stepCount / MAX_STRIP_COLUMN_COUNT);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isStripFirst && styles.reversed,
        short && styles.sideBySide,
      ]}
    >
      <StepOverview editor={editor} />
      <View style={[styles.strip, short && styles.fill]}>
        <View style={styles.pickers}>
          <PadPicker
            target={target}
            value={cursor.pad}
            onChange={editor.selectPad}
            style={styles.fill}
          />
          <PagePicker editor={editor} maxSegmentCount={4} />
        </View>
        <StepSurface
          editor={editor}
          pads={[cursor.pad]}
          columnCount={Math.ceil(page.stepCount / rowCount)}
          onInspect={onInspect}
          style={{ height: rowCount * STRIP_ROW_HEIGHT }}
        />
        <StepTools editor={editor} onInspect={onInspect} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.s },
  reversed: { flexDirection: 'column-reverse' },
  sideBySide: { flexDirection: 'row', gap: SPACE.m },
  strip: { gap: SPACE.xs },
  pickers: { flexDirection: 'row', gap: SPACE.s },
  fill: { flex: 1 },
});
