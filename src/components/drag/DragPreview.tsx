import {
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { makeStyles, SPACE } from '../../theme';
import type { DragSession } from './DragSession';
import type { Point } from './gridGeometry';

interface Props<Item> {
  session: DragSession<Item>;
  renderItem: (item: Item) => ReactNode;
}

interface FloatingCardProps {
  pointer: SharedValue<Point>;
  children: ReactNode;
}

const WIDTH = 132;
/** Keeps the card clear of the finger. */
const POINTER_GAP = SPACE.m;

function FloatingCard({ pointer, children }: FloatingCardProps): ReactElement {
  const styles = useStyles();
  const layerRef = useRef<View>(null);
  const [frame, setFrame] = useState<(Point & { width: number }) | null>(null);
  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    if (!frame) {
      return { opacity: 0 };
    }
    const translateX = Math.max(
      0,
      Math.min(x - frame.x - WIDTH / 2, frame.width - WIDTH),
    );
    return {
      opacity: 0.95,
      transform: [{ translateX }, { translateY: y - frame.y }],
    };
  });
  return (
    <View
      ref={layerRef}
      aria-hidden
      collapsable={false}
      onLayout={() =>
        layerRef.current?.measureInWindow((x, y, width) =>
          setFrame({ x, y, width }),
        )
      }
      style={styles.layer}
    >
      <Animated.View style={[styles.anchor, position]}>
        <View style={styles.card}>{children}</View>
      </Animated.View>
    </View>
  );
}

/** A card that follows the pointer during a drag. Render it last in the view that it may cover. */
export function DragPreview<Item>({
  session,
  renderItem,
}: Props<Item>): ReactElement | null {
  const item = useSyncExternalStore(
    session.subscribe,
    () => session.getState()?.item,
  );
  if (item === undefined) {
    return null;
  }
  return (
    <FloatingCard pointer={session.pointer}>{renderItem(item)}</FloatingCard>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  anchor: { width: WIDTH },
  card: {
    position: 'absolute',
    bottom: POINTER_GAP,
    width: WIDTH,
    gap: SPACE.xs,
    padding: SPACE.s,
    borderWidth: 1,
    borderColor: colours.accent,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
}));
