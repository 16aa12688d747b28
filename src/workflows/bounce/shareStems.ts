import type { SharedFile } from '../../services/Documents';
import type { Services } from '../../services/Services';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import type { ByteCount, Frames } from '../../types/units';
import { createScratchPath } from '../files/createScratchPath';
import { shareFiles } from '../files/shareFiles';
import type { Job } from '../jobs/Job';
import { getStemFileName } from './stemNames';
import { WavFileWriter } from './WavFileWriter';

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

export async function shareStems(
  services: Services,
  request: ShareRequest,
  job: Job,
): Promise<void> {
  const { record, stems, format } = request;
  const encodeShare = format === 'm4a' ? 0.9 : 0;
  const sharedFiles = await prepareFiles(
    services,
    request,
    job.part(0, encodeShare, 'Preparing files'),
  );
  const share = {
    sharedFiles,
    mimeType: MIME_TYPES[format],
    archiveName: record.name,
    copySize: format === 'wav' ? getTotalStemSize(stems) : 0,
  };
  await shareFiles(services, share, job.part(encodeShare, 1));
}
