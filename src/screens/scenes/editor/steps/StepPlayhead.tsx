import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePlayhead } from '../../../../hooks/usePlayhead';
import { TICKS_PER_STEP, ticksPerBar } from '../../../../music/time';
import type { Passage } from '../../../../music/timeline';
import { makeStyles, withAlpha } from '../../../../theme';
import type { CellLayout } from './cellLayout';
import type { StepEditor } from './useStepEditor';

interface Props {
  editor: StepEditor;
  layout: CellLayout;
}

/** Highlights the step being played, while it is on the current page. */
export function StepPlayhead({ editor, layout }: Props): ReactElement {
  const styles = useStyles();
  const { sceneNumber, scene, pattern } = editor.target;
  const { firstStep, stepCount } = editor.page;
  const { columnCount, rowCount, cellWidth, cellHeight } = layout;
  const passage = useMemo(
    (): Passage => ({ kind: 'scene', scene: sceneNumber }),
    [sceneNumber],
  );
  const sceneTick = usePlayhead(passage);
  const patternLength = pattern.bars * ticksPerBar(scene.signature);
  const isWrapped = columnCount < stepCount;
  const size = {
    width: cellWidth,
    height: isWrapped ? cellHeight : cellHeight * rowCount,
  };

  const positionStyle = useAnimatedStyle(() => {
    const index =
      Math.floor((sceneTick.get() % patternLength) / TICKS_PER_STEP) -
      firstStep;
    const isVisible = index >= 0 && index < stepCount;
    const visibleIndex = isVisible ? index : 0;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: (visibleIndex % columnCount) * cellWidth },
        { translateY: Math.floor(visibleIndex / columnCount) * cellHeight },
      ],
    };
  });
  return <Animated.View style={[styles.playhead, size, positionStyle]} />;
}

const useStyles = makeStyles(({ colours }) => ({
  playhead: {
    position: 'absolute',
    borderLeftWidth: 2,
    borderColor: colours.accent,
    backgroundColor: withAlpha(colours.text, 0.18),
  },
}));
