import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { answerLiveLoops } from '../../state/projects/planning';

/** Asks for consent to the held edit, which would remove an EP-40 project's `live` member. */
export function LiveLoopsDialog(): ReactElement {
  const dispatch = useAppDispatch();
  const hasHeldEdit = useAppSelector(state => state.heldEdit.edit !== null);
  return (
    <ConfirmDialog
      visible={hasHeldEdit}
      title="Stop loops starting by themselves?"
      message="This project starts its loops when it opens, and such a project cannot hold patterns. Once this edit is committed, the loops stay on their pads and you start them by hand."
      confirmLabel="Make the edit"
      cancelLabel="Keep as it is"
      onConfirm={() => dispatch(answerLiveLoops(true))}
      onCancel={() => dispatch(answerLiveLoops(false))}
    />
  );
}
