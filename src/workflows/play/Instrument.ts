import type {
  ArpeggioSettings,
  ChordNote,
} from '../../music/arpeggio/arpeggio';
import { buildChord, type Intervals } from '../../music/chords/chords';
import { DEFAULT_CHANNEL } from '../../music/chords/padReadiness';
import { Listeners } from '../../types/Listeners';
import type { Bpm, MidiPitch } from '../../types/units';
import type { Unsubscribe } from '../../types/work';
import type { CoreContext } from '../CoreContext';
import type { Preview } from '../preview/Preview';
import { Arpeggiator } from './Arpeggiator';
import { getPreviewGrid, getUnitGrid } from './beatGrid';
import { NoteOutput } from './NoteOutput';
import { OutputMonitor } from './OutputMonitor';

export const DEFAULT_TEMPO: Bpm = 120;

export interface PressedKey {
  root: MidiPitch;
  inversion: number;
  velocity: number;
}

export interface InstrumentSettings {
  intervals: Intervals;
  /** Null plays chords directly. */
  arpeggio: ArpeggioSettings | null;
  /** The arpeggiator's tempo while there is no clock. */
  tempo: Bpm;
  isHoldEnabled: boolean;
  channel: number;
}

interface InstrumentContext extends Pick<
  CoreContext,
  'services' | 'link' | 'clockFollower' | 'drafts'
> {
  preview: Preview;
}

/** Turns key presses into chords and arpeggios. Notes are sent before any listener runs. */
export class Instrument {
  readonly monitor: OutputMonitor;
  readonly output: NoteOutput;
  private readonly arpeggiator: Arpeggiator;
  private readonly changes = new Listeners();
  /** By input id, which identifies a pointer or a hardware key. */
  private readonly downKeys = new Map<string, PressedKey>();
  /** Released keys that Hold keeps sounding. */
  private latchedKeys: PressedKey[] = [];
  private soundingKeys: readonly PressedKey[] = [];
  private lastKey: PressedKey | null = null;
  private subscriptions: Unsubscribe[] | null = null;
  private settings: InstrumentSettings = {
    intervals: [0],
    arpeggio: null,
    tempo: DEFAULT_TEMPO,
    isHoldEnabled: false,
    channel: DEFAULT_CHANNEL,
  };

  readonly onChange = this.changes.add;
  /** The newest sounding key, or the last one that sounded. */
  readonly getLastKey = (): PressedKey | null => this.lastKey;
  /** Returns the same array until the next change. */
  readonly getSoundingKeys = (): readonly PressedKey[] => this.soundingKeys;

  constructor(private readonly context: InstrumentContext) {
    const { link, clockFollower } = context;
    const { clock } = context.services;
    this.monitor = new OutputMonitor(link, clock);
    this.output = new NoteOutput(link, clock, this.monitor);
    this.arpeggiator = new Arpeggiator(
      clock,
      now => getPreviewGrid(context) ?? getUnitGrid(clockFollower, now),
      step => this.output.playStep(step),
    );
  }

  /** Keys are ignored until this is called. */
  activate(): void {
    const { link, services } = this.context;
    this.deactivate();
    this.subscriptions = [
      this.monitor.onChange(
        status => status === 'noUnit' && this.releaseAllKeys(),
      ),
      services.host.onForeground(
        isForeground => !isForeground && this.releaseAllKeys(),
      ),
      services.host.onPhysicalKey(
        ({ type }) => type === 'cancel' && this.releaseAllKeys(),
      ),
      link.onStartStop(
        (message, time) =>
          message === 'start' && this.arpeggiator.restartSequence(time),
      ),
    ];
    this.monitor.startPolling();
  }

  deactivate(): void {
    this.releaseAllKeys();
    this.output.resetControls();
    this.monitor.stopPolling();
    this.subscriptions?.forEach(unsubscribe => unsubscribe());
    this.subscriptions = null;
  }

  /** Applies to the keys that are sounding too. */
  updateSettings(changes: Partial<InstrumentSettings>): void {
    this.settings = { ...this.settings, ...changes };
    if (!this.settings.isHoldEnabled) {
      this.latchedKeys = [];
    }
    this.output.setChannel(this.settings.channel);
    this.updateNotes();
  }

  /** Replaces the key that `inputId` already holds, as in a slide. The first key of a new chord replaces latched keys. */
  pressKey(inputId: string, key: PressedKey): void {
    if (!this.subscriptions) {
      return;
    }
    if (this.downKeys.size === 0) {
      this.latchedKeys = [];
    }
    this.downKeys.delete(inputId);
    if (!this.settings.arpeggio) {
      // Ends the replaced keys first, so that pitches in both chords get a note-off.
      this.output.setHeldNotes(this.listNotes(), []);
    }
    this.downKeys.set(inputId, key);
    this.updateNotes(this.listPitches(key));
  }

  releaseKey(inputId: string): void {
    const key = this.downKeys.get(inputId);
    if (!key) {
      return;
    }
    this.downKeys.delete(inputId);
    if (this.settings.isHoldEnabled) {
      this.latchedKeys.push(key);
    }
    this.updateNotes();
  }

  releaseAllKeys(): void {
    this.downKeys.clear();
    this.latchedKeys = [];
    this.updateNotes();
  }

  private listKeys(): PressedKey[] {
    return [...this.latchedKeys, ...this.downKeys.values()];
  }

  private listPitches({ root, inversion }: PressedKey): MidiPitch[] {
    return buildChord(root, this.settings.intervals, inversion);
  }

  /** Each pitch once, with the velocity of the newest key that plays it. */
  private listNotes(): ChordNote[] {
    const notes = this.listKeys().flatMap(key =>
      this.listPitches(key).map(pitch => ({ pitch, velocity: key.velocity })),
    );
    return [...new Map(notes.map(note => [note.pitch, note])).values()];
  }

  private updateNotes(retriggeredPitches: readonly MidiPitch[] = []): void {
    const { arpeggio, tempo } = this.settings;
    const notes = this.listNotes();
    this.output.setHeldNotes(arpeggio ? [] : notes, retriggeredPitches);
    this.arpeggiator.setInput(
      arpeggio && notes.length > 0 ? { ...arpeggio, notes, tempo } : null,
    );
    this.soundingKeys = this.listKeys();
    this.lastKey =
      this.soundingKeys[this.soundingKeys.length - 1] ?? this.lastKey;
    this.changes.emit();
  }
}
