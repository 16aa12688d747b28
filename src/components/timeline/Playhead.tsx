import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { makeStyles } from '../../theme';
import { convertToPosition } from './axis';
import { readAxis, type Axis } from './useAxis';
import { useLayerRef } from './useLayerRef';

/** A shared value in content units. Null or negative hides the playhead. */
export type PlayheadValue = Pick<SharedValue<number | null>, 'get'>;

interface Props {
  axis: Axis;
  value: PlayheadValue;
}

export function Playhead({ axis, value }: Props): ReactElement {
  const styles = useStyles();
  const layerRef = useLayerRef();
  const positionStyle = useAnimatedStyle(() => {
    const current = value.get() ?? -1;
    return {
      opacity: current < 0 ? 0 : 1,
      transform: [
        {
          translateX:
            current < 0 ? 0 : convertToPosition(readAxis(axis), current),
        },
      ],
    };
  });
  return (
    <Animated.View ref={layerRef} style={[styles.playhead, positionStyle]} />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
}));
