import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../../components/Card';
import { Section } from '../../../../components/Section';
import { Sheet } from '../../../../components/Sheet';
import {
  useEditorTarget,
  type EditorTarget,
} from '../../../../hooks/useEditorTarget';
import { useLayout } from '../../../../hooks/useLayout';
import { PAD_NUMBERS, padName } from '../../../../music/pads';
import { EditorColumns } from '../EditorColumns';
import { CompactSteps } from './CompactSteps';
import { PadRows } from './PadRows';
import { PagePicker } from './PagePicker';
import { StepInspector } from './StepInspector';
import { StepSurface } from './StepSurface';
import { StepTools } from './StepTools';
import { usePlayheadFollowing } from './usePlayheadFollowing';
import { useStepEditor } from './useStepEditor';
import { useStepShortcuts } from './useStepShortcuts';

/** From this window width the grid shows two bars of 4/4 instead of one. */
const TWO_BAR_WINDOW_WIDTH = 1800;
/** From this window height a tablet has room for the inspector below the grid. */
const TALL_WINDOW_HEIGHT = 1100;

function StepSequencer({ target }: { target: EditorTarget }): ReactElement {
  const { size, short } = useLayout();
  const { width, height } = useWindowDimensions();
  const editor = useStepEditor(target, width >= TWO_BAR_WINDOW_WIDTH ? 32 : 16);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useStepShortcuts(editor);
  usePlayheadFollowing(editor);

  const { pad, step } = editor.cursor;
  const stepTitle = `Step ${step + 1} · Pad ${padName({ group: target.group, pad })}`;
  const hasInspectorBelow = size === 'tablet' && height >= TALL_WINDOW_HEIGHT;
  const openSheet = (): void => setIsSheetOpen(true);
  const onInspect =
    size === 'desktop' || hasInspectorBelow ? undefined : openSheet;
  const inspector = (
    <Section title={stepTitle}>
      <Card style={hasInspectorBelow && styles.fixedInspector}>
        <StepInspector editor={editor} />
      </Card>
    </Section>
  );

  return (
    <EditorColumns inspector={inspector}>
      {size === 'phone' || short ? (
        <CompactSteps editor={editor} onInspect={openSheet} />
      ) : (
        <>
          <StepTools editor={editor} onInspect={onInspect}>
            <PagePicker editor={editor} maxSegmentCount={4} />
          </StepTools>
          <PadRows editor={editor} style={styles.fill}>
            <StepSurface
              editor={editor}
              pads={PAD_NUMBERS}
              columnCount={editor.page.stepCount}
              onInspect={onInspect}
              style={styles.fill}
            />
          </PadRows>
          {hasInspectorBelow && inspector}
        </>
      )}
      <Sheet
        visible={isSheetOpen}
        wide={short}
        onClose={() => setIsSheetOpen(false)}
        title={stepTitle}
      >
        <StepInspector editor={editor} />
      </Sheet>
    </EditorColumns>
  );
}

export function StepsTab(): ReactElement | null {
  const target = useEditorTarget();
  return target && <StepSequencer target={target} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The grid above must not resize when the cursor moves between empty and filled steps.
  fixedInspector: { minHeight: 184, justifyContent: 'center' },
});
