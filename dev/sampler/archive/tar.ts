import { join, NO_BYTES, textAt } from '../bytes';

export interface Archive {
  files: Map<string, Uint8Array>;
  folders: Set<string>;
  /** Old firmware leaves the mode of each member empty. */
  hasModes: boolean;
}

interface ReadArchive extends Archive {
  /** Why reading stopped early. The members before the damage are kept. */
  damage: string | null;
}

const BLOCK = 512;
const MODE = 100;
const SIZE = 124;
const CHECKSUM = 148;
const TYPE = 156;

function inBlocks(size: number): number {
  return Math.ceil(size / BLOCK) * BLOCK;
}

function checksumOf(header: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < header.length; index++) {
    const isChecksumField = index >= CHECKSUM && index < TYPE;
    sum += isChecksumField ? 0x20 : header[index];
  }
  return sum;
}

function octalAt(header: Uint8Array, start: number, width: number): number {
  return parseInt(textAt(header.subarray(0, start + width), start) || '0', 8);
}

export function readTar(bytes: Uint8Array): ReadArchive {
  const archive: Archive = {
    files: new Map(),
    folders: new Set(),
    hasModes: bytes[MODE] !== 0,
  };
  let offset = 0;
  while (offset + BLOCK <= bytes.length) {
    const header = bytes.subarray(offset, offset + BLOCK);
    const start = offset + BLOCK;
    if (header.every(byte => byte === 0)) {
      const isEnded = start + BLOCK <= bytes.length;
      return { ...archive, damage: isEnded ? null : 'its end is missing' };
    }
    const name = textAt(header.subarray(0, MODE), 0).replace(/\/$/, '');
    const size = octalAt(header, SIZE, 12);
    if (octalAt(header, CHECKSUM, 8) !== checksumOf(header) || !(size >= 0)) {
      return { ...archive, damage: `the header at ${offset} is garbled` };
    }
    if (textAt(header, TYPE) === '5') {
      archive.folders.add(name);
    } else if (start + size <= bytes.length) {
      archive.files.set(name, bytes.subarray(start, start + size));
    }
    offset = start + inBlocks(size);
  }
  return { ...archive, damage: 'it is cut short' };
}

function headerFor(archive: Archive, name: string): Uint8Array {
  const file = archive.files.get(name);
  const header = new Uint8Array(BLOCK);
  const put = (offset: number, text: string): void =>
    header.set(join([text]), offset);
  put(0, name);
  if (archive.hasModes) {
    put(MODE, file ? '0000644' : '0000755');
  }
  put(SIZE, file ? file.length.toString(8) : '');
  put(TYPE, file ? '0' : '5');
  put(CHECKSUM, `${checksumOf(header).toString(8)}\0`.padEnd(8));
  return header;
}

/** Sorted by name and with old-style headers, as a unit writes it. */
export function writeTar(archive: Archive): Uint8Array {
  const names = [...archive.folders, ...archive.files.keys()].sort();
  const members = names.flatMap(name => {
    const file = archive.files.get(name) ?? NO_BYTES;
    const padding = new Uint8Array(inBlocks(file.length) - file.length);
    return [headerFor(archive, name), file, padding];
  });
  return join([...members, new Uint8Array(2 * BLOCK)]);
}
