import { AppError } from '../../types/errors';
import { GROUPS, type Group, type PadId } from '../../types/ids';
import { OCTAVE } from '../chords/chords';
import { mapGroupEvents } from '../edits/padEvents';
import { MAX_PITCH } from '../limits';
import { hasPad, PAD_NUMBERS, padName, replacePads } from '../pads';
import { isNote } from '../patterns';
import type { Note, Project } from '../project';
import { chooseNoteShift } from './noteShift';
import { getPadTrack, type PadTrack, type TuningData } from './padTrack';

function shiftNote(note: Note, group: Group, semitones: number): Note {
  const pitch = note.pitch + semitones;
  if (pitch < 0 || pitch > MAX_PITCH) {
    throw new AppError(
      'limit',
      `Pad ${padName({ group, pad: note.pad })} has recorded notes too ${semitones < 0 ? 'low' : 'high'} to follow its new MIDI note. Nothing was changed.`,
    );
  }
  return { ...note, pitch };
}

/** Changes the octave of a note that would leave the MIDI range. */
export function shiftNoteWithinRange(note: Note, semitones: number): Note {
  if (semitones === 0) {
    return note;
  }
  let pitch = note.pitch + semitones;
  while (pitch < 0 || pitch > MAX_PITCH) {
    pitch += pitch < 0 ? OCTAVE : -OCTAVE;
  }
  return { ...note, pitch };
}

/** Adds `getShift(id)` semitones to the notes of each pad. Throws `limit` if one would leave the MIDI range. */
export function shiftNotes(
  project: Project,
  getShift: (id: PadId) => number,
): Project {
  let result = project;
  for (const group of GROUPS) {
    const shifts = PAD_NUMBERS.map(pad => getShift({ group, pad }));
    if (shifts.some(semitones => semitones !== 0)) {
      result = mapGroupEvents(result, group, event =>
        isNote(event) && shifts[event.pad - 1]
          ? shiftNote(event, group, shifts[event.pad - 1])
          : event,
      );
    }
  }
  return result;
}

/** Gives each of `ids` the pad of another track, and shifts its own notes to suit that pad. */
export function replacePadSounds(
  project: Project,
  ids: readonly PadId[],
  getReplacement: (id: PadId) => PadTrack,
  tuning: TuningData,
): Project {
  const shifted = shiftNotes(project, id =>
    hasPad(ids, id)
      ? chooseNoteShift(getPadTrack(project, id, tuning), getReplacement(id))
      : 0,
  );
  return replacePads(shifted, ids, id => getReplacement(id).pad);
}
