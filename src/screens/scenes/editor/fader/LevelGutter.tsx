import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { clamp } from '../../../../music/limits';
import { makeStyles } from '../../../../theme';
import { convertLevelToY, LEVEL_AXIS_LENGTH } from './laneGeometry';
import { LABELLED_LEVELS } from './paintLane';

interface Props {
  height: number;
  restingLevel: number;
}

export const GUTTER_WIDTH = 36;
const LINE_HEIGHT = 14;
const MARKER_HEIGHT = 32;

/** The level scale and the resting level. Both stay beside the lane, where the curve cannot cross them. */
export function LevelGutter({ height, restingLevel }: Props): ReactElement {
  const styles = useStyles();
  const getLevelTop = (level: number): number =>
    (convertLevelToY(level) / LEVEL_AXIS_LENGTH) * height;
  const markerCentre = clamp(
    getLevelTop(restingLevel),
    MARKER_HEIGHT / 2,
    height - MARKER_HEIGHT / 2,
  );
  const minDistance = (MARKER_HEIGHT + LINE_HEIGHT) / 2;
  const visibleLevels = LABELLED_LEVELS.filter(
    level => Math.abs(getLevelTop(level) - markerCentre) >= minDistance,
  );
  return (
    <View style={styles.gutter}>
      {visibleLevels.map(level => (
        <Text
          key={level}
          aria-hidden
          variant="mono"
          tone="soft"
          allowFontScaling={false}
          style={[styles.figure, styles.level, { top: getLevelTop(level) }]}
        >
          {level}
        </Text>
      ))}
      <View
        accessible
        role="img"
        aria-label={`Rests at ${restingLevel}`}
        style={[styles.marker, { top: markerCentre }]}
      >
        <Text variant="tiny" allowFontScaling={false}>
          Rest
        </Text>
        <Text variant="mono" allowFontScaling={false} style={styles.figure}>
          {restingLevel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  gutter: { width: GUTTER_WIDTH },
  figure: { fontSize: 11, lineHeight: LINE_HEIGHT },
  level: { position: 'absolute', right: 6, marginTop: -LINE_HEIGHT / 2 },
  marker: {
    position: 'absolute',
    width: GUTTER_WIDTH,
    height: MARKER_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginTop: -MARKER_HEIGHT / 2,
    paddingRight: 6,
    backgroundColor: colours.raised,
  },
}));
