import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { clamp, MAX_VELOCITY } from '../../../../../music/limits';
import type { NoteEdit } from '../../../../../music/notes/noteEdit';
import { offsetVelocities } from '../../../../../music/notes/transforms';
import type { Note } from '../../../../../music/project';
import type { RollEditor } from '../RollEditor';
import { VELOCITY_AXIS_LENGTH } from '../rollGeometry';
import { VELOCITY_VERB } from '../selectionEdits';

// Hit radii, in points.
const MOUSE_REACH = 8;
const TOUCH_REACH = 22;

/** The note with the smallest `getDistance`, if that is within the pointer's reach. */
function findNearestNote(
  notes: readonly Note[],
  pointer: Pointer,
  getDistance: (note: Note) => number,
): Note | undefined {
  const reach = pointer.isTouch ? TOUCH_REACH : MOUSE_REACH;
  const candidates = notes.filter(note => getDistance(note) <= reach);
  return candidates.sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

function startHeadDrag(
  editor: RollEditor,
  grabbed: Note,
  origin: Pointer,
): Interaction {
  const notes = editor.selection.includes(grabbed)
    ? editor.selection
    : [grabbed];
  let edit: NoteEdit = { verb: VELOCITY_VERB, before: notes, after: notes };
  const getVelocity = (): number => edit.after[notes.indexOf(grabbed)].velocity;
  return {
    onTap: () => editor.selectNotes([grabbed]),
    onDrag: pointer => {
      edit = {
        ...edit,
        after: offsetVelocities(notes, Math.round(origin.y - pointer.y)),
      };
      editor.overlay.set({ edit, readout: `Velocity ${getVelocity()}` });
    },
    onDrop: () => {
      editor.stageEdit(edit);
      editor.auditionNote(grabbed.pitch, getVelocity());
    },
    onFinalize: editor.overlay.clear,
  };
}

function startSweep(editor: RollEditor, origin: Pointer): Interaction {
  const notes = editor.selection.length > 1 ? editor.selection : editor.notes;
  const replacements = new Map<Note, Note>();
  let previous = origin;

  function setVelocity(note: Note, y: number): void {
    replacements.set(note, {
      ...note,
      velocity: clamp(Math.round(VELOCITY_AXIS_LENGTH - y), 1, MAX_VELOCITY),
    });
  }
  function buildEdit(): NoteEdit {
    return {
      verb: VELOCITY_VERB,
      before: [...replacements.keys()],
      after: [...replacements.values()],
    };
  }
  function stageVelocities(): void {
    editor.stageEdit(buildEdit());
    editor.selectNotes(editor.selection);
  }

  const firstNote = findNearestNote(
    notes,
    origin,
    note => Math.abs(note.tick - origin.x) * origin.scaleX,
  );
  if (firstNote) {
    setVelocity(firstNote, origin.y);
  }
  return {
    onDrag: pointer => {
      for (const note of notes) {
        const progress = (note.tick - previous.x) / (pointer.x - previous.x);
        if (progress >= 0 && progress <= 1) {
          setVelocity(note, previous.y + progress * (pointer.y - previous.y));
        } else if (
          Math.abs(note.tick - pointer.x) * pointer.scaleX <=
          MOUSE_REACH / 2
        ) {
          setVelocity(note, pointer.y);
        }
      }
      previous = pointer;
      editor.overlay.set({ edit: buildEdit() });
    },
    onTap: stageVelocities,
    onDrop: stageVelocities,
    onFinalize: editor.overlay.clear,
  };
}

/** Dragging a stem's head adjusts it and the rest of its selection; any other drag paints velocities. */
export function startVelocityGesture(
  editor: RollEditor,
  origin: Pointer,
): Interaction {
  const getHeadDistance = ({ tick, velocity }: Note): number =>
    Math.hypot(
      (tick - origin.x) * origin.scaleX,
      (VELOCITY_AXIS_LENGTH - velocity - origin.y) * origin.scaleY,
    );
  const grabbed =
    findNearestNote(editor.selection, origin, getHeadDistance) ??
    findNearestNote(editor.notes, origin, getHeadDistance);
  return grabbed
    ? startHeadDrag(editor, grabbed, origin)
    : startSweep(editor, origin);
}
