import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { clamp } from '../../music/limits';
import type { DragSession } from './DragSession';
import {
  getEdgeScrollSpeed,
  getInsertionIndex,
  type GridGeometry,
} from './gridGeometry';

interface Scroller {
  offsetRef: RefObject<number>;
  scrollTo: (offset: number) => void;
}

/** How far outside the grid's sides a drop still counts. */
const SIDE_TOLERANCE = 16;

/** Registers a grid as the session's drop zone. Attach the returned ref to its viewport. */
export function useGridDropZone<Item>(
  session: DragSession<Item>,
  geometry: GridGeometry,
  scroller?: Scroller,
): RefObject<View | null> {
  const viewportRef = useRef<View>(null);
  const frameRef = useRef<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });

  useLayoutEffect(() => {
    session.dropZone = {
      measure: () =>
        viewportRef.current?.measureInWindow((x, y, width, height) => {
          frameRef.current = { x, y, width, height };
        }),
      getDropIndex: (point, sourceIndex) => {
        const { width, height, ...origin } = frameRef.current;
        const x = point.x - origin.x;
        const y = point.y - origin.y;
        const isBeside = x < -SIDE_TOLERANCE || x > width + SIDE_TOLERANCE;
        // A reorder may overshoot the top or bottom edge while it scrolls.
        const isAboveOrBelow = sourceIndex === null && (y < 0 || y > height);
        if (isBeside || isAboveOrBelow) {
          return null;
        }
        return getInsertionIndex(geometry, {
          x,
          y: clamp(y, 0, height) + (scroller?.offsetRef.current ?? 0),
        });
      },
      scrollAtEdge: (point, elapsedMs) => {
        const speed = getEdgeScrollSpeed(
          point.y - frameRef.current.y,
          frameRef.current.height,
        );
        if (scroller && speed !== 0) {
          scroller.scrollTo(scroller.offsetRef.current + speed * elapsedMs);
        }
      },
    };
    return () => {
      session.dropZone = null;
    };
  });

  return viewportRef;
}
