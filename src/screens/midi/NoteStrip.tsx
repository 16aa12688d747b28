import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSize } from '../../hooks/useSize';
import type { MidiNote, MidiTrack, TickRange } from '../../music/midi/midiSong';
import { eventsBetween } from '../../music/patterns';
import { makeStyles, SPACE, useTheme, type Tone } from '../../theme';

const MARK_SIZE = 3;
/** A denser track is drawn from evenly spaced notes. */
const MAX_MARK_COUNT = 1500;

function buildNotePath(
  notes: readonly MidiNote[],
  { from, to }: TickRange,
  width: number,
  height: number,
): string {
  const stride = Math.ceil(notes.length / MAX_MARK_COUNT);
  const drawnNotes = notes.filter((_, index) => index % stride === 0);
  const pitches = drawnNotes.map(note => note.pitch);
  const topPitch = Math.max(...pitches) + 1;
  const pitchSpan = topPitch - Math.min(...pitches) + 1;
  const tickWidth = width / (to - from);
  const marks = drawnNotes.map(({ tick, length, pitch }) => {
    const x = (tick - from) * tickWidth + MARK_SIZE / 2;
    const y =
      MARK_SIZE + ((topPitch - pitch) / pitchSpan) * (height - 2 * MARK_SIZE);
    const markLength = Math.max(0.1, length * tickWidth - 1.5 * MARK_SIZE);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h${markLength.toFixed(1)}`;
  });
  return marks.join('');
}

interface Props {
  tracks: readonly MidiTrack[];
  range: TickRange;
  height: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a playhead. */
  children?: ReactNode;
}

/** The notes of MIDI tracks, by time and pitch. */
export function NoteStrip({
  tracks,
  range: { from, to },
  height,
  tone = 'accent',
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { width, onLayout } = useSize();
  const path = useMemo(() => {
    const notes = tracks.flatMap(track => eventsBetween(track.notes, from, to));
    return buildNotePath(notes, { from, to }, width, height);
  }, [tracks, from, to, width, height]);

  return (
    <View aria-hidden style={[styles.well, style]}>
      <View onLayout={onLayout} style={{ height }}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={path}
            stroke={colours[tone]}
            strokeWidth={MARK_SIZE}
            strokeLinecap="round"
          />
        </Svg>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  well: {
    padding: SPACE.xs,
    borderRadius: radius.inner,
    backgroundColor: colours.well,
  },
}));
