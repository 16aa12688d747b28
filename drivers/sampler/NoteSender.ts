import { clamp, MAX_PITCH, MAX_VELOCITY } from '../../src/music/limits';
import type { Clock } from '../../src/services/Clock';
import type { TimedNote } from '../../src/services/DeviceLink';
import type { MidiPort } from '../../src/services/MidiAccess';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import { waitUntil } from './waiting';
import { NOTE_ON } from './wire/MidiReader';
import { isWholeUpTo } from './wire/nodes';

// Nothing handed to the port can be taken back. A start goes early, to be on time whatever the
// app is busy with. An end goes late, because Stop or a repeat of the pitch may yet move it.
const START_LEAD: Milliseconds = 250;
const END_LEAD: Milliseconds = 25;
const SHORTEST: Milliseconds = 1;
/** How long after its time a message is taken to have left the port. */
const DELIVERY: Milliseconds = 20;
const CHANNELS = 16;

interface Voice {
  note: TimedNote;
  start: Milliseconds;
  end: Milliseconds;
  sent: 'nothing' | 'start' | 'both';
}

interface Message {
  note: TimedNote;
  velocity: number;
  at: Milliseconds;
}

function getVoiceKey({ channel, pitch }: TimedNote): string {
  return `${channel} ${pitch}`;
}

function isPlayable(note: TimedNote): boolean {
  return (
    isWholeUpTo(note.channel, CHANNELS) &&
    (note.pitch === 0 || isWholeUpTo(note.pitch, MAX_PITCH)) &&
    note.velocity > 0 &&
    note.duration >= 0 &&
    Number.isFinite(note.at)
  );
}

/** Fits a note among those of its pitch, so that no note's end can cut a later one. */
function place(voices: Voice[], note: TimedNote, now: Milliseconds): void {
  let start = Math.max(note.at, now);
  const endBefore = (next: Voice | undefined): Milliseconds =>
    Math.min(
      Math.max(note.at + note.duration, start + SHORTEST),
      (next?.start ?? Infinity) - SHORTEST,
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
function dueAt(voice: Voice, next: Voice | undefined): Milliseconds {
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
      return voice.end + DELIVERY;
  }
}

function takeDueMessages(voices: Voice[], now: Milliseconds): Message[] {
  const messages: Message[] = [];
  voices.forEach((voice, index) => {
    const { note } = voice;
    const isDue = (): boolean => dueAt(voice, voices[index + 1]) <= now;
    if (voice.sent === 'nothing' && isDue()) {
      const velocity = clamp(Math.round(note.velocity), 1, MAX_VELOCITY);
      messages.push({ note, velocity, at: voice.start });
      voice.sent = 'start';
    }
    if (voice.sent === 'start' && isDue()) {
      messages.push({ note, velocity: 0, at: voice.end });
      voice.sent = 'both';
    }
  });
  return messages;
}

/** Sends notes and ends each one itself, because a unit ignores All Notes Off. */
export class NoteSender {
  /** By channel and pitch, in order of time. A voice stays until its end has left the port. */
  private readonly voices = new Map<string, Voice[]>();
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly port: Pick<MidiPort, 'send'>,
    private readonly onQuiet: () => void,
  ) {}

  /** Nothing sounds, and nothing is on its way. */
  isQuiet(): boolean {
    return this.voices.size === 0;
  }

  play(notes: readonly TimedNote[]): void {
    const now = this.clock.now();
    for (const note of notes.filter(isPlayable).sort((a, b) => a.at - b.at)) {
      const key = getVoiceKey(note);
      const voices = this.voices.get(key) ?? [];
      place(voices, note, now);
      this.voices.set(key, voices);
    }
    this.sendDue();
  }

  silence(): void {
    const now = this.clock.now();
    this.keepOnly(voice => voice.sent !== 'nothing');
    const started = this.all().filter(voice => voice.sent === 'start');
    for (const voice of started) {
      voice.end = Math.max(now, voice.start + SHORTEST);
      voice.sent = 'both';
    }
    this.send(started.map(({ note, end }) => ({ note, velocity: 0, at: end })));
    this.sendDue();
  }

  /** One note for each channel and pitch whose note-off may not have reached the unit. */
  listUnendedNotes(): TimedNote[] {
    return [...this.voices.values()]
      .filter(([voice]) => voice.sent !== 'nothing')
      .map(([voice]) => voice.note);
  }

  /** Sends a note-off for each of `notes`, which an earlier connection started. */
  endNotes(notes: readonly TimedNote[]): void {
    const now = this.clock.now();
    for (const note of notes) {
      this.voices.set(getVoiceKey(note), [
        { note, start: now, end: now, sent: 'start' },
      ]);
    }
    this.sendDue();
  }

  /** Ends every note, and resolves once the last message has left the port. */
  async finish(): Promise<void> {
    if (!this.isQuiet()) {
      this.silence();
      const lastEnd = Math.max(...this.all().map(voice => voice.end));
      await waitUntil(this.clock, lastEnd + DELIVERY);
    }
  }

  private sendDue(): void {
    const now = this.clock.now();
    const pitches = [...this.voices.values()];
    this.send(pitches.flatMap(voices => takeDueMessages(voices, now)));
    this.keepOnly(voice => voice.end + DELIVERY > now);
    this.wakeWhenDue(now);
    if (this.isQuiet()) {
      this.onQuiet();
    }
  }

  private wakeWhenDue(now: Milliseconds): void {
    let due = Infinity;
    for (const voices of this.voices.values()) {
      voices.forEach((voice, index) => {
        due = Math.min(due, dueAt(voice, voices[index + 1]));
      });
    }
    this.cancelTimer?.();
    this.cancelTimer = Number.isFinite(due)
      ? this.clock.after(Math.ceil(due - now), () => this.sendDue())
      : null;
  }

  private send(messages: Message[]): void {
    // Of two messages at one time, the end goes first.
    messages.sort((a, b) => a.at - b.at || a.velocity - b.velocity);
    for (const { note, velocity, at } of messages) {
      const status = NOTE_ON | (note.channel - 1);
      this.port.send(Uint8Array.of(status, note.pitch, velocity), at);
    }
  }

  private all(): Voice[] {
    return [...this.voices.values()].flat();
  }

  private keepOnly(isKept: (voice: Voice) => boolean): void {
    for (const [key, voices] of this.voices) {
      const kept = voices.filter(isKept);
      if (kept.length > 0) {
        this.voices.set(key, kept);
      } else {
        this.voices.delete(key);
      }
    }
  }
}
