import type { Documents } from '../../../src/services/Documents';
import type { FileStore, ReadableFile } from '../../../src/services/FileStore';
import { Listeners } from '../../../src/types/Listeners';

export class TestDocuments implements Documents {
  /** What the next `pick` gives. */
  toPick: ReadableFile[] = [];
  readonly shared: { name: string; mimeType: string; bytes: Uint8Array }[] = [];
  readonly openedFiles = new Listeners<[ReadableFile[]]>();
  readonly onOpened = this.openedFiles.add;
  drops: Documents['drops'] = null;
  shareAll: Documents['shareAll'] = null;
  keepFolder: Documents['keepFolder'] = null;

  constructor(private readonly files: FileStore) {}

  async pick() {
    return this.toPick.splice(0);
  }

  async share(path: string, name: string, mimeType: string) {
    this.shared.push({ name, mimeType, bytes: await this.files.read(path) });
  }
}
