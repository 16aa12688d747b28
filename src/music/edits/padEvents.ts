import {
  GROUPS,
  type Group,
  type PadId,
  type PadNumber,
} from '../../types/ids';
import { PAD_NUMBERS } from '../pads';
import { isNote, listRecordedPatterns, patternAt } from '../patterns';
import type { Note, Pattern, PatternEvent, Project } from '../project';
import { withPattern } from './applyEdit';

// The first data byte of a recorded MIDI message holds its pad above three kind bits.
const KIND_COUNT = 8;
const MIDI_MESSAGE_KIND = 2;

/** The pad of a note or a recorded MIDI message. Null for an event of the whole group. */
export function getEventPad(event: PatternEvent): PadNumber | null {
  if (
    event.kind === 'kept' &&
    event.data[0] % KIND_COUNT === MIDI_MESSAGE_KIND
  ) {
    return Math.floor(event.data[0] / KIND_COUNT) + 1;
  }
  return isNote(event) ? event.pad : null;
}

/** `event` must be one for which `getEventPad` is not null. */
export function reassignEvent(
  event: PatternEvent,
  pad: PadNumber,
): PatternEvent {
  if (event.kind === 'kept') {
    const firstByte = (pad - 1) * KIND_COUNT + MIDI_MESSAGE_KIND;
    return { ...event, data: [firstByte, ...event.data.slice(1)] };
  }
  return isNote(event) ? { ...event, pad } : event;
}

/** Maps every event of the group's patterns. An unchanged pattern keeps its object identity. */
export function mapGroupEvents(
  project: Project,
  group: Group,
  mapEvent: (event: PatternEvent) => PatternEvent,
): Project {
  let result = project;
  for (const id of listRecordedPatterns(project, group)) {
    const pattern = patternAt(project, id);
    const events = pattern.events.map(mapEvent);
    if (events.some((event, index) => event !== pattern.events[index])) {
      result = withPattern(result, id, { ...pattern, events });
    }
  }
  return result;
}

export function listRecordedEvents(
  project: Project,
  group: Group,
): PatternEvent[] {
  return listRecordedPatterns(project, group).flatMap(
    id => patternAt(project, id).events,
  );
}

export function filterPadNotes({ events }: Pattern, pad: PadNumber): Note[] {
  return events.filter(
    (event): event is Note => isNote(event) && event.pad === pad,
  );
}

export function listPadNotes(project: Project, { group, pad }: PadId): Note[] {
  return listRecordedPatterns(project, group).flatMap(id =>
    filterPadNotes(patternAt(project, id), pad),
  );
}

/** The `listPadNotes` of every pad, by pad index, in one pass. */
export function groupNotesByPad(project: Project): Note[][] {
  return GROUPS.flatMap(group => {
    const notesByPad = PAD_NUMBERS.map((): Note[] => []);
    for (const id of listRecordedPatterns(project, group)) {
      const notes = patternAt(project, id).events.filter(isNote);
      notes.forEach(note => notesByPad[note.pad - 1].push(note));
    }
    return notesByPad;
  });
}

export function countPadNotes(project: Project, id: PadId): number {
  return listPadNotes(project, id).length;
}

/** Omits the pattern, so that a note is still recognized in a copy of it. */
export function getRhythmKey({ tick, length, velocity }: Note): string {
  return `${tick}/${length}/${velocity}`;
}
