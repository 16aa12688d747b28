import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../../../components/Option';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDegree } from '../../../music/chords/chordNames';
import {
  MAX_INTERVAL,
  MIN_INTERVAL,
  OCTAVE,
  toggleInterval,
  type Intervals,
} from '../../../music/chords/chords';
import { count } from '../../../text/quantities';
import { makeStyles, SPACE } from '../../../theme';

interface Props {
  intervals: Intervals;
  onChange: (intervals: Intervals) => void;
}

function getOctave(interval: number): number {
  return Math.floor(interval / OCTAVE);
}

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function formatOffset(offset: number): string {
  return offset < 0 ? `−${-offset}` : `+${offset}`;
}

/** A dot marks each octave that has one of `intervals`. */
function listOctaveOptions(intervals: Intervals): Option<number>[] {
  return listRange(getOctave(MIN_INTERVAL), getOctave(MAX_INTERVAL)).map(
    octave => {
      const noteCount = intervals.filter(
        interval => getOctave(interval) === octave,
      ).length;
      const label = octave === 0 ? 'Key' : formatOffset(octave);
      return {
        value: octave,
        label: noteCount > 0 ? `${label} •` : label,
        name: `${label} octave, ${count(noteCount, 'note')}`,
      };
    },
  );
}

/** Shows one octave at a time, at first that of the lowest interval from the root up. */
export function IntervalGrid({ intervals, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [octave, setOctave] = useState(
    getOctave(intervals.find(interval => interval >= 0) ?? intervals[0]),
  );
  const firstInterval = octave * OCTAVE;

  function renderCell(interval: number): ReactElement {
    const isSelected = intervals.includes(interval);
    const distance = count(Math.abs(interval), 'semitone');
    return (
      <Touchable
        key={interval}
        role="checkbox"
        label={interval < 0 ? `${distance} below` : distance}
        selected={isSelected}
        onPress={() => onChange(toggleInterval(intervals, interval))}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <Text variant="button" tone={isSelected ? 'onAccent' : 'text'}>
          {formatOffset(interval)}
        </Text>
        <Text variant="tiny" tone={isSelected ? 'onAccent' : 'soft'}>
          {formatDegree(interval)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Segmented
        label="Octave of the notes"
        hasEqualWidths
        options={listOctaveOptions(intervals)}
        value={octave}
        onChange={setOctave}
      />
      <View style={styles.grid}>
        {listRange(firstInterval, firstInterval + OCTAVE - 1).map(renderCell)}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  cell: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.inner,
    backgroundColor: colours.well,
  },
  selectedCell: {
    borderColor: colours.accent,
    backgroundColor: colours.accent,
  },
}));
