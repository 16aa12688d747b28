import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useOverlayField } from '../../../../components/timeline/overlayStore';
import {
  Playhead,
  type PlayheadValue,
} from '../../../../components/timeline/Playhead';
import {
  buildCirclePath,
  buildRectPath,
  getTilePosition,
  intersectsTile,
  type Painter,
} from '../../../../components/timeline/shapes';
import { Surface } from '../../../../components/timeline/Surface';
import { TileLayer } from '../../../../components/timeline/TileLayer';
import type { Tile } from '../../../../components/timeline/tiles';
import { paintTimeGrid } from '../../../../components/timeline/timeGrid';
import {
  useAxis,
  useViewport,
  type Axis,
  type Viewport,
} from '../../../../components/timeline/useAxis';
import type { Note } from '../../../../music/project';
import type { Timeline } from '../../../../music/timeline';
import { makeStyles, SPACE, useTheme } from '../../../../theme';
import { startVelocityGesture } from './gestures/velocity';
import type { RollEditor } from './RollEditor';
import { VELOCITY_AXIS_LENGTH } from './rollGeometry';
import { usePreviewShift } from './usePreviewShift';

interface Props {
  editor: RollEditor;
  axis: Axis;
  height: number;
  timeline: Timeline;
  playhead: PlayheadValue;
}

/** Stems closer than this on average, in points, are drawn thin and without heads. */
const MIN_HEAD_SPACING = 4;

function buildStemsPath(tile: Tile, notes: readonly Note[]): string {
  const visibleNotes = notes.filter(({ tick }) =>
    intersectsTile(tile.x, tick, tick),
  );
  const showsHeads = visibleNotes.length * MIN_HEAD_SPACING <= tile.x.size;
  const topsByLeft = new Map<number, number>();
  let path = '';
  for (const { tick, velocity } of visibleNotes) {
    const left = Math.floor(getTilePosition(tile.x, tick));
    const top = Math.round(
      getTilePosition(tile.y, VELOCITY_AXIS_LENGTH - velocity),
    );
    topsByLeft.set(left, Math.min(top, topsByLeft.get(left) ?? top));
    if (showsHeads) {
      path += buildCirclePath(left + 1.5, top, 4);
    }
  }
  for (const [left, top] of topsByLeft) {
    path += buildRectPath(left, top, showsHeads ? 3 : 1, tile.y.size - top);
  }
  return path;
}

/** Null if there are no `notes` to highlight. */
function useHighlightPainter(
  notes: readonly Note[] | undefined,
): Painter | null {
  const fill = useTheme().colours.text;
  return useMemo(
    () =>
      notes?.length ? tile => [{ d: buildStemsPath(tile, notes), fill }] : null,
    [notes, fill],
  );
}

interface StemLayersProps extends Pick<Props, 'editor' | 'timeline'> {
  viewport: Viewport;
}

function StemLayers({
  editor,
  timeline,
  viewport,
}: StemLayersProps): ReactElement {
  const { colours } = useTheme();
  const { notes, overlay } = editor;
  const edit = useOverlayField(overlay, 'edit');
  const selection = useOverlayField(overlay, 'selection') ?? editor.selection;
  const tickShift = usePreviewShift(overlay, 'tickShift');
  const colour = colours[editor.padId.group];
  const hidden = edit?.before;

  const paintStems = useMemo((): Painter => {
    const hiddenSet = new Set(hidden);
    const shown = notes.filter(note => !hiddenSet.has(note));
    return tile => [
      ...paintTimeGrid(tile, timeline, colours),
      { d: buildStemsPath(tile, shown), fill: colour },
    ];
  }, [notes, hidden, timeline, colours, colour]);
  const paintSelection = useHighlightPainter(selection);
  const paintPreview = useHighlightPainter(edit?.after);

  return (
    <>
      <TileLayer viewport={viewport} paint={paintStems} />
      <TileLayer viewport={viewport} paint={edit ? null : paintSelection} />
      <TileLayer viewport={viewport} paint={paintPreview} shiftX={tickShift} />
    </>
  );
}

export function VelocityLane({
  editor,
  axis,
  height,
  timeline,
  playhead,
}: Props): ReactElement {
  const styles = useStyles();
  const viewport = useViewport(
    axis,
    useAxis({ size: height - 1, length: VELOCITY_AXIS_LENGTH }),
  );
  return (
    <View style={styles.lane}>
      <Text
        variant="tiny"
        tone="soft"
        allowFontScaling={false}
        style={styles.label}
      >
        Velocity
      </Text>
      <Surface
        label="Velocity lane"
        viewport={viewport}
        onPress={pointer => startVelocityGesture(editor, pointer)}
      >
        <StemLayers editor={editor} timeline={timeline} viewport={viewport} />
        <Playhead axis={axis} value={playhead} />
      </Surface>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  lane: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.line },
  label: { flex: 1, marginTop: SPACE.s, fontSize: 10, textAlign: 'center' },
}));
