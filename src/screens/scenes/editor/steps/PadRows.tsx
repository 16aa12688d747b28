import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../../components/Card';
import { spokenName } from '../../../../components/spokenName';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useProjectSounds } from '../../../../hooks/useProject';
import {
  getPadSoundName,
  PAD_NUMBERS,
  padAt,
  padName,
} from '../../../../music/pads';
import { makeStyles, SPACE, withAlpha } from '../../../../theme';
import type { PadNumber } from '../../../../types/ids';
import type { StepEditor } from './StepEditor';
import { StepRuler } from './StepRuler';

interface Props {
  editor: StepEditor;
  isCompact?: boolean;
  /** The cells, drawn over the rows to the right of their labels. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

const LABEL_WIDTH = 132;
const COMPACT_LABEL_WIDTH = 106;

/** A card with a labelled row for each pad. Pressing a row selects and sounds its pad. */
export function PadRows({
  editor,
  isCompact = false,
  children,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const sounds = useProjectSounds();
  const { draft, group } = editor.target;
  const labelWidth = isCompact ? COMPACT_LABEL_WIDTH : LABEL_WIDTH;

  function renderRow(pad: PadNumber): ReactElement {
    const name = padName({ group, pad });
    const settings = padAt(draft.staged, { group, pad });
    const soundName = getPadSoundName(settings, sounds);
    const isSelected = pad === editor.cursor.pad;
    return (
      <Touchable
        key={pad}
        label={spokenName(`Pad ${name}`, soundName)}
        selected={isSelected}
        onPress={() => editor.selectPad(pad)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Text
          variant="mono"
          tone={isSelected ? 'text' : 'soft'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.label,
            isCompact && styles.compactLabel,
            { width: labelWidth },
          ]}
        >
          {`${name} ${settings.slot === 0 ? '—' : soundName}`}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card variant="well" padding="none" style={style}>
      {!isCompact && (
        <StepRuler
          page={editor.page}
          style={{ marginLeft: SPACE.s + labelWidth }}
        />
      )}
      <View style={styles.rows}>
        <View style={[styles.fill, !isCompact && { width: labelWidth }]}>
          {PAD_NUMBERS.map(renderRow)}
        </View>
        <View style={[styles.cells, { left: labelWidth }]}>{children}</View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  rows: { flex: 1, margin: SPACE.s },
  fill: { flex: 1 },
  row: { flex: 1, minHeight: 0, justifyContent: 'center', borderRadius: 4 },
  selectedRow: { backgroundColor: withAlpha(colours.text, 0.12) },
  label: { paddingHorizontal: SPACE.xs },
  compactLabel: { fontSize: 11, lineHeight: 14 },
  cells: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
}));
