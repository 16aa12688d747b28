import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { useWorkflows } from '../../hooks/useWorkflows';
import {
  exportDamagedItems,
  removeDamagedItems,
} from '../../state/damagedItems';
import type { DamagedRow } from '../../storage/DamagedRows';
import { count } from '../../text/quantities';
import { formatDamageNotice } from '../../text/storageErrors';

interface Props {
  onRemoved: () => void;
}

export function DamageNotice({ onRemoved }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const rowCount = useWorkflows().records.damagedRows.countRows();
  const exporting = useSubmission();
  const removal = useSubmission();
  const [exportedRows, setExportedRows] = useState<DamagedRow[]>([]);
  const [isConfirming, setConfirming] = useState(false);
  const failure = exporting.failure ?? removal.failure;

  async function exportRows(): Promise<void> {
    setExportedRows(await dispatch(exportDamagedItems()));
  }

  async function removeRows(): Promise<void> {
    setConfirming(false);
    await dispatch(removeDamagedItems(exportedRows));
    setExportedRows([]);
    onRemoved();
  }

  if (rowCount === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={formatDamageNotice(rowCount)}
        actions={[
          {
            label: 'Export',
            icon: Share,
            busy: exporting.isBusy,
            disabled: removal.isBusy,
            onPress: () => exporting.submit(exportRows),
          },
          {
            label: 'Remove',
            icon: Trash,
            busy: removal.isBusy,
            disabled: exporting.isBusy || exportedRows.length === 0,
            onPress: () => setConfirming(true),
          },
        ]}
      >
        <Text variant="small" tone="soft">
          Export a copy first. Then you can remove what is damaged.
        </Text>
      </Notice>
      {failure && <Notice tone="bad" message={failure.message} />}
      <ConfirmDialog
        visible={isConfirming}
        danger
        title={`Remove ${count(exportedRows.length, 'damaged item')}?`}
        message="This cannot be undone, so check that the exported file was saved. Sounds that nothing else uses are removed too. Your units and your other devices keep what they have."
        confirmLabel="Remove for good"
        onConfirm={() => removal.submit(removeRows)}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
