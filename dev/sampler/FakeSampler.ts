import type {
  Group,
  PadId,
  PatternNumber,
  ProjectNumber,
  Slot,
} from '../../src/types/ids';
import type { Bpm, ByteCount, Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import { patternPath } from './archive/layout';
import type { PadFields } from './archive/padRecord';
import { notesOf } from './archive/patternRecords';
import type { PlayedNote } from './archive/patternRecords';
import { readTar } from './archive/tar';
import { readPak, writePak } from './backup/pak';
import { NO_BYTES, oneTo } from './bytes';
import type { FakeSound, Metadata, UnitContents } from './contents';
import { zeroCounters } from './counters';
import type { Counters } from './counters';
import type { Faults } from './Faults';
import { Firmware } from './Firmware';
import type { PowerState } from './Firmware';
import { mapNoteOf } from './NoteInput';
import type { ReceivedNote } from './NoteInput';
import type { Profile } from './profile';
import { Unit } from './Unit';
import type { UnitOptions } from './Unit';
import { changedEvent } from './wire/json';
import { findNode, padNodeId } from './wire/nodes';

export interface FakeSamplerOptions extends UnitOptions {
  contents?: UnitContents;
  /** With `contents` already on the unit. */
  freeBytes?: ByteCount;
}

/** A sampler that speaks bytes and is as unforgiving as the hardware. Plug it into a `FakeCable`. */
export class FakeSampler {
  /** Its insides, for the cable and for settings that have no method here. */
  readonly unit: Unit;
  readonly profile: Profile;
  readonly faults: Faults;
  readonly counters: Counters;
  /** Why it crashed, each time. A restart does not clear the list. */
  readonly crashes: string[];
  /** Every note received, with the ends of notes. */
  readonly notes: ReceivedNote[];

  private readonly firmware: Firmware;

  constructor(options: FakeSamplerOptions) {
    this.unit = new Unit(options);
    this.firmware = new Firmware(this.unit);
    this.profile = this.unit.profile;
    this.faults = this.unit.faults;
    this.counters = this.unit.counters;
    this.crashes = this.firmware.crashes;
    this.notes = this.unit.notes.received;
    if (options.contents) {
      this.restore(options.contents);
    }
    this.setFreeBytes(options.freeBytes ?? this.freeBytes);
  }

  // What it holds

  /** As stored, and so as a read over the cable would give it. */
  projectBytes(project: ProjectNumber): Uint8Array {
    return this.unit.projects.bytes(project).slice();
  }

  /** The stored members by path, such as `patterns/a01`. */
  projectFiles(project: ProjectNumber): Record<string, Uint8Array> {
    return Object.fromEntries(readTar(this.projectBytes(project)).files);
  }

  storedNotes(
    project: ProjectNumber,
    group: Group,
    pattern: PatternNumber,
  ): Required<PlayedNote>[] {
    const files = this.projectFiles(project);
    return notesOf(files[patternPath(group, pattern)] ?? NO_BYTES);
  }

  /** Why opening the project would crash the unit. Empty if it would not. */
  flaws(project: ProjectNumber): string[] {
    return this.unit.projects.flaws(project);
  }

  /** Keeps the bytes exactly, as if the unit had made them. */
  setProject(project: ProjectNumber, bytes: Uint8Array): void {
    this.unit.projects.place(project, bytes);
  }

  get openProject(): ProjectNumber {
    return this.unit.projects.open;
  }

  /** The open project as the unit plays it, from RAM. */
  openProjectBytes(): Uint8Array {
    return this.unit.projects.ramBytes();
  }

  pad(project: ProjectNumber, id: PadId): PadFields {
    return this.unit.projects.pad(project, id);
  }

  soundSlots(): Slot[] {
    return this.unit.sounds.entries().map(([slot]) => slot);
  }

  sound(slot: Slot): FakeSound | undefined {
    return this.unit.sounds.get(slot);
  }

  soundMetadata(slot: Slot): Metadata | undefined {
    return this.unit.sounds.metadata(slot);
  }

  setSound(slot: Slot, sound: FakeSound): void {
    this.unit.sounds.set(slot, sound);
  }

  deleteSound(slot: Slot): void {
    this.unit.sounds.delete(slot);
  }

  get freeBytes(): ByteCount {
    return this.unit.sounds.freeBytes;
  }

  setFreeBytes(free: ByteCount): void {
    this.unit.sounds.setFreeBytes(free);
  }

  /** Cheap: it shares the unit's byte arrays, which are replaced and never changed. */
  snapshot(): UnitContents {
    const { projects, sounds } = this.unit;
    return {
      projects: Object.fromEntries(oneTo(9).map(n => [n, projects.bytes(n)])),
      sounds: Object.fromEntries(sounds.entries()),
      openProject: projects.open,
      unsaved: projects.hasUnsavedTake ? projects.ramBytes() : undefined,
    };
  }

  restore(contents: UnitContents): void {
    const { projects, sounds } = this.unit;
    sounds.clear();
    for (const [slot, sound] of Object.entries(contents.sounds)) {
      sounds.set(Number(slot), sound);
    }
    oneTo(9).forEach(n => projects.place(n, contents.projects[n]));
    projects.load(contents.openProject ?? 1);
    if (contents.unsaved) {
      projects.holdUnsaved(readTar(contents.unsaved));
    }
  }

  wipe(): void {
    this.restore({ projects: {}, sounds: {} });
  }

  /** Replaces all that it holds with a `.pak` or `.ppak`. */
  loadBackup(pak: Uint8Array): void {
    this.restore(readPak(pak));
  }

  toBackup(madeAt: Date = new Date()): Uint8Array {
    return writePak(this.unit, madeAt);
  }

  /** What `snapshot` gives has changed. */
  onChange(listener: () => void): Unsubscribe {
    return this.unit.changed.add(listener);
  }

  // What a musician does at the unit

  /** Adds notes to the open project. Reads do not see them until the unit saves. */
  record(group: Group, pattern: PatternNumber, notes: PlayedNote[]): void {
    this.unit.projects.record(group, pattern, notes);
  }

  /** Brings on the save that the unit would make by itself, late. */
  saveNow(): void {
    this.unit.projects.save();
  }

  /** By hand, which sends no event. */
  switchProject(project: ProjectNumber): void {
    this.firmware.run(() => this.unit.openProject(project));
  }

  /** Selects the pad, and sends its map note and that note's end. */
  pressPad(id: PadId, velocity = 100): void {
    const { unit } = this;
    const pad = findNode(padNodeId(this.openProject, id), unit.sounds);
    const group = findNode(pad.parent, unit.sounds);
    const isNewGroup = unit.activeChild(group.parent) !== group.id;
    this.firmware.run(() => {
      for (const node of isNewGroup ? [group, pad] : [pad]) {
        unit.selection.set(node.parent, node.id);
        unit.announce(changedEvent(node.parent, { active: node.id }));
      }
      unit.socket.send(Uint8Array.of(0x90, mapNoteOf(id), velocity));
      unit.socket.send(Uint8Array.of(0x80, mapNoteOf(id), 0));
    });
  }

  play(): void {
    this.firmware.run(() => this.unit.transport.play());
  }

  stop(): void {
    this.firmware.run(() => this.unit.transport.stop());
  }

  /** A tempo sends clock. A unit never both sends and follows. */
  setClock(setting: Bpm | 'follow' | 'off'): void {
    this.firmware.followsHost = setting === 'follow';
    this.unit.transport.sendClock(typeof setting === 'number' ? setting : null);
  }

  /** A power cycle: it drops off the cable and, if still plugged in, comes back. */
  restart(): void {
    this.firmware.restart();
  }

  /** Fails as a crash does, but through no fault of the host: `crashes` stays as it is. */
  failFirmware(): void {
    this.firmware.fail();
  }

  // What it has seen

  get state(): PowerState {
    return this.firmware.state;
  }

  get isPlaying(): boolean {
    return this.unit.transport.isPlaying;
  }

  /** Notes that began and were never ended. */
  get hangingNotes(): ReceivedNote[] {
    return this.unit.notes.hanging;
  }

  get cableTime(): Milliseconds {
    return this.counters.cableTime;
  }

  /** Both ways, as `faults.cutAtMessage` counts them. */
  get messageCount(): number {
    return this.counters.messagesToUnit + this.counters.messagesFromUnit;
  }

  resetCounters(): void {
    Object.assign(this.counters, zeroCounters());
  }

  onNote(listener: (note: ReceivedNote) => void): Unsubscribe {
    return this.unit.notes.heard.add(listener);
  }

  onAudition(listener: (slot: Slot) => void): Unsubscribe {
    return this.unit.auditioned.add(listener);
  }

  onPlaying(listener: (isPlaying: boolean) => void): Unsubscribe {
    return this.unit.transport.changed.add(listener);
  }

  onState(listener: (state: PowerState) => void): Unsubscribe {
    return this.firmware.stateChanged.add(listener);
  }
}
