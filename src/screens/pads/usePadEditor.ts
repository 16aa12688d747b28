import { useLayoutEffect, useRef, useState } from 'react';
import type { PadOperation } from '../../music/padEdits/padOperation';
import { diffPadFields } from '../../music/padEdits/padUpdates';
import { padAt, padName } from '../../music/pads';
import type { Pad } from '../../music/project';
import type { PadId, Slot } from '../../types/ids';
import type { PadBank } from './PadBank';
import { usePadSelection, type PadSelection } from './usePadSelection';

/** A sheet names its own pad, because the selection follows the unit while it is open. */
export type PadSheet =
  | { kind: 'detail' | 'sound' | 'copy'; pad: PadId }
  | { kind: 'move'; pad: PadId; destination?: PadId }
  | { kind: 'menu'; pads: readonly PadId[] }
  | { kind: 'bulk' };

/** Unsaved Pad Detail changes. They lapse when the pad gets another sound. */
interface PadDraft {
  slot: Slot;
  /** The CRC of the audio whose frames the trim in `changes` counts. */
  crc: number | undefined;
  changes: Partial<Pad>;
}

export interface PadEditor {
  bank: PadBank;
  selection: PadSelection;
  /** The selected pads that have a sound. */
  assignedPads: readonly PadId[];
  /** Whether the forms are shown beside the pads instead of in sheets. */
  hasInspector: boolean;
  sheet: PadSheet | null;
  setSheet(sheet: PadSheet): void;
  /** Closes `sheet`, but not a sheet that was opened after this render. */
  closeSheet(): void;
  /** Rejects as `PadBank.applyOperation` does. `onApplied` is skipped if another bank is shown by then. */
  applyOperation(operation: PadOperation, onApplied: () => void): Promise<void>;
  getUnsavedChanges(pad: PadId): Partial<Pad>;
  setUnsavedChanges(pad: PadId, changes: Partial<Pad>): void;
}

export function usePadEditor(bank: PadBank, hasInspector: boolean): PadEditor {
  const selection = usePadSelection();
  const [sheet, setSheet] = useState<PadSheet | null>(null);
  const [draftsByName, setDraftsByName] = useState<
    Partial<Record<string, PadDraft>>
  >({});
  const [bankId, setBankId] = useState(bank.id);
  // The board stays mounted from one bank to the next, and none of this state applies to both.
  if (bankId !== bank.id) {
    setBankId(bank.id);
    selection.selectPads([]);
    setSheet(null);
    setDraftsByName({});
  }
  const bankIdRef = useRef(bank.id);
  useLayoutEffect(() => {
    bankIdRef.current = bank.id;
  }, [bank.id]);

  return {
    bank,
    selection,
    assignedPads: selection.pads.filter(id => padAt(bank.project, id).slot > 0),
    hasInspector,
    sheet,
    setSheet,
    closeSheet: () => setSheet(current => (current === sheet ? null : current)),
    async applyOperation(operation, onApplied) {
      await bank.applyOperation(operation);
      if (bankIdRef.current === bank.id) {
        onApplied();
      }
    },
    getUnsavedChanges(id) {
      const pad = padAt(bank.project, id);
      const draft = draftsByName[padName(id)];
      if (draft?.slot !== pad.slot) {
        return {};
      }
      const changes = diffPadFields(pad, draft.changes);
      if (draft.crc !== bank.soundInfos[pad.slot]?.crc) {
        delete changes.trimStart;
        delete changes.trimLength;
      }
      return changes;
    },
    setUnsavedChanges(id, changes) {
      const { slot } = padAt(bank.project, id);
      setDraftsByName(drafts => ({
        ...drafts,
        [padName(id)]: { slot, crc: bank.soundInfos[slot]?.crc, changes },
      }));
    },
  };
}
