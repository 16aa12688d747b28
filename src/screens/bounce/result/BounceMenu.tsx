import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuButton } from '../../../components/MenuButton';
import { NameSheet } from '../../../components/NameSheet';
import { useAppDispatch } from '../../../hooks/useStore';
import { deleteBounce, renameBounce } from '../../../state/bounce/thunks';
import type { BounceRecord } from '../../../storage/BounceRecord';
import { count, formatSize } from '../../../text/quantities';
import { getTotalStemSize } from '../../../workflows/bounce/shareStems';
import { useBounceNavigation } from '../useBounceNavigation';

function describeDeletion({ stems }: BounceRecord): string {
  const takeCount = stems.filter(
    ({ origin, file }) => origin === 'take' && file,
  ).length;
  const takeWarning =
    takeCount > 0
      ? ` Its ${count(takeCount, 'recorded take')} cannot be brought back.`
      : '';
  return `This frees ${formatSize(getTotalStemSize(stems))}, and leaves the project as it is.${takeWarning}`;
}

export function BounceMenu({ record }: { record: BounceRecord }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useBounceNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleDelete(): void {
    closeSheet();
    navigation.goBack();
    dispatch(deleteBounce(record.id));
  }

  return (
    <>
      <MenuButton
        label="More for this bounce"
        title={record.name}
        actions={[
          {
            label: 'Rename',
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: 'Delete',
            icon: Trash,
            danger: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'rename' && (
        <NameSheet
          title="Name this bounce"
          hint="Shared files and exports take this name."
          initialName={record.name}
          onSave={name => dispatch(renameBounce(record.id, name))}
          onClose={closeSheet}
        />
      )}
      <ConfirmDialog
        danger
        visible={openSheet === 'delete'}
        title={`Delete “${record.name}”?`}
        message={describeDeletion(record)}
        confirmLabel="Delete"
        onConfirm={handleDelete}
        onCancel={closeSheet}
      />
    </>
  );
}
