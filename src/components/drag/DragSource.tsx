import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useHost } from '../../hooks/useWorkflows';
import type { DragPayload, DragSession } from './DragSession';
import type { Point } from './gridGeometry';

/** How a finger starts the drag without blocking the scroll view around it. A mouse starts it by moving. */
type Activation = 'immediate' | 'longPress' | 'horizontal' | 'vertical';

interface Props<Item> {
  session: DragSession<Item>;
  /** Receives the point in this view at which the press began. Null starts no drag. */
  getPayload: (origin: Point) => DragPayload<Item> | null;
  activation: Activation;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const ACTIVATION_DISTANCE = 6;
const ACTIVE_OFFSETS: [number, number] = [
  -ACTIVATION_DISTANCE,
  ACTIVATION_DISTANCE,
];
const LONG_PRESS_MS = 300;

const TOUCH_ACTIONS = {
  immediate: 'none',
  longPress: 'pan-y',
  horizontal: 'pan-y',
  vertical: 'pan-x',
} as const;

export function DragSource<Item>({
  session,
  getPayload,
  activation,
  style,
  children,
}: Props<Item>): ReactElement {
  const host = useHost();
  const { pointer } = session;
  const mode = host.deviceClass === 'desktop' ? 'immediate' : activation;
  const originRef = useRef<Point>({ x: 0, y: 0 });

  function handleBegin(x: number, y: number): void {
    originRef.current = { x, y };
  }

  function handleStart(): void {
    const payload = getPayload(originRef.current);
    if (payload) {
      host.haptic();
      session.start(payload);
    }
  }

  function handleEnd(x: number, y: number, isCancelled: boolean): void {
    session.end({ x, y }, isCancelled);
  }

  const pan = usePanGesture({
    minDistance: mode === 'immediate' ? ACTIVATION_DISTANCE : undefined,
    activateAfterLongPress: mode === 'longPress' ? LONG_PRESS_MS : undefined,
    activeOffsetX: mode === 'horizontal' ? ACTIVE_OFFSETS : undefined,
    activeOffsetY: mode === 'vertical' ? ACTIVE_OFFSETS : undefined,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      scheduleOnRN(handleBegin, x, y);
    },
    onActivate: ({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(handleStart);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
    },
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      'worklet';
      scheduleOnRN(handleEnd, absoluteX, absoluteY, canceled);
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction={TOUCH_ACTIONS[activation]}>
      <View style={style}>{children}</View>
    </GestureDetector>
  );
}
