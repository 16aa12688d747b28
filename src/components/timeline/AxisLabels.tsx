import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Interval } from './axis';
import { getRenderedInterval } from './tiles';
import type { Axis } from './useAxis';
import { useLayerRef } from './useLayerRef';
import { useTileRange } from './useTileRange';

type Direction = 'horizontal' | 'vertical';

export interface AxisLabel {
  /** Where the label's top left corner sits, in content units. Unique within the axis. */
  value: number;
  content: ReactNode;
}

interface Props {
  axis: Axis;
  direction: Direction;
  getLabels: (interval: Interval, scale: number) => AxisLabel[];
}

interface TranslationProps {
  direction: Direction;
  distance: SharedValue<number>;
  factor: number;
  ref?: Ref<View>;
  children: ReactNode;
}

function Translation({
  direction,
  distance,
  factor,
  ref,
  children,
}: TranslationProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const position = Math.round(distance.get() * factor);
    return {
      transform: [
        direction === 'horizontal'
          ? { translateX: position }
          : { translateY: position },
      ],
    };
  });
  return (
    <Animated.View ref={ref} style={[styles.label, transformStyle]}>
      {children}
    </Animated.View>
  );
}

/** Text that follows an axis without being stretched by its zoom. */
export function AxisLabels({
  axis,
  direction,
  getLabels,
}: Props): ReactElement {
  const layerRef = useLayerRef();
  const range = useTileRange(axis);
  return (
    <Translation
      ref={layerRef}
      direction={direction}
      distance={axis.offset}
      factor={-1}
    >
      {getLabels(getRenderedInterval(range), range.scale).map(
        ({ value, content }) => (
          <Translation
            key={value}
            direction={direction}
            distance={axis.scale}
            factor={value}
          >
            {content}
          </Translation>
        ),
      )}
    </Translation>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
