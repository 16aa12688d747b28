import { count } from '../../text/quantities';
import type { MidiPitch } from '../../types/units';
import { changeEvents } from '../edits/changes';
import type { Edit } from '../edits/edit';
import { clamp, DEFAULT_VELOCITY, MAX_PITCH } from '../limits';
import type { EditScope } from '../notes/editScope';
import { indexPattern } from '../notes/patternIndex';
import { padAt, padName } from '../pads';
import { groupOfPattern, indexAtTick, patternAt } from '../patterns';
import type { Note, Project } from '../project';
import { TICKS_PER_STEP } from '../time';
import { StepMatrix, type StepAddress } from './StepMatrix';
import {
  FIELD_FORMATTERS,
  getFieldRange,
  setStepField,
  type StepField,
} from './stepValues';

const FIELD_TITLES: Record<StepField, string> = {
  velocity: 'Changed velocity',
  pitch: 'Changed pitch',
  length: 'Changed length',
  ratchet: 'Set a ratchet',
  offset: 'Nudged a step',
};

export function buildStepMatrix(
  project: Project,
  target: EditScope,
): StepMatrix {
  return new StepMatrix(patternAt(project, target.patternId), target.signature);
}

function getRootPitch(
  project: Project,
  { patternId }: EditScope,
  { pad }: StepAddress,
): MidiPitch {
  return padAt(project, { group: groupOfPattern(patternId), pad }).root;
}

function formatNoteCount(notes: readonly Note[]): string {
  return notes.length === 1 ? 'a note' : count(notes.length, 'note');
}

/** For example "A7 step 5", "A7 steps 5 to 9" or "3 pads, steps 1 to 4". */
function formatAddresses(
  { patternId }: EditScope,
  addresses: readonly StepAddress[],
): string {
  const pads = [...new Set(addresses.map(({ pad }) => pad))];
  const stepNumbers = addresses.map(({ step }) => step + 1);
  const first = Math.min(...stepNumbers);
  const last = Math.max(...stepNumbers);
  const padText =
    pads.length === 1
      ? padName({ group: groupOfPattern(patternId), pad: pads[0] })
      : `${count(pads.length, 'pad')},`;
  return first === last
    ? `${padText} step ${first}`
    : `${padText} steps ${first} to ${last}`;
}

/** The pitch of the pad's previous note, so that a new note stays in the key and octave of its line. */
function getDefaultPitch(
  project: Project,
  target: EditScope,
  address: StepAddress,
): MidiPitch {
  const { notesByPad } = indexPattern(patternAt(project, target.patternId));
  const notes = notesByPad[address.pad - 1];
  const previousIndex = indexAtTick(notes, address.step * TICKS_PER_STEP) - 1;
  return (
    notes[Math.max(previousIndex, 0)]?.pitch ??
    getRootPitch(project, target, address)
  );
}

/** The note that painting `address` adds. */
function createStepNote(
  project: Project,
  target: EditScope,
  address: StepAddress,
): Note {
  return {
    kind: 'note',
    tick: address.step * TICKS_PER_STEP,
    pad: address.pad,
    pitch: getDefaultPitch(project, target, address),
    velocity: DEFAULT_VELOCITY,
    length: TICKS_PER_STEP,
    spare: 0,
  };
}

/** Adds a note to each of `addresses` that is empty. */
export function planAddSteps(
  project: Project,
  target: EditScope,
  addresses: readonly StepAddress[],
): Edit | null {
  const matrix = buildStepMatrix(project, target);
  const emptyAddresses = addresses.filter(
    address => matrix.hasAddress(address) && !matrix.getCell(address),
  );
  if (emptyAddresses.length === 0) {
    return null;
  }
  const notes = emptyAddresses.map(address =>
    createStepNote(project, target, address),
  );
  return {
    title: `Added ${formatNoteCount(notes)}`,
    detail: `${target.patternId} · ${formatAddresses(target, emptyAddresses)}`,
    changes: [changeEvents(project, target.patternId, [], notes)],
  };
}

export function planEraseSteps(
  project: Project,
  target: EditScope,
  addresses: readonly StepAddress[],
): Edit | null {
  const matrix = buildStepMatrix(project, target);
  const cells = addresses.flatMap(address => matrix.getCell(address) ?? []);
  if (cells.length === 0) {
    return null;
  }
  const notes = cells.flatMap(cell => cell.voices.flat());
  return {
    title: `Removed ${formatNoteCount(notes)}`,
    detail: `${target.patternId} · ${formatAddresses(target, cells)}`,
    changes: [changeEvents(project, target.patternId, notes, [])],
  };
}

/** Moves a step to an empty one, keeping its offset from the grid and its interval from the pad's root. */
export function planMoveStep(
  project: Project,
  target: EditScope,
  from: StepAddress,
  to: StepAddress,
): Edit | null {
  const matrix = buildStepMatrix(project, target);
  const cell = matrix.getCell(from);
  if (!cell || !matrix.hasAddress(to) || matrix.getCell(to)) {
    return null;
  }
  const notes = cell.voices.flat();
  // Only the last step holds notes that are more than half a step late.
  const excessOffset = Math.max(0, cell.offset - TICKS_PER_STEP / 2);
  const tickDelta = (to.step - from.step) * TICKS_PER_STEP - excessOffset;
  const pitchDelta =
    getRootPitch(project, target, to) - getRootPitch(project, target, from);
  const movedNotes = notes.map(note => ({
    ...note,
    pad: to.pad,
    tick: clamp(note.tick + tickDelta, 0, matrix.endTick - 1),
    pitch: clamp(note.pitch + pitchDelta, 0, MAX_PITCH),
  }));
  const destination =
    from.pad === to.pad ? to.step + 1 : formatAddresses(target, [to]);
  return {
    title: `Moved ${formatNoteCount(notes)}`,
    detail: `${target.patternId} · ${formatAddresses(target, [from])} to ${destination}`,
    changes: [changeEvents(project, target.patternId, notes, movedNotes)],
  };
}

/** Sets one value of a step. `value` is clamped to the field's range. */
export function planSetStepField(
  project: Project,
  target: EditScope,
  address: StepAddress,
  field: StepField,
  value: number,
): Edit | null {
  const cell = buildStepMatrix(project, target).getCell(address);
  if (!cell) {
    return null;
  }
  const { min, max } = getFieldRange(cell, field);
  const clampedValue = clamp(value, min, max);
  if (clampedValue === cell[field]) {
    return null;
  }
  const notes = setStepField(cell, field, clampedValue);
  const valueText = FIELD_FORMATTERS[field](clampedValue);
  return {
    title: FIELD_TITLES[field],
    detail: `${target.patternId} · ${formatAddresses(target, [cell])}, ${valueText}`,
    changes: [
      changeEvents(project, target.patternId, cell.voices.flat(), notes),
    ],
  };
}
