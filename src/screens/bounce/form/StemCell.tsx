import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { Stem } from '../../../storage/BounceRecord';
import { makeStyles, SPACE, type Tone } from '../../../theme';
import { getStemTitle } from '../../../workflows/bounce/stemNames';

interface Props {
  stem: Stem;
  isCompact: boolean;
  /** The sounds in a mixdown. */
  contents: string | undefined;
  /** From 0 to 1 while the bounce runs. */
  progress: number | undefined;
}

function getDetail({ origin, soundName }: Stem): { text: string; tone: Tone } {
  switch (origin) {
    case 'render':
      return { text: soundName, tone: 'text' };
    case 'take':
      return { text: soundName || 'to record', tone: 'text' };
    case 'supertone':
      return { text: 'unit only', tone: 'warning' };
    case 'missingSound':
      return { text: 'missing', tone: 'warning' };
    case 'unused':
      return { text: 'silent', tone: 'soft' };
  }
}

export const StemCell = memo(function StemCellContent({
  stem,
  isCompact,
  contents,
  progress,
}: Props): ReactElement {
  const styles = useStyles();
  const isSilent = stem.origin === 'unused';
  const detail = getDetail(stem);
  return (
    <View
      style={[
        styles.cell,
        isCompact ? styles.compact : styles.wide,
        isSilent && styles.silent,
      ]}
    >
      <View>
        <Text
          variant={isCompact ? 'button' : 'strong'}
          tone={isSilent ? 'soft' : (stem.group ?? 'text')}
          numberOfLines={1}
        >
          {stem.label}
        </Text>
        {detail.text !== '' && (
          <Text
            variant={isCompact ? 'tiny' : 'small'}
            tone={detail.tone}
            numberOfLines={isCompact ? 2 : 3}
          >
            {detail.text}
          </Text>
        )}
        {contents ? (
          <Text variant="small" tone="soft">
            {contents}
          </Text>
        ) : null}
      </View>
      {progress !== undefined && stem.origin === 'render' && (
        <ProgressBar
          label={getStemTitle(stem)}
          value={progress}
          tone={stem.group ?? 'accent'}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colours, radius }) => ({
  cell: {
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  compact: {
    minHeight: 70,
    gap: SPACE.xs,
    padding: 6,
    borderRadius: radius.inner,
  },
  wide: {
    gap: SPACE.s,
    paddingVertical: 12,
    paddingHorizontal: SPACE.m,
    borderRadius: radius.card,
  },
  silent: { borderColor: colours.well, backgroundColor: colours.well },
}));
