import type { ByteCount } from '../../types/units';
import { joinBytes, sameBytes } from '../bytes';
import { damaged } from './refusals';
import {
  BLOCK,
  newHeader,
  readHeader,
  resizeHeader,
  type MemberKind,
} from './tarHeader';

export const MAX_ARCHIVE_SIZE: ByteCount = 1_000_000;
export const END_MARK: ByteCount = 2 * BLOCK;

export interface Member {
  name: string;
  kind: MemberKind;
  /** Header, content and padding, exactly as stored. */
  blocks: Uint8Array;
}

/** The content of each file, by its name. These are views of the archive: never change one. */
export type Files = ReadonlyMap<string, Uint8Array>;

export interface Archive {
  members: readonly Member[];
  files: Files;
  /** The end mark and whatever follows it. */
  trailer: Uint8Array;
}

/** New content by name. Null removes the file. */
export type FileChanges = Map<string, Uint8Array | null>;

function paddedSize(size: ByteCount): ByteCount {
  return Math.ceil(size / BLOCK) * BLOCK;
}

function isEndMark(rest: Uint8Array): boolean {
  return rest.length >= BLOCK && !rest.subarray(0, END_MARK).some(Boolean);
}

export function readArchive(bytes: Uint8Array): Archive {
  if (bytes.length >= MAX_ARCHIVE_SIZE) {
    throw damaged('It is over 1 MB, which is more than a sampler can hold');
  }
  const members: Member[] = [];
  const files = new Map<string, Uint8Array>();
  let rest = bytes;
  while (!isEndMark(rest)) {
    if (rest.length < BLOCK) {
      throw damaged('It is incomplete', 'TAR has no end mark');
    }
    const { name, kind, size } = readHeader(rest);
    const end = BLOCK + paddedSize(size);
    if (end > rest.length) {
      throw damaged('It is incomplete', `TAR ends inside ${name}`);
    }
    if (files.has(name)) {
      throw damaged('It holds one of its parts twice', `Two of ${name}`);
    }
    if (kind === 'file') {
      files.set(name, rest.subarray(BLOCK, BLOCK + size));
    }
    members.push({ name, kind, blocks: rest.subarray(0, end) });
    rest = rest.subarray(end);
  }
  return { members, files, trailer: rest };
}

export function archiveOfFolders(names: readonly string[]): Uint8Array {
  const headers = names.map(name => newHeader(name, 'folder'));
  return joinBytes([...headers, new Uint8Array(END_MARK)]);
}

function fileMember(
  name: string,
  header: Uint8Array,
  content: Uint8Array,
): Member {
  const blocks = new Uint8Array(BLOCK + paddedSize(content.length));
  blocks.set(resizeHeader(header, content.length));
  blocks.set(content, BLOCK);
  return { name, kind: 'file', blocks };
}

/** Searching from the end keeps a file after its folder, even in an unsorted archive. */
function placeFor(members: readonly Member[], name: string): number {
  const precedes = (member: Member): boolean =>
    member.kind !== 'other' && member.name < name;
  let index = members.length;
  while (index > 0 && !precedes(members[index - 1])) {
    index -= 1;
  }
  return index;
}

/** Every member that `changes` leaves alone keeps its place and its bytes. */
export function writeArchive(
  archive: Archive,
  changes: FileChanges,
): Uint8Array {
  const members = archive.members.filter(
    ({ name, kind }) => kind !== 'file' || changes.get(name) !== null,
  );
  for (const [name, content] of changes) {
    const stored = archive.files.get(name);
    if (content === null || (stored && sameBytes(stored, content))) {
      continue;
    }
    const index = members.findIndex(
      member => member.name === name && member.kind === 'file',
    );
    if (index < 0) {
      const member = fileMember(name, newHeader(name, 'file'), content);
      members.splice(placeFor(members, name), 0, member);
    } else {
      const header = members[index].blocks.subarray(0, BLOCK);
      members[index] = fileMember(name, header, content);
    }
  }
  return joinBytes([...members.map(({ blocks }) => blocks), archive.trailer]);
}
