import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { FONTS, THEMES } from '../theme';
import type { Model } from '../types/ids';

interface Props {
  model: Model;
  width?: number;
  /** A few characters for the unit's display, such as its tempo. Without them it is dark. */
  display?: string;
}

const WIDTH = 104;
const HEIGHT = 138;
const ROWS = [0, 1, 2, 3];

/** Squares that a round-joined stroke swells into pads. */
function padColumns(columns: readonly number[]): string {
  return columns
    .flatMap(column =>
      ROWS.map(row => `M${26.5 + column * 19} ${60.5 + row * 19}h11v11h-11z`),
    )
    .join('');
}

const GROUP_PADS = padColumns([0]);
const PADS = padColumns([1, 2, 3]);
const GRILLE = 'M9 9h34M9 13h34M9 17h34';

export function UnitPicture({
  model,
  width = WIDTH,
  display,
}: Props): ReactElement {
  const { unit } = THEMES[model];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * HEIGHT) / WIDTH}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Rect
          x={0.5}
          y={0.5}
          width={WIDTH - 1}
          height={HEIGHT - 1}
          rx={8}
          fill={unit.body}
          stroke={unit.pad}
          strokeOpacity={0.25}
        />
        <Path
          d={GRILLE}
          stroke={unit.pad}
          strokeOpacity={0.35}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeDasharray="0.1 4"
        />
        <Circle cx={71} cy={13} r={6} fill={unit.knob} />
        <Circle cx={89} cy={13} r={6} fill={unit.pad} />
        <Rect x={6} y={24} width={92} height={27} rx={3} fill={unit.display} />
        <Text
          x={WIDTH / 2}
          y={43}
          textAnchor="middle"
          fontFamily={FONTS.mono}
          fontSize={15}
          fill={unit.digits}
        >
          {display}
        </Text>
        <Rect x={11} y={60} width={3} height={69} rx={1.5} fill={unit.pad} />
        <Rect
          x={6.5}
          y={84}
          width={12}
          height={8}
          rx={2.5}
          fill={unit.groupPad}
        />
        <Path
          d={GROUP_PADS}
          fill={unit.groupPad}
          stroke={unit.groupPad}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path
          d={PADS}
          fill={unit.pad}
          stroke={unit.pad}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
