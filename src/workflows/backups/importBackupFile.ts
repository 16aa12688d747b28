import { fromByteArray } from 'base64-js';
import type { CompressedSound } from '../../formats/backup/decodeSound';
import { openBackupFile } from '../../formats/backup/openBackupFile';
import type {
  BackupOutline,
  OutlinedSound,
  SkippedFile,
} from '../../formats/backup/outline';
import type { WavParts } from '../../formats/wav/splitWav';
import { getNumberedEntries } from '../../music/backup';
import type { ReadableFile } from '../../services/FileStore';
import type { BackupRecord, BackupSound } from '../../storage/BackupStore';
import type { ContentId, Slot } from '../../types/ids';
import { mapConcurrently } from '../../types/mapConcurrently';
import { sumSizes } from '../../types/numbers';
import { SerialQueue } from '../../types/SerialQueue';
import type { ByteCount } from '../../types/units';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { newId, timeNow } from '../stamps';
import { CONCURRENT_BATCH_COUNT, splitIntoBatches } from './splitIntoBatches';

/** An official WAV has under 2 kB around its PCM. Larger chunks, such as cover art, are dropped. */
const MAX_WAV_METADATA_SIZE: ByteCount = 8192;

interface ImportedBackups {
  records: BackupRecord[];
  skippedFiles: SkippedFile[];
}

function encodeWavMetadata({ before, after }: WavParts): BackupSound['wav'] {
  return before.length + after.length > MAX_WAV_METADATA_SIZE
    ? undefined
    : { before: fromByteArray(before), after: fromByteArray(after) };
}

/** The import of one file's backups. It either stores all of them or is rolled back. */
class BackupImport {
  private readonly listedRecords: BackupRecord[] = [];
  private readonly storedIds: ContentId[] = [];
  /** A nested archive is a forward-only stream, so reads must stay in file order. */
  private readonly readQueue = new SerialQueue();
  private readonly totalBytes: ByteCount;
  private processedBytes: ByteCount = 0;

  constructor(
    private readonly context: Context,
    private readonly outlines: BackupOutline[],
    private readonly job: Job,
  ) {
    this.totalBytes = sumSizes(outlines.flatMap(outline => outline.sounds));
  }

  async storeBackups(): Promise<BackupRecord[]> {
    const { backups, sounds } = this.context;
    for (const outline of this.outlines) {
      const record = await this.createPendingRecord(outline);
      this.listedRecords.push(record);
      backups.addUnsavedRecord(record, outline.projects);
    }
    const records: BackupRecord[] = [];
    for (const [index, outline] of this.outlines.entries()) {
      const projects = getNumberedEntries(outline.projects);
      await mapConcurrently(projects, projects.length, ([, { bytes }]) =>
        this.storeContent(bytes),
      );
      records.push(await this.storeSounds(this.listedRecords[index], outline));
    }
    for (const record of records) {
      const indexUpdates = record.sounds.map(sound =>
        sounds.createIndexUpdate(sound),
      );
      await backups.saveRecord(record, indexUpdates);
    }
    return records;
  }

  async rollBack(): Promise<void> {
    const { backups, fileReclaimer } = this.context;
    fileReclaimer.releaseFiles(this.storedIds);
    await Promise.all(
      this.listedRecords.map(record => backups.removeRecord(record.id)),
    );
  }

  /** Returns a record in which every sound is pending. */
  private async createPendingRecord(
    outline: BackupOutline,
  ): Promise<BackupRecord> {
    await this.job.checkpoint();
    const files = getNumberedEntries(outline.projects);
    const projects = await mapConcurrently(
      files,
      files.length,
      async ([number, { bytes }]) => ({
        number,
        content: await this.context.services.files.digest(bytes),
        size: bytes.length,
      }),
    );
    const now = timeNow();
    return {
      ...outline.origin,
      id: newId(),
      source: 'import',
      name: outline.name,
      notes: '',
      serial: null,
      createdAt: now,
      updatedAt: now,
      projects,
      sounds: [],
      absentProjects: outline.damagedProjects.map(number => ({
        number,
        reason: 'damaged',
      })),
      absentSounds: outline.sounds.map(({ slot, name }) => ({
        slot,
        name,
        reason: 'pending',
      })),
      meta: outline.meta ? fromByteArray(outline.meta) : undefined,
    };
  }

  /** Returns `record` with every sound either stored or damaged. */
  private async storeSounds(
    record: BackupRecord,
    outline: BackupOutline,
  ): Promise<BackupRecord> {
    const batches = await mapConcurrently(
      splitIntoBatches(outline.sounds),
      CONCURRENT_BATCH_COUNT,
      batch => this.storeBatch(batch),
    );
    const sounds = batches.flat();
    const storedSlots = new Set(sounds.map(sound => sound.slot));
    return {
      ...record,
      sounds,
      absentSounds: record.absentSounds
        .filter(sound => !storedSlots.has(sound.slot))
        .map(sound => ({ ...sound, reason: 'damaged' })),
    };
  }

  /** Omits damaged sounds. The others are stored at once, so that they can share a disk flush. */
  private async storeBatch(batch: OutlinedSound[]): Promise<BackupSound[]> {
    const compressed = await this.readQueue.enqueue(() =>
      this.readBatch(batch),
    );
    const results = await this.context.services.backupCodec.decodeSounds(
      [...compressed.values()],
      { signal: this.job.signal },
    );
    const decoded = [...compressed.keys()].flatMap((slot, index) => {
      const parts = results[index];
      return parts ? [{ slot, parts }] : [];
    });
    const sounds = await mapConcurrently(
      decoded,
      decoded.length,
      ({ slot, parts }) => this.storeSound(slot, parts),
    );
    this.processedBytes += sumSizes(batch);
    this.job.onProgress(this.processedBytes / Math.max(1, this.totalBytes));
    return sounds;
  }

  /** Omits the sounds whose ZIP headers are damaged. */
  private async readBatch(
    batch: OutlinedSound[],
  ): Promise<Map<Slot, CompressedSound>> {
    const sounds = new Map<Slot, CompressedSound>();
    for (const { slot, readCompressed } of batch) {
      await this.job.checkpoint();
      const sound = await readCompressed();
      if (sound) {
        sounds.set(slot, sound);
      }
    }
    return sounds;
  }

  private async storeSound(slot: Slot, parts: WavParts): Promise<BackupSound> {
    const { pcm, ...info } = parts.sound;
    const content = await this.storeContent(pcm);
    const wav = encodeWavMetadata(parts);
    this.context.services.backupCodec.releaseArrays([pcm]);
    return { slot, info, content, wav };
  }

  private async storeContent(bytes: Uint8Array): Promise<ContentId> {
    const id = await this.context.content.put(bytes);
    this.storedIds.push(id);
    return id;
  }
}

/**
 * Lists the backups in `file` as soon as their projects are read, and saves them once every sound
 * is verified. Nothing remains after a failure, a cancellation or a restart.
 */
export async function importBackupFile(
  context: Context,
  file: ReadableFile,
  job: Job,
): Promise<ImportedBackups> {
  const { backupCodec } = context.services;
  const { signal } = job;
  const { backups, skippedFiles } = await openBackupFile(file, {
    inflateEntry: entry => backupCodec.inflateEntry(entry, { signal }),
    runSteps: steps => backupCodec.runSteps(steps, { signal }),
  });
  const backupImport = new BackupImport(context, backups, job);
  try {
    return { records: await backupImport.storeBackups(), skippedFiles };
  } catch (error) {
    await backupImport.rollBack();
    throw error;
  }
}
