import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { clamp } from '../../music/limits';
import type { Timeline } from '../../music/timeline';
import { makeStyles, SPACE, TOUCH_TARGET, useTheme } from '../../theme';
import type { Ticks } from '../../types/units';
import { Text } from '../Text';
import { AxisLabels } from './AxisLabels';
import { Playhead, type PlayheadValue } from './Playhead';
import { ScrollIndicator } from './ScrollIndicator';
import type { Painter } from './shapes';
import { Surface } from './Surface';
import { TileLayer } from './TileLayer';
import { getRulerMarks, paintTimeGrid } from './timeGrid';
import { useAxis, useViewport, type Axis } from './useAxis';

interface Props {
  axis: Axis;
  timeline: Timeline;
  playhead?: PlayheadValue;
  onPress?: (tick: Ticks) => void;
}

const MOUSE_HEIGHT = 28;

export function useRulerHeight(): number {
  return useLayout().size === 'desktop' ? MOUSE_HEIGHT : TOUCH_TARGET;
}

/** Bar and beat numbers for a tick axis, aligned to the right of its parent. */
export function Ruler({
  axis,
  timeline,
  playhead,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const viewport = useViewport(
    axis,
    useAxis({ size: useRulerHeight() - 1, length: 1 }),
  );
  const paint = useCallback<Painter>(
    tile => paintTimeGrid(tile, timeline, colours),
    [timeline, colours],
  );
  return (
    <View style={styles.ruler}>
      <Surface
        label="Ruler"
        viewport={viewport}
        onPress={({ x }) => ({
          onTap: () => {
            axis.isPagingPaused.set(false);
            onPress?.(clamp(Math.round(x), 0, timeline.length - 1));
          },
        })}
      >
        <TileLayer viewport={viewport} paint={paint} />
        <AxisLabels
          axis={axis}
          direction="horizontal"
          getLabels={(interval, scale) =>
            getRulerMarks(timeline, interval, scale).map(({ tick, label }) => ({
              value: tick,
              content: (
                <Text
                  variant="mono"
                  tone="soft"
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {label}
                </Text>
              ),
            }))
          }
        />
        <ScrollIndicator axis={axis} />
        {playhead && <Playhead axis={axis} value={playhead} />}
      </Surface>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  ruler: {
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  label: { margin: SPACE.xs, marginLeft: 5, fontSize: 11 },
}));
