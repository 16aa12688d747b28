import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { COMPARE_JOB } from '../../../hooks/useBackupComparison';
import { useLayout } from '../../../hooks/useLayout';
import { SPACE, TOUCH_TARGET } from '../../../theme';
import { StatusArea } from '../../navigation/StatusArea';
import type { LibraryTarget } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useLibraryNavigation } from '../useLibraryNavigation';

const MIN_WIDTH_WITH_INSPECTOR = 1240;
const INLINE_JOB_KINDS = [COMPARE_JOB];

interface Props {
  title: string;
  /** Shown only on a screen of its own; in the split view, the list says what the item is. */
  subtitle?: string;
  /** The page that Back leads to in the split view. */
  parent?: LibraryTarget;
  actions?: ReactNode;
  /** A side column. Pass it only if `useHasInspector` is true. */
  inspector?: ReactNode;
  footer?: ReactNode;
  /** As for `Screen`. In the split view, the enclosing `Screen` needs it too. */
  hasFixedControls?: boolean;
  /** Must scroll by itself. */
  children?: ReactNode;
}

export function useHasInspector(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_WITH_INSPECTOR;
}

/** The frame of a library item's page: a pane beside the list, or a screen of its own. */
export function DetailPage({
  title,
  subtitle,
  parent,
  actions,
  inspector,
  footer,
  hasFixedControls,
  children,
}: Props): ReactElement {
  const { isSplitView, openDetail } = useLibraryNavigation();
  const { short } = useLayout();
  const columns = (
    <View style={styles.columns}>
      <View style={styles.main}>{children}</View>
      {inspector ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.inspector}
          contentContainerStyle={styles.inspectorContent}
        >
          {inspector}
        </ScrollView>
      ) : null}
    </View>
  );
  if (!isSplitView) {
    return (
      <Screen
        title={title}
        subtitle={subtitle}
        actions={actions}
        footer={footer}
        scrolls={false}
        inlineJobKinds={INLINE_JOB_KINDS}
        hasFixedControls={hasFixedControls}
      >
        {columns}
      </Screen>
    );
  }
  return (
    <View style={styles.pane}>
      <View style={[styles.header, short && styles.shortHeader]}>
        {parent && (
          <IconButton
            icon={ChevronLeft}
            tone="text"
            label="Back"
            onPress={() => openDetail(parent)}
            style={styles.back}
          />
        )}
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <View style={styles.body}>{columns}</View>
      {!hasFixedControls && <StatusArea inlineJobKinds={INLINE_JOB_KINDS} />}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACE.m,
  },
  shortHeader: { minHeight: TOUCH_TARGET },
  back: { marginLeft: -12 },
  title: { flex: 1 },
  body: { flex: 1, paddingHorizontal: SPACE.m },
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  main: { flex: 1, gap: SPACE.s },
  inspector: { width: 320, flexGrow: 0 },
  inspectorContent: { gap: SPACE.m, paddingBottom: SPACE.m },
});
