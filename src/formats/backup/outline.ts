import type { ByProject } from '../../music/backup';
import type { Model, ProjectNumber, Slot } from '../../types/ids';
import type { ByteCount, IsoTime } from '../../types/units';
import type { ProjectFile } from '../project/projectFile';
import type { CompressedSound } from './decodeSound';

/** Where a backup came from. Unknown values are null. */
export interface BackupOrigin {
  kind: 'system' | 'project';
  model: Model;
  sku: string | null;
  baseSku: string | null;
  firmware: string | null;
  madeAt: IsoTime | null;
}

export interface OutlinedSound {
  slot: Slot;
  name: string;
  /** The size of the WAV file. */
  size: ByteCount;
  /** Resolves with null if the entry is damaged. */
  readCompressed(): Promise<CompressedSound | null>;
}

/** Enough to browse a backup, before any of its sounds has been read. */
export interface BackupOutline {
  /** The file or directory name, without its extension. */
  name: string;
  origin: BackupOrigin;
  /** `meta.json` as read, to export again. Null if the origin was inferred from the projects. */
  meta: Uint8Array | null;
  projects: ByProject<ProjectFile>;
  damagedProjects: ProjectNumber[];
  /** In file order, which is the fastest order to read them in. */
  sounds: OutlinedSound[];
}

/** An entry that was not imported, or was imported only in part. */
export interface SkippedFile {
  name: string;
  /** A sentence. */
  reason: string;
}

export interface BackupFile {
  /** At least one. */
  backups: BackupOutline[];
  skippedFiles: SkippedFile[];
}
