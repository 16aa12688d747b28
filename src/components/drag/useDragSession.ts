import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { DragSession } from './DragSession';

/** The session that a screen shares between its `DragSource`s, its drop zone and its `DragPreview`. */
export function useDragSession<Item>(
  onDrop: (item: Item, dropIndex: number) => void,
): DragSession<Item> {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const onDropRef = useRef(onDrop);
  const [session] = useState(
    () =>
      new DragSession<Item>(pointer, (item, dropIndex) =>
        onDropRef.current(item, dropIndex),
      ),
  );
  useLayoutEffect(() => {
    onDropRef.current = onDrop;
  });
  useEffect(() => () => session.cancel(), [session]);
  return session;
}
