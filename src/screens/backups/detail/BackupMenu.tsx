import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { MenuAction } from '../../../components/ActionMenu';
import { MenuButton } from '../../../components/MenuButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { BACKUP_JOB } from '../../../state/backups/backUp';
import { exportBackup } from '../../../state/backups/exporting';
import { deleteBackup } from '../../../state/backups/library';
import { selectIsJobRunning } from '../../../state/jobs';
import type { BackupSummary } from '../../../storage/BackupStore';
import { BACKUP_EXTENSIONS } from '../../../workflows/backups/writeBackupFile';
import { CompareSheet } from '../compare/CompareSheet';
import { isImporting } from '../describeBackup';
import { RenameSheet } from './RenameSheet';

interface Props {
  summary: BackupSummary;
  /** Lists the actions as rows, instead of behind a button. */
  isExpanded?: boolean;
}

export function BackupMenu({ summary, isExpanded }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'rename' | 'compare' | null>(null);
  const isBackupRunning = useAppSelector(state =>
    selectIsJobRunning(state, BACKUP_JOB),
  );
  const isBeingWritten =
    isImporting(summary) || (isBackupRunning && summary.pendingCount > 0);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: MenuAction[] = [
    {
      label: 'Compare',
      detail: 'With the unit or another backup',
      icon: GitCompareArrows,
      disabled: isBeingWritten,
      onPress: () => setOpenSheet('compare'),
    },
    {
      label: 'Export or share',
      detail: `As a ${BACKUP_EXTENSIONS[summary.kind]} for the official tool`,
      icon: Share,
      disabled: isBeingWritten,
      onPress: () => dispatch(exportBackup(summary.id)),
    },
    {
      label: 'Rename or add notes',
      icon: Pencil,
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      disabled: isBeingWritten,
      onPress: () => dispatch(deleteBackup(summary.id)),
    },
  ];
  return (
    <>
      {isExpanded ? (
        <RowGroup>
          {actions.map(({ label, danger, ...action }) => (
            <Row
              key={label}
              title={label}
              tone={danger ? 'bad' : 'text'}
              iconTone={danger ? 'bad' : 'accent'}
              trailing={null}
              {...action}
            />
          ))}
        </RowGroup>
      ) : (
        <MenuButton
          label="Backup actions"
          title={summary.name}
          actions={actions}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet summary={summary} onClose={closeSheet} />
      )}
      {openSheet === 'compare' && (
        <CompareSheet summary={summary} onClose={closeSheet} />
      )}
    </>
  );
}
