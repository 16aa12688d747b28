import type { Group, PadId, PadNumber } from '../../types/ids';
import { isNote, listRecordedPatterns, patternAt } from '../patterns';
import type { Note, PatternEvent, Project } from '../project';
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

export function listPadNotes(project: Project, { group, pad }: PadId): Note[] {
  return listRecordedEvents(project, group)
    .filter(isNote)
    .filter(note => note.pad === pad);
}

export function countPadNotes(project: Project, id: PadId): number {
  return listPadNotes(project, id).length;
}

/** Omits the pattern, so that a note is still recognized in a copy of it. */
export function getRhythmKey({ tick, length, velocity }: Note): string {
  return `${tick}/${length}/${velocity}`;
}
