import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSize } from '../../hooks/useSize';
import { clamp } from '../../music/limits';
import type { DragSession } from './DragSession';
import { DropIndicator } from './DropIndicator';
import { GridCell, type CellRenderer } from './GridCell';
import { GridDragSource } from './GridDragSource';
import {
  countScrolledCells,
  getCellOrigin,
  isCellNearViewport,
} from './gridGeometry';
import { useGridDropZone } from './useGridDropZone';
import type { RevealRequest } from './useRevealFocus';

interface Props<Item> {
  session: DragSession<Item>;
  itemCount: number;
  columnCount?: number;
  cellHeight: number;
  renderCell: CellRenderer;
  getItem: (index: number) => Item;
  hasHandles?: boolean;
  revealRequest: RevealRequest | null;
  /** A cell after the items, which takes no part in reordering. */
  renderTrailingCell?: CellRenderer;
  footer?: ReactNode;
}

/**
 * A virtualised, scrolling grid of equal cells that is the session's drop zone. Unlike FlashList,
 * it keeps the dragged cell mounted while it scrolls, because a browser sends the pointer's events to it.
 */
export function DropGrid<Item>({
  session,
  itemCount,
  columnCount = 1,
  cellHeight,
  renderCell,
  getItem,
  hasHandles,
  revealRequest,
  renderTrailingCell,
  footer,
}: Props<Item>): ReactElement {
  const { width, height, onLayout } = useSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [scrolledCellCount, setScrolledCellCount] = useState(0);
  const sourceIndex = useSyncExternalStore(
    session.subscribe,
    () => session.getState()?.sourceIndex,
  );
  const cellCount = renderTrailingCell ? itemCount + 1 : itemCount;
  const cellWidth = width / columnCount;
  const gridHeight = Math.ceil(cellCount / columnCount) * cellHeight;
  const hasLayout = height > 0;
  const geometry = { itemCount, columnCount, cellWidth, cellHeight };
  const viewport = {
    // The grid can shrink without a scroll event.
    scrolledCellCount: Math.min(
      scrolledCellCount,
      countScrolledCells(geometry, Math.max(0, gridHeight - height)),
    ),
    height,
  };
  const viewportRef = useGridDropZone(session, geometry, {
    offsetRef,
    scrollTo,
  });

  function scrollTo(offset: number): void {
    offsetRef.current = clamp(
      offset,
      0,
      Math.max(offsetRef.current, gridHeight - height),
    );
    scrollViewRef.current?.scrollTo({ y: offsetRef.current, animated: false });
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
    setScrolledCellCount(countScrolledCells(geometry, offsetRef.current));
  }

  function handleLayout(event: LayoutChangeEvent): void {
    onLayout(event);
    session.dropZone?.measure();
  }

  function isMounted(index: number): boolean {
    return (
      hasLayout &&
      (isCellNearViewport(geometry, viewport, index) ||
        index === sourceIndex ||
        index === revealRequest?.index)
    );
  }

  function renderGridCell(index: number, render: CellRenderer): ReactElement {
    return (
      <GridCell
        key={index}
        index={index}
        {...getCellOrigin(geometry, index)}
        width={cellWidth}
        height={cellHeight}
        isDragged={index === sourceIndex}
        renderCell={render}
      />
    );
  }

  const revealCell = useEffectEvent((index: number) => {
    const { y } = getCellOrigin(geometry, index);
    scrollTo(clamp(offsetRef.current, y + cellHeight - height, y));
  });

  useEffect(() => {
    if (revealRequest && hasLayout) {
      revealCell(revealRequest.index);
    }
  }, [revealRequest, hasLayout]);

  const mountedIndices = [...Array(itemCount).keys()].filter(isMounted);
  return (
    <View
      ref={viewportRef}
      collapsable={false}
      onLayout={handleLayout}
      style={styles.viewport}
    >
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <GridDragSource
          session={session}
          geometry={geometry}
          getItem={getItem}
          hasHandles={hasHandles}
          style={{ height: gridHeight }}
        >
          {mountedIndices.map(index => renderGridCell(index, renderCell))}
          {renderTrailingCell &&
            isMounted(itemCount) &&
            renderGridCell(itemCount, renderTrailingCell)}
          <DropIndicator session={session} geometry={geometry} />
        </GridDragSource>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
});
