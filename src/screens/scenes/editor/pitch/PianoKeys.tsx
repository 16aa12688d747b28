import { useCallback, type ReactElement } from 'react';
import { Text } from '../../../../components/Text';
import type { Interval } from '../../../../components/timeline/axis';
import {
  AxisLabels,
  type AxisLabel,
} from '../../../../components/timeline/AxisLabels';
import type { Painter } from '../../../../components/timeline/shapes';
import { Surface } from '../../../../components/timeline/Surface';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import {
  useAxis,
  useViewport,
  type Axis,
} from '../../../../components/timeline/useAxis';
import { isWhiteKey, pitchName } from '../../../../music/scales';
import { makeStyles, SPACE, TYPE, useTheme } from '../../../../theme';
import type { MidiPitch } from '../../../../types/units';
import { buildPitchRowsPath, listVisiblePitches } from './paintRoll';
import { getPitchRow, getRowPitch } from './rollGeometry';

interface Props {
  axis: Axis;
  width: number;
  onKeyPress: (pitch: MidiPitch) => void;
}

/** In lower rows only each C is labelled. */
const MIN_LABELLED_ROW_HEIGHT = 13;

export function PianoKeys({ axis, width, onKeyPress }: Props): ReactElement {
  const styles = useStyles();
  const { keys } = useTheme();
  const viewport = useViewport(useAxis({ size: width, length: 1 }), axis);
  const paint = useCallback<Painter>(
    tile => [
      { d: buildPitchRowsPath(tile, isWhiteKey), fill: keys.white },
      {
        d: buildPitchRowsPath(tile, pitch => !isWhiteKey(pitch)),
        fill: keys.black,
      },
    ],
    [keys],
  );

  function getLabels(interval: Interval, rowHeight: number): AxisLabel[] {
    return listVisiblePitches(interval)
      .filter(pitch =>
        rowHeight < MIN_LABELLED_ROW_HEIGHT
          ? pitch % 12 === 0
          : isWhiteKey(pitch),
      )
      .map(pitch => ({
        value: getPitchRow(pitch) + 0.5,
        content: (
          <Text variant="mono" allowFontScaling={false} style={styles.label}>
            {pitchName(pitch)}
          </Text>
        ),
      }));
  }

  return (
    <Surface
      label="Piano keys"
      viewport={viewport}
      onPress={({ y }) => ({ onTap: () => onKeyPress(getRowPitch(y)) })}
    >
      <TileLayer viewport={viewport} paint={paint} />
      <AxisLabels axis={axis} direction="vertical" getLabels={getLabels} />
    </Surface>
  );
}

const useStyles = makeStyles(({ keys }) => ({
  label: {
    marginTop: -TYPE.mono.lineHeight / 2,
    marginRight: SPACE.xs,
    color: keys.onWhite,
    fontSize: 11,
    textAlign: 'right',
  },
}));
