import equal from 'fast-deep-equal';
import type { Group, PatternId } from '../../types/ids';
import { changeEvents, changePattern } from '../edits/changes';
import type { Edit } from '../edits/edit';
import { getPadIndex, PAD_NUMBERS } from '../pads';
import { groupOfPattern, isNote, patternAt } from '../patterns';
import type { Pattern, Project } from '../project';
import { chooseNoteShift } from '../tuning/noteShift';
import { listPadTracks, type TuningData } from '../tuning/padTrack';
import { shiftNoteWithinRange } from '../tuning/shiftNotes';

/** Pattern `id`, with its notes shifted to suit the pads of `group`. */
function adaptPattern(
  project: Project,
  id: PatternId,
  group: Group,
  tuning: TuningData,
): Pattern {
  const tracks = listPadTracks(project, tuning);
  const shifts = PAD_NUMBERS.map(pad =>
    chooseNoteShift(
      tracks[getPadIndex({ group: groupOfPattern(id), pad })],
      tracks[getPadIndex({ group, pad })],
    ),
  );
  const pattern = patternAt(project, id);
  const events = pattern.events.map(event =>
    isNote(event) ? shiftNoteWithinRange(event, shifts[event.pad - 1]) : event,
  );
  return { ...pattern, events };
}

/** Replaces `destination` with the length and events of `source`. */
export function planCopyPattern(
  project: Project,
  source: PatternId,
  destination: PatternId,
  tuning: TuningData,
): Edit | null {
  const group = groupOfPattern(destination);
  const pattern = adaptPattern(project, source, group, tuning);
  if (equal(pattern, patternAt(project, destination))) {
    return null;
  }
  return {
    title: 'Copied a pattern',
    detail: `${source} to ${destination}`,
    changes: [changePattern(project, destination, pattern)],
  };
}

/** Removes only the current events, so that notes recorded on the unit before Commit survive. */
export function planClearPattern(project: Project, id: PatternId): Edit | null {
  const { events } = patternAt(project, id);
  if (events.length === 0) {
    return null;
  }
  return {
    title: 'Cleared a pattern',
    detail: id,
    changes: [changeEvents(project, id, events, [])],
  };
}
