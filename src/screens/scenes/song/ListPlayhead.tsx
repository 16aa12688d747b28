import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePlayhead } from '../../../hooks/usePlayhead';
import type { Timeline } from '../../../music/timeline';
import { makeStyles } from '../../../theme';
import { SONG_PASSAGE } from './describeSong';
import { POSITION_HEIGHT } from './PositionButton';

const THICKNESS = 3;

/** A progress line under the row of the position that is playing. */
export function ListPlayhead({
  timeline,
}: {
  timeline: Timeline;
}): ReactElement {
  const styles = useStyles();
  const playhead = usePlayhead(SONG_PASSAGE);
  // The worklet captures only these numbers, because the sections hold every note.
  const endTicks = useMemo(
    () => timeline.sections.map(({ start, length }) => start + length),
    [timeline],
  );
  const position = useAnimatedStyle(() => {
    const tick = playhead.get();
    const index = endTicks.findIndex(endTick => tick < endTick);
    if (tick < 0 || index < 0) {
      return { opacity: 0 };
    }
    const startTick = index === 0 ? 0 : endTicks[index - 1];
    const progress = (tick - startTick) / (endTicks[index] - startTick);
    return {
      opacity: 1,
      transform: [
        { translateY: (index + 1) * POSITION_HEIGHT },
        { scaleX: progress },
      ],
    };
  });
  return <Animated.View style={[styles.line, position]} />;
}

const useStyles = makeStyles(({ colours }) => ({
  line: {
    position: 'absolute',
    top: -THICKNESS,
    left: 0,
    right: 0,
    height: THICKNESS,
    transformOrigin: 'left',
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
}));
