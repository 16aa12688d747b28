import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCallback } from 'react';
import { useAppDispatch } from '../../../../hooks/useStore';
import { TICKS_PER_STEP } from '../../../../music/time';
import { editorMoved } from '../../../../state/editor';
import type { StepEditor } from './StepEditor';

/** While `isFollowing`, moves the cursor to the playing step whenever that leaves the page. */
export function usePlayheadFollowing({
  isFollowing,
  playingStep,
  page,
}: StepEditor): void {
  const dispatch = useAppDispatch();
  const { firstStep, stepCount } = page;
  const showStep = useCallback(
    (step: number) => {
      dispatch(editorMoved({ tick: step * TICKS_PER_STEP }));
    },
    [dispatch],
  );
  useAnimatedReaction(
    () => playingStep.get(),
    (step, previousStep) => {
      const isOnPage = step >= firstStep && step < firstStep + stepCount;
      if (isFollowing && step >= 0 && step !== previousStep && !isOnPage) {
        scheduleOnRN(showStep, step);
      }
    },
  );
}
