import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

export interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

interface TouchHandlers {
  onDown: (touch: TouchPoint) => void;
  onMove?: (touch: TouchPoint) => void;
  /** The touch was lifted or cancelled. */
  onEnd?: (touch: TouchPoint) => void;
}

/** Reports every touch on a view. The gesture never activates, so it cancels no touch on another view. */
export function useTouchGesture({
  onDown,
  onMove,
  onEnd,
}: TouchHandlers): PanGesture {
  return usePanGesture({
    // MIDI is sent from the JavaScript thread, so a worklet would only add a hop.
    disableReanimated: true,
    manualActivation: true,
    onTouchesDown: ({ changedTouches }) => changedTouches.forEach(onDown),
    onTouchesMove: ({ changedTouches }) =>
      onMove && changedTouches.forEach(onMove),
    onTouchesUp: ({ changedTouches }) => onEnd && changedTouches.forEach(onEnd),
    onTouchesCancel: ({ changedTouches }) =>
      onEnd && changedTouches.forEach(onEnd),
  });
}
