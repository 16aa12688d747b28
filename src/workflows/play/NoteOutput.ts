import type { ChordNote } from '../../music/arpeggio/arpeggio';
import { DEFAULT_CHANNEL } from '../../music/chords/padReadiness';
import type { Clock } from '../../services/Clock';
import type { ControlChange, DeviceLink } from '../../services/DeviceLink';
import { Listeners } from '../../types/Listeners';
import type { MidiPitch, Milliseconds } from '../../types/units';
import type { ArpeggioStep } from './Arpeggiator';
import type { OutputMonitor } from './OutputMonitor';

export type Control = ControlChange['control'];

/** A `velocity` of 0 ends the note. */
export interface NoteEvent extends ChordNote {
  time: Milliseconds;
}

/** Mirrors the held notes and controls on one channel of the unit, whenever it accepts notes. */
export class NoteOutput {
  private readonly noteEvents = new Listeners<[NoteEvent]>();
  private readonly controls = new Map<Control, number>();
  private heldNotes: readonly ChordNote[] = [];
  private channel = DEFAULT_CHANNEL;

  /** Reports every note played, also while nothing is sent. */
  readonly onNote = this.noteEvents.add;

  constructor(
    private readonly link: DeviceLink,
    private readonly clock: Clock,
    private readonly monitor: OutputMonitor,
  ) {
    monitor.onChange(() => {
      this.sendNoteOffs(this.heldNotes);
      this.sendState();
    });
  }

  setChannel(channel: number): void {
    if (channel !== this.channel) {
      this.sendNoteOffs(this.heldNotes);
      this.controls.forEach((_, control) => this.sendControl(control, 0));
      this.channel = channel;
      this.sendState();
    }
  }

  /** Sends the difference from the previous notes, and starts `retriggeredPitches` again. */
  setHeldNotes(
    notes: readonly ChordNote[],
    retriggeredPitches: readonly MidiPitch[],
  ): void {
    const previousPitches = this.heldNotes.map(note => note.pitch);
    const pitches = notes.map(note => note.pitch);
    const endedNotes = this.heldNotes.filter(
      ({ pitch }) => !pitches.includes(pitch),
    );
    const startedNotes = notes.filter(
      ({ pitch }) =>
        !previousPitches.includes(pitch) || retriggeredPitches.includes(pitch),
    );
    this.heldNotes = notes;
    this.sendNoteOffs(endedNotes);
    this.sendNoteOns(startedNotes);

    const time = this.clock.now();
    endedNotes.forEach(({ pitch }) =>
      this.noteEvents.emit({ pitch, velocity: 0, time }),
    );
    startedNotes.forEach(note => this.noteEvents.emit({ ...note, time }));
  }

  /** Sends timed notes without reporting them to `onNote`. Returns whether the unit accepts them. */
  sendStep({ notes, at, duration }: ArpeggioStep): boolean {
    const { channel } = this;
    return (
      this.isReady() &&
      this.link.preview(notes.map(note => ({ ...note, channel, at, duration })))
    );
  }

  playStep(step: ArpeggioStep): void {
    const { notes, at, duration } = step;
    this.sendStep(step);
    for (const note of notes) {
      this.noteEvents.emit({ ...note, time: at });
      this.noteEvents.emit({ ...note, velocity: 0, time: at + duration });
    }
  }

  setControl(control: Control, value: number): void {
    if (value !== (this.controls.get(control) ?? 0)) {
      this.controls.set(control, value);
      this.sendControl(control, value);
    }
  }

  resetControls(): void {
    this.controls.forEach((_, control) => this.setControl(control, 0));
  }

  private isReady(): boolean {
    return this.monitor.getStatus() === 'ready';
  }

  /** Controls at 0 are included, since a pulled cable may have lost their reset. */
  private sendState(): void {
    this.controls.forEach((value, control) => this.sendControl(control, value));
    this.sendNoteOns(this.heldNotes);
  }

  private sendControl(control: Control, value: number): void {
    if (this.isReady()) {
      this.link.sendControl({ control, value, channel: this.channel });
    }
  }

  private sendNoteOns(notes: readonly ChordNote[]): void {
    if (notes.length > 0 && this.isReady()) {
      this.link.holdNotes(
        notes.map(note => ({ ...note, channel: this.channel })),
      );
    }
  }

  private sendNoteOffs(notes: readonly ChordNote[]): void {
    if (notes.length > 0) {
      this.link.releaseNotes(
        notes.map(({ pitch }) => ({ pitch, channel: this.channel })),
      );
    }
  }
}
