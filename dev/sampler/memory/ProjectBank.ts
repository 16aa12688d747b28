import type { Clock } from '../../../src/services/Clock';
import type { Group, PadId, ProjectNumber } from '../../../src/types/ids';
import type { Unsubscribe } from '../../../src/types/work';
import { flawsOf } from '../archive/flaws';
import {
  filledIn,
  padPath,
  patternPath,
  unusedProject,
} from '../archive/layout';
import { blankPad, patchPad, readPad } from '../archive/padRecord';
import type { PadFields } from '../archive/padRecord';
import { noteRecord, recordsOf, writePattern } from '../archive/patternRecords';
import type { PlayedNote } from '../archive/patternRecords';
import { Provenance } from '../archive/Provenance';
import { readTar, writeTar } from '../archive/tar';
import type { Archive } from '../archive/tar';
import type { Profile } from '../profile';

/** How long after a take the unit saves the open project by itself. */
export const LATE_SAVE_DELAY = 60000;

const TICKS_PER_BAR = 384;

interface StoredProject {
  bytes: Uint8Array;
  /** What its writer made up. */
  inventions: string[];
}

const UNUSED: StoredProject = {
  bytes: writeTar(unusedProject()),
  inventions: [],
};

/** The nine stored projects, and the copy of the open one that lives in RAM. */
export class ProjectBank {
  open: ProjectNumber = 1;

  private readonly stored = new Map<ProjectNumber, StoredProject>();
  private readonly provenance = new Provenance();
  private ram: Archive = unusedProject();
  private cancelLateSave: Unsubscribe | null = null;

  constructor(
    private readonly profile: Profile,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  bytes(project: ProjectNumber): Uint8Array {
    return (this.stored.get(project) ?? UNUSED).bytes;
  }

  /** The open project as the unit plays it. */
  ramBytes(): Uint8Array {
    return writeTar(this.ram);
  }

  get hasUnsavedTake(): boolean {
    return this.cancelLateSave !== null;
  }

  flaws(project: ProjectNumber): string[] {
    const { bytes, inventions } = this.stored.get(project) ?? UNUSED;
    return [...flawsOf(bytes, this.profile), ...inventions];
  }

  /** Stores the bytes exactly, as if the unit itself had made them. */
  place(project: ProjectNumber, bytes: Uint8Array = UNUSED.bytes): void {
    this.provenance.trust(project, readTar(bytes));
    this.stored.set(project, { bytes: new Uint8Array(bytes), inventions: [] });
    if (project === this.open) {
      this.load(project);
    }
    this.onChange();
  }

  /** Stores what a host sent. The copy in RAM knows nothing of it. */
  receive(project: ProjectNumber, bytes: Uint8Array): void {
    const archive = readTar(bytes);
    if (archive.damage) {
      this.store(project, { bytes, inventions: [] });
      return;
    }
    const sent = filledIn(archive, this.profile.model);
    const held = filledIn(readTar(this.bytes(project)), this.profile.model);
    const inventions = this.provenance.inventions(project, held, sent);
    if (inventions.length === 0) {
      this.provenance.trust(project, sent);
    }
    this.store(project, { bytes: writeTar(sent), inventions });
  }

  /** Fills the RAM from storage. A take that was not saved is lost. */
  load(project: ProjectNumber): void {
    this.forgetLateSave();
    this.open = project;
    this.ram = readTar(this.bytes(project));
    this.onChange();
  }

  /** Stores an unsaved take, over whatever a host wrote meanwhile. */
  save(): void {
    if (this.hasUnsavedTake) {
      this.place(this.open, this.ramBytes());
    }
  }

  record(group: Group, pattern: number, notes: readonly PlayedNote[]): void {
    const path = patternPath(group, pattern);
    const before = this.ram.files.get(path);
    const lastTick = Math.max(0, ...notes.map(note => note.tick));
    const bars = before?.[1] ?? Math.floor(lastTick / TICKS_PER_BAR) + 1;
    const kept = before ? recordsOf(before) : [];
    const records = [...kept, ...notes.map(noteRecord)];
    this.ram.files.set(path, writePattern(this.profile.model, bars, records));
    this.ram.files.delete('live');
    this.holdUnsaved(this.ram);
  }

  holdUnsaved(archive: Archive): void {
    this.ram = archive;
    this.cancelLateSave ??= this.clock.after(LATE_SAVE_DELAY, () =>
      this.save(),
    );
    this.onChange();
  }

  pad(project: ProjectNumber, id: PadId): PadFields {
    const archive =
      project === this.open ? this.ram : readTar(this.bytes(project));
    return readPad(this.padRecord(archive, id));
  }

  /** Takes effect at once, both in storage and in RAM. */
  changePad(
    project: ProjectNumber,
    id: PadId,
    changes: Partial<PadFields>,
  ): void {
    const { bytes, inventions } = this.stored.get(project) ?? UNUSED;
    const saved = readTar(bytes);
    for (const archive of project === this.open ? [saved, this.ram] : [saved]) {
      const record = patchPad(this.padRecord(archive, id), changes);
      archive.files.set(padPath(id), record);
    }
    if (!saved.damage) {
      this.store(project, { bytes: writeTar(saved), inventions });
    }
  }

  private padRecord({ files }: Archive, id: PadId): Uint8Array {
    return files.get(padPath(id)) ?? blankPad(this.profile.model);
  }

  private store(project: ProjectNumber, stored: StoredProject): void {
    this.stored.set(project, stored);
    this.onChange();
  }

  private forgetLateSave(): void {
    this.cancelLateSave?.();
    this.cancelLateSave = null;
  }
}
