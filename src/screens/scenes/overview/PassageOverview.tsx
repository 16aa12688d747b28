import {
  useCallback,
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  convertToValue,
  type Interval,
} from '../../../components/timeline/axis';
import {
  Playhead,
  type PlayheadValue,
} from '../../../components/timeline/Playhead';
import { Ruler, useRulerHeight } from '../../../components/timeline/Ruler';
import {
  buildColumnPath,
  type Painter,
} from '../../../components/timeline/shapes';
import { Surface } from '../../../components/timeline/Surface';
import { TileLayer } from '../../../components/timeline/TileLayer';
import { MAX_TICK_SCALE } from '../../../components/timeline/timeGrid';
import {
  TimelineFrame,
  type FrameSize,
} from '../../../components/timeline/TimelineFrame';
import {
  readAxis,
  useAxis,
  useViewport,
  type Viewport,
} from '../../../components/timeline/useAxis';
import { usePlayheadPaging } from '../../../components/timeline/usePlayheadPaging';
import { useViewportShortcuts } from '../../../components/timeline/useViewportShortcuts';
import type { Project } from '../../../music/project';
import { FOUR_FOUR, ticksPerBar } from '../../../music/time';
import type { Passage } from '../../../music/timeline';
import type { SoundInfos } from '../../../state/sounds';
import { count } from '../../../text/quantities';
import { useTheme } from '../../../theme';
import type { Ticks } from '../../../types/units';
import { buildOverviewContent, type OverviewContent } from './overviewContent';
import { findLocation, type OverviewLocation } from './overviewRows';
import { paintOverview } from './paintOverview';
import { RowLabels } from './RowLabels';
import { SECTION_LABELS_HEIGHT, SectionLabels } from './SectionLabels';

interface Props {
  project: Project;
  /** If given, notes that differ from this project are marked as staged. */
  storedProject?: Project;
  /** Must be memoised or constant. */
  passage: Passage;
  sounds: SoundInfos;
  /** All ticks in these props count from the start of the passage. */
  playhead?: PlayheadValue;
  highlight?: Interval;
  onRulerPress?: (tick: Ticks) => void;
  onLocationPress?: (location: OverviewLocation) => void;
  /** Exposes the viewport, for `ZoomButtons` or `scrollIntoView`. */
  viewportRef?: Ref<Viewport>;
  /** Drawn over the grid while the passage has neither notes nor automation. */
  emptyHint?: ReactNode;
}

interface BodyProps extends Props, FrameSize {
  content: OverviewContent;
}

const MIN_ROW_HEIGHT = 18;
const MAX_ROW_HEIGHT = 44;
const WIDE_FRAME_WIDTH = 560;

function OverviewBody({
  project,
  passage,
  sounds,
  playhead,
  highlight,
  onRulerPress,
  onLocationPress,
  viewportRef,
  emptyHint,
  content,
  width,
  height,
}: BodyProps): ReactElement {
  const { colours } = useTheme();
  const { timeline, rows } = content;
  const isSong = passage.kind === 'song';
  const labelWidth = width < WIDE_FRAME_WIDTH ? 110 : 144;
  const x = useAxis({
    size: width - labelWidth,
    length: timeline.length,
    // A song stops at one bar, which keeps its tile positions within layout precision.
    maxScale: isSong
      ? (width - labelWidth) / ticksPerBar(FOUR_FOUR)
      : MAX_TICK_SCALE,
  });
  const gridHeight =
    height - useRulerHeight() - (isSong ? SECTION_LABELS_HEIGHT : 0);
  const rowsLength = rows.reduce((total, row) => total + row.height, 0);
  const y = useAxis({
    size: gridHeight,
    // Tiles end with the axis, and the grid lines must reach the bottom below a few rows too.
    length: Math.max(rowsLength, gridHeight / MAX_ROW_HEIGHT),
    minScale: MIN_ROW_HEIGHT,
    maxScale: MAX_ROW_HEIGHT,
  });
  const viewport = useViewport(x, y);
  useImperativeHandle(viewportRef, () => viewport, [viewport]);
  useViewportShortcuts(viewport);
  usePlayheadPaging(x, playhead);

  const paintContent = useCallback<Painter>(
    tile => paintOverview(tile, content, colours),
    [content, colours],
  );
  const paintHighlight = useCallback<Painter>(
    tile =>
      highlight
        ? [
            {
              d: buildColumnPath(tile, highlight.from, highlight.to),
              fill: colours.accent,
              fillOpacity: 0.12,
            },
          ]
        : [],
    [highlight, colours],
  );

  function handleTap(tick: Ticks, rowPosition: number): void {
    const location = findLocation(timeline, rows, tick, rowPosition);
    if (location) {
      onLocationPress?.(location);
    }
  }

  return (
    <>
      {isSong && (
        <SectionLabels
          axis={x}
          project={project}
          timeline={timeline}
          onPress={onRulerPress}
        />
      )}
      <Ruler
        axis={x}
        timeline={timeline}
        playhead={playhead}
        onPress={onRulerPress}
      />
      <View style={styles.body}>
        <RowLabels
          axis={y}
          width={labelWidth}
          rows={rows}
          project={project}
          sounds={sounds}
          onPress={rowPosition =>
            handleTap(convertToValue(readAxis(x), 0), rowPosition)
          }
        />
        <Surface
          label={`All notes, ${count(timeline.bars, 'bar')}`}
          viewport={viewport}
          onPress={pointer => ({
            onTap: () => handleTap(pointer.x, pointer.y),
          })}
        >
          <TileLayer viewport={viewport} paint={paintContent} />
          <TileLayer viewport={viewport} paint={paintHighlight} />
          {rows.every(row => row.kind === 'group') && emptyHint}
          {playhead && <Playhead axis={x} value={playhead} />}
        </Surface>
      </View>
    </>
  );
}

/** Every note and automation lane of a pattern, scene or song on one zoomable timeline. Fills its parent. */
export function PassageOverview(props: Props): ReactElement {
  const { project, storedProject = project, passage } = props;
  const content = useMemo(
    () => buildOverviewContent(project, storedProject, passage),
    [project, storedProject, passage],
  );
  return (
    <TimelineFrame>
      {size =>
        content.rows.length > 0 && (
          <OverviewBody {...props} {...size} content={content} />
        )
      }
    </TimelineFrame>
  );
}

const styles = StyleSheet.create({ body: { flexDirection: 'row' } });
