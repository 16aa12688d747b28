import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Asks a `DropGrid` to scroll a cell into view. Each new object is a new request. */
export interface RevealRequest {
  index: number;
  /** True when a key made the request, so that the keyboard focus follows. */
  movesFocus?: boolean;
}

/** A ref for a cell's control, which takes the focus for each new `request` that moves it. */
export function useRevealFocus(
  request: RevealRequest | null,
): RefObject<View | null> {
  const controlRef = useRef<View>(null);
  useEffect(() => {
    if (request?.movesFocus) {
      controlRef.current?.focus();
    }
  }, [request]);
  return controlRef;
}
