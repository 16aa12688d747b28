import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useWorkflows } from '../../hooks/useWorkflows';
import { SPACE } from '../../theme';

export interface Detail {
  title: string;
  content: ReactNode;
}

interface Props {
  toolbar: ReactElement;
  /** Receives the toolbar where it scrolls with the list, and null where it has its own column. */
  renderList: (header: ReactElement | null) => ReactElement;
  detail: Detail | undefined;
  /** Shown while there is no `detail`. Without it the list takes that column too. */
  detailHint: string | undefined;
  onCloseDetail: () => void;
}

/** One column and a sheet on a phone, list and detail on a tablet, and three columns on a desktop. */
export function SamplesLayout({
  toolbar,
  renderList,
  detail,
  detailHint,
  onCloseDetail,
}: Props): ReactElement {
  const { size } = useLayout();
  const { drops } = useWorkflows().services.documents;
  return (
    <View style={styles.columns}>
      {size === 'desktop' && (
        <ScrollView
          style={styles.sideColumn}
          contentContainerStyle={styles.sideContent}
        >
          {toolbar}
          {drops && (
            <Card variant="dashed" padding="none" style={styles.fill}>
              <EmptyState
                icon={FileMusic}
                title="Drop files here"
                message="WAV, AIFF, MP3, M4A, FLAC, or an MP4 or MOV video."
              />
            </Card>
          )}
        </ScrollView>
      )}
      <View style={styles.fill}>
        {renderList(size === 'desktop' ? null : toolbar)}
      </View>
      {size === 'phone' && detail && (
        <Sheet visible title={detail.title} onClose={onCloseDetail}>
          {detail.content}
        </Sheet>
      )}
      {size !== 'phone' && detailHint && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sideColumn}
          contentContainerStyle={styles.sideContent}
        >
          {detail ? (
            <>
              <Text variant="heading" role="heading" aria-level={2}>
                {detail.title}
              </Text>
              {detail.content}
            </>
          ) : (
            <Card padding="none" style={styles.fill}>
              <EmptyState
                icon={AudioLines}
                title="Nothing chosen"
                message={detailHint}
              />
            </Card>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  fill: { flex: 1 },
  sideColumn: { flexGrow: 0, width: 300 },
  sideContent: { flexGrow: 1, gap: SPACE.m, paddingBottom: SPACE.m },
});
