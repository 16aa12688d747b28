import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type DimensionValue,
} from 'react-native';
import { LIST_PROPS } from '../../../components/listProps';
import { Notice } from '../../../components/Notice';
import { PanelColumns } from '../../../components/PanelColumns';
import { Section } from '../../../components/Section';
import { useLayout, type LayoutSize } from '../../../hooks/useLayout';
import { SPACE } from '../../../theme';
import { EditorWaveform } from './EditorWaveform';
import { KeySection } from './KeySection';
import { ResultSection } from './ResultSection';
import { ToolList, ToolTabs } from './ToolPicker';
import type { Tool, Workspace } from './useWorkspace';

interface Props {
  workspace: Workspace;
  /** The current tool's panel. */
  children: ReactNode;
}

const DESKTOP_WAVEFORM_HEIGHTS: Partial<Record<Tool, DimensionValue>> = {
  edit: '64%',
  chop: '56%',
};

/** Takes the height that the panel of `tool` does not need. Fixed per tool, so that an edit never moves the handles. */
function getWaveformHeight(size: LayoutSize, tool: Tool): DimensionValue {
  switch (size) {
    case 'phone':
      return '36%';
    case 'tablet':
      return tool === 'chop' ? '60%' : '44%';
    case 'desktop':
      return DESKTOP_WAVEFORM_HEIGHTS[tool] ?? '48%';
  }
}

/** Keeps the waveform in view while the panel scrolls. */
export function EditorLayout({ workspace, children }: Props): ReactElement {
  const { editor, playback, chop, tool, handles, toolFailure } = workspace;
  const { size, short } = useLayout();
  const hasSidebars = size === 'desktop' && !short;
  const keySection = !editor.isMultiSample && <KeySection editor={editor} />;
  const resultSection = (
    <ResultSection
      original={editor.original.audio}
      format={workspace.crop.format}
    />
  );
  const addsMarkers = tool === 'chop' && !editor.isMultiSample;
  const panelRef = useRef<ScrollView>(null);
  const renderFailure = editor.rendered.failure;

  // Failures appear at the top of the panel, which can be far above the control that caused them.
  useEffect(() => {
    if (toolFailure || renderFailure) {
      panelRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [toolFailure, renderFailure]);

  return (
    <View style={styles.row}>
      {hasSidebars && (
        <Section title="Tools" style={styles.toolList}>
          <ToolList workspace={workspace} />
        </Section>
      )}
      <View style={short ? styles.row : styles.column}>
        <View
          style={
            short
              ? styles.sideWaveform
              : [styles.topWaveform, { height: getWaveformHeight(size, tool) }]
          }
        >
          <EditorWaveform
            editor={editor}
            playback={playback}
            handles={handles}
            onTap={addsMarkers ? chop.addMarker : undefined}
          />
        </View>
        <View style={styles.column}>
          {!hasSidebars && <ToolTabs workspace={workspace} />}
          <ScrollView
            ref={panelRef}
            keyboardShouldPersistTaps="handled"
            key={tool}
            contentContainerStyle={styles.panel}
          >
            {renderFailure && (
              <Notice
                tone="bad"
                title="That edit could not be applied"
                message={renderFailure.message}
                actions={[{ label: 'Undo', onPress: editor.undo }]}
              />
            )}
            {toolFailure && <Notice tone="bad" message={toolFailure.message} />}
            {children}
            {!hasSidebars && tool === 'edit' && (
              <PanelColumns>
                {keySection}
                {resultSection}
              </PanelColumns>
            )}
          </ScrollView>
        </View>
      </View>
      {hasSidebars && (
        <View style={styles.inspector}>
          {resultSection}
          {keySection}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  column: { flex: 1, gap: SPACE.s },
  topWaveform: { minHeight: 160 },
  sideWaveform: { flex: 1, paddingBottom: SPACE.s },
  panel: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingTop: SPACE.s,
    ...LIST_PROPS.contentContainerStyle,
  },
  toolList: { width: 188 },
  inspector: { width: 300, gap: SPACE.m },
});
