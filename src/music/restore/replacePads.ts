import equal from 'fast-deep-equal';
import type { PadId } from '../../types/ids';
import { withPad } from '../edits/applyEdit';
import { padAt } from '../pads';
import type { Pad, Project } from '../project';

/** Replaces pads `ids`. An unchanged pad keeps its object identity. */
export function replacePads(
  project: Project,
  ids: readonly PadId[],
  getPad: (id: PadId) => Pad,
): Project {
  return ids.reduce((result, id) => {
    const pad = getPad(id);
    return equal(pad, padAt(result, id)) ? result : withPad(result, id, pad);
  }, project);
}
