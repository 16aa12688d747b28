import uuid from 'react-native-uuid';
import {
  encodeChangeFile,
  parseChangeFile,
} from '../../src/formats/sync/changeFile';
import {
  resolveVersions,
  type SyncRecord,
} from '../../src/formats/sync/SyncRecord';
import type { Clock } from '../../src/services/Clock';
import type { FileStore } from '../../src/services/FileStore';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { SyncDirectory } from '../../src/services/SyncDirectory';
import type {
  PullResult,
  SyncCursor,
  SyncStore,
} from '../../src/services/SyncStore';
import { AppError } from '../../src/types/errors';
import type { ContentId } from '../../src/types/ids';
import type { Milliseconds } from '../../src/types/units';
import {
  findOpenPagePath,
  getChangeFilePath,
  getContentPath,
  getPageInstallId,
  listChangeFiles,
  listInstallIds,
  listPagePaths,
  PAGE_SIZE,
} from './directoryLayout';
import { guardDirectory } from './guardDirectory';
import { resolveRootParent } from './resolveRootParent';

const INSTALL_ID_KEY = 'padloft.syncInstallId';
const MAX_RECORDS_PER_FILE = 500;
/** A stale listing can make a writer overfill a page, so full pages are listed again at this interval. */
const FULL_SCAN_INTERVAL_MS: Milliseconds = 15 * 60_000;

interface Dependencies {
  directory: SyncDirectory;
  clock: Clock;
  files: Pick<FileStore, 'digest'>;
  keyValues: KeyValueStore;
}

/** Each install writes only below its own subdirectory, and names each file after its SHA-256. */
export class DirectorySyncStore implements SyncStore {
  private readonly pickedDirectory: SyncDirectory;
  /** Resolved by `pull` and `hasHistory`, one of which is the first call after a pick. */
  private directory: SyncDirectory;
  private nextFullScanAt: Milliseconds = -Infinity;

  readonly resolve = resolveVersions;

  constructor(private readonly dependencies: Dependencies) {
    this.pickedDirectory = guardDirectory(
      dependencies.directory,
      dependencies.clock,
    );
    this.directory = this.pickedDirectory;
  }

  async push(
    records: readonly SyncRecord[],
    since: SyncCursor = {},
  ): Promise<SyncCursor> {
    const cursor = { ...since };
    const installId = await this.loadInstallId();
    for (let start = 0; start < records.length; start += MAX_RECORDS_PER_FILE) {
      const bytes = encodeChangeFile(
        records.slice(start, start + MAX_RECORDS_PER_FILE),
      );
      const checksum = await this.dependencies.files.digest(bytes);
      const pagePath = await findOpenPagePath(this.directory, installId);
      await this.directory.writeFile(
        getChangeFilePath(pagePath, checksum),
        bytes,
      );
      // A repeated push can write a file that has already been pulled.
      cursor[pagePath] = [...new Set(cursor[pagePath]).add(checksum)];
    }
    return cursor;
  }

  async pull(since: SyncCursor): Promise<PullResult> {
    this.directory = await resolveRootParent(this.pickedDirectory);
    const now = this.dependencies.clock.now();
    const pagePaths = await listPagePaths(this.directory);
    const isFullScan = now >= this.nextFullScanAt || pagePaths.length === 0;
    if (isFullScan) {
      this.nextFullScanAt = now;
      await this.assertNotEmptied(since);
    }

    const cursor = { ...since };
    const batches: SyncRecord[][] = [];
    let unsupportedFileCount = 0;
    for (const pagePath of pagePaths) {
      const pulledChecksums = since[pagePath] ?? [];
      if (!isFullScan && pulledChecksums.length >= PAGE_SIZE) {
        continue;
      }
      const newFiles = await this.readNewFiles(pagePath, pulledChecksums);
      for (const [checksum, bytes] of newFiles) {
        const records = parseChangeFile(bytes);
        if (records) {
          batches.push(records);
          cursor[pagePath] = [...(cursor[pagePath] ?? []), checksum];
        } else {
          unsupportedFileCount += 1;
        }
      }
    }

    if (isFullScan) {
      this.nextFullScanAt = now + FULL_SCAN_INTERVAL_MS;
    }
    return { records: batches.flat(), cursor, unsupportedFileCount };
  }

