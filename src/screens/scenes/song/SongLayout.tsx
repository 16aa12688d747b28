import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { SPACE } from '../../../theme';
import { EditorColumns, INSPECTOR_WIDTH } from '../editor/EditorColumns';

interface Props {
  list: ReactNode;
  /** Null while the song is empty. */
  timeline: ReactNode;
  renderPalette: (horizontal: boolean) => ReactNode;
  /** Returns null while nothing is selected. */
  renderSelection: (variant: 'toolbar' | 'inspector') => ReactNode;
}

const TABS = [
  { value: 'list', label: 'Arrange' },
  { value: 'timeline', label: 'Timeline' },
];

/** A phone shows the list or the timeline, with the selection's actions in place of the palette. */
function CompactLayout({
  list,
  timeline,
  renderPalette,
  renderSelection,
}: Props): ReactElement {
  const { short } = useLayout();
  const [requestedTab, setRequestedTab] = useState('list');
  const tab = timeline ? requestedTab : 'list';
  const tabs = (
    <Segmented
      label="Song view"
      options={TABS}
      value={tab}

      onChange={setRequestedTab}
    />
  );
  const editor = tab === 'list' ? list : timeline;
  if (short) {
    const inspector = renderSelection('inspector');
    return (
      <View style={styles.row}>
        <View style={styles.sidebar}>
          {timeline && tabs}
          {inspector ? (
            <ScrollView>{inspector}</ScrollView>
          ) : (
            renderPalette(false)
          )}
        </View>
        {editor}
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {timeline && tabs}
      {editor}
      {renderSelection('toolbar') ?? (tab === 'list' && renderPalette(true))}
    </View>
  );
}

function WideLayout({
  list,
  timeline,
  renderPalette,
  renderSelection,
}: Props): ReactElement {
  const { size } = useLayout();
  const [isListHidden, setIsListHidden] = useState(false);
  const showsList = !isListHidden || !timeline;
  const toggleListAction = {
    label: showsList ? 'Larger timeline' : 'Show positions',
    icon: showsList ? ChevronDown : ChevronUp,
    onPress: () => setIsListHidden(showsList),
  };
  const inspector = (
    <Section title="Selection">
      {renderSelection('inspector') ?? (
        <Text variant="small" tone="soft">
          Select a position to play from it, repeat it or replace it. Hold Shift
          to select a range.
        </Text>
      )}
    </Section>
  );
  return (
    <View style={styles.row}>
      <View style={styles.palette}>{renderPalette(false)}</View>
      <EditorColumns inspector={inspector}>
        {timeline}
        <Section
          title="Positions"
          action={timeline ? toggleListAction : undefined}
          style={[
            showsList && styles.fill,
            timeline ? styles.belowTimeline : null,
          ]}
        >
          {showsList && list}
        </Section>
        {size === 'tablet' && renderSelection('toolbar')}
      </EditorColumns>
    </View>
  );
}

export function SongLayout(props: Props): ReactElement {
  const { size, short } = useLayout();
  return size === 'phone' || short ? (
    <CompactLayout {...props} />
  ) : (
    <WideLayout {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: SPACE.s, paddingBottom: SPACE.s },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.m, paddingBottom: SPACE.s },
  sidebar: { width: INSPECTOR_WIDTH, gap: SPACE.s },
  belowTimeline: { marginTop: SPACE.s },
  palette: { width: 196 },
});
