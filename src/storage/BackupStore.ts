import type { BackupOrigin } from '../formats/backup/outline';
import type { KeptByApp } from '../music/keptByApp';
import type { ContentId, ProjectNumber, Serial, Slot } from '../types/ids';
import { sumValues } from '../types/numbers';
import type { ByteCount, IsoTime } from '../types/units';
import type { Operation, Records, Table } from './Records';
import { isBackupSummary, isManifestRow } from './recordValidators';
import type { StoredSound } from './SoundStore';

export type BackupId = string;

export interface BackupHeader extends BackupOrigin {
  id: BackupId;
  source: 'device' | 'import';
  name: string;
  notes: string;
  /** Null for an import: the official files do not record it. */
  serial: Serial | null;
  /** When the record was added. `madeAt` is when the unit was read. */
  createdAt: IsoTime;
  updatedAt: IsoTime;
  /** The id of the keep folder that last received a copy of this backup. */
  keepFolderId?: string;
}

export interface BackupProject {
  number: ProjectNumber;
  /** The project archive. */
  content: ContentId;
  size: ByteCount;
  /** Scene labels and the app-only song. An import has none. */
  kept?: KeptByApp;
}

export interface BackupSound extends StoredSound {
  /** Base64 of the bytes around an imported WAV's PCM, so that an export reproduces the file. */
  wav?: { before: string; after: string };
}

/** `pending`: not read yet. `damaged`: read but invalid. `unreadable`: the unit did not send it. */
export type AbsenceReason = 'pending' | 'damaged' | 'unreadable';

export interface AbsentProject {
  number: ProjectNumber;
  reason: AbsenceReason;
}

export interface AbsentSound {
  slot: Slot;
  /** Empty if unknown. */
  name: string;
  reason: AbsenceReason;
}

/** Every project and sound of the source is listed once, as stored or as absent. */
export interface BackupManifest {
  projects: BackupProject[];
  sounds: BackupSound[];
  absentProjects: AbsentProject[];
  absentSounds: AbsentSound[];
  /** Base64 of an import's `meta.json`, so that an export reproduces it. */
  meta?: string;
}

export interface BackupRecord extends BackupHeader, BackupManifest {}

/** The part of a backup that is loaded at start-up. Its size does not depend on the sound count. */
export interface BackupSummary extends BackupHeader {
  sizeBytes: ByteCount;
  projectNumbers: ProjectNumber[];
  soundCount: number;
  /** Projects and sounds that have not been read yet. */
  pendingCount: number;
  /** Projects and sounds that are damaged or unreadable. */
  failedCount: number;
}

export interface SoundName {
  slot: Slot;
  name: string;
}

/** The content files that hold the large parts of a backup, as JSON. */
interface ManifestRow {
  id: BackupId;
  manifest: ContentId;
  /** Separate from the manifest, so that a search reads a few kB per backup. */
  soundNames: ContentId;
}

function splitRecord(record: BackupRecord): [BackupHeader, BackupManifest] {
  const { projects, sounds, absentProjects, absentSounds, meta, ...header } =
    record;
  return [header, { projects, sounds, absentProjects, absentSounds, meta }];
}

export function summarizeBackup(record: BackupRecord): BackupSummary {
  const [header, { projects, sounds }] = splitRecord(record);
  const absent = [...record.absentProjects, ...record.absentSounds];
  const pendingCount = absent.filter(item => item.reason === 'pending').length;
  const sizes = [
    ...projects.map(project => project.size),
    ...sounds.map(sound => sound.info.size),
  ];
  return {
    ...header,
    sizeBytes: sumValues(sizes),
    projectNumbers: projects.map(project => project.number),
    soundCount: sounds.length,
    pendingCount,
    failedCount: absent.length - pendingCount,
  };
}

export function listSoundNames({ sounds }: BackupManifest): SoundName[] {
  return sounds.map(({ slot, info }) => ({ slot, name: info.name }));
}

export function listContentIds({
  projects,
  sounds,
}: BackupManifest): ContentId[] {
  return [...projects, ...sounds].map(item => item.content);
}

/** Stores a backup as a small summary row and a manifest that is read on demand. */
export class BackupStore {
  private readonly summaries: Table<BackupSummary>;

  constructor(private readonly records: Records) {
    this.summaries = records.table<BackupSummary>({
      name: 'backups',
      isValid: isBackupSummary,
      idOf: summary => summary.id,
    });
  }

  readSummaries(): Promise<BackupSummary[]> {
    return this.summaries.all();
  }

  async readManifest(id: BackupId): Promise<BackupManifest | null> {
    const row = await this.getManifestTable().get(id);
    return row && this.records.contents.getJson<BackupManifest>(row.manifest);
  }

  async readSoundNames(id: BackupId): Promise<SoundName[]> {
    const row = await this.getManifestTable().get(id);
    return row
      ? this.records.contents.getJson<SoundName[]>(row.soundNames)
      : [];
  }

  /** Writes the record and `extraOperations` in one transaction. */
  async writeRecord(
    record: BackupRecord,
    extraOperations: readonly Operation[],
  ): Promise<void> {
    const [, contents] = splitRecord(record);
    const [manifest, soundNames] = await Promise.all([
      this.records.contents.putJson(contents),
      this.records.contents.putJson(listSoundNames(contents)),
    ]);
    const manifests = this.getManifestTable([
      manifest,
      soundNames,
      ...listContentIds(record),
    ]);
    await this.records.write([
      this.summaries.put(summarizeBackup(record)),
      manifests.put({ id: record.id, manifest, soundNames }),
      ...extraOperations,
    ]);
  }

  writeSummary(summary: BackupSummary): Promise<void> {
    return this.records.write([this.summaries.put(summary)]);
  }

  /** Resolves with the ids of the manifest's own files. */
  async removeRecord(id: BackupId): Promise<ContentId[]> {
    const manifests = this.getManifestTable();
    const row = await manifests.get(id);
    await this.records.write([this.summaries.remove(id), manifests.remove(id)]);
    return row ? [row.manifest, row.soundNames] : [];
  }

  /** A row that is put through this table protects `referencedIds` from a sweep. */
  private getManifestTable(
    referencedIds: ContentId[] = [],
  ): Table<ManifestRow> {
    return this.records.table<ManifestRow>({
      name: 'backup_manifests',
      isValid: isManifestRow,
      idOf: row => row.id,
      contentsOf: () => referencedIds,
    });
  }
}
