import type { CheckedArchive } from '../formats/project/checkedArchive';
import type { MidiAddress } from '../music/midiRouting';
import type { Sound, SoundInfo, SoundSettings } from '../music/sound';
import type { Failure } from '../types/errors';
import type { Model, PadId, ProjectNumber, Serial, Slot } from '../types/ids';
import type {
  ByteCount,
  IsoTime,
  MidiPitch,
  Milliseconds,
} from '../types/units';
import type { Unsubscribe, WorkOptions } from '../types/work';

export interface UnitIdentity {
  serial: Serial;
  /** Null for a model of this family that the app does not know. It connects read-only. */
  model: Model | null;
  /** The unit's own name for itself, such as `EP-133`. */
  product: string;
  sku: string;
  baseSku: string;
  firmware: string;
}

export interface UnitInfo extends UnitIdentity {
  freeBytes: ByteCount;
  capacityBytes: ByteCount;
  /** As last seen: the unit does not report a switch made by hand. */
  openProject: ProjectNumber;
}

/** Why the unit must be switched off and on. */
export type RestartCause = 'cutTransfer' | 'firmwareFault';

export type LinkStatus =
  | { state: 'none' }
  | { state: 'connecting' }
  | { state: 'choosing'; units: UnitIdentity[] }
  | { state: 'connected'; unit: UnitInfo; restart: RestartCause | null }
  | { state: 'error'; failure: Failure };

/** The staged result of one project, ready for a unit. */
export interface StagedSet {
  project: ProjectNumber;
  archive: CheckedArchive;
}

export interface TimedNote {
  /** On the app's `Clock`. */
  at: Milliseconds;
  duration: Milliseconds;
  /** 1 to 16. */
  channel: number;
  pitch: MidiPitch;
  velocity: number;
}

export type HeldNote = Omit<TimedNote, 'at' | 'duration'>;

export interface ControlChange {
  control: 'pitchBend' | 'modulation';
  channel: number;
  /** -1 to 1 for pitch bend, 0 to 1 for modulation. 0 is neutral. */
  value: number;
}

export interface ListedSound {
  slot: Slot;
  size: ByteCount;
}

/** A pad's live values, under the unit's own keys. */
export type PadValues = Record<string, string | number | boolean>;

export type UnitEvent =
  | { kind: 'soundAdded' | 'soundChanged' | 'soundDeleted'; slot: Slot }
  | { kind: 'padPressed' | 'padChanged'; project: ProjectNumber; pad: PadId }
  /** A velocity of 0 ends the note. */
  | {
      kind: 'note';
      channel: number;
      pitch: MidiPitch;
      velocity: number;
      at: Milliseconds;
    };

export interface LogLine {
  time: IsoTime;
  text: string;
}

/** What a unit holds. Cancelling a transfer lets the file in flight finish first. */
export interface UnitFiles {
  /** Asks the unit afresh. */
  info(): Promise<UnitInfo>;
  /** A delete frees memory slowly. Resolves with the free bytes once they reach `requiredBytes` or stop rising. */
  waitForMemory(
    requiredBytes: ByteCount,
    signal?: AbortSignal,
  ): Promise<ByteCount>;
  readProject(
    project: ProjectNumber,
    options?: WorkOptions,
  ): Promise<Uint8Array>;
  /** Refuses the project that is open on the unit, and an archive checked for another model. */
  write(stagedSet: StagedSet, options?: WorkOptions): Promise<void>;
  /** Opens a project on the unit and confirms it. Playback stops. */
  openProject(project: ProjectNumber): Promise<void>;
  listSamples(): Promise<ListedSound[]>;
  describeSample(sound: ListedSound): Promise<SoundInfo>;
  /** The settings that a deleted sound left in the empty `slot`, if any. */
  readStaleSettings(slot: Slot): Promise<SoundSettings>;
  /** Proved by its CRC. */
  readSample(slot: Slot, options?: WorkOptions): Promise<Sound>;
  /** Refused before any transfer if memory is short, and proved by its CRC afterwards. */
  writeSample(slot: Slot, data: Sound, options?: WorkOptions): Promise<void>;
  /** Completes a `writeSample` of `sound` that was interrupted after its audio. It never deletes the sound. */
  finishSample(slot: Slot, sound: SoundInfo): Promise<void>;
  /** Writes the name or settings that differ from the unit's. */
  changeSample(
    slot: Slot,
    changes: SoundSettings & { name?: string },
  ): Promise<void>;
  deleteSample(slot: Slot): Promise<void>;
  auditionSample(slot: Slot): Promise<void>;
  /** For each point and channel, a low and a high sample. Fit only for thumbnails. */
  readWaveform(
    slot: Slot,
    sound: SoundInfo,
    points: number,
  ): Promise<Int16Array>;
  readPad(project: ProjectNumber, pad: PadId): Promise<PadValues>;
  /** Resolves with the values as read back. */
  changePad(
    project: ProjectNumber,
    pad: PadId,
    values: PadValues,
  ): Promise<PadValues>;
}

/** One sampler at the end of a cable. Every call rejects with an `AppError`. */
export interface DeviceLink extends UnitFiles {
  /**
   * Finds a unit and resolves with the new status. If several answer, call again with a
   * serial. From then on a unit that is plugged in connects by itself.
   */
  connect(serial?: Serial): Promise<LinkStatus>;
  disconnect(): Promise<void>;
  status(): LinkStatus;
  onStatus(listener: (status: LinkStatus) => void): Unsubscribe;
  /** `isActive` is true for as long as ending the app would leave the unit needing a restart. */
  onTransfer(listener: (isActive: boolean) => void): Unsubscribe;
  /** The user says that the unit was switched off and on. */
  confirmRestart(): Promise<LinkStatus>;

  /**
   * Gives `work` the link to itself, bound to the unit connected now: once that connection
   * ends, every call on `unit` fails, even if a unit has been plugged in since.
   */
  exclusive<Result>(
    work: (unit: UnitFiles) => Promise<Result>,
  ): Promise<Result>;
  /** Reads that wait behind all that the user asked for, and pause while notes play. */
  readonly background: Pick<
    UnitFiles,
    | 'info'
    | 'readProject'
    | 'listSamples'
    | 'describeSample'
    | 'readSample'
    | 'readWaveform'
  >;

  /** When the unit can next take notes: `Infinity` during a transfer or with no unit. */
  notesReadyAt(): Milliseconds;
  /** Holds back background reads until released, so that the unit becomes and stays ready for notes. */
  reserveForNotes(): Unsubscribe;
  /**
   * Plays notes that begin within the next moments, and ends each one. It never writes.
   * Returns false, with nothing sent, if the unit cannot take notes now.
   */
  preview(notes: readonly TimedNote[]): boolean;
  /** Ends every `preview` note that sounds or has been sent ahead. */
  silence(): void;
  /** Starts notes that last until `releaseNotes`, a transfer or a disconnect. Refused like `preview`. */
  holdNotes(notes: readonly HeldNote[]): boolean;
  releaseNotes(notes: readonly MidiAddress[]): void;
  /** Refused like `preview`. A transfer or a disconnect resets the control to 0. */
  sendControl(change: ControlChange): boolean;

  /** 24 to a quarter note. */
  onClock(listener: (at: Milliseconds) => void): Unsubscribe;
  onStartStop(
    listener: (
      message: 'start' | 'continue' | 'stop',
      at: Milliseconds,
    ) => void,
  ): Unsubscribe;
  onEvent(listener: (event: UnitEvent) => void): Unsubscribe;
  /** Recent requests and failures in technical words, oldest first. */
  log(): readonly LogLine[];
}
