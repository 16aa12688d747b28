import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { SceneBadge, MAX_FONT_SCALE } from '../../../components/SceneBadge';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import type { TouchableProps } from '../../../components/Touchable';
import type { Project } from '../../../music/project';
import { getScene } from '../../../music/scenes';
import { formatSignature } from '../../../music/time';
import { sceneBars } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import { makeStyles, SPACE, TYPE } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';

interface Props extends Partial<Omit<TouchableProps, 'children'>> {
  project: Project;
  sceneNumber: SceneNumber;
  /** The width that the parent lays the card out at. If known, the thumbnail need not measure itself. */
  width?: number;
  thumbnailHeight: number;
  isStaged?: boolean;
  /** Width at the end of the title row that the parent covers with a control. */
  titleInset?: number;
}

const TEXT_HEIGHT = TYPE.strong.lineHeight + TYPE.mono.lineHeight;
/** The border, the padding and the gap below the thumbnail. */
const SPACING_HEIGHT = 24;
/** The border and the padding on both sides. */
const SPACING_WIDTH = 2 * (1 + SPACE.s);

export function useSceneCardHeight(thumbnailHeight: number): number {
  const { fontScale } = useWindowDimensions();
  return (
    thumbnailHeight +
    SPACING_HEIGHT +
    TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)
  );
}

/** A scene's thumbnail, number, label, length and time signature. */
export const SceneCard = memo(function SceneCardView({
  project,
  sceneNumber,
  width,
  thumbnailHeight,
  isStaged = false,
  titleInset = 0,
  style,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles();
  const scene = getScene(project, sceneNumber);
  const label = project.sceneLabels[sceneNumber];
  const bars = count(sceneBars(project, scene), 'bar');
  const signature = formatSignature(scene.signature);
  return (
    <Card
      padding="s"
      label={spokenName(
        `Scene ${sceneNumber}`,
        label?.name,
        bars,
        signature,
        isStaged ? 'staged' : undefined,
      )}
      style={[isStaged && styles.staged, style]}
      {...touchable}
    >
      <NoteThumbnail
        project={project}
        passage={{ kind: 'scene', scene: sceneNumber }}
        width={width === undefined ? undefined : width - SPACING_WIDTH}
        height={thumbnailHeight}
      />
      <View style={[styles.title, { marginRight: titleInset }]}>
        <SceneBadge
          sceneNumber={sceneNumber}
          colourIndex={label?.colour ?? null}
        />
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {label?.name}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text
          variant="mono"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {bars}
        </Text>
        <Text variant="mono" tone="soft" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {signature}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  staged: { borderStyle: 'dashed', borderColor: colours.text },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: 6,
  },
  figures: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
