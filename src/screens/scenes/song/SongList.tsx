import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DropGrid } from '../../../components/drag/DropGrid';
import { EmptyState } from '../../../components/EmptyState';
import { useLayout, type LayoutSize } from '../../../hooks/useLayout';
import { useStage } from '../../../hooks/useStage';
import { isInRange } from '../../../music/arrange/indexRange';
import {
  getPositions,
  planAddAllScenes,
} from '../../../music/arrange/songEdits';
import type { Draft } from '../../../music/edits/draft';
import type { Timeline } from '../../../music/timeline';
import { ListPlayhead } from './ListPlayhead';
import { POSITION_HEIGHT } from './PositionButton';
import { PositionRow } from './PositionRow';
import { getPositionDragItem, type SongDragSession } from './useSongDrag';
import type { SongSelection } from './useSongSelection';

interface Props {
  draft: Draft;
  timeline: Timeline;
  selection: SongSelection;
  session: SongDragSession;
}

const THUMBNAIL_WIDTHS: Record<LayoutSize, number> = {
  phone: 80,
  tablet: 200,
  desktop: 220,
};
const NARROW_THUMBNAIL_WIDTH = 56;

export function SongList({
  draft,
  timeline,
  selection,
  session,
}: Props): ReactElement {
  const stage = useStage();
  const { size, short, narrow } = useLayout();
  const { range, revealRequest } = selection;
  const positionCount = getPositions(draft.staged).length;
  const emptyState = (
    <EmptyState
      icon={short || narrow ? undefined : ListMusic}
      title="No song yet"
      message="Tap a scene to add it, or drag it here."
      actions={[
        {
          label: 'Start with every scene',
          onPress: () => stage(planAddAllScenes),
        },
      ]}
    />
  );
  return (
    <Card padding="none" style={styles.card}>
      <DropGrid
        session={session}
        itemCount={positionCount}
        getItem={index => getPositionDragItem(draft.staged, index)}
        hasHandles
        cellHeight={POSITION_HEIGHT}
        revealRequest={revealRequest}
        renderCell={index => (
          <PositionRow
            draft={draft}
            index={index}
            section={timeline.sections[index]}
            thumbnailWidth={
              narrow ? NARROW_THUMBNAIL_WIDTH : THUMBNAIL_WIDTHS[size]
            }
            isSelected={range !== null && isInRange(index, range)}
            revealRequest={
              revealRequest?.index === index ? revealRequest : null
            }
            session={session}
            onPress={selection.actions.pressPosition}
          />
        )}
        footer={
          positionCount === 0 ? (
            emptyState
          ) : (
            <ListPlayhead timeline={timeline} />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
});
