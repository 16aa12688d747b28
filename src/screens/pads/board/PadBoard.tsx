import equal from 'fast-deep-equal';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { DragPreview } from '../../../components/drag/DragPreview';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useSize } from '../../../hooks/useSize';
import { numbersUpTo } from '../../../music/limits';
import { listFields } from '../../../music/padEdits/padUpdates';
import { padAt, padName } from '../../../music/pads';
import { SPACE } from '../../../theme';
import type { Group, PadId } from '../../../types/ids';
import { supportsEffects } from '../../../workflows/pads/padEffects';
import { getBankSoundName } from '../describePad';
import type { PadEditor } from '../usePadEditor';
import { BankTile } from './BankTile';
import { GroupOverview } from './GroupOverview';
import { PadGrid } from './PadGrid';
import { SelectionBar } from './SelectionBar';
import { usePadDrag } from './usePadDrag';
import { usePadPress } from './usePadPress';

interface Props {
  editor: PadEditor;
  /** Shown above the pads, beside the selection controls where there is room. */
  header?: ReactNode;
  /** Covers the pads. */
  overlay?: ReactNode;
}

const MIN_GROUP_WIDTH = 290;
/** Two groups must fit the smallest phone on its side, which has no height for the group tabs. */
const MIN_SHORT_GROUP_WIDTH = 260;
const MAX_GROUP_HEIGHT = 560;
/** What four rows of regular tiles need, at a font scale of 1. */
const MIN_REGULAR_GROUP_HEIGHT = 300;
const CAPTION_HEIGHT = 24;

/** How many groups fit side by side: 1, 2 or 4. With 1, only one group is shown. */
function getColumnCount(
  width: number,
  groupCount: number,
  isShort: boolean,
): number {
  const minGroupWidth = isShort ? MIN_SHORT_GROUP_WIDTH : MIN_GROUP_WIDTH;
  return (
    [4, 2].find(
      columns => columns <= groupCount && width >= columns * minGroupWidth,
    ) ?? 1
  );
}

/** The pads of a bank, laid out like the keypad. */
export function PadBoard({ editor, header, overlay }: Props): ReactElement {
  const { bank, selection } = editor;
  const handlePress = usePadPress(editor);
  const { short } = useLayout();
  const size = useSize();
  // The tiles mount in time slices, between which the link can request the names of their sounds.
  const width = useDeferredValue(size.width);
  const { fontScale } = useWindowDimensions();
  const isCompact = useDeferredValue(
    size.height < MIN_REGULAR_GROUP_HEIGHT * fontScale,
  );
  const isChosen = bank.status !== 'notChosen';
  const drag = usePadDrag(editor);

  const columnCount = getColumnCount(
    width + 2 * SPACE.xs,
    bank.groups.length,
    short,
  );
  const isWide = columnCount > 1;
  // A short window has room for one more row of pads without it.
  const scrollsHeader = short && isWide && !overlay;
  const groups = isWide ? bank.groups : [selection.group];

  function renderTile(id: PadId): ReactElement {
    const pad = padAt(bank.project, id);
    const storedPad = padAt(bank.storedProject, id);
    const hasUnsavedChanges =
      listFields(editor.getUnsavedChanges(id)).length > 0;
    return (
      <BankTile
        key={id.pad}
        id={id}
        pad={pad}
        owner={bank.owner}
        bankStatus={bank.status}
        isSelected={selection.pads.includes(id)}
        isEdited={hasUnsavedChanges || !equal(pad, storedPad)}
        canHaveEffects={supportsEffects(storedPad)}
        isCompact={isCompact}
        drag={drag}
        onPress={handlePress}
      />
    );
  }

  // Keyed by column, so that a tile being dragged stays mounted when another group is shown.
  function renderGroup(group: Group, columnIndex: number): ReactElement {
    return (
      <View
        key={columnIndex}
        role="group"
        aria-label={`Group ${group} pads`}
        style={[styles.fill, isWide && styles.wideGroup]}
      >
        {isWide && (
          <Text
            variant="caption"
            tone={group}
            style={styles.caption}
          >{`Group ${group}`}</Text>
        )}
        <PadGrid group={group} session={drag.session} renderTile={renderTile} />
      </View>
    );
  }

  const controls = (
    <View style={isWide ? styles.headerRow : styles.headerColumn}>
      {header && <View style={isWide && styles.fill}>{header}</View>}
      {isChosen && width > 0 && groups.length < bank.groups.length && (
        <GroupOverview editor={editor} dropZone={drag.dropZone} />
      )}
      {isChosen && <SelectionBar editor={editor} />}
    </View>
  );

  return (
    <View style={styles.fill}>
      {!scrollsHeader && controls}
      <View onLayout={size.onLayout} style={styles.fill}>
        {width > 0 && (
          <ScrollView
            aria-hidden={Boolean(overlay)}
            keyboardShouldPersistTaps="handled"
            style={isWide ? styles.wideScroller : styles.scroller}
            contentContainerStyle={styles.content}
          >
            {scrollsHeader && (
              <View style={styles.scrolledHeader}>{controls}</View>
            )}
            {numbersUpTo(groups.length / columnCount).map(row => (
              <View
                key={row}
                style={[styles.groupRow, isChosen && styles.heightLimit]}
              >
                {groups
                  .slice((row - 1) * columnCount, row * columnCount)
                  .map(renderGroup)}
              </View>
            ))}
          </ScrollView>
        )}
        {overlay}
      </View>
      <DragPreview
        session={drag.session}
        renderItem={id => (
          <Text
            variant="label"
            tone={id.group}
            numberOfLines={1}
          >{`${padName(id)} ${getBankSoundName(bank, id)}`}</Text>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  headerColumn: { gap: SPACE.s },
  scrolledHeader: { paddingHorizontal: SPACE.xs + SPACE.s },
  scroller: { flex: 1, marginHorizontal: -SPACE.xs },
  wideScroller: { flex: 1, marginHorizontal: -SPACE.xs - SPACE.s },
  wideGroup: { paddingHorizontal: SPACE.s },
  content: { flexGrow: 1, paddingBottom: SPACE.xs },
  groupRow: { flexGrow: 1, flexDirection: 'row' },
  heightLimit: { maxHeight: MAX_GROUP_HEIGHT },
  caption: {
    minHeight: CAPTION_HEIGHT,
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
});
