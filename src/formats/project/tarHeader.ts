import { strFromU8, strToU8 } from 'fflate';
import type { ByteCount } from '../../types/units';
import { damaged } from './refusals';

export const BLOCK: ByteCount = 512;

export type MemberKind = 'file' | 'folder' | 'other';

interface Header {
  name: string;
  kind: MemberKind;
  size: ByteCount;
}

interface Span {
  start: number;
  end: number;
}

const NAME: Span = { start: 0, end: 100 };
const MODE: Span = { start: 100, end: 108 };
const SIZE: Span = { start: 124, end: 136 };
const CHECKSUM: Span = { start: 148, end: 156 };
const TYPE: Span = { start: 156, end: 157 };
const SPACE = 0x20;

const KINDS: Partial<Record<string, MemberKind>> = {
  '': 'file',
  '0': 'file',
  '5': 'folder',
};

function readText(block: Uint8Array, { start, end }: Span): string {
  const field = block.subarray(start, end);
  const length = field.indexOf(0);
  return strFromU8(length < 0 ? field : field.subarray(0, length), true);
}

function writeText(block: Uint8Array, span: Span, text: string): void {
  block.set(strToU8(text, true), span.start);
}

function readOctal(block: Uint8Array, span: Span): number {
  const digits = readText(block, span).trim();
  return /^[0-7]*$/.test(digits) ? parseInt(`0${digits}`, 8) : NaN;
}

function checksumOf(block: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < BLOCK; index += 1) {
    const isOwnField = index >= CHECKSUM.start && index < CHECKSUM.end;
    sum += isOwnField ? SPACE : block[index];
  }
  return sum;
}

function seal(block: Uint8Array): Uint8Array {
  block.fill(SPACE, CHECKSUM.start, CHECKSUM.end);
  writeText(block, CHECKSUM, `${checksumOf(block).toString(8)}\0`);
  return block;
}

export function readHeader(block: Uint8Array): Header {
  const size = readOctal(block, SIZE);
  if (Number.isNaN(size) || readOctal(block, CHECKSUM) !== checksumOf(block)) {
    throw damaged('Part of it cannot be read', 'Bad TAR header');
  }
  const path = readText(block, NAME);
  if (path.endsWith('/')) {
    return { name: path.slice(0, -1), kind: 'folder', size };
  }
  return { name: path, kind: KINDS[readText(block, TYPE)] ?? 'other', size };
}

/** A copy that differs only in its size and checksum. */
export function resizeHeader(header: Uint8Array, size: ByteCount): Uint8Array {
  const block = new Uint8Array(header);
  if (readText(block, SIZE) !== '' && readOctal(block, SIZE) === size) {
    return block;
  }
  block.fill(0, SIZE.start, SIZE.end);
  writeText(block, SIZE, size.toString(8));
  return seal(block);
}

/** The sparse, old-style header that a unit writes, as yet without a size. */
export function newHeader(name: string, kind: 'file' | 'folder'): Uint8Array {
  const block = new Uint8Array(BLOCK);
  writeText(block, NAME, name);
  writeText(block, MODE, kind === 'file' ? '0000644' : '0000755');
  writeText(block, TYPE, kind === 'file' ? '0' : '5');
  return seal(block);
}
