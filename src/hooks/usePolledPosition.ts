import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

const NO_POSITION = -1;

/**
 * Copies `getPosition()` into a shared value on every animation frame while `isActive`, without
 * rendering. The value is -1 while inactive or when `getPosition` returns null.
 */
export function usePolledPosition(
  isActive: boolean,
  getPosition: () => number | null,
): SharedValue<number> {
  const position = useSharedValue(NO_POSITION);
  useEffect(() => {
    if (!isActive) {
      position.set(NO_POSITION);
      return undefined;
    }
    let frameId = 0;
    const updatePosition = (): void => {
      position.set(getPosition() ?? NO_POSITION);
      frameId = requestAnimationFrame(updatePosition);
    };
    updatePosition();
    return () => cancelAnimationFrame(frameId);
  }, [isActive, getPosition, position]);
  return position;
}
