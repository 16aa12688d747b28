import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { MAX_BARS } from '../../music/limits';
import {
  getLastBar,
  getSelectionTicks,
  getSongRange,
} from '../../music/midi/midiSong';
import { count } from '../../text/quantities';
import { makeStyles, SPACE, withAlpha } from '../../theme';
import type { Bars } from '../../types/units';
import { NoteStrip } from './NoteStrip';
import type { MidiImportForm } from './useMidiImport';

/** A longer file also gets a slider, since stepping through it would take too long. */
const MAX_BARS_WITHOUT_SLIDER: Bars = 16;

interface Props {
  form: MidiImportForm;
}

/** Draws the selected tracks over the whole file, and selects a run of its bars. */
export function BarSelector({
  form: { request, changeOptions },
}: Props): ReactElement {
  const styles = useStyles();
  const { song, bars } = request;
  const lastBar = getLastBar(song);
  const songRange = getSongRange(song);
  const { from, to } = getSelectionTicks(song, bars);
  const tracks = useMemo(
    () => request.tracks.map(({ track }) => track),
    [request.tracks],
  );
  const getMaxBarCount = (firstBar: number): Bars =>
    Math.min(MAX_BARS, lastBar - firstBar + 1);

  function changeFirstBar(firstBar: number): void {
    changeOptions({
      bars: {
        firstBar,
        barCount: Math.min(bars.barCount, getMaxBarCount(firstBar)),
      },
    });
  }

  return (
    <Section
      title={`Bars · ${bars.firstBar} to ${bars.firstBar + bars.barCount - 1} of ${lastBar}`}
    >
      <NoteStrip
        tracks={tracks}
        range={songRange}
        height={56}
        tone={request.group}
      >
        <View
          style={[
            styles.selection,
            {
              left: `${(100 * from) / songRange.to}%`,
              width: `${(100 * (to - from)) / songRange.to}%`,
            },
          ]}
        />
      </NoteStrip>
      {lastBar > MAX_BARS_WITHOUT_SLIDER && (
        <Slider
          label="Start at bar"
          value={bars.firstBar}
          min={1}
          max={lastBar}
          onCommit={changeFirstBar}
        />
      )}
      <View style={styles.steppers}>
        <Stepper
          label="First bar"
          value={bars.firstBar}
          min={1}
          max={lastBar}
          format={bar => `From ${bar}`}
          onChange={changeFirstBar}
          style={styles.fill}
        />
        <Stepper
          label="Number of bars"
          value={bars.barCount}
          min={1}
          max={getMaxBarCount(bars.firstBar)}
          format={barCount => count(barCount, 'bar')}
          onChange={barCount => changeOptions({ bars: { ...bars, barCount } })}
          style={styles.fill}
        />
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: SPACE.xs,
    borderColor: colours.accent,
    backgroundColor: withAlpha(colours.accent, 0.1),
  },
  steppers: { flexDirection: 'row', gap: SPACE.s },
  fill: { flex: 1 },
}));
