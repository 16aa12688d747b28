import type { MidiAddress } from '../../src/music/midiRouting';
import type { Clock } from '../../src/services/Clock';
import type { HeldNote, TimedNote } from '../../src/services/DeviceLink';
import type { MidiPort } from '../../src/services/MidiAccess';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import { ControlSender } from './ControlSender';
import {
  buildNoteOn,
  DELIVERY_LATENCY,
  getDueTime,
  getVoiceKey,
  insertVoice,
  isPlayable,
  MIN_NOTE_DURATION,
  takeDueMessages,
  type Message,
  type Voice,
} from './noteVoices';
import { waitUntil } from './waitUntil';
import { NOTE_ON } from './wire/MidiReader';

/** Sends notes and ends each one itself, because a unit ignores All Notes Off. */
export class NoteSender {
  readonly controls: ControlSender;
  /** By channel and pitch, in order of time. A voice stays until its end has left the port. */
  private readonly voices = new Map<string, Voice[]>();
  /** By channel and pitch. The last voice of a held pitch has an infinite `end`. */
  private readonly heldNotes = new Map<
    string,
    { note: TimedNote; retriggerCount: number }
  >();
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly port: Pick<MidiPort, 'send'>,
    private readonly onQuiet: () => void,
  ) {
    this.controls = new ControlSender(port);
  }

  /** Nothing sounds, and nothing is on its way. */
  isQuiet(): boolean {
    return this.voices.size === 0;
  }

  play(notes: readonly TimedNote[]): void {
    const now = this.clock.now();
    for (const note of notes.filter(isPlayable).sort((a, b) => a.at - b.at)) {
      this.addVoice(note, now);
    }
    this.sendDue();
  }

  /** A pitch that is already held is retriggered without a note-off. */
  holdNotes(notes: readonly HeldNote[]): void {
    const now = this.clock.now();
    const openNotes = notes.map(note => ({
      ...note,
      at: now,
      duration: Infinity,
    }));
    for (const note of openNotes.filter(isPlayable)) {
      const held = this.heldNotes.get(getVoiceKey(note));
      if (held) {
        held.retriggerCount += 1;
        this.send([buildNoteOn(note, now)]);
      } else {
        this.heldNotes.set(getVoiceKey(note), { note, retriggerCount: 0 });
        this.addVoice(note, now);
      }
    }
    this.sendDue();
  }

  releaseNotes(addresses: readonly MidiAddress[]): void {
    const now = this.clock.now();
    for (const key of addresses.map(getVoiceKey)) {
      const held = this.heldNotes.get(key);
      const voice = this.voices.get(key)?.find(({ end }) => end === Infinity);
      this.heldNotes.delete(key);
      if (held && voice) {
        voice.end = Math.max(now, voice.start + MIN_NOTE_DURATION);
        // One note-off per note-on, in case the unit gave each retrigger its own voice.
        const noteOff = { note: held.note, velocity: 0, at: voice.end };
        this.send(Array(held.retriggerCount).fill(noteOff));
      }
    }
    this.sendDue();
  }

  /** Ends every note, held or timed, and resets the controls. */
  endAll(): void {
    this.controls.resetControls();
    if (!this.isQuiet()) {
      this.releaseNotes([...this.heldNotes.values()].map(held => held.note));
      this.silence();
    }
  }

  /** Ends the timed notes. Held pitches keep sounding. */
  silence(): void {
    const now = this.clock.now();
    const isHeld = ({ note }: Voice): boolean =>
      this.heldNotes.has(getVoiceKey(note));
    this.keepOnly(voice => voice.sent !== 'nothing' || isHeld(voice));
    const started = this.all().filter(
      voice => voice.sent === 'start' && !isHeld(voice),
    );
    for (const voice of started) {
      voice.end = Math.max(now, voice.start + MIN_NOTE_DURATION);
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
    this.endAll();
    if (!this.isQuiet()) {
      const lastEnd = Math.max(...this.all().map(voice => voice.end));
      await waitUntil(this.clock, lastEnd + DELIVERY_LATENCY);
    }
  }

  private addVoice(note: TimedNote, now: Milliseconds): void {
    const key = getVoiceKey(note);
    const voices = this.voices.get(key) ?? [];
    insertVoice(voices, note, now);
    const held = this.heldNotes.get(key);
    const lastVoice = voices[voices.length - 1];
    if (held && lastVoice.end !== Infinity) {
      // A timed note may retrigger a held pitch, but must not end it.
      insertVoice(voices, { ...held.note, at: lastVoice.start }, now);
    }
    this.voices.set(key, voices);
  }

  private sendDue(): void {
    const now = this.clock.now();
    const pitches = [...this.voices.values()];
    this.send(pitches.flatMap(voices => takeDueMessages(voices, now)));
    this.keepOnly(voice => voice.end + DELIVERY_LATENCY > now);
    this.wakeWhenDue(now);
    if (this.isQuiet()) {
      this.onQuiet();
    }
  }

  private wakeWhenDue(now: Milliseconds): void {
    let due = Infinity;
    for (const voices of this.voices.values()) {
      voices.forEach((voice, index) => {
        due = Math.min(due, getDueTime(voice, voices[index + 1]));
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
