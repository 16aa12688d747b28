import { formatNames } from '../../text/sentences';
import type { PadId, Slot } from '../../types/ids';
import { BLANK_PROJECT } from '../blankProject';
import type { Edit } from '../edits/edit';
import { editsBetween } from '../edits/editsBetween';
import { getPadIndex, padAt, padName, replacePads, withPad } from '../pads';
import type { Pad, Project } from '../project';
import type { SoundInfo } from '../sound';
import { buildSoundPad, getExplicitRoot } from '../soundPad';
import {
  addTuningSound,
  getPadTrack,
  hasTemplateRoot,
  type TuningData,
} from '../tuning/padTrack';
import { replacePadSounds } from '../tuning/shiftNotes';
import { applyPadUpdates, type PadUpdate } from './padUpdates';
import { swapPadNotes } from './swapPadNotes';

interface SoundAssignment {
  pad: PadId;
  slot: Slot;
  sound: SoundInfo;
}

/** A change to pads. It names no notes, so it also applies to a project that was recorded into since. */
export type PadOperation =
  | { kind: 'settings'; updates: readonly PadUpdate[] }
  | ({ kind: 'assign' } & SoundAssignment)
  | { kind: 'clear'; pads: readonly PadId[] }
  | { kind: 'copy'; from: PadId; to: readonly PadId[] }
  /** Swaps the two pads. */
  | { kind: 'move'; from: PadId; to: PadId; includesNotes: boolean };

/** The pad that `id` becomes. It keeps a template's MIDI note, unless `sound` has a root of its own. */
export function buildAssignedPad(
  project: Project,
  { pad: id, slot, sound }: SoundAssignment,
  templates: TuningData['templates'],
): Pad {
  const pad = buildSoundPad(slot, sound);
  const keepsRoot =
    getExplicitRoot(sound.settings) === null &&
    hasTemplateRoot(project, id, templates);
  return keepsRoot ? { ...pad, root: padAt(project, id).root } : pad;
}

function assignSound(
  project: Project,
  assignment: SoundAssignment,
  tuning: TuningData,
): Project {
  const { pad: id, slot, sound } = assignment;
  if (padAt(project, id).slot === slot) {
    return project;
  }
  const replacement = getPadTrack(
    withPad(
      project,
      id,
      buildAssignedPad(project, assignment, tuning.templates),
    ),
    id,
    addTuningSound(tuning, slot, sound),
  );
  return replacePadSounds(project, [id], () => replacement, tuning);
}

/** Throws `limit` if the project cannot hold the result. */
export function applyPadOperation(
  project: Project,
  operation: PadOperation,
  tuning: TuningData,
): Project {
  switch (operation.kind) {
    case 'settings':
      return applyPadUpdates(project, operation.updates, tuning.sounds);
    case 'assign':
      return assignSound(project, operation, tuning);
    case 'clear':
      return replacePadSounds(
        project,
        operation.pads,
        id => getPadTrack(BLANK_PROJECT, id, tuning),
        tuning,
      );
    case 'copy':
      return replacePadSounds(
        project,
        operation.to,
        () => getPadTrack(project, operation.from, tuning),
        tuning,
      );
    case 'move': {
      const { from, to } = operation;
      const getOtherId = (id: PadId): PadId =>
        getPadIndex(id) === getPadIndex(from) ? to : from;
      if (operation.includesNotes) {
        return replacePads(swapPadNotes(project, from, to), [from, to], id =>
          padAt(project, getOtherId(id)),
        );
      }
      return replacePadSounds(
        project,
        [from, to],
        id => getPadTrack(project, getOtherId(id), tuning),
        tuning,
      );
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
  tuning: TuningData,
): Edit | null {
  const result = applyPadOperation(project, operation, tuning);
  const changes = editsBetween(project, result).flatMap(edit => edit.changes);
  return changes.length > 0
    ? {
        title: 'Changed pads',
        detail: describePadOperation(operation),
        changes,
      }
    : null;
}
