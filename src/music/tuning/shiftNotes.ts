import { AppError } from '../../types/errors';
import type { PadId } from '../../types/ids';
import { mapGroupEvents } from '../edits/padEvents';
import { MAX_PITCH } from '../limits';
import { padName, replacePads } from '../pads';
import { isNote } from '../patterns';
import type { PatternEvent, Project } from '../project';
import { chooseNoteShift } from './noteShift';
import { getPadTrack, type PadTrack, type TuningData } from './padTrack';

/** Returns `event` itself unless it is a note of pad `id`. Throws `limit` if it would leave the MIDI range. */
export function shiftEvent(
  event: PatternEvent,
  id: PadId,
  semitones: number,
): PatternEvent {
  if (semitones === 0 || !isNote(event) || event.pad !== id.pad) {
    return event;
  }
  const pitch = event.pitch + semitones;
  if (pitch < 0 || pitch > MAX_PITCH) {
    throw new AppError(
      'limit',
      `Pad ${padName(id)} has recorded notes too ${semitones < 0 ? 'low' : 'high'} to follow its new MIDI note. Nothing was changed.`,
    );
  }
  return { ...event, pitch };
}

export function shiftPadNotes(
  project: Project,
  id: PadId,
  semitones: number,
): Project {
  return mapGroupEvents(project, id.group, event =>
    shiftEvent(event, id, semitones),
  );
}

/** Gives each of `ids` the pad of another track, and shifts its own notes to suit that pad. */
export function replacePadSounds(
  project: Project,
  ids: readonly PadId[],
  getReplacement: (id: PadId) => PadTrack,
  tuning: TuningData,
): Project {
  let result = project;
  for (const id of ids) {
    const track = getPadTrack(project, id, tuning);
    const replacement = getReplacement(id);
    result = replacePads(result, [id], () => replacement.pad);
    result = shiftPadNotes(result, id, chooseNoteShift(track, replacement));
  }
  return result;
}
