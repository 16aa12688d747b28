import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useBackupSource } from '../../hooks/useBackupSource';
import type { Selection } from '../../music/restore/request';
import type { BackupId } from '../../storage/BackupStore';
import { RestoreSourceSheet } from './RestoreSourceSheet';

interface Props {
  backupId: BackupId;
  /** Null hides the sheet. */
  selection: Selection | null;
  onRestored?: () => void;
  onClose: () => void;
}

function OpenRestoreSheet({
  backupId,
  selection,
  onRestored,
  onClose,
}: Props & { selection: Selection }): ReactElement | null {
  const { current: source, failure } = useBackupSource(backupId);
  if (failure) {
    return (
      <Sheet visible title="Restore" onClose={onClose}>
        <Notice tone="warning" message={failure.message} />
      </Sheet>
    );
  }
  if (!source) {
    return null;
  }
  return (
    <RestoreSourceSheet
      source={source}
      selection={selection}
      onRestored={onRestored}
      onClose={onClose}
    />
  );
}

/** Plans and runs a restore from a stored backup. */
export function RestoreSheet({
  selection,
  ...props
}: Props): ReactElement | null {
  return selection && <OpenRestoreSheet selection={selection} {...props} />;
}
