import { strFromU8, strToU8 } from 'fflate';
import type { MidiEvent } from 'midi-file';
import { clamp, MAX_PITCH, MAX_VELOCITY } from '../../music/limits';
import type { Note } from '../../music/project';
import {
  listPadTracks,
  listSceneMarkers,
  listSignatureChanges,
  type PadTrack,
  type Score,
} from '../../music/score';
import { TICKS_PER_QUARTER } from '../../music/time';
import { buildTimeline, type Timeline } from '../../music/timeline';
import { GROUPS, type Group } from '../../types/ids';
import type { MidiPitch, Ticks } from '../../types/units';
import { listControllerChanges } from './controllers';
import { encodeMidiTracks } from './encodeMidiTracks';
import { MICROSECONDS_PER_MINUTE } from './midiChunks';

const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;
const THIRTY_SECONDS_PER_QUARTER = 8;

type WithTick<Event> = Event extends MidiEvent
  ? Omit<Event, 'deltaTime'> & { tick: Ticks }
  : never;

/** A MIDI event at an absolute tick. */
type TimedEvent = WithTick<MidiEvent>;

interface Track {
  name: string;
  /** Events on the same tick are written in this order. */
  events: TimedEvent[];
}

/** midi-file writes one byte per character, so it is given the UTF-8 bytes. */
function encodeText(text: string): string {
  return strFromU8(strToU8(text), true);
}

function buildConductorTrack(
  { title, project }: Score,
  timeline: Timeline,
): Track {
  const tempo: TimedEvent = {
    type: 'setTempo',
    tick: 0,
    microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / project.tempo),
  };
  const signatures = listSignatureChanges(timeline).map(
    ({ tick, signature }): TimedEvent => ({
      type: 'timeSignature',
      tick,
      ...signature,
      metronome: MIDI_CLOCKS_PER_WHOLE_NOTE / signature.denominator,
      thirtyseconds: THIRTY_SECONDS_PER_QUARTER,
    }),
  );
  const markers = listSceneMarkers(project, timeline).map(
    ({ tick, name }): TimedEvent => ({
      type: 'marker',
      tick,
      text: encodeText(name),
    }),
  );
  return { name: title, events: [tempo, ...signatures, ...markers] };
}

/**
 * MIDI cannot nest a note inside another of the same pitch. The outer note is ended where the
 * inner one starts, which is also where the unit cuts it.
 */
function shortenEnclosingNotes(notes: readonly Note[]): Note[] {
  const latestFirst = [...notes].sort(
    (a, b) => b.tick - a.tick || b.length - a.length,
  );
  const nextByPitch = new Map<MidiPitch, Note>();
  const shortenedNotes = latestFirst.map(note => {
    const next = nextByPitch.get(note.pitch);
    const isEnclosing =
      next && note.tick + note.length > next.tick + next.length;
    const length = Math.max(
      1,
      isEnclosing ? next.tick - note.tick : note.length,
    );
    const shortenedNote = { ...note, length };
    nextByPitch.set(note.pitch, shortenedNote);
    return shortenedNote;
  });
  return shortenedNotes.reverse();
}

function buildPadTrack({ pad, name, notes }: PadTrack): Track {
  const channel = GROUPS.indexOf(pad.group);
  const noteOffs: TimedEvent[] = [];
  const noteOns: TimedEvent[] = [];
  for (const { tick, length, pitch, velocity } of shortenEnclosingNotes(
    notes,
  )) {
    const noteNumber = clamp(pitch, 0, MAX_PITCH);
    noteOns.push({
      type: 'noteOn',
      tick,
      channel,
      noteNumber,
      velocity: clamp(velocity, 1, MAX_VELOCITY),
    });
    noteOffs.push({
      type: 'noteOff',
      tick: tick + length,
      channel,
      noteNumber,
      velocity: 0,
    });
  }
  return { name, events: [...noteOffs, ...noteOns] };
}

function buildFaderTrack(
  { project }: Score,
  timeline: Timeline,
  group: Group,
): Track {
  const channel = GROUPS.indexOf(group);
  const events = listControllerChanges(project, timeline, group).map(
    ({ tick, controller, value }): TimedEvent => ({
      type: 'controller',
      tick,
      channel,
      controllerType: controller,
      value,
    }),
  );
  return { name: `Group ${group} fader`, events };
}

function toDeltaEvents({ name, events }: Track, endTick: Ticks): MidiEvent[] {
  const deltaEvents: MidiEvent[] = [
    { type: 'trackName', deltaTime: 0, text: encodeText(name) },
  ];
  const sortedEvents = [...events].sort((a, b) => a.tick - b.tick);
  let previousTick = 0;
  for (const event of sortedEvents) {
    deltaEvents.push({ deltaTime: event.tick - previousTick, ...event });
    previousTick = event.tick;
  }
  deltaEvents.push({
    type: 'endOfTrack',
    deltaTime: Math.max(0, endTick - previousTick),
  });
  return deltaEvents;
}

/** A format 1 file at the unit's own resolution. Groups A to D use channels 1 to 4. */
export function writeMidiFile(score: Score): Uint8Array {
  const timeline = buildTimeline(score.project, score.passage);
  const tracks = [
    buildConductorTrack(score, timeline),
    ...listPadTracks(score, timeline).map(buildPadTrack),
    ...GROUPS.map(group => buildFaderTrack(score, timeline, group)),
  ].filter(track => track.events.length > 0);
  return encodeMidiTracks(
    { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER },
    tracks.map(track => toDeltaEvents(track, timeline.length)),
  );
}
