import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { clamp } from '../music/limits';
import type { ViewKeyEvent } from './keyboard';

interface ValueRange {
  min: number;
  max: number;
  step: number;
}

const LARGE_MOVE = 10;

/** The nearest allowed value, without the noise that fractional steps add up to. */
export function snapToRange(
  value: number,
  { min, max, step }: ValueRange,
): number {
  const snapped = min + Math.round((value - min) / step) * step;
  return clamp(Number(snapped.toFixed(6)), min, max);
}

/** Where a key takes a value, or null for a key that does not adjust. */
export function valueAfterKey(
  { nativeEvent }: ViewKeyEvent,
  value: number,
  range: ValueRange,
): number | null {
  const large = range.step * LARGE_MOVE;
  const move = nativeEvent.shiftKey ? large : range.step;
  const targets: Record<string, number | undefined> = {
    ArrowRight: value + move,
    ArrowUp: value + move,
    ArrowLeft: value - move,
    ArrowDown: value - move,
    PageUp: value + large,
    PageDown: value - large,
    Home: range.min,
    End: range.max,
  };
  const target = targets[nativeEvent.key];
  return target === undefined ? null : snapToRange(target, range);
}

/** What lets a screen reader speak a value and swipe it up and down. */
export function adjustableProps(
  value: number,
  text: string,
  range: ValueRange,
  onAdjust: (value: number) => void,
): ViewProps {
  return {
    accessible: true,
    // Phones take only whole numbers here; the text has the exact value.
    'aria-valuemin': Math.floor(range.min),
    'aria-valuemax': Math.ceil(range.max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onAdjust(snapToRange(value + direction * range.step, range));
    },
  };
}
