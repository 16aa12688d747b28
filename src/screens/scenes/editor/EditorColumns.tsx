import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { SPACE } from '../../../theme';
import { RecentEdits } from '../../staging/RecentEdits';

interface Props {
  /** Rendered on desktop only, above the staged edits. */
  inspector?: ReactNode;
  children: ReactNode;
}

export const INSPECTOR_WIDTH = 252;

/** A tab's layout: its editor, and on desktop an inspector column beside it. */
export function EditorColumns({ inspector, children }: Props): ReactElement {
  const { size } = useLayout();
  return (
    <View style={styles.columns}>
      <View style={styles.editor}>{children}</View>
      {size === 'desktop' && (
        <ScrollView
          style={styles.inspector}
          contentContainerStyle={styles.inspectorContent}
        >
          {inspector}
          <RecentEdits />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  editor: { flex: 1, gap: SPACE.s },
  inspector: { width: INSPECTOR_WIDTH, flexGrow: 0, flexShrink: 0 },
  inspectorContent: { gap: SPACE.m },
});
