import { useRef, type RefCallback } from 'react';
import type { NativeSyntheticEvent, View } from 'react-native';

export type ViewKeyEvent = NativeSyntheticEvent<{
  key: string;
  shiftKey: boolean;
}>;

// Props that React Native's types leave out. A platform that lacks one ignores it.
declare module 'react-native' {
  interface ViewProps {
    /** Call `preventDefault` on a key that was used, so that no shortcut gets it too. */
    onKeyDown?: (event: ViewKeyEvent) => void;
    onKeyUp?: (event: ViewKeyEvent) => void;
    /** Out of the keyboard's reach, with all that it holds. */
    inert?: boolean;
  }
}

export interface ArrowFocusProps {
  ref: RefCallback<View>;
  onKeyDown: (event: ViewKeyEvent) => void;
}

function indexAfterKey(
  key: string,
  index: number,
  count: number,
): number | null {
  switch (key) {
    case 'ArrowRight':
    case 'ArrowDown':
      return (index + 1) % count;
    case 'ArrowLeft':
    case 'ArrowUp':
      return (index + count - 1) % count;
    case 'Home':
      return 0;
    case 'End':
      return count - 1;
    default:
      return null;
  }
}

/** Lets the arrow keys move the focus among `count` controls. Gives the props for each. */
export function useArrowFocus(
  count: number,
  onMove?: (index: number) => void,
): (index: number) => ArrowFocusProps {
  const controls = useRef<(View | null)[]>([]);
  return index => ({
    ref: control => {
      controls.current[index] = control;
    },
    onKeyDown: event => {
      const next = indexAfterKey(event.nativeEvent.key, index, count);
      if (next !== null) {
        event.preventDefault();
        controls.current[next]?.focus();
        onMove?.(next);
      }
    },
  });
}
