import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { DEGREE_NAMES } from '../../../music/chords/chordNames';
import { toggleInterval, type Intervals } from '../../../music/chords/chords';
import { count } from '../../../text/quantities';
import { makeStyles, SPACE } from '../../../theme';

interface Props {
  intervals: Intervals;
  onChange: (intervals: Intervals) => void;
}

export function IntervalGrid({ intervals, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {DEGREE_NAMES.map((degreeName, interval) => {
        const isSelected = intervals.includes(interval);
        return (
          <Touchable
            key={interval}
            role="checkbox"
            label={count(interval, 'semitone')}
            selected={isSelected}
            onPress={() => onChange(toggleInterval(intervals, interval))}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Text
              variant="button"
              tone={isSelected ? 'onAccent' : 'text'}
            >{`+${interval}`}</Text>
            <Text variant="tiny" tone={isSelected ? 'onAccent' : 'soft'}>
              {degreeName}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  cell: {
    flexBasis: '18%',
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
