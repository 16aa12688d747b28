import { useAnimatedReaction } from 'react-native-reanimated';
import { convertToPosition } from './axis';
import type { PlayheadValue } from './Playhead';
import { readAxis, scrollAxis, type Axis } from './useAxis';

/** Points left visible before the playhead after a page turn. */
const LEAD_IN = 8;

/** Scrolls to the playhead when it leaves the view, unless the user had already scrolled away from it. */
export function usePlayheadPaging(
  axis: Axis,
  playhead: PlayheadValue | undefined,
): void {
  useAnimatedReaction(
    () => playhead?.get() ?? -1,
    (value, previousValue) => {
      if (value < 0 || previousValue === null || previousValue < 0) {
        return;
      }
      const { size } = axis.limits;
      const position = convertToPosition(readAxis(axis), value);
      const previousPosition = convertToPosition(readAxis(axis), previousValue);
      const wasVisible = previousPosition >= 0 && previousPosition <= size;
      if (wasVisible && (position < 0 || position > size)) {
        scrollAxis(axis, position - LEAD_IN);
      }
    },
  );
}
