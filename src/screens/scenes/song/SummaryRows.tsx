import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DropIndicator } from '../../../components/drag/DropIndicator';
import { GridDragSource } from '../../../components/drag/GridDragSource';
import { useGridDropZone } from '../../../components/drag/useGridDropZone';
import { useSize } from '../../../hooks/useSize';
import type { Draft } from '../../../music/edits/draft';
import type { Section } from '../../../music/timeline';
import { POSITION_HEIGHT } from './PositionButton';
import { PositionRow } from './PositionRow';
import { getPositionDragItem, type SongDragSession } from './useSongDrag';

interface Props {
  draft: Draft;
  sections: readonly Section[];
  session: SongDragSession;
  onPress: (index: number) => void;
}

/** Reorderable positions without a scroll view of their own, which would trap the page's scrolling. */
export function SummaryRows({ sections, ...rowProps }: Props): ReactElement {
  const { draft, session } = rowProps;
  const { width, onLayout } = useSize();
  const geometry = {
    itemCount: sections.length,
    columnCount: 1,
    cellWidth: width,
    cellHeight: POSITION_HEIGHT,
  };
  const dropZoneRef = useGridDropZone(session, geometry);
  return (
    <View ref={dropZoneRef} collapsable={false} onLayout={onLayout}>
      <GridDragSource
        session={session}
        geometry={geometry}
        getItem={index => getPositionDragItem(draft.staged, index)}
        hasHandles
      >
        {sections.map((section, index) => (
          <View key={index} style={styles.row}>
            <PositionRow
              {...rowProps}
              index={index}
              section={section}
              thumbnailWidth={64}
              isSelected={false}
              revealRequest={null}
            />
          </View>
        ))}
      </GridDragSource>
      <DropIndicator session={session} geometry={geometry} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: POSITION_HEIGHT } });
