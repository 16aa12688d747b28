import { toByteArray } from 'base64-js';
import {
  createSoundEntry,
  type BackupEntry,
} from '../../formats/backup/backupEntries';
import { joinBytes } from '../../formats/bytes';
import type { DeflatedEntry } from '../../formats/zip/deflateEntry';
import { ZipWriter } from '../../formats/zip/ZipWriter';
import type { FileWriter } from '../../services/FileStore';
import type { BackupSound } from '../../storage/BackupStore';
import { mapConcurrently } from '../../types/mapConcurrently';
import { sumSizes } from '../../types/numbers';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { writeAndClose } from '../files/writeAndClose';
import { CONCURRENT_BATCH_COUNT, splitIntoBatches } from './splitIntoBatches';

interface NamedDeflatedEntry extends DeflatedEntry {
  name: string;
}

export interface ArchiveContents {
  projectEntries: readonly BackupEntry[];
  sounds: readonly BackupSound[];
  metaEntry: BackupEntry;
}

async function readSoundEntry(
  { sounds }: Context,
  stored: BackupSound,
): Promise<BackupEntry> {
  const originalWav = stored.wav && {
    before: toByteArray(stored.wav.before),
    after: toByteArray(stored.wav.after),
  };
  return createSoundEntry(stored.slot, await sounds.get(stored), originalWav);
}

async function deflateEntries(
  { services }: Context,
  entries: readonly BackupEntry[],
  signal: AbortSignal | undefined,
): Promise<NamedDeflatedEntry[]> {
  const results: NamedDeflatedEntry[] = [];
  for (const { name, content } of entries) {
    const deflated = await services.backupCodec.deflateEntry(content, {
      signal,
    });
    results.push({ ...deflated, name });
  }
  return results;
}

async function deflateSounds(
  context: Context,
  sounds: readonly BackupSound[],
  signal: AbortSignal | undefined,
): Promise<NamedDeflatedEntry[]> {
  const entries = await mapConcurrently(sounds, sounds.length, sound =>
    readSoundEntry(context, sound),
  );
  return deflateEntries(context, entries, signal);
}

async function writeEntries(
  context: Context,
  contents: ArchiveContents,
  writer: FileWriter,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  const { projectEntries, metaEntry } = contents;
  const zip = new ZipWriter(new Date());
  const appendEntries = async (
    entries: NamedDeflatedEntry[],
  ): Promise<void> => {
    throwIfCancelled(signal);
    const chunks = entries.map(entry => zip.addEntry(entry.name, entry));
    await writer.append(joinBytes(chunks));
  };

  await appendEntries(await deflateEntries(context, projectEntries, signal));

  const sounds = contents.sounds.map(sound => ({
    ...sound,
    size: sound.info.size,
  }));
  const totalBytes = sumSizes(sounds);
  let writtenBytes = 0;
  let lastAppend = Promise.resolve();
  const writeBatch = async (batch: typeof sounds): Promise<void> => {
    // Each append waits for the previous one, and is skipped if that failed.
    lastAppend = Promise.all([
      deflateSounds(context, batch, signal),
      lastAppend,
    ]).then(([entries]) => appendEntries(entries));
    await lastAppend;
    writtenBytes += sumSizes(batch);
    onProgress?.(writtenBytes / Math.max(1, totalBytes));
  };
  await mapConcurrently(
    splitIntoBatches(sounds),
    CONCURRENT_BATCH_COUNT,
    writeBatch,
  );

  await appendEntries(await deflateEntries(context, [metaEntry], signal));
  await writer.append(zip.finish());
}

/** Writes `contents` in the official tool's layout. `writer` is closed, or aborted on any failure. */
export async function writeArchive(
  context: Context,
  contents: ArchiveContents,
  writer: FileWriter,
  options: WorkOptions,
): Promise<void> {
  await writeAndClose(writer, () =>
    writeEntries(context, contents, writer, options),
  );
}
