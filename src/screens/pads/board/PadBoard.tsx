import equal from 'fast-deep-equal';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DragPreview } from '../../../components/drag/DragPreview';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useSize } from '../../../hooks/useSize';
import { clamp } from '../../../music/limits';
import { listFields } from '../../../music/padEdits/padUpdates';
import { padAt, padName } from '../../../music/pads';
import { SPACE } from '../../../theme';
import type { PadId } from '../../../types/ids';
import { supportsEffects } from '../../../workflows/pads/padEffects';
import { getBankSoundName } from '../describePad';
import type { PadEditor } from '../usePadEditor';
import { GroupOverview } from './GroupOverview';
import { PAD_ROW_COUNT, PadGrid } from './PadGrid';
import { PadTile } from './PadTile';
import { SelectionBar } from './SelectionBar';
import { usePadDrag } from './usePadDrag';
import { usePadPress } from './usePadPress';

interface Props {
  editor: PadEditor;
  /** Shown above the pads, beside the selection controls where there is room. */
  header?: ReactNode;
}

const MIN_GROUP_WIDTH = 290;
const MIN_TILE_HEIGHT = 66;
const MAX_TILE_HEIGHT = 128;
const CAPTION_HEIGHT = 24;

/** How many groups fit side by side: 1, 2 or 4. With 1, only one group is shown. */
function getColumnCount(width: number, groupCount: number): number {
  return (
    [4, 2].find(
      columns => columns <= groupCount && width >= columns * MIN_GROUP_WIDTH,
    ) ?? 1
  );
}

/** The pads of a bank, laid out like the keypad. */
export function PadBoard({ editor, header }: Props): ReactElement {
  const { bank, selection } = editor;
  const handlePress = usePadPress(editor);
  // The width arranges the header, which sets the scroller's height. They are measured in that order, so the tiles render once.
  const { width, onLayout: onBoardLayout } = useSize();
  const scroller = useSize();
  // The tiles mount in time slices, between which the link can request the names of their sounds.
  const height = useDeferredValue(scroller.height);
  const drag = usePadDrag(editor);

  const columnCount = getColumnCount(width + 2 * SPACE.xs, bank.groups.length);
  const isWide = columnCount > 1;
  // A short window has room for one more row of pads without it.
  const scrollsHeader = useLayout().short && isWide;
  const groups = isWide ? bank.groups : [selection.group];
  const groupHeight =
    (height - SPACE.xs) / (groups.length / columnCount) -
    (isWide ? CAPTION_HEIGHT : 0);
  const tileHeight = clamp(
    Math.floor(groupHeight / PAD_ROW_COUNT) - SPACE.s,
    MIN_TILE_HEIGHT,
    MAX_TILE_HEIGHT,
  );

  function renderTile(id: PadId): ReactElement {
    const pad = padAt(bank.project, id);
    const storedPad = padAt(bank.storedProject, id);
    const hasUnsavedChanges =
      listFields(editor.getUnsavedChanges(id)).length > 0;
    return (
      <PadTile
        key={id.pad}
        id={id}
        pad={pad}
        owner={bank.owner}
        height={tileHeight}
        isSelected={selection.pads.includes(id)}
        isEdited={hasUnsavedChanges || !equal(pad, storedPad)}
        canHaveEffects={supportsEffects(storedPad)}
        drag={drag}
        onPress={handlePress}
      />
    );
  }

  const controls = (
    <View style={isWide ? styles.headerRow : styles.headerColumn}>
      {header && <View style={isWide && styles.fill}>{header}</View>}
      {width > 0 && groups.length < bank.groups.length && (
        <GroupOverview editor={editor} dropZone={drag.dropZone} />
      )}
      <SelectionBar editor={editor} />
    </View>
  );

  return (
    <View onLayout={onBoardLayout} style={styles.board}>
      {!scrollsHeader && controls}
      {width > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={scroller.onLayout}
          style={isWide ? styles.wideScroller : styles.scroller}
          contentContainerStyle={styles.wrap}
        >
          {scrollsHeader && (
            <View style={styles.scrolledHeader}>{controls}</View>
          )}
          {height > 0 &&
            groups.map((group, index) => (
              // Keyed by index, so that a tile being dragged stays mounted when another group is shown.
              <View
                key={index}
                role="group"
                aria-label={`Group ${group} pads`}
                style={[
                  { width: `${100 / columnCount}%` },
                  isWide && styles.wideGroup,
                ]}
              >
                {isWide && (
                  <Text
                    variant="caption"
                    tone={group}
                    style={styles.caption}
                  >{`Group ${group}`}</Text>
                )}
                <PadGrid
                  group={group}
                  session={drag.session}
                  renderTile={renderTile}
                />
              </View>
            ))}
        </ScrollView>
      )}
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
  board: { flex: 1 },
  fill: { flex: 1 },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  headerColumn: { gap: SPACE.s },
  scrolledHeader: { width: '100%', paddingHorizontal: SPACE.xs + SPACE.s },
  scroller: { flex: 1, marginHorizontal: -SPACE.xs },
  wideScroller: { flex: 1, marginHorizontal: -SPACE.xs - SPACE.s },
  wideGroup: { paddingHorizontal: SPACE.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  caption: {
    minHeight: CAPTION_HEIGHT,
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
});
