import type { SharedFile } from '../../services/Documents';
import type { Services } from '../../services/Services';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import { SCRATCH_FOLDER } from '../../storage/ContentStore';
import type { ByteCount, Frames } from '../../types/units';
import type { Job } from '../jobs/Job';
import { newId } from '../stamps';
import { requireFreeSpace } from './requireFreeSpace';
import { getStemFileName } from './stemNames';
import { WavFileWriter } from './WavFileWriter';
import { writeArchive } from './writeArchive';

export type ShareFormat = 'wav' | 'm4a';

export interface ShareRequest {
  record: BounceRecord;
  stems: readonly Stem[];
  format: ShareFormat;
}

const MIME_TYPES: Record<ShareFormat, string> = {
  wav: 'audio/wav',
  m4a: 'audio/mp4',
};
/** One AAC frame: the shortest silence that both formats can hold. */
const SILENT_FRAME_COUNT: Frames = 1024;

export function createScratchPath(extension: string): string {
  return `${SCRATCH_FOLDER}/${newId()}.${extension}`;
}

export function getTotalStemSize(stems: readonly Stem[]): ByteCount {
  return stems.reduce((sum, stem) => sum + (stem.file?.size ?? 0), 0);
}

async function convertWav(
  { mediaConverter }: Services,
  wavPath: string,
  format: ShareFormat,
): Promise<string> {
  if (format === 'wav') {
    return wavPath;
  }
  const outputPath = createScratchPath('m4a');
  await mediaConverter.encodeM4a(wavPath, outputPath);
  return outputPath;
}

async function writeSilentFile(
  services: Services,
  { record, format }: ShareRequest,
): Promise<string> {
  const settings = {
    path: createScratchPath('wav'),
    bitDepth: record.bitDepth,
    gain: 1,
  };
  await WavFileWriter.writeFile(services.files, settings, writer =>
    writer.padToLength(SILENT_FRAME_COUNT),
  );
  return convertWav(services, settings.path, format);
}

async function prepareFiles(
  services: Services,
  request: ShareRequest,
  job: Job,
): Promise<SharedFile[]> {
  const { record, stems, format } = request;
  const sharedFiles: SharedFile[] = [];
  let silentPath: string | null = null;
  for (const stem of stems) {
    await job.checkpoint();
    const name = getStemFileName(record, stem, format);
    if (stem.file) {
      sharedFiles.push({
        name,
        path: await convertWav(services, stem.file.path, format),
      });
    } else {
      silentPath ??= await writeSilentFile(services, request);
      sharedFiles.push({ name, path: silentPath });
    }
    job.onProgress(sharedFiles.length / stems.length);
  }
  await job.checkpoint();
  return sharedFiles;
}

export async function shareAsArchive(
  { documents, files }: Services,
  name: string,
  sharedFiles: readonly SharedFile[],
  job: Job,
): Promise<void> {
  const entries = await Promise.all(
    sharedFiles.map(async file => ({
      ...(await files.open(file.path)),
      name: file.name,
    })),
  );
  const path = createScratchPath('zip');
  await writeArchive(files, path, entries, job);
  await documents.share(path, `${name}.zip`, 'application/zip');
}

/** Shares one file as it is, and several in one share sheet or else as one ZIP download. */
export async function shareStems(
  services: Services,
  request: ShareRequest,
  job: Job,
): Promise<void> {
  const { record, stems, format } = request;
  const { documents, files } = services;
  const encodeShare = format === 'm4a' ? 0.9 : 0;
  const sharedFiles = await prepareFiles(
    services,
    request,
    job.part(0, encodeShare, 'Preparing files'),
  );
  if (sharedFiles.length === 1) {
    await documents.share(
      sharedFiles[0].path,
      sharedFiles[0].name,
      MIME_TYPES[format],
    );
  } else if (documents.shareAll) {
    // The share sheet is given a copy of each file.
    await requireFreeSpace(
      files,
      format === 'wav' ? getTotalStemSize(stems) : 0,
    );
    await documents.shareAll(sharedFiles, MIME_TYPES[format]);
  } else {
    await shareAsArchive(
      services,
      record.name,
      sharedFiles,
      job.part(encodeShare, 1, 'Packing a ZIP'),
    );
  }
}
