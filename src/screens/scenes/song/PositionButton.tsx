import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { MAX_FONT_SCALE } from '../../../components/SceneBadge';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { getPositions } from '../../../music/arrange/songEdits';
import { isPositionStaged } from '../../../music/arrange/stagedParts';
import type { Draft } from '../../../music/edits/draft';
import { getSceneName } from '../../../music/scenes';
import { formatSignature } from '../../../music/time';
import type { Section } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import { makeStyles, SPACE, useTheme } from '../../../theme';
import { formatTickTime } from './describeSong';

interface Props extends Omit<TouchableProps, 'label' | 'children'> {
  draft: Draft;
  index: number;
  section: Section;
  thumbnailWidth: number;
}

export const POSITION_HEIGHT = 56;

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

/** A song position: its number, its scene's thumbnail, name and length, and its start bar and time. */
export function PositionButton({
  draft,
  index,
  section,
  thumbnailWidth,
  style,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles();
  const { labels } = useTheme();
  const project = draft.staged;
  const sceneNumber = getPositions(project)[index];
  const { name = '', colour = null } = project.sceneLabels[sceneNumber] ?? {};
  const isStaged = isPositionStaged(draft, index);
  const bars = count(section.bars, 'bar');
  const startBar = `bar ${section.startBar + 1}`;
  const startTime = formatTickTime(section.start, project.tempo);
  return (
    <Touchable
      label={spokenName(
        `Position ${index + 1}`,
        `scene ${sceneNumber}`,
        name,
        bars,
        `from ${startBar} at ${startTime}`,
        isStaged ? 'staged' : undefined,
      )}
      style={[styles.button, style]}
      {...touchable}
    >
      {colour !== null && (
        <View style={[styles.stripe, { backgroundColor: labels[colour] }]} />
      )}
      <Text
        variant="mono"
        tone={touchable.selected ? 'accent' : 'soft'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {String(index + 1).padStart(2, '0')}
      </Text>
      <View>
        <NoteThumbnail
          project={project}
          passage={{ kind: 'scene', scene: sceneNumber }}
          width={thumbnailWidth}
          height={38}
        />
        {isStaged && <View style={styles.stagedOutline} />}
      </View>
      <View style={styles.titles}>
        <Text variant="strong" {...SINGLE_LINE}>
          {getSceneName(project, sceneNumber)}
        </Text>
        <Text variant="mono" tone="soft" {...SINGLE_LINE}>
          {name
            ? `Scene ${sceneNumber} · ${bars}`
            : `${bars} · ${formatSignature(section.signature)}`}
        </Text>
      </View>
      <Text
        variant="mono"
        tone="soft"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.start}
      >
        {`${startBar}\n${startTime}`}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    height: POSITION_HEIGHT,
    paddingHorizontal: 12,
  },
  stripe: {
    position: 'absolute',
    left: 3,
    top: 9,
    bottom: 9,
    width: 4,
    borderRadius: 2,
  },
  stagedOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.soft,
    borderRadius: radius.inner,
  },
  titles: { flex: 1 },
  start: { textAlign: 'right' },
}));
