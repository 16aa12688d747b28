import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAbsentItems } from '../../../hooks/useAbsentItems';
import type { BackupSummary } from '../../../storage/BackupStore';
import { IncompleteBackupNotice } from '../create/IncompleteBackupNotice';

interface Props {
  summary: BackupSummary;
}

function ImportDamageNotice({ summary }: Props): ReactElement | null {
  const damagedItems = useAbsentItems(summary);
  if (damagedItems === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="The imported file was damaged"
      message={`Padloft cannot play or restore ${damagedItems}. The rest is safe.`}
    />
  );
}

/** Names what an incomplete backup lacks. Renders nothing for a complete one. */
export function DamageNotice({ summary }: Props): ReactElement {
  return summary.source === 'import' ? (
    <ImportDamageNotice summary={summary} />
  ) : (
    <IncompleteBackupNotice backupId={summary.id} />
  );
}
