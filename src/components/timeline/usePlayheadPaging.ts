import { useAnimatedReaction } from 'react-native-reanimated';
import { convertToPosition } from './axis';
import type { PlayheadValue } from './Playhead';
import { readAxis, scrollAxis, type Axis } from './useAxis';

/** Points left visible before the playhead after a page turn. */
const LEAD_IN = 8;

/** Scrolls to the playhead when it leaves the view. A press pauses this until playback restarts. */
export function usePlayheadPaging(
  axis: Axis,
  playhead: PlayheadValue | undefined,
): void {
  useAnimatedReaction(
    () => playhead?.get() ?? -1,
    (value, previousValue) => {
      if (value < 0 || previousValue === null) {
        return;
      }
      if (previousValue < 0) {
        axis.isPagingPaused.set(false);
        return;
      }
      const { size } = axis.limits;
      const position = convertToPosition(readAxis(axis), value);
      const previousPosition = convertToPosition(readAxis(axis), previousValue);
      const wasVisible = previousPosition >= 0 && previousPosition <= size;
      const isVisible = position >= 0 && position <= size;
      if (wasVisible && !isVisible && !axis.isPagingPaused.get()) {
        scrollAxis(axis, position - LEAD_IN);
      }
    },
  );
}
