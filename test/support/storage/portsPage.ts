import { decompressEntry } from '../../../drivers/web/compressionStreams';
import { createWebDatabase } from '../../../drivers/web/database';
import { createWebDocuments } from '../../../drivers/web/documents';
import { createWebFiles } from '../../../drivers/web/files';
import { createWindowLock } from '../../../drivers/web/windowLock';
import type { ReadableFile } from '../../../src/services/FileStore';
import { openRecords } from '../../../src/storage/Records';
import type { Records } from '../../../src/storage/Records';
import { openDB } from 'idb';
import { saveTakes, takesIn } from './takes';
import type { Take } from './takes';

const files = createWebFiles();
const lock = createWindowLock();
const state = { isBusy: false, timesLost: 0 };
let records: Records;

const holder = {
  isBusy: () => state.isBusy,
  onLost() {
    state.timesLost++;
    return records.close();
  },
};

async function open() {
  records = await openRecords({ database: createWebDatabase(), files });
}

/** The browser's storage ports with no app around them, for tests to drive. */
const pagePorts = {
  files,
  documents: createWebDocuments(),
  decompressEntry,
  state,
  open,
  async start(how: 'acquire' | 'takeOver') {
    const isHeld = await lock[how](holder);
    if (isHeld) {
      await open();
    }
    return isHeld;
  },
  save: (...takes: Take[]) => saveTakes(records, ...takes),
  remove: (id: string) => records.write([takesIn(records).remove(id)]),
  ids: async () => (await takesIn(records).all()).map(take => take.id),
  indexedDb: (version?: number) => openDB('padloft', version),
  bytes: (text: string) => new TextEncoder().encode(text),
  text: (bytes: Uint8Array) => new TextDecoder().decode(bytes),
  describe: (chosen: ReadableFile[]): Promise<string[]> =>
    Promise.all(
      chosen.map(async file => {
        const bytes = await file.read(0, file.size);
        return `${file.name}: ${pagePorts.text(bytes)}`;
      }),
    ),
};

declare global {
  const ports: typeof pagePorts;
}

Object.assign(globalThis, { ports: pagePorts });
