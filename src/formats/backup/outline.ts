import type { ByProject } from '../../music/backup';
import type { Model, ProjectNumber, Slot } from '../../types/ids';
import type { ByteCount, IsoTime } from '../../types/units';
import type { ProjectFile } from '../project/projectFile';
import type { WavParts } from '../wav/readWav';

/** Where a backup came from. What its file does not say is null. */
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
  /** Of its WAV, which is a little more than its PCM. */
  size: ByteCount;
}

/** Enough to browse a backup, before any of its sounds has been read. */
export interface BackupOutline {
  /** That of its file or folder, without the ending. */
  name: string;
  origin: BackupOrigin;
  /** `meta.json` as read, to export again. Null if the origin was told from the projects. */
  meta: Uint8Array | null;
  projects: ByProject<ProjectFile>;
  damagedProjects: ProjectNumber[];
  /** In the order in which they are quickest to read. */
  sounds: OutlinedSound[];
  /** Unpacks and proves one sound. If it rejects with `damagedSound`, the others may be fine. */
  readSound(slot: Slot): Promise<WavParts>;
}

/** Something in the file that went into no backup, or not all of it. */
export interface LeftOut {
  name: string;
  /** A sentence. */
  reason: string;
}

export interface BackupFile {
  /** At least one. */
  backups: BackupOutline[];
  leftOut: LeftOut[];
}
