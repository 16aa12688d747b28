import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { STAGED_DASH } from '../../../../components/timeline/shapes';
import { padAt } from '../../../../music/pads';
import { pitchName } from '../../../../music/scales';
import { useTheme } from '../../../../theme';
import type { CellBox, CellLayout } from './cellLayout';
import { buildStepPaths } from './stepPaths';
import { StepPlayhead } from './StepPlayhead';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  layout: CellLayout;
  isCompact?: boolean;
}

const MIN_LABELLED_WIDTH = 32;
const LABEL_BOTTOM_OFFSET = 18.5;

/** Draws the cells of `layout`. It takes no input. */
export function StepDrawing({
  editor,
  layout,
  isCompact = false,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { draft, group } = editor.target;
  const paths = buildStepPaths(editor, layout, isCompact);

  /** Only a step that plays something other than its pad's root is labelled. */
  function renderPitchLabel(
    { address, rect }: CellBox,
    index: number,
  ): ReactElement | null {
    const cell = editor.displayedMatrix.getCell(address);
    const { root } = padAt(draft.staged, { group, pad: address.pad });
    if (!cell || cell.voices.every(([note]) => note.pitch === root)) {
      return null;
    }
    const position = {
      left: rect.left,
      top: rect.top + rect.height - LABEL_BOTTOM_OFFSET,
      width: rect.width,
    };
    return (
      <View key={index} style={[styles.labelBox, position]}>
        <Text
          variant="mono"
          tone="onAccent"
          allowFontScaling={false}
          style={[styles.label, { backgroundColor: colours[group] }]}
        >
          {pitchName(cell.pitch) + (cell.voices.length > 1 ? '+' : '')}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        width={layout.cellWidth * layout.columnCount}
        height={layout.cellHeight * layout.rowCount}
      >
        <Path d={paths.evenBeats} fill={colours.text} fillOpacity={0.13} />
        <Path d={paths.oddBeats} fill={colours.text} fillOpacity={0.06} />
        <Path
          d={paths.removed}
          fill="none"
          stroke={colours[group]}
          strokeOpacity={0.6}
        />
        <Path d={paths.hits} fill={colours[group]} />
        <Path d={paths.offGridMarks} fill={colours.text} />
        <Path
          d={paths.cursor}
          fill="none"
          stroke={colours.accent}
          strokeWidth={1.5}
        />
        <Path
          d={paths.staged}
          fill="none"
          stroke={colours.text}
          strokeWidth={1.5}
          strokeDasharray={STAGED_DASH}
        />
      </Svg>
      {!isCompact &&
        layout.cellWidth >= MIN_LABELLED_WIDTH &&
        layout.boxes.map(renderPitchLabel)}
      <StepPlayhead editor={editor} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  labelBox: { position: 'absolute', alignItems: 'center' },
  label: { fontSize: 10, lineHeight: 13 },
});
