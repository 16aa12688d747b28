import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatSlot } from '../../../music/backup';
import {
  deleteSamples,
  deleteSamplesPermanently,
} from '../../../state/samples/library';
import { formatNames } from '../../../text/sentences';
import type { Serial, Slot } from '../../../types/ids';

export type DeleteSlots = (serial: Serial, slots: readonly Slot[]) => void;

interface SampleDeletion {
  deleteSlots: DeleteSlots;
  /** Asks before deleting sounds for which Undo is impossible. */
  dialog: ReactElement | null;
}

export function useSampleDeletion(): SampleDeletion {
  const dispatch = useAppDispatch();
  const [unreadable, setUnreadable] = useState<{
    serial: Serial;
    slots: Slot[];
  } | null>(null);

  async function deleteSlots(
    serial: Serial,
    requestedSlots: readonly Slot[],
  ): Promise<void> {
    const slots = await dispatch(deleteSamples(serial, requestedSlots));
    setUnreadable(slots.length > 0 ? { serial, slots } : null);
  }

  const dialog = unreadable && (
    <ConfirmDialog
      visible
      danger
      title="Delete without Undo?"
      message={`Padloft could not copy ${formatNames('sound', unreadable.slots.map(formatSlot))} from the sampler, so this cannot be undone. A pad goes silent if you delete its sound.`}
      confirmLabel="Delete for good"
      onConfirm={() => {
        setUnreadable(null);
        dispatch(deleteSamplesPermanently(unreadable.serial, unreadable.slots));
      }}
      onCancel={() => setUnreadable(null)}
    />
  );
  return { deleteSlots, dialog };
}
