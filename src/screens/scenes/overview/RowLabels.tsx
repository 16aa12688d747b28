import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { AxisLabels } from '../../../components/timeline/AxisLabels';
import {
  buildRowPath,
  type Painter,
} from '../../../components/timeline/shapes';
import { Surface } from '../../../components/timeline/Surface';
import { TileLayer } from '../../../components/timeline/TileLayer';
import {
  useAxis,
  useViewport,
  type Axis,
} from '../../../components/timeline/useAxis';
import { FADER_DESCRIPTIONS, FADER_PARAMETERS } from '../../../music/faders';
import { getPadSoundName, padAt, padName } from '../../../music/pads';
import type { Project } from '../../../music/project';
import type { SoundInfos } from '../../../state/sounds';
import { SPACE, TYPE, useTheme } from '../../../theme';
import type { OverviewRow } from './overviewRows';

interface Props {
  axis: Axis;
  width: number;
  rows: readonly OverviewRow[];
  project: Project;
  sounds: SoundInfos;
  /** `y` is in units of `axis`. */
  onPress: (y: number) => void;
}

function describeRow(
  row: OverviewRow,
  project: Project,
  sounds: SoundInfos,
): { code: string; name: string } {
  const { group } = row;
  switch (row.kind) {
    case 'group':
      return {
        code: group,
        name: `Fader: ${FADER_PARAMETERS[project.faders[group].parameter]}`,
      };
    case 'pad': {
      const padId = { group, pad: row.pad };
      return {
        code: padName(padId),
        name: getPadSoundName(padAt(project, padId), sounds),
      };
    }
    case 'lane': {
      const code = FADER_PARAMETERS[row.parameter];
      return { code, name: FADER_DESCRIPTIONS[code] };
    }
  }
}

export function RowLabels({
  axis,
  width,
  rows,
  project,
  sounds,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const viewport = useViewport(useAxis({ size: width, length: 1 }), axis);
  const paint = useCallback<Painter>(
    tile => {
      const headers = rows.filter(row => row.kind === 'group');
      const paths = headers.map(({ top, height }) =>
        buildRowPath(tile, top, top + height, 1),
      );
      return [{ d: paths.join(''), fill: colours.card }];
    },
    [rows, colours],
  );
  const labels = rows.map(row => {
    const { code, name } = describeRow(row, project, sounds);
    const content = (
      <Text
        variant="mono"
        tone={row.kind === 'group' ? 'text' : 'soft'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, styles.text]}
      >
        <Text
          variant="mono"
          tone={row.group}
          allowFontScaling={false}
          style={styles.text}
        >
          {code}
        </Text>{' '}
        {name}
      </Text>
    );
    return { value: row.top + row.height / 2, content };
  });
  return (
    <Surface
      label="Pads and faders"
      viewport={viewport}
      onPress={({ y }) => ({ onTap: () => onPress(y) })}
    >
      <TileLayer viewport={viewport} paint={paint} />
      <AxisLabels
        axis={axis}
        direction="vertical"
        getLabels={({ from, to }) =>
          labels.filter(({ value }) => value >= from && value < to)
        }
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: -TYPE.mono.lineHeight / 2,
    marginLeft: SPACE.s,
    marginRight: 2,
  },
  text: { fontSize: 11 },
});
