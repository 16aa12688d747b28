import type { MidiNote } from '../../music/midi/midiSong';
import type { MidiPitch } from '../../types/units';

/** The notes of one pitch. The keys of those from `releasedCount` on are still down. */
interface NoteQueue {
  notes: MidiNote[];
  releasedCount: number;
}

/** Builds one channel's notes from its Note On, Note Off and sustain pedal messages. */
export class ChannelNotes {
  readonly notes: MidiNote[] = [];
  private readonly queues = new Map<MidiPitch, NoteQueue>();
  /** Released notes that the pedal holds. */
  private readonly sustainedNotes = new Map<MidiPitch, MidiNote>();
  private isPedalDown = false;

  /** Also ends a sustained note of the same pitch. */
  pressKey(tick: number, pitch: MidiPitch, velocity: number): void {
    this.endSustainedNote(tick, pitch);
    const note = { tick, length: 0, pitch, velocity };
    const queue = this.queues.get(pitch) ?? { notes: [], releasedCount: 0 };
    queue.notes.push(note);
    this.queues.set(pitch, queue);
    this.notes.push(note);
  }

  /** Releases the oldest held note of `pitch`. The pedal sustains it unless a newer one is held. */
  releaseKey(tick: number, pitch: MidiPitch): void {
    const queue = this.queues.get(pitch);
    if (!queue || queue.releasedCount === queue.notes.length) {
      return;
    }
    const note = queue.notes[queue.releasedCount++];
    note.length = tick - note.tick;
    if (this.isPedalDown && queue.releasedCount === queue.notes.length) {
      this.sustainedNotes.set(pitch, note);
    }
  }

  setPedal(tick: number, isDown: boolean): void {
    this.isPedalDown = isDown;
    if (!isDown) {
      this.sustainedNotes.forEach(({ pitch }) =>
        this.endSustainedNote(tick, pitch),
      );
    }
  }

  endAllNotes(tick: number): void {
    this.setPedal(tick, false);
    for (const [pitch, queue] of this.queues) {
      while (queue.releasedCount < queue.notes.length) {
        this.releaseKey(tick, pitch);
      }
    }
  }

  private endSustainedNote(tick: number, pitch: MidiPitch): void {
    const note = this.sustainedNotes.get(pitch);
    if (note) {
      note.length = tick - note.tick;
      this.sustainedNotes.delete(pitch);
    }
  }
}
