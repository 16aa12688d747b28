import equal from 'fast-deep-equal';
import type { PadId } from '../../types/ids';
import { withPad } from '../edits/applyEdit';
import { padAt } from '../pads';
import type { Pad, Project } from '../project';

/** A pad that is already as wanted stays the very same object. */
export function withPads(
  project: Project,
  ids: readonly PadId[],
  padFor: (id: PadId) => Pad,
): Project {
  return ids.reduce((result, id) => {
    const pad = padFor(id);
    return equal(pad, padAt(result, id)) ? result : withPad(result, id, pad);
  }, project);
}
