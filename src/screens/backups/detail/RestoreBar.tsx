import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FooterBar } from '../../../components/FooterBar';
import type { Selection } from '../../../music/restore/request';
import type { BackupSummary } from '../../../storage/BackupStore';
import { RestoreSheet } from '../../restore/RestoreSheet';
import { isImporting } from '../describeBackup';

interface Props {
  summary: BackupSummary;
  /** Completes "Restore …", such as "1 pattern". */
  subject: string;
  selection: Selection;
  /** Undefined when no item is selected. */
  onClear?: () => void;
}

export function RestoreBar({
  summary,
  subject,
  selection,
  onClear,
}: Props): ReactElement {
  const [openSelection, setOpenSelection] = useState<Selection | null>(null);
  return (
    <>
      <FooterBar>
        <ButtonRow>
          {onClear && <Button label="Clear selection" onPress={onClear} />}
          <Button
            label={`Restore ${subject}`}
            icon={History}
            variant="primary"
            disabled={isImporting(summary)}
            onPress={() => setOpenSelection(selection)}
          />
        </ButtonRow>
      </FooterBar>
      {openSelection && (
        <RestoreSheet
          backupId={summary.id}
          selection={openSelection}
          onRestored={onClear}
          onClose={() => setOpenSelection(null)}
        />
      )}
    </>
  );
}
