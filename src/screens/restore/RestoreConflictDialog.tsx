import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatSlot } from '../../music/backup';
import { restoreConflictChanged } from '../../state/restore/slice';
import { resumeRestore } from '../../state/restore/thunks';
import { formatNames, formatSentence } from '../../text/sentences';

/** Confirms a resume or undo that would overwrite newer changes. Mounted once, at the app's root. */
export function RestoreConflictDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const conflict = useAppSelector(state => state.restores.conflict);
  if (!conflict) {
    return null;
  }
  const { restoreId, direction, projects, slots } = conflict;
  const items = [
    projects.length > 0 && formatNames('project', projects),
    slots.length > 0 && formatNames('sound', slots.map(formatSlot)),
  ];
  const cause = formatSentence(
    `${items.filter(Boolean).join(' and ')} changed on the sampler in the meantime`,
  );
  return (
    <ConfirmDialog
      visible
      danger
      title="Replace your newer changes?"
      message={`${cause} Going on replaces some or all of those changes. Padloft backs up everything first.`}
      confirmLabel={
        direction === 'revert' ? 'Back up and undo' : 'Back up and restore'
      }
      onConfirm={() =>
        dispatch(resumeRestore({ restoreId, direction, overwrite: true }))
      }
      onCancel={() => dispatch(restoreConflictChanged(null))}
    />
  );
}
