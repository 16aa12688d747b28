import type { SharedFile } from '../../services/Documents';
import type { Services } from '../../services/Services';
import type { ByteCount } from '../../types/units';
import type { Job } from '../jobs/Job';
import { createScratchPath } from './createScratchPath';
import { requireFreeSpace } from './requireFreeSpace';
import { writeZipFile } from './writeZipFile';

interface FileShare {
  sharedFiles: readonly SharedFile[];
  mimeType: string;
  /** Without the extension. */
  archiveName: string;
  /** The free space to require for the copies that a share sheet is given. */
  copySize?: ByteCount;
}

async function shareAsArchive(
  { documents, files }: Services,
  { sharedFiles, archiveName }: FileShare,
  job: Job,
): Promise<void> {
  const entries = await Promise.all(
    sharedFiles.map(async file => ({
      ...(await files.open(file.path)),
      name: file.name,
    })),
  );
  const path = createScratchPath('zip');
  await writeZipFile(files, path, entries, job);
  await documents.share(path, `${archiveName}.zip`, 'application/zip');
}

/** Shares one file as it is, and several in one share sheet or else as one ZIP download. */
export async function shareFiles(
  services: Services,
  share: FileShare,
  job: Job,
): Promise<void> {
  const { documents, files } = services;
  const { sharedFiles, mimeType, copySize } = share;
  if (sharedFiles.length === 1) {
    const [{ path, name }] = sharedFiles;
    await documents.share(path, name, mimeType);
  } else if (documents.shareAll) {
    if (copySize !== undefined) {
      await requireFreeSpace(files, copySize);
    }
    await documents.shareAll(sharedFiles, mimeType);
  } else {
    await shareAsArchive(services, share, job.part(0, 1, 'Packing a ZIP'));
  }
}
