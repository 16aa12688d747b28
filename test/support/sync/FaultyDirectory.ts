import type { SyncDirectory } from '../../../src/services/SyncDirectory';

export const FAULTS = [
  'late',
  'empty',
  'torn',
  'duplicated',
  'unacknowledged',
] as const;
export type Fault = (typeof FAULTS)[number] | null;

function truncateBytes(bytes: Uint8Array, fault: Fault) {
  return bytes.subarray(0, fault === 'torn' ? Math.floor(bytes.length / 2) : 0);
}

/** One install's view of a cloud directory. Each operation takes the next element of `faults`. */
export class FaultyDirectory implements SyncDirectory {
  faults: Fault[] = [];

  constructor(public directory: SyncDirectory) {}

  async listEntries(path: string) {
    const names = await this.directory.listEntries(path);
    return this.faults.shift() === 'late'
      ? names.filter((_, index) => index % 2 === 1)
      : names;
  }

  async readFile(path: string) {
    const fault = this.faults.shift();
    const bytes = await this.directory.readFile(path);
    return fault === 'late' || fault === 'empty' || fault === 'torn'
      ? truncateBytes(bytes, fault)
      : bytes;
  }

  async writeFile(path: string, bytes: Uint8Array) {
    const fault = this.faults.shift();
    const isInterrupted = fault === 'empty' || fault === 'torn';
    await this.directory.writeFile(
      path,
      isInterrupted ? truncateBytes(bytes, fault) : bytes,
    );
    if (fault === 'duplicated') {
      await this.directory.writeFile(
        path.replace(/(\.json)?$/, ' (1)$1'),
        bytes,
      );
    }
    if (isInterrupted || fault === 'unacknowledged') {
      throw new Error(`Injected fault: ${fault}`);
    }
  }
}
