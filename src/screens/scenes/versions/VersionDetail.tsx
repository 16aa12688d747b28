import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { VersionComparison } from '../../../hooks/useEarlierVersions';
import { findChangedPatterns } from '../../../music/compare/findChangedPatterns';
import type { Passage } from '../../../music/timeline';
import { SPACE } from '../../../theme';
import { DifferenceList } from '../../staging/DifferenceList';

const MAX_PATTERN_COUNT = 4;
const THUMBNAIL_HEIGHT = 72;

/** An earlier version beside the current one: the song, the first changed patterns, and every difference. */
export function VersionDetail({
  earlier,
  current,
  failure,
}: VersionComparison): ReactElement {
  if (failure) {
    return (
      <Notice
        tone="bad"
        title="This version cannot be brought back"
        message={failure.message}
      />
    );
  }
  if (!earlier) {
    return <Text tone="soft">Reading this version</Text>;
  }

  const renderPair = (name: string, passage: Passage): ReactElement => (
    <View key={name} style={styles.pair}>
      <Section title={`${name} then`} style={styles.side}>
        <NoteThumbnail
          project={earlier}
          passage={passage}
          height={THUMBNAIL_HEIGHT}
        />
      </Section>
      {current && (
        <Section title={`${name} now`} style={styles.side}>
          <NoteThumbnail
            project={current}
            passage={passage}
            height={THUMBNAIL_HEIGHT}
          />
        </Section>
      )}
    </View>
  );
  const changedPatterns = current ? findChangedPatterns(earlier, current) : [];
  return (
    <>
      {renderPair('Song', { kind: 'song' })}
      {changedPatterns
        .slice(0, MAX_PATTERN_COUNT)
        .map(pattern => renderPair(pattern, { kind: 'pattern', pattern }))}
      {current && (
        <DifferenceList
          first={earlier}
          firstLabel="in this version"
          second={current}
          secondLabel="in the current one"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.s },
  side: { flex: 1 },
});
