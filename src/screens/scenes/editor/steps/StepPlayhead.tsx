import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles, withAlpha } from '../../../../theme';
import type { CellLayout } from './cellLayout';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  layout: CellLayout;
}

/** Highlights the step being played, while it is on the current page. */
export function StepPlayhead({ editor, layout }: Props): ReactElement {
  const styles = useStyles();
  const { playingStep } = editor;
  const { firstStep, stepCount } = editor.page;
  const { columnCount, rowCount, cellWidth, cellHeight } = layout;
  const isWrapped = columnCount < stepCount;
  const size = {
    width: cellWidth,
    height: isWrapped ? cellHeight : cellHeight * rowCount,
  };

  const positionStyle = useAnimatedStyle(() => {
    const index = playingStep.get() - firstStep;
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
