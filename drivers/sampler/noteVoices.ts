import {
  clamp,
  MAX_PITCH,
  MAX_VELOCITY,
  MIDI_CHANNEL_COUNT,
} from '../../src/music/limits';
import type { MidiAddress } from '../../src/music/midiRouting';
import type { TimedNote } from '../../src/services/DeviceLink';
import type { Milliseconds } from '../../src/types/units';
import { isWholeUpTo } from './wire/nodes';

// Nothing handed to the port can be taken back. A start goes early, to be on time whatever the
// app is busy with. An end goes late, because Stop or a repeat of the pitch may yet move it.
const START_LEAD: Milliseconds = 250;
const END_LEAD: Milliseconds = 25;
export const MIN_NOTE_DURATION: Milliseconds = 1;
/** How long after its time a message is taken to have left the port. */
export const DELIVERY_LATENCY: Milliseconds = 20;
/** The longest that a message stays in the port's queue. */
export const MAX_QUEUE_TIME: Milliseconds =
  START_LEAD + MIN_NOTE_DURATION + DELIVERY_LATENCY;

export interface Voice {
  note: TimedNote;
  start: Milliseconds;
  end: Milliseconds;
  sent: 'nothing' | 'start' | 'both';
}

export interface Message {
  note: TimedNote;
  velocity: number;
  at: Milliseconds;
}

export function getVoiceKey({ channel, pitch }: MidiAddress): string {
  return `${channel} ${pitch}`;
}

export function isPlayable(note: TimedNote): boolean {
  return (
    isWholeUpTo(note.channel, MIDI_CHANNEL_COUNT) &&
    (note.pitch === 0 || isWholeUpTo(note.pitch, MAX_PITCH)) &&
    note.velocity > 0 &&
    note.duration >= 0 &&
    Number.isFinite(note.at)
  );
}

/** Fits a note among those of its pitch, so that no note's end can cut a later one. */
export function insertVoice(
  voices: Voice[],
  note: TimedNote,
  now: Milliseconds,
): void {
  let start = Math.max(note.at, now);
  const endBefore = (next: Voice | undefined): Milliseconds =>
    Math.min(
      Math.max(note.at + note.duration, start + MIN_NOTE_DURATION),
      (next?.start ?? Infinity) - MIN_NOTE_DURATION,
    );
  let index = 0;
  for (; index < voices.length && voices[index].start <= start; index++) {
    const earlier = voices[index];
    if (earlier.sent === 'both') {
      start = Math.max(start, earlier.end);
    } else if (earlier.start === start) {
      earlier.end = Math.max(earlier.end, endBefore(voices[index + 1]));
      return;
    } else {
      earlier.end = Math.min(earlier.end, start);
    }
  }
  const end = endBefore(voices[index]);
  if (end > start) {
    voices.splice(index, 0, { note, start, end, sent: 'nothing' });
  }
}

/** When the voice's next message is to be handed over, or the voice forgotten. */
export function getDueTime(
  voice: Voice,
  next: Voice | undefined,
): Milliseconds {
  switch (voice.sent) {
    case 'nothing':
      return voice.start - START_LEAD;
    case 'start':
      // An end must be in the port ahead of the next start of its pitch.
      return Math.min(
        voice.end - END_LEAD,
        (next?.start ?? Infinity) - START_LEAD,
      );
    case 'both':
      return voice.end + DELIVERY_LATENCY;
  }
}

export function buildNoteOn(note: TimedNote, at: Milliseconds): Message {
  const velocity = clamp(Math.round(note.velocity), 1, MAX_VELOCITY);
  return { note, velocity, at };
}

export function takeDueMessages(voices: Voice[], now: Milliseconds): Message[] {
  const messages: Message[] = [];
  voices.forEach((voice, index) => {
    const { note } = voice;
    const isDue = (): boolean => getDueTime(voice, voices[index + 1]) <= now;
    if (voice.sent === 'nothing' && isDue()) {
      messages.push(buildNoteOn(note, voice.start));
      voice.sent = 'start';
    }
    if (voice.sent === 'start' && isDue()) {
      messages.push({ note, velocity: 0, at: voice.end });
      voice.sent = 'both';
    }
  });
  return messages;
}
