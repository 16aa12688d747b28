import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { SPACE } from '../../../theme';
import {
  getStemFileName,
  getStemTitle,
} from '../../../workflows/bounce/stemNames';
import { EMPTY_STEM_TEXT } from '../bounceText';
import { StemPlayer } from '../StemPlayer';

export interface StemRowProps {
  record: BounceRecord;
  stem: Stem;
  onShare: (stem: Stem) => void;
  onRecord: (stem: Stem) => void;
}

export function StemRow({
  record,
  stem,
  onShare,
  onRecord,
}: StemRowProps): ReactElement {
  const title = getStemTitle(stem);
  const isUnused = stem.origin === 'unused';
  return (
    <View style={styles.row}>
      {stem.file ? (
        <StemPlayer stem={stem} file={stem.file} bitDepth={record.bitDepth} />
      ) : (
        <View style={styles.empty}>
          <Text
            variant="label"
            tone={isUnused ? 'soft' : 'text'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="small" tone={isUnused ? 'soft' : 'warning'}>
            {EMPTY_STEM_TEXT[stem.origin]}
          </Text>
        </View>
      )}
      {stem.origin === 'take' && (
        <IconButton
          icon={stem.file ? RotateCcw : CircleDot}
          tone={stem.file ? 'soft' : 'accent'}
          label={`${stem.file ? 'Retake' : 'Record'} ${title}`}
          onPress={() => onRecord(stem)}
        />
      )}
      <IconButton
        icon={Share}
        label={`Share ${getStemFileName(record, stem, 'wav')}`}
        onPress={() => onShare(stem)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  empty: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: 12,
  },
  title: { flex: 1 },
});
