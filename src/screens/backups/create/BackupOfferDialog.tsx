import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useBackupEstimate } from '../../../hooks/useBackupEstimate';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { answerBackupOffer } from '../../../state/backups/backupOffer';
import { formatEstimate } from '../../../text/estimates';
import { KeepFolderRow } from './KeepFolderRow';

function OfferText(): ReactElement {
  const estimate = formatEstimate(useBackupEstimate({ kind: 'system' }));
  return (
    <Text tone="soft">
      {`Padloft is about to change this sampler for the first time. A full backup keeps every project and sound as it is now. It takes about ${estimate}, playback stops, and your change follows by itself.`}
    </Text>
  );
}

/** The dialog of `offerFirstBackup`. Mounted once, at the app's root. */
export function BackupOfferDialog(): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.backupOffer.isOpen);
  return (
    <Sheet
      visible={isOpen}
      title="Back up everything first?"
      onClose={() => dispatch(answerBackupOffer('cancel'))}
      footer={
        <ButtonRow>
          <Button
            label="Skip backup"
            onPress={() => dispatch(answerBackupOffer('skip'))}
          />
          <Button
            label="Back up first"
            icon={ShieldCheck}
            variant="primary"
            onPress={() => dispatch(answerBackupOffer('backUp'))}
          />
        </ButtonRow>
      }
    >
      <OfferText />
      <KeepFolderRow />
    </Sheet>
  );
}
