import { formatNames } from '../../text/sentences';
import type { PadId, Slot } from '../../types/ids';
import type { BySlot } from '../backup';
import { applyEdit } from '../edits/applyEdit';
import type { Edit } from '../edits/edit';
import { editsBetween } from '../edits/editsBetween';
import { planAssignSound } from '../edits/padSoundEdits';
import { BLANK_PAD, padAt, padName, replacePads } from '../pads';
import type { Pad, Project } from '../project';
import type { SoundInfo } from '../sound';
import { applyPadUpdates, type PadUpdate } from './padUpdates';
import { swapPadNotes } from './swapPadNotes';

/** A change to pads. It names no notes, so it also applies to a project that was recorded into since. */
export type PadOperation =
  | { kind: 'settings'; updates: readonly PadUpdate[] }
  | { kind: 'assign'; pad: PadId; slot: Slot; sound: SoundInfo }
  | { kind: 'clear'; pads: readonly PadId[] }
  | { kind: 'copy'; from: PadId; to: readonly PadId[] }
  /** Swaps the two pads. */
  | { kind: 'move'; from: PadId; to: PadId; includesNotes: boolean };

/** Throws `limit` if the project cannot hold the result. */
export function applyPadOperation(
  project: Project,
  operation: PadOperation,
  sounds: BySlot<SoundInfo>,
): Project {
  const fillPads = (pads: readonly PadId[], changes: Pad): Project =>
    applyPadUpdates(
      project,
      pads.map(pad => ({ pad, changes })),
      sounds,
    );

  switch (operation.kind) {
    case 'settings':
      return applyPadUpdates(project, operation.updates, sounds);
    case 'assign': {
      const edit = planAssignSound(
        project,
        operation.pad,
        operation.slot,
        operation.sound,
      );
      return (edit && applyEdit(project, edit)) ?? project;
    }
    case 'clear':
      return fillPads(operation.pads, BLANK_PAD);
    case 'copy':
      return fillPads(operation.to, padAt(project, operation.from));
    case 'move': {
      const { from, to } = operation;
      const getOtherPad = (id: PadId): Pad =>
        padAt(project, id === from ? to : from);
      if (operation.includesNotes) {
        return replacePads(
          swapPadNotes(project, from, to),
          [from, to],
          getOtherPad,
        );
      }
      const updates = [from, to].map(pad => ({
        pad,
        changes: getOtherPad(pad),
      }));
      return applyPadUpdates(project, updates, sounds);
    }
  }
}

/** The pads that `operation` gives another sound, or none. */
export function listReplacedPads(operation: PadOperation): readonly PadId[] {
  switch (operation.kind) {
    case 'settings':
      return [];
    case 'assign':
      return [operation.pad];
    case 'clear':
      return operation.pads;
    case 'copy':
      return operation.to;
    case 'move':
      return [operation.from, operation.to];
  }
}

/** Such as "pad A7" or "pads A7 and B1". */
export function formatPadList(pads: readonly PadId[]): string {
  return formatNames('pad', pads.map(padName));
}

/** In the past tense, for a toast, a staged edit or an earlier version. */
export function describePadOperation(operation: PadOperation): string {
  switch (operation.kind) {
    case 'settings':
      return `Saved ${formatPadList(operation.updates.map(({ pad }) => pad))}`;
    case 'assign':
      return `Chose a sound for pad ${padName(operation.pad)}`;
    case 'clear':
      return `Cleared ${formatPadList(operation.pads)}`;
    case 'copy':
      return `Copied pad ${padName(operation.from)} to ${formatPadList(operation.to)}`;
    case 'move':
      return `Moved pad ${padName(operation.from)} to ${padName(operation.to)}`;
  }
}

/** `operation` as one staged edit, or null if it changes nothing. */
export function planPadOperation(
  project: Project,
  operation: PadOperation,
  sounds: BySlot<SoundInfo>,
): Edit | null {
  const result = applyPadOperation(project, operation, sounds);
  const changes = editsBetween(project, result).flatMap(edit => edit.changes);
  return changes.length > 0
    ? {
        title: 'Changed pads',
        detail: describePadOperation(operation),
        changes,
      }
    : null;
}
