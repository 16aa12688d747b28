import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useLastKey, useSoundingKeys } from '../../../hooks/useInstrument';
import {
  useChordIntervals,
  usePlaySettings,
} from '../../../hooks/usePlaySettings';
import {
  formatChordName,
  formatChordNotes,
} from '../../../music/chords/chordNames';
import { buildChord, getOctaveRoot } from '../../../music/chords/chords';
import { SPACE } from '../../../theme';
import type { PressedKey } from '../../../workflows/play/Instrument';

interface Props {
  /** `small` fits the header. */
  size: 'small' | 'medium' | 'large';
  /** Omits the margins above and below the name. */
  isDense?: boolean;
}

/** A longer name does not fit beside its notes at the `medium` size. */
const MAX_MEDIUM_NAME_LENGTH = 8;
const INVERSION_LABELS = ['1st inv', '2nd inv'];

function describeKey({ inversion, velocity }: PressedKey): string {
  return inversion > 0
    ? `${INVERSION_LABELS[inversion - 1]} · vel ${velocity}`
    : `velocity ${velocity}`;
}

export function ChordDisplay({ size, isDense }: Props): ReactElement {
  const [{ octave }] = usePlaySettings();
  const intervals = useChordIntervals();
  const isSounding = useSoundingKeys().length > 0;
  const key = useLastKey();
  const root = key?.root ?? getOctaveRoot(octave);
  const pitches = buildChord(root, intervals, key?.inversion ?? 0);
  const name = formatChordName(root, intervals);
  const isLongName = size === 'medium' && name.length > MAX_MEDIUM_NAME_LENGTH;
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  return (
    <View
      role="group"
      aria-label="Now playing"
      style={size === 'small' ? styles.headerDisplay : styles.display}
    >
      <Text
        variant="display"
        tone={isSounding ? 'accent' : 'text'}
        style={[
          styles[size],
          isLongName && styles.longName,
          isDense && styles.denseName,
        ]}
        {...lineProps}
      >
        {name}
      </Text>
      <View style={styles.details}>
        <Text variant="mono" style={styles.detail} {...lineProps}>
          {formatChordNotes(root, pitches)}
        </Text>
        {size !== 'small' && (
          <Text variant="mono" tone="soft" style={styles.detail} {...lineProps}>
            {key ? describeKey(key) : 'play a key'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
  },
  headerDisplay: { width: 136, alignItems: 'center' },
  small: { fontSize: 17, lineHeight: 20 },
  medium: { flexShrink: 0, fontSize: 28, lineHeight: 38, marginVertical: 10 },
  longName: { maxWidth: '60%', fontSize: 20 },
  denseName: { marginVertical: 0 },
  large: { fontSize: 44, lineHeight: 56, marginVertical: SPACE.m },
  detail: { textAlign: 'right' },
  details: { flexShrink: 1, maxWidth: '100%' },
});
