import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles } from '../../theme';
import { getMaxOffset } from './axis';
import { readAxis, type Axis } from './useAxis';
import { useLayerRef } from './useLayerRef';

interface Props {
  axis: Axis;
}

const MIN_THUMB_WIDTH = 16;

/** Shows which part of a horizontal axis is in view. Hidden while all of it is. */
export function ScrollIndicator({ axis }: Props): ReactElement {
  const styles = useStyles();
  const layerRef = useLayerRef();
  const thumbStyle = useAnimatedStyle(() => {
    const { size } = axis.limits;
    const { scale, offset } = readAxis(axis);
    const maxOffset = getMaxOffset(scale, axis.limits);
    const width = Math.max(MIN_THUMB_WIDTH, (size * size) / (size + maxOffset));
    return {
      opacity: maxOffset < 1 ? 0 : 1,
      transform: [
        { translateX: (offset / Math.max(1, maxOffset)) * (size - width) },
        { scaleX: width / size },
      ],
    };
  });
  return <Animated.View ref={layerRef} style={[styles.thumb, thumbStyle]} />;
}

const useStyles = makeStyles(({ colours }) => ({
  thumb: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 2,
    transformOrigin: 'left top',
    backgroundColor: colours.outline,
    pointerEvents: 'none',
  },
}));
