import equal from 'fast-deep-equal';
import type { PadId } from '../../types/ids';
import type { BySlot } from '../backup';
import { BLANK_PAD, padAt, replacePads } from '../pads';
import type { Pad, Project } from '../project';
import type { SoundInfo } from '../sound';
import type { NoteTemplate } from '../tuning/noteTemplates';
import { isMultiSample } from '../tuning/padTrack';
import { shiftNotes } from '../tuning/shiftNotes';

export interface PadUpdate {
  pad: PadId;
  changes: Partial<Pad>;
}

export function listFields(changes: Partial<Pad>): (keyof Pad)[] {
  return Object.keys(changes) as (keyof Pad)[];
}

export function pickFields(
  pad: Partial<Pad>,
  fields: readonly (keyof Pad)[],
): Partial<Pad> {
  return Object.fromEntries(fields.map(field => [field, pad[field]]));
}

/** The entries of `changes` that differ from `pad`. */
export function diffPadFields(pad: Pad, changes: Partial<Pad>): Partial<Pad> {
  return pickFields(
    changes,
    listFields(changes).filter(field => !equal(pad[field], changes[field])),
  );
}

/** The fields in which any two of `pads` differ. */
export function findMixedFields(pads: readonly Pad[]): (keyof Pad)[] {
  return listFields(BLANK_PAD).filter(field =>
    pads.some(pad => !equal(pad[field], pads[0][field])),
  );
}

/** One update for each of `pads` that `changes` or `template` would alter. */
export function buildBulkUpdates(
  project: Project,
  pads: readonly PadId[],
  changes: Partial<Pad>,
  template: NoteTemplate | null,
): PadUpdate[] {
  return pads
    .map(pad => {
      const values = template
        ? { ...changes, root: template.notes[pad.pad - 1] }
        : changes;
      return { pad, changes: diffPadFields(padAt(project, pad), values) };
    })
    .filter(update => listFields(update.changes).length > 0);
}

/** A change of root also shifts the pad's notes, so that they sound the same. */
export function applyPadUpdates(
  project: Project,
  updates: readonly PadUpdate[],
  sounds: BySlot<SoundInfo>,
): Project {
  let updated = project;
  for (const { pad: id, changes } of updates) {
    const pad = { ...padAt(updated, id), ...changes };
    updated = replacePads(updated, [id], () => pad);
  }
  return shiftNotes(updated, id => {
    const { slot, root } = padAt(updated, id);
    return isMultiSample(sounds[slot]) ? 0 : root - padAt(project, id).root;
  });
}
