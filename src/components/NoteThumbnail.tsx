import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSize } from '../hooks/useSize';
import type { Project } from '../music/project';
import {
  buildTimeline,
  type Passage,
  type Section,
  type Timeline,
} from '../music/timeline';
import { makeStyles, useTheme } from '../theme';
import { MARK_SIZE, thumbnailPaths } from './thumbnailPaths';

interface Props {
  project: Project;
  passage: Passage;
  height: number;
  /** A known width saves a layout pass and a second render. Without it the thumbnail fills its parent. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** A band for each group, with dots for hits and dashes for held notes. */
export function NoteThumbnail({
  project,
  passage,
  height,
  width,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const measured = useSize();
  return (
    <View
      aria-hidden
      onLayout={width === undefined ? measured.onLayout : undefined}
      style={[styles.well, { width, height }, style]}
    >
      <Drawing
        timeline={buildTimeline(project, passage)}
        width={width ?? measured.width}
        height={height}
      />
    </View>
  );
}

interface DrawingProps {
  timeline: Timeline;
  width: number;
  height: number;
}

// An edit shares the patterns that it leaves alone, so identity is enough.
function playsTheSame(a: Section, b: Section): boolean {
  return (
    a.length === b.length &&
    a.parts.length === b.parts.length &&
    a.parts.every((part, index) => {
      const other = b.parts[index];
      return (
        part.group === other.group &&
        part.length === other.length &&
        part.pattern.events === other.pattern.events
      );
    })
  );
}

function drawsTheSame(a: DrawingProps, b: DrawingProps): boolean {
  const { sections } = b.timeline;
  return (
    a.width === b.width &&
    a.height === b.height &&
    a.timeline.sections.length === sections.length &&
    a.timeline.sections.every((section, index) =>
      playsTheSame(section, sections[index]),
    )
  );
}

const Drawing = memo(function Marks({
  timeline,
  width,
  height,
}: DrawingProps): ReactElement {
  const { colours } = useTheme();
  const groups = timeline.sections[0]?.parts.map(part => part.group) ?? [];
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {thumbnailPaths(timeline, groups, width, height).map((path, index) => (
        <Path
          key={groups[index]}
          d={path}
          stroke={colours[groups[index]]}
          strokeWidth={groups.length > 1 ? MARK_SIZE : MARK_SIZE * 1.5}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}, drawsTheSame);

const useStyles = makeStyles(({ colours, radius }) => ({
  well: { borderRadius: radius.inner, backgroundColor: colours.well },
}));
