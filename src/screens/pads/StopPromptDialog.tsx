import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { answerStopPrompt } from '../../state/pads/stopPrompt';

const PROMPTS = {
  playback: {
    title: 'Stop playback?',
    message:
      'This change is saved with the whole project, so the unit has to stop for a moment.',
    confirmLabel: 'Stop and save',
    cancelLabel: 'Keep playing',
  },
  supertone: {
    title: 'Stop the unit first',
    message:
      'Changing a Supertone pad while it sounds can crash the unit. Stop playback and let its notes fade.',
    confirmLabel: 'It is silent',
  },
};

export function StopPromptDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const reason = useAppSelector(state => state.stopPrompt.reason);
  return (
    reason && (
      <ConfirmDialog
        visible
        {...PROMPTS[reason]}
        onConfirm={() => dispatch(answerStopPrompt(true))}
        onCancel={() => dispatch(answerStopPrompt(false))}
      />
    )
  );
}
