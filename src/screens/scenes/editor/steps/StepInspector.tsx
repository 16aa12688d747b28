import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Segmented } from '../../../../components/Segmented';
import { Slider } from '../../../../components/Slider';
import { Stepper } from '../../../../components/Stepper';
import { Text } from '../../../../components/Text';
import { numbersUpTo } from '../../../../music/limits';
import { MAX_RATCHET } from '../../../../music/steps/ratchets';
import {
  FIELD_FORMATTERS,
  getFieldRange,
  listLengthChoices,
} from '../../../../music/steps/stepValues';
import { SPACE } from '../../../../theme';
import { formatPitches } from './describeStep';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
}

const RATCHET_OPTIONS = numbersUpTo(MAX_RATCHET).map(value => ({
  value,
  label: `×${value}`,
  name: `Ratchet ${value}`,
}));

/** The values of the step under the cursor. Its controls wrap into columns where there is room. */
export function StepInspector({ editor }: Props): ReactElement {
  const {
    cursor,
    cursorCell: cell,
    setCursorField,
    moveCursorCell,
    toggleStep,
  } = editor;
  if (!cell) {
    return (
      <View style={styles.empty}>
        <Text tone="soft">This step is silent.</Text>
        <Button
          label="Add a note"
          icon={Plus}
          onPress={() => toggleStep(cursor)}
        />
      </View>
    );
  }
  const lengths = listLengthChoices(cell);
  return (
    <View style={styles.columns}>
      <View style={[styles.column, styles.spaced]}>
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={2} style={styles.fill}>
            {formatPitches(cell)}
          </Text>
          <IconButton
            icon={ArrowLeft}
            label="Move earlier"
            onPress={() => moveCursorCell({ pad: 0, step: -1 })}
          />
          <IconButton
            icon={ArrowRight}
            label="Move later"
            onPress={() => moveCursorCell({ pad: 0, step: 1 })}
          />
          <IconButton
            icon={Trash}
            label="Remove note"
            onPress={() => toggleStep(cursor)}
          />
        </View>
        <View style={styles.row}>
          <Text tone="soft" style={styles.fill}>
            Pitch
          </Text>
          <Stepper
            label="Pitch"
            value={cell.pitch}
            {...getFieldRange(cell, 'pitch')}
            format={FIELD_FORMATTERS.pitch}
            onChange={value => setCursorField('pitch', value)}
          />
        </View>
        <View style={[styles.row, styles.wrapped]}>
          <Text tone="soft">Ratchet</Text>
          <Segmented
            role="radio"
            label="Ratchet"
            options={RATCHET_OPTIONS}
            value={cell.ratchet}
            onChange={value => setCursorField('ratchet', value)}
            style={styles.ratchet}
          />
        </View>
      </View>
      <View style={styles.column}>
        <Slider
          label="Velocity"
          value={cell.velocity}
          {...getFieldRange(cell, 'velocity')}
          onCommit={value => setCursorField('velocity', value)}
        />
        <Slider
          label="Length"
          value={lengths.indexOf(cell.length)}
          min={0}
          max={lengths.length - 1}
          format={index => FIELD_FORMATTERS.length(lengths[index])}
          onCommit={index => setCursorField('length', lengths[index])}
        />
        <Slider
          label="Nudge"
          value={cell.offset}
          origin={0}
          {...getFieldRange(cell, 'offset')}
          format={FIELD_FORMATTERS.offset}
          onCommit={value => setCursorField('offset', value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACE.s },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    rowGap: SPACE.s,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  spaced: { gap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.xs },
  ratchet: { flexGrow: 1 },
  fill: { flex: 1 },
});