  async pushContent(id: ContentId, bytes: Uint8Array): Promise<void> {
    if (!(await this.pullContent(id))) {
      const path = getContentPath(await this.loadInstallId(), id);
      await this.directory.writeFile(path, bytes);
    }
  }

  async pullContent(id: ContentId): Promise<Uint8Array | null> {
    for (const installId of await listInstallIds(this.directory)) {
      const bytes = await this.readIntactFile(
        getContentPath(installId, id),
        id,
      );
      if (bytes) {
        return bytes;
      }
    }
    return null;
  }

  async hasHistory(cursor: SyncCursor): Promise<boolean> {
    this.directory = await resolveRootParent(this.pickedDirectory);
    return Object.values(cursor).flat().length > 0 && this.hasAllFiles(cursor);
  }

  /**
   * An emptied directory lacks an install's versions and content files, even if another install has
   * refilled it. One known file of each install is enough, since a stale listing can lack any other.
   */
  private async assertNotEmptied(cursor: SyncCursor): Promise<void> {
    const pages = Object.entries(cursor);
    const installIds = new Set(pages.map(([path]) => getPageInstallId(path)));
    for (const installId of installIds) {
      const installPages = pages.filter(
        ([path]) => getPageInstallId(path) === installId,
      );
      if (!(await this.hasAnyFile(Object.fromEntries(installPages)))) {
        throw new AppError(
          'sync',
          'Some of Padloft’s files are no longer in the sync folder. Choose the folder again to refill it.',
        );
      }
    }
  }

  private async hasAnyFile(cursor: SyncCursor): Promise<boolean> {
    for (const [pagePath, checksums] of Object.entries(cursor)) {
      const files = await listChangeFiles(this.directory, pagePath);
      if (files.some(file => checksums.includes(file.checksum))) {
        return true;
      }
      // A drive can serve a new file before it lists it.
      const [checksum] = checksums;
      const path = getChangeFilePath(pagePath, checksum);
      if (await this.readIntactFile(path, checksum)) {
        return true;
      }
    }
    return false;
  }

  private async hasAllFiles(cursor: SyncCursor): Promise<boolean> {
    for (const [pagePath, checksums] of Object.entries(cursor)) {
      const files = await listChangeFiles(this.directory, pagePath);
      const listedChecksums = new Set(files.map(file => file.checksum));
      if (!checksums.every(checksum => listedChecksums.has(checksum))) {
        return false;
      }
    }
    return true;
  }

  /** The intact files of a page that are not in `pulledChecksums`, by checksum. */
  private async readNewFiles(
    pagePath: string,
    pulledChecksums: readonly ContentId[],
  ): Promise<Map<ContentId, Uint8Array>> {
    const files = await listChangeFiles(this.directory, pagePath);
    const newFiles = new Map<ContentId, Uint8Array>();
    for (const { path, checksum } of files) {
      if (pulledChecksums.includes(checksum)) {
        continue;
      }
      const bytes = await this.readIntactFile(path, checksum);
      if (bytes) {
        newFiles.set(checksum, bytes);
      }
    }
    return newFiles;
  }

  private async readIntactFile(
    path: string,
    checksum: ContentId,
  ): Promise<Uint8Array | null> {
    const bytes = await this.directory.readFile(path);
    const actualChecksum = await this.dependencies.files.digest(bytes);
    return actualChecksum === checksum ? bytes : null;
  }

  private async loadInstallId(): Promise<string> {
    const { keyValues } = this.dependencies;
    const storedId = await keyValues.getItem(INSTALL_ID_KEY);
    if (storedId !== null) {
      return storedId;
    }
    const installId = uuid.v4();
    await keyValues.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }
}
