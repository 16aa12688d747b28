import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import type { Interval } from './axis';
import { getRenderedInterval } from './tiles';
import type { Axis } from './useAxis';
import { useLayerRef } from './useLayerRef';
import { useTileRange } from './useTileRange';

type Direction = 'horizontal' | 'vertical';

export interface AxisLabel {
  /** Where the label's top left corner sits, in content units. Unique within the axis. */
  value: number;
  content: ReactElement;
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

interface LabelProps extends AxisLabel {
  direction: Direction;
  scale: SharedValue<number>;
}

function Label({ direction, scale, value, content }: LabelProps): ReactElement {
  return (
    <Translation direction={direction} distance={scale} factor={value}>
      {content}
    </Translation>
  );
}

/** `getLabels` makes new elements on each call, so contents are compared by their props. */
function areLabelsEqual(
  { content: previousContent, ...previous }: LabelProps,
  { content: nextContent, ...next }: LabelProps,
): boolean {
  return (
    shallowEqual(previous, next) &&
    previousContent.type === nextContent.type &&
    shallowEqual(previousContent.props, nextContent.props)
  );
}

const MemoizedLabel = memo(Label, areLabelsEqual);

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
      {getLabels(getRenderedInterval(range), range.scale).map(label => (
        <MemoizedLabel
          key={label.value}
          direction={direction}
          scale={axis.scale}
          {...label}
        />
      ))}
    </Translation>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
