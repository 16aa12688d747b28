import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that is given `onLayout`: 0 by 0 until it has been laid out. */
export function useSize(): MeasuredSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    setWidth(nativeEvent.layout.width);
    setHeight(nativeEvent.layout.height);
  }, []);
  return { width, height, onLayout };
}
