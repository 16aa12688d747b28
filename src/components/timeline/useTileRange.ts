import equal from 'fast-deep-equal';
import {
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { AxisTransform } from './axis';
import { coversViewport, getTileRange, type TileRange } from './tiles';
import { readShiftedAxis, type Axis } from './useAxis';

/** During a zoom, tiles are stretched up to this ratio before they are rendered again. */
const MAX_STRETCH = 2;
const ZOOM_DEBOUNCE_MS = 220;

/**
 * Tracks `axis` for content translated by `shift` units. Re-renders only when a tile enters or
 * leaves the view, or when a zoom ends.
 */
export function useTileRange(
  axis: Axis,
  shift?: SharedValue<number>,
): TileRange {
  const { initial, limits } = axis;
  const [range, setRange] = useState(() =>
    getTileRange(initial, limits, initial.scale),
  );
  const latestRange = useRef(range);
  const mountedRange = useRef(range);
  useLayoutEffect(() => {
    mountedRange.current = range;
  }, [range]);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleChange = useCallback(
    (transform: AxisTransform) => {
      function renderAtScale(scale: number): void {
        const next = getTileRange(transform, limits, scale);
        const previous = latestRange.current;
        latestRange.current = next;
        if (!coversViewport(mountedRange.current, transform, limits)) {
          setRange(next);
        } else if (!equal(next, previous)) {
          // The mounted tiles fill the view meanwhile, so React can render in time slices.
          startTransition(() => setRange(next));
        }
      }
      clearTimeout(debounceTimer.current);
      const stretch = transform.scale / latestRange.current.scale;
      const canStretch = stretch < MAX_STRETCH && stretch > 1 / MAX_STRETCH;
      renderAtScale(canStretch ? latestRange.current.scale : transform.scale);
      if (latestRange.current.scale !== transform.scale) {
        debounceTimer.current = setTimeout(
          () => renderAtScale(transform.scale),
          ZOOM_DEBOUNCE_MS,
        );
      }
    },
    [limits],
  );

  useAnimatedReaction(
    () => readShiftedAxis(axis, shift),
    transform => scheduleOnRN(handleChange, transform),
  );
  useEffect(() => () => clearTimeout(debounceTimer.current), []);
  return range;
}
