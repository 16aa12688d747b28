import { formatSoundLabel } from '../../music/backup';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { RunSteps } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import { MAX_ARCHIVE_SIZE } from '../project/archive';
import { openProject, type ProjectFile } from '../project/projectFile';
import { splitWav, type WavParts } from '../wav/readWav';
import type { RangedBytes } from '../zip/rangedBytes';
import { type ZipEntry, ZipFault } from '../zip/records';
import { readPacked, unpackEntry } from '../zip/unpackEntry';
import { originToldFrom, readMeta } from './origin';
import type { BackupOutline } from './outline';
import { refusalFor, unrecognised } from './refusals';
import type { BackupFolder } from './sortEntries';

const LARGEST_META: ByteCount = 65536;
/** Four times the longest sound that a sampler holds. */
const LARGEST_WAV: ByteCount = 16e6;
const DAMAGE = ['damagedProject', 'damagedSound', 'unrecognisedFile'];

export interface Source {
  zip: RangedBytes;
  run: RunSteps;
}

/** Null if the entry is damaged. A failed read and a Cancel say nothing about it, and go through. */
async function readEntry<Result>(
  { zip, run }: Source,
  entry: ZipEntry,
  largest: ByteCount,
  open: (bytes: Uint8Array) => Result | Promise<Result>,
): Promise<Result | null> {
  if (entry.size > largest) {
    return null;
  }
  try {
    const packed = await readPacked(zip, entry);
    return await open(await run(unpackEntry(packed, entry)));
  } catch (error) {
    const isDamage = error instanceof AppError && DAMAGE.includes(error.code);
    if (isDamage || error instanceof ZipFault) {
      return null;
    }
    throw error;
  }
}

async function readSound(
  source: Source,
  { sounds }: BackupFolder,
  slot: Slot,
): Promise<WavParts> {
  const listed = sounds.get(slot);
  const parts =
    listed &&
    (await readEntry(source, listed.entry, LARGEST_WAV, bytes =>
      source.run(splitWav(bytes, listed.name)),
    ));
  if (!parts) {
    const state = listed ? 'damaged in' : 'not in';
    throw new AppError(
      'damagedSound',
      `Sound ${formatSoundLabel(slot, listed?.name)} is ${state} this backup.`,
    );
  }
  return parts;
}

export function holdsNoBackup(): AppError {
  return unrecognised('This file holds no projects or sounds from a sampler.');
}

export async function outlineFolder(
  source: Source,
  folder: BackupFolder,
  name: string,
): Promise<BackupOutline> {
  // It lies beside the directory, which has just been read.
  const meta =
    folder.meta &&
    (await readEntry(source, folder.meta, LARGEST_META, bytes => bytes));
  const stated = meta && readMeta(meta);
  const projects: Record<ProjectNumber, ProjectFile> = {};
  const damagedProjects: ProjectNumber[] = [];
  for (const [number, entry] of folder.projects) {
    const file = await readEntry(source, entry, MAX_ARCHIVE_SIZE, openProject);
    if (file) {
      projects[number] = file;
    } else {
      damagedProjects.push(number);
    }
  }

  const files = Object.values(projects);
  // A folder of numbered WAVs with no other sign of a sampler could be anyone's.
  const isSamplers = folder.meta !== null || damagedProjects.length > 0;
  if (files.length === 0 && !(isSamplers && folder.sounds.size > 0)) {
    throw damagedProjects.length > 0 ? refusalFor('damaged') : holdsNoBackup();
  }
  const kind = folder.projects.size === 1 ? 'project' : 'system';
  return {
    name,
    origin: stated ?? originToldFrom(files, kind),
    meta: stated && meta,
    projects,
    damagedProjects: damagedProjects.sort(),
    sounds: [...folder.sounds].map(([slot, sound]) => ({
      slot,
      name: sound.name,
      size: sound.entry.size,
    })),
    readSound: slot => readSound(source, folder, slot),
  };
}
