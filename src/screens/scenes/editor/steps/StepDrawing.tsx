import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { useOverlayField } from '../../../../components/timeline/overlayStore';
import { STAGED_DASH } from '../../../../components/timeline/shapes';
import { padAt } from '../../../../music/pads';
import { pitchName } from '../../../../music/scales';
import { useTheme } from '../../../../theme';
import type { CellBox, CellLayout, Rect } from './cellLayout';
import { buildCellPaths, buildGridPaths, listCells } from './stepPaths';
import { StepPlayhead } from './StepPlayhead';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  layout: CellLayout;
  isCompact?: boolean;
}

const MIN_LABELLED_WIDTH = 32;
const LABEL_BOTTOM_OFFSET = 18.5;

interface PitchLabelProps extends Rect {
  text: string;
  backgroundColor: string;
}

const PitchLabel = memo(function PitchLabelView({
  left,
  top,
  width,
  height,
  text,
  backgroundColor,
}: PitchLabelProps): ReactElement {
  const position = { left, top: top + height - LABEL_BOTTOM_OFFSET, width };
  return (
    <View style={[styles.labelBox, position]}>
      <Text
        variant="mono"
        tone="onAccent"
        allowFontScaling={false}
        style={[styles.label, { backgroundColor }]}
      >
        {text}
      </Text>
    </View>
  );
});

/** Draws the cells of `layout`. It takes no input, and is all that renders during a stroke. */
export function StepDrawing({
  editor,
  layout,
  isCompact = false,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { draft, group } = editor.target;
  const matrix = useOverlayField(editor.overlay, 'matrix') ?? editor.matrix;
  const cells = listCells(matrix, layout);
  const storedCells = useMemo(
    () => listCells(editor.storedMatrix, layout),
    [editor.storedMatrix, layout],
  );
  const gridPaths = useMemo(
    () => buildGridPaths(editor, layout, isCompact),
    [editor, layout, isCompact],
  );
  const paths = {
    ...gridPaths,
    ...buildCellPaths(cells, storedCells, layout, isCompact),
  };

  /** Only a step that plays something other than its pad's root is labelled. */
  function renderPitchLabel(
    { address, rect }: CellBox,
    index: number,
  ): ReactElement | null {
    const cell = cells[index];
    const { root } = padAt(draft.staged, { group, pad: address.pad });
    if (!cell || cell.voices.every(([note]) => note.pitch === root)) {
      return null;
    }
    return (
      <PitchLabel
        key={index}
        {...rect}
        text={pitchName(cell.pitch) + (cell.voices.length > 1 ? '+' : '')}
        backgroundColor={colours[group]}
      />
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
