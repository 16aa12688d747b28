import type { ProjectNumber } from '../../types/ids';
import type { ByteCount } from '../../types/units';
import { MAX_ARCHIVE_SIZE } from '../project/archive';
import { openProject, type ProjectFile } from '../project/projectFile';
import type { RangedBytes } from '../rangedBytes';
import { type CompressedEntry, readCompressedData } from '../zip/inflateEntry';
import type { ZipEntry } from '../zip/records';
import type { BackupDirectory } from './groupEntries';
import {
  createArchiveError,
  createNoBackupError,
  isCorruptionError,
} from './importErrors';
import { inferOrigin, readMeta } from './origin';
import type { BackupOutline, OutlinedSound } from './outline';

const MAX_META_SIZE: ByteCount = 65536;
/** Four times the longest sound that a sampler holds. */
const MAX_WAV_SIZE: ByteCount = 16e6;

/** Resolves with an entry's verified content, or rejects with a `ZipError`. */
export type InflateEntry = (compressed: CompressedEntry) => Promise<Uint8Array>;

interface ArchiveSource {
  zip: RangedBytes;
  inflateEntry: InflateEntry;
}

/** Resolves with null if the entry is damaged. I/O failures and cancellation are rethrown. */
async function readEntry<Result>(
  zip: RangedBytes,
  entry: ZipEntry,
  maxSize: ByteCount,
  decode: (compressed: Uint8Array) => Promise<Result>,
): Promise<Result | null> {
  if (entry.size > maxSize) {
    return null;
  }
  try {
    return await decode(await readCompressedData(zip, entry));
  } catch (error) {
    if (isCorruptionError(error)) {
      return null;
    }
    throw error;
  }
}

function readMetaEntry(
  { zip, inflateEntry }: ArchiveSource,
  entry: ZipEntry,
): Promise<Uint8Array | null> {
  return readEntry(zip, entry, MAX_META_SIZE, data =>
    inflateEntry({ entry, data }),
  );
}

function readProjectEntry(
  { zip, inflateEntry }: ArchiveSource,
  entry: ZipEntry,
): Promise<ProjectFile | null> {
  return readEntry(zip, entry, MAX_ARCHIVE_SIZE, async data =>
    openProject(await inflateEntry({ entry, data })),
  );
}

function outlineSounds(
  zip: RangedBytes,
  { sounds }: BackupDirectory,
): OutlinedSound[] {
  return [...sounds].map(([slot, { name, entry }]) => ({
    slot,
    name,
    size: entry.size,
    readCompressed: () =>
      readEntry(zip, entry, MAX_WAV_SIZE, async data => ({
        name,
        entry,
        data,
      })),
  }));
}

export async function outlineDirectory(
  source: ArchiveSource,
  directory: BackupDirectory,
  name: string,
): Promise<BackupOutline> {
  // Read first: it usually precedes the central directory, which a nested archive has just buffered.
  const meta = directory.meta && (await readMetaEntry(source, directory.meta));
  const declaredOrigin = meta && readMeta(meta);
  const projects: Record<ProjectNumber, ProjectFile> = {};
  const damagedProjects: ProjectNumber[] = [];
  for (const [number, entry] of directory.projects) {
    const file = await readProjectEntry(source, entry);
    if (file) {
      projects[number] = file;
    } else {
      damagedProjects.push(number);
    }
  }

  const files = Object.values(projects);
  // Numbered WAVs alone do not identify a sampler backup.
  const isFromSampler = directory.meta !== null || damagedProjects.length > 0;
  if (files.length === 0 && !(isFromSampler && directory.sounds.size > 0)) {
    throw damagedProjects.length > 0
      ? createArchiveError('damaged')
      : createNoBackupError();
  }
  const kind = directory.projects.size === 1 ? 'project' : 'system';
  return {
    name,
    origin: declaredOrigin ?? inferOrigin(files, kind),
    meta: declaredOrigin && meta,
    projects,
    damagedProjects: damagedProjects.sort(),
    sounds: outlineSounds(source.zip, directory),
  };
}
