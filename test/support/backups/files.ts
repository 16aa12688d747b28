import {
  type BackupEntry,
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
} from '../../../src/formats/backup/backupEntries';
import { decodeSound } from '../../../src/formats/backup/decodeSound';
import {
  type ArchiveCodec,
  openBackupFile,
} from '../../../src/formats/backup/openBackupFile';
import type {
  BackupOrigin,
  BackupOutline,
  OutlinedSound,
} from '../../../src/formats/backup/outline';
import { joinBytes } from '../../../src/formats/bytes';
import { deflateEntry } from '../../../src/formats/zip/deflateEntry';
import { inflateEntry } from '../../../src/formats/zip/inflateEntry';
import { ZipWriter } from '../../../src/formats/zip/ZipWriter';
import { getNumberedEntries } from '../../../src/music/backup';
import type { Sound } from '../../../src/music/sound';
import { finishSteps, type RunSteps } from '../../../src/types/steps';
import { checkedArchiveOf } from '../projects/builders';

export const runSynchronously: RunSteps = async steps => finishSteps(steps);

export const SYNCHRONOUS_CODEC: ArchiveCodec = {
  inflateEntry: ({ entry, data }) =>
    runSynchronously(inflateEntry(data, entry)),
  runSteps: runSynchronously,
};

export const ORIGIN: BackupOrigin = {
  kind: 'system',
  model: 'ep133',
  sku: 'TE032AS001',
  baseSku: 'TE032AS001',
  firmware: '2.5.1',
  madeAt: '2026-03-01T10:00:00.000Z',
};

/** Counts the bytes read, and rejects an out-of-bounds read. */
export function createReadableFile(bytes: Uint8Array, name = 'backup.pak') {
  const file = {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read(offset: number, length: number) {
      if (offset < 0 || length < 0 || offset + length > bytes.length) {
        throw new RangeError(`Read ${length} at ${offset} of ${bytes.length}`);
      }
      file.bytesRead += length;
      return bytes.subarray(offset, offset + length);
    },
  };
  return file;
}

export function openBytes(bytes: Uint8Array, name?: string) {
  return openBackupFile(createReadableFile(bytes, name), SYNCHRONOUS_CODEC);
}

export function writeZip(entries: BackupEntry[], time: Date) {
  const writer = new ZipWriter(time);
  const chunks = entries.map(({ name, content }) =>
    writer.addEntry(name, finishSteps(deflateEntry(content))),
  );
  return joinBytes([...chunks, writer.finish()]);
}

/** A backup file of project archives by number, and sounds by slot. */
export function buildPak(
  projects: Record<number, Uint8Array>,
  sounds: Record<number, Sound> = {},
  origin = ORIGIN,
) {
  const time = new Date(ORIGIN.madeAt!);
  const entries = [
    ...getNumberedEntries(projects).map(([number, bytes]) =>
      createProjectEntry(number, checkedArchiveOf(bytes, origin.model)),
    ),
    ...getNumberedEntries(sounds).map(([slot, sound]) =>
      createSoundEntry(slot, sound),
    ),
  ];
  return writeZip([...entries, createMetaEntry(origin, time)], time);
}

/** Resolves with null if the sound is damaged. */
export async function readSound({ readCompressed }: OutlinedSound) {
  const compressed = await readCompressed();
  return compressed && finishSteps(decodeSound(compressed));
}

export async function readAllSounds(outline: BackupOutline) {
  const sounds: Record<number, Sound> = {};
  const damagedSounds: number[] = [];
  for (const outlined of outline.sounds) {
    const parts = await readSound(outlined);
    if (parts) {
      sounds[outlined.slot] = parts.sound;
    } else {
      damagedSounds.push(outlined.slot);
    }
  }
  return { sounds, damagedSounds };
}
