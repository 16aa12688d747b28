import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Interval } from '../../../components/timeline/axis';
import {
  AxisLabels,
  type AxisLabel,
} from '../../../components/timeline/AxisLabels';
import {
  buildColumnPath,
  type Painter,
} from '../../../components/timeline/shapes';
import { Surface } from '../../../components/timeline/Surface';
import { TileLayer } from '../../../components/timeline/TileLayer';
import { getVisibleSections } from '../../../components/timeline/timeGrid';
import {
  useAxis,
  useViewport,
  type Axis,
} from '../../../components/timeline/useAxis';
import type { Project } from '../../../music/project';
import { getSceneName } from '../../../music/scenes';
import type { Timeline } from '../../../music/timeline';
import { SPACE, useTheme } from '../../../theme';
import type { Ticks } from '../../../types/units';

interface Props {
  axis: Axis;
  project: Project;
  timeline: Timeline;
  /** Receives the start of the pressed section. */
  onPress?: (tick: Ticks) => void;
}

export const SECTION_LABELS_HEIGHT = 24;
const MIN_NUMBER_WIDTH = 20;
const MIN_NAME_WIDTH = 52;

/** A strip with the scene name and colour of each song position. */
export function SectionLabels({
  axis,
  project,
  timeline,
  onPress,
}: Props): ReactElement {
  const theme = useTheme();
  const { sceneLabels } = project;
  const viewport = useViewport(
    axis,
    useAxis({ size: SECTION_LABELS_HEIGHT, length: 1 }),
  );
  const paint = useCallback<Painter>(
    tile => {
      const pathsByColour = new Map<string, string>();
      for (const { scene, start, length } of getVisibleSections(
        timeline,
        tile.x,
      )) {
        const colourIndex =
          scene === null ? null : (sceneLabels[scene]?.colour ?? null);
        const fill =
          colourIndex === null ? theme.colours.soft : theme.labels[colourIndex];
        const path = buildColumnPath(
          tile,
          start,
          start + length - 1 / tile.x.scale,
        );
        pathsByColour.set(fill, (pathsByColour.get(fill) ?? '') + path);
      }
      return [...pathsByColour].map(([fill, d]) => ({
        d,
        fill,
        fillOpacity: 0.25,
      }));
    },
    [timeline, sceneLabels, theme],
  );

  function getLabels(interval: Interval, scale: number): AxisLabel[] {
    return getVisibleSections(timeline, interval).flatMap(
      ({ scene, start, length }) => {
        const width = length * scale;
        if (scene === null || width < MIN_NUMBER_WIDTH) {
          return [];
        }
        const content = (
          <Text
            variant="tiny"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { maxWidth: width }]}
          >
            {width < MIN_NAME_WIDTH ? scene : getSceneName(project, scene)}
          </Text>
        );
        return [{ value: start, content }];
      },
    );
  }

  function handleTap(tick: Ticks): void {
    const section = timeline.sections.find(
      ({ start, length }) => tick < start + length,
    );
    if (section) {
      axis.isPagingPaused.set(false);
      onPress?.(section.start);
    }
  }

  return (
    <View style={styles.strip}>
      <Surface
        label="Song sections"
        viewport={viewport}
        onPress={({ x }) => ({ onTap: () => handleTap(x) })}
      >
        <TileLayer viewport={viewport} paint={paint} />
        <AxisLabels axis={axis} direction="horizontal" getLabels={getLabels} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-end' },
  label: { paddingTop: 5, paddingLeft: SPACE.xs },
});
