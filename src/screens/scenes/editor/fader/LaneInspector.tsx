import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Slider } from '../../../../components/Slider';
import { Text } from '../../../../components/Text';
import {
  FADER_DESCRIPTIONS,
  FADER_PARAMETERS,
  MAX_FADER_LEVEL,
} from '../../../../music/faders';
import { formatTickPosition } from '../../../../music/notes/editScope';
import { eventsBetween } from '../../../../music/patterns';
import { count } from '../../../../text/quantities';
import { SPACE } from '../../../../theme';
import { buildLineEdit, getActiveRange, getLevelAtTick } from './rangeEdits';
import type { LaneEditor } from './useLaneEditor';

interface Props {
  editor: LaneEditor;
}

/** Draws an exact line over the active range, or erases it. */
export function LaneInspector({ editor }: Props): ReactElement {
  const { lane, signature } = editor;
  const range = getActiveRange(editor);
  const startLevel = getLevelAtTick(editor, range.from);
  const endLevel = getLevelAtTick(editor, range.to - 1);
  const pointCount = eventsBetween(lane.points, range.from, range.to).length;
  const rangeText = editor.range
    ? `${formatTickPosition(range.from, signature)} to ${formatTickPosition(range.to, signature)}`
    : 'Whole pattern';
  return (
    <View>
      <Text variant="title" numberOfLines={1}>
        {FADER_DESCRIPTIONS[FADER_PARAMETERS[lane.parameter]]}
      </Text>
      <Text variant="mono" tone="soft" aria-live="polite" style={styles.range}>
        {rangeText} · {count(pointCount, 'point')}
      </Text>
      <Slider
        label="Line from"
        value={startLevel}
        min={0}
        max={MAX_FADER_LEVEL}
        onCommit={level =>
          editor.stageEdit(buildLineEdit(range, level, endLevel))
        }
      />
      <Slider
        label="Line to"
        value={endLevel}
        min={0}
        max={MAX_FADER_LEVEL}
        onCommit={level =>
          editor.stageEdit(buildLineEdit(range, startLevel, level))
        }
      />
      <Button
        label={editor.range ? 'Erase this range' : 'Erase all points'}
        disabled={pointCount === 0}
        onPress={() => editor.stageEdit({ kind: 'erase', ...range })}
        style={styles.erase}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { marginBottom: SPACE.s },
  erase: { marginTop: SPACE.s },
});
