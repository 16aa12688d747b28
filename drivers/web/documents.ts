import type { Documents } from '../../src/services/Documents';
import type { ReadableFile } from '../../src/services/FileStore';
import { safeFileName } from '../../src/text/fileNames';
import { watchDrops } from './documentsDropped';
import { toReadableFile } from './documentsReadable';
import { storedFile } from './files';
import { createKeepFolder } from './keepFolder';
import { watchOpenedFiles } from './openedFiles';

/** A browser does not say when a download has begun, so its address is kept this long. */
const DOWNLOAD_ADDRESS_MS = 60_000;

export function createWebDocuments(): Documents {
  return {
    pick,
    drops: watchDrops(),
    onOpened: watchOpenedFiles(),
    share,
    shareAll: null,
    keepFolder: createKeepFolder(),
  };
}

function pick(): Promise<ReadableFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? [], toReadableFile));
    };
    input.type = 'file';
    input.multiple = true;
    input.hidden = true;
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

async function share(
  path: string,
  name: string,
  mimeType: string,
): Promise<void> {
  const blob = new Blob([await storedFile(path)], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_ADDRESS_MS);
}
