import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useDismissDuplicateToast } from '../../../hooks/useDismissDuplicateToast';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { offerClosed } from '../../../state/backups/backupOfferSlice';

/** Reports a failure of the backup that `offerFirstBackup` started. Mounted once, at the app's root. */
export function BackupFailureDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.backupOffer.failureMessage);
  useDismissDuplicateToast(message);
  if (message === null) {
    return null;
  }

  function closeDialog(): void {
    dispatch(offerClosed());
  }

  return (
    <Sheet
      visible
      title="The backup did not finish"
      subtitle="Your change was not written to the sampler."
      onClose={closeDialog}
      footer={
        <ButtonRow>
          <Button label="OK" onPress={closeDialog} />
        </ButtonRow>
      }
    >
      <Notice tone="bad" message={message} />
    </Sheet>
  );
}
