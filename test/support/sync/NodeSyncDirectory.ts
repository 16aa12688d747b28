import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DirectorySyncStore } from '../../../drivers/sync/DirectorySyncStore';
import type { SyncDirectory } from '../../../src/services/SyncDirectory';
import { MemoryStorage } from '../storage/MemoryStorage';
import { VirtualClock } from '../VirtualClock';

/** A real temporary directory. Its calls are synchronous, so a virtual clock cannot time them out. */
export class NodeSyncDirectory implements SyncDirectory {
  constructor(
    private readonly root = fs.mkdtempSync(
      path.join(os.tmpdir(), 'padloft-sync-'),
    ),
  ) {}

  openSubdirectory(name: string) {
    return new NodeSyncDirectory(path.join(this.root, name));
  }

  async listEntries(relativePath: string) {
    const absolutePath = path.join(this.root, relativePath);
    return fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath) : [];
  }

  async readFile(relativePath: string) {
    const absolutePath = path.join(this.root, relativePath);
    return new Uint8Array(
      fs.existsSync(absolutePath) ? fs.readFileSync(absolutePath) : [],
    );
  }

  async writeFile(relativePath: string, bytes: Uint8Array) {
    const absolutePath = path.join(this.root, relativePath);
    fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
    fs.writeFileSync(absolutePath, bytes);
  }

  listFilePaths() {
    return fs
      .readdirSync(this.root, { recursive: true, encoding: 'utf8' })
      .filter(name => fs.statSync(path.join(this.root, name)).isFile());
  }

  replaceFiles(source: NodeSyncDirectory) {
    this.removeAll();
    fs.cpSync(source.root, this.root, { recursive: true });
  }

  removeAll() {
    fs.rmSync(this.root, { recursive: true, force: true });
  }
}

/** The shipped store, with an install id of its own. */
export function createDirectoryStore(
  directory: SyncDirectory,
  clock = new VirtualClock(),
) {
  const { files, keyValues } = new MemoryStorage();
  return new DirectorySyncStore({ directory, clock, files, keyValues });
}
