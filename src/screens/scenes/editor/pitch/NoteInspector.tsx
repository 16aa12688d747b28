import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { Slider } from '../../../../components/Slider';
import { Text } from '../../../../components/Text';
import { MAX_VELOCITY } from '../../../../music/limits';
import { formatTickPosition } from '../../../../music/notes/editScope';
import {
  formatNoteLength,
  type NoteEdit,
} from '../../../../music/notes/noteEdit';
import { pitchName } from '../../../../music/scales';
import { findNearestStep } from '../../../../music/steps/stepGrid';
import {
  COMMON_LENGTHS,
  FIELD_FORMATTERS,
  SINGLE_HIT_OFFSETS,
} from '../../../../music/steps/stepValues';
import { TICKS_PER_STEP } from '../../../../music/time';
import { count } from '../../../../text/quantities';
import { SPACE } from '../../../../theme';
import type { RollEditor } from './RollEditor';
import {
  buildNudgeEdit,
  buildOctaveEdit,
  buildResizeEdit,
  buildTransposeEdit,
  buildVelocityEdit,
  stageAndAudition,
} from './selectionEdits';

interface Props {
  editor: RollEditor;
}

interface SliderHandlers {
  onChange: (value: number) => void;
  onCommit: (value: number) => void;
}

const TRANSPOSE_BUTTONS = [
  {
    label: 'Octave down',
    icon: ChevronsDown,
    buildEdit: buildOctaveEdit,
    direction: -1,
  },
  {
    label: 'Transpose down',
    icon: ChevronDown,
    buildEdit: buildTransposeEdit,
    direction: -1,
  },
  {
    label: 'Transpose up',
    icon: ChevronUp,
    buildEdit: buildTransposeEdit,
    direction: 1,
  },
  {
    label: 'Octave up',
    icon: ChevronsUp,
    buildEdit: buildOctaveEdit,
    direction: 1,
  },
];

/** Shows the first selected note's values. A change moves every selected note by the same amount. */
export function NoteInspector({ editor }: Props): ReactElement {
  const { selection, overlay } = editor;
  const [note] = selection;
  if (!note) {
    return (
      <Text variant="small" tone="soft">
        Click a note to edit it, or hold Shift and drag around several.
      </Text>
    );
  }
  const lengths = [...new Set([...COMMON_LENGTHS, note.length])].sort(
    (first, second) => first - second,
  );
  const offset = note.tick - findNearestStep(note.tick) * TICKS_PER_STEP;

  function createHandlers(
    getDelta: (value: number) => number,
    buildEdit: (delta: number) => NoteEdit,
  ): SliderHandlers {
    return {
      // A slider that is cancelled or returned to its start reports no commit, only a zero delta.
      onChange: value =>
        overlay.set(
          getDelta(value) === 0 ? null : { edit: buildEdit(getDelta(value)) },
        ),
      onCommit: value => {
        overlay.clear();
        editor.stageEdit(buildEdit(getDelta(value)));
      },
    };
  }

  return (
    <View>
      <View aria-live="polite" style={styles.heading}>
        <Text variant="title" numberOfLines={1}>
          {selection.length === 1
            ? pitchName(note.pitch)
            : count(selection.length, 'note')}
        </Text>
        <Text variant="mono" tone="soft">
          {formatTickPosition(note.tick, editor.signature)}
        </Text>
      </View>
      <Slider
        label="Velocity"
        value={note.velocity}
        min={1}
        max={MAX_VELOCITY}
        {...createHandlers(
          value => value - note.velocity,
          delta => buildVelocityEdit(editor, delta),
        )}
      />
      <Slider
        label="Length"
        value={lengths.indexOf(note.length)}
        min={0}
        max={lengths.length - 1}
        format={index => formatNoteLength(lengths[index])}
        {...createHandlers(
          index => lengths[index] - note.length,
          delta => buildResizeEdit(editor, 'end', delta, 1),
        )}
      />
      <Slider
        label="Nudge"
        value={offset}
        origin={0}
        format={FIELD_FORMATTERS.offset}
        {...SINGLE_HIT_OFFSETS}
        {...createHandlers(
          value => value - offset,
          delta => buildNudgeEdit(editor, delta),
        )}
      />
      <View style={styles.buttons}>
        {TRANSPOSE_BUTTONS.map(({ label, icon, buildEdit, direction }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            style={styles.button}
            onPress={() =>
              stageAndAudition(editor, buildEdit(editor, direction))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: SPACE.xs,
  },
  buttons: { flexDirection: 'row', gap: SPACE.s, marginTop: SPACE.s },
  button: { flexGrow: 1 },
});
