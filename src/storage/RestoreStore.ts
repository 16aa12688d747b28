import type { BySlot } from '../music/backup';
import type { FrameMap } from '../music/frameMap';
import type { KeptByApp } from '../music/keptByApp';
import type { JournalKind } from '../music/restore/journalWording';
import type { ProjectPad } from '../music/restore/plan';
import type { Failure } from '../types/errors';
import type { ContentId, ProjectNumber, Serial, Slot } from '../types/ids';
import type { IsoTime } from '../types/units';
import type { ProjectId } from './ProjectStore';
import type { Records, Table } from './Records';
import { isRestoreRecord } from './recordValidators';
import type { StoredSound } from './SoundStore';

/** Per unit. Each record keeps its audio from being swept. */
export const MAX_RESTORE_RECORDS = 10;

export interface ProjectVersion {
  content: ContentId;
  kept: KeptByApp;
}

/** Null stands for a damaged project. */
export interface ProjectChange {
  number: ProjectNumber;
  before: ProjectVersion | null;
  after: ProjectVersion | null;
  /** Only patterns, scenes or pads differ, so the change can be merged with later ones. */
  isPartial: boolean;
}

/** Null stands for an empty slot. */
export interface SoundChange {
  slot: Slot;
  before: StoredSound | null;
  after: StoredSound | null;
}

/** How both versions of a replaced sound relate to one source. Null stands for a multi-sample. */
export interface FrameMapChange {
  before: FrameMap | null;
  after: FrameMap | null;
}

/** Both versions of everything that a restore changes. Stored before the first write. */
export interface RestoreJournal {
  projects: ProjectChange[];
  sounds: SoundChange[];
  /** By slot in `sounds`, the pads that referenced it before the restore. */
  priorReferences: BySlot<ProjectPad[]>;
  /** Only for a `replace`, and absent from those that version 0.4.0 or older stored. */
  frameMaps?: FrameMapChange;
}

export type RestoreDirection = 'apply' | 'revert';

/** An app-only project, and the staged edits that a commit of it includes. */
export interface CommitOrigin {
  projectId: ProjectId;
  editIds: string[];
}

export interface CommitDetails extends CommitOrigin {
  targetNumber: ProjectNumber;
  /** The target project's name before the commit. */
  previousName: string;
}

export interface RestoreSummary {
  id: string;
  serial: Serial;
  kind: JournalKind;
  /** Example: "pattern A02". */
  subject: string;
  sourceTitle: string;
  /** Present if `kind` is `commit`. */
  commit?: CommitDetails;
  createdAt: IsoTime;
  /** The direction of the latest run. */
  direction: RestoreDirection;
  /** `dismissed`: unfinished, and the user chose to leave it so. */
  status: 'unfinished' | 'dismissed' | 'finished';
  /** Why the latest run stopped; null after a cancel or a crash. */
  failure: Failure | null;
  /** The projects whose write has begun. An undo leaves the others alone. */
  startedProjects: ProjectNumber[];
}

export interface RestoreRecord {
  summary: RestoreSummary;
  /** The `RestoreJournal` as JSON. It is not read at start-up. */
  journal: ContentId;
  referencedContents: ContentId[];
  /** By slot, a checksum of the name and settings that a finished run left on the unit. */
  metadataChecksums?: BySlot<number>;
}

export class RestoreStore {
  private readonly table: Table<RestoreRecord>;

  constructor(private readonly records: Records) {
    this.table = records.table<RestoreRecord>({
      name: 'restores',
      isValid: isRestoreRecord,
      idOf: ({ summary }) => summary.id,
      contentsOf: record => [record.journal, ...record.referencedContents],
    });
  }

  /** Newest first. */
  async readSummaries(): Promise<RestoreSummary[]> {
    const stored = await this.table.all();
    return stored
      .map(record => record.summary)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  /** The summaries of the same unit that are newer than `summary`, oldest first. */
  async readLaterSummaries(summary: RestoreSummary): Promise<RestoreSummary[]> {
    const oldestFirst = (await this.readSummaries()).reverse();
    return oldestFirst
      .slice(oldestFirst.findIndex(({ id }) => id === summary.id) + 1)
      .filter(({ serial }) => serial === summary.serial);
  }

  /** Empty if there is no record `id`. */
  async readSoundChanges(id: string): Promise<SoundChange[]> {
    const record = await this.readRecord(id);
    return record ? (await this.readJournal(record)).sounds : [];
  }

  readRecord(id: string): Promise<RestoreRecord | null> {
    return this.table.get(id);
  }

  readJournal(record: RestoreRecord): Promise<RestoreJournal> {
    return this.records.contents.getJson(record.journal);
  }

  /** Stores `journal` as a content file. The record is not durable until `writeRecord`. */
  async buildRecord(
    summary: RestoreSummary,
    journal: RestoreJournal,
  ): Promise<RestoreRecord> {
    const referencedContents = [...journal.projects, ...journal.sounds]
      .flatMap(({ before, after }) => [before?.content, after?.content])
      .filter(id => id !== undefined);
    return {
      summary,
      journal: await this.records.contents.putJson(journal),
      referencedContents,
    };
  }

  /** Writes `record`, and removes the unit's records over the limit. */
  async writeRecord(record: RestoreRecord): Promise<void> {
    const { summary } = record;
    const expired = (await this.readSummaries())
      .filter(
        ({ id, serial }) => serial === summary.serial && id !== summary.id,
      )
      .slice(MAX_RESTORE_RECORDS - 1)
      .filter(({ status }) => status !== 'unfinished');
    await this.records.write([
      this.table.put(record),
      ...expired.map(({ id }) => this.table.remove(id)),
    ]);
  }
}
