import { strFromU8 } from 'fflate';
import { isJsonObject } from '../../../src/formats/jsonObject';
import { isSetting } from '../../../src/formats/wav/settingsJson';
import { modelOfSku } from '../../../src/music/models';
import { NON_SETTING_KEYS, type SoundInfo } from '../../../src/music/sound';
import type { UnitIdentity, UnitInfo } from '../../../src/services/DeviceLink';
import type { ProjectNumber } from '../../../src/types/ids';
import { isReservedKey } from '../../../src/types/isReservedKey';
import type { ByteCount } from '../../../src/types/units';
import { createProtocolError } from '../failures';
import { projectOfNode, type NodeId } from './nodes';

export type Metadata = Record<string, unknown>;
export type Memory = Pick<UnitInfo, 'freeBytes' | 'capacityBytes'>;

interface Child {
  node: NodeId;
  size: ByteCount;
}

// A file is described as: id u16, flags, size u32, name, 00.
const SIZE_AT = 3;
const NAME_AT = 7;

export function readU16(body: Uint8Array, at: number): number {
  if (at + 2 > body.length) {
    throw createProtocolError(`A body of ${body.length} bytes is too short`);
  }
  return (body[at] << 8) | body[at + 1];
}

function readU32(body: Uint8Array, at: number): number {
  return readU16(body, at) * 0x10000 + readU16(body, at + 2);
}

/** Up to the first zero byte, or all of it. */
export function readText(bytes: Uint8Array): string {
  const end = bytes.indexOf(0);
  return strFromU8(end < 0 ? bytes : bytes.subarray(0, end), true);
}

export function parseGreeting(
  body: Uint8Array,
  identitySku: string,
): UnitIdentity {
  const greeting = readText(body);
  const values = new Map<string, string>();
  for (const pair of greeting.split(';')) {
    const [key, ...value] = pair.split(':');
    values.set(key, value.join(':'));
  }
  const serial = values.get('serial');
  // In any other mode, such as during an update, nobody knows what a file command does.
  if (!serial || isReservedKey(serial) || values.get('mode') !== 'normal') {
    throw createProtocolError(`Greeting: ${greeting}`);
  }
  const sku = values.get('sku') ?? identitySku;
  return {
    serial,
    model: modelOfSku(sku),
    product: values.get('product') ?? sku,
    sku,
    baseSku: values.get('base_sku') ?? sku,
    firmware: values.get('os_version') ?? values.get('sw_version') ?? '',
  };
}

export function parseFrameLimit(body: Uint8Array): ByteCount {
  return readU32(body, 1);
}

export function parseOpenedSize(body: Uint8Array): ByteCount {
  return readU32(body, SIZE_AT);
}

/** The content of a page, which must be the one that was asked for. */
export function parsePage(body: Uint8Array, expected: number): Uint8Array {
  const page = readU16(body, 0);
  if (page !== expected) {
    throw createProtocolError(`Asked for page ${expected} and got ${page}`);
  }
  return body.subarray(2);
}

export function parseChildren(content: Uint8Array): Child[] {
  const children: Child[] = [];
  let at = 0;
  while (at < content.length) {
    const nameEnd = content.indexOf(0, at + NAME_AT);
    if (nameEnd < 0) {
      throw createProtocolError('A listing ends inside an entry');
    }
    const size = readU32(content, at + SIZE_AT);
    children.push({ node: readU16(content, at), size });
    at = nameEnd + 1;
  }
  return children;
}

export function parseMetadata(json: string): Metadata {
  try {
    return { ...JSON.parse(json) };
  } catch {
    throw createProtocolError(`Metadata is not JSON: ${json}`);
  }
}

function numberAt(metadata: Metadata, key: string): number {
  const value = metadata[key];
  if (typeof value !== 'number') {
    throw createProtocolError(`No ${key} in ${JSON.stringify(metadata)}`);
  }
  return value;
}

export function parseMemory(metadata: Metadata): Memory {
  return {
    freeBytes: numberAt(metadata, 'free_space_in_bytes'),
    capacityBytes: numberAt(metadata, 'max_capacity'),
  };
}

export function parseOpenProject(metadata: Metadata): ProjectNumber {
  const project = projectOfNode(numberAt(metadata, 'active'));
  if (project === null) {
    throw createProtocolError(`Node ${metadata.active} is not a project`);
  }
  return project;
}

function isPrimitive(value: unknown): boolean {
  return value === null || typeof value !== 'object';
}

/** Looser than `isSetting`: a unit may report a mode as a number, and none of its values may be dropped. */
function isUsableEntry([key, value]: [string, unknown]): boolean {
  if (key === 'regions') {
    return (
      Array.isArray(value) &&
      value.every(
        region =>
          isJsonObject(region) && Object.values(region).every(isPrimitive),
      )
    );
  }
  return isPrimitive(value) || isSetting([key, value]);
}

export function parseSoundInfo(metadata: Metadata, size: ByteCount): SoundInfo {
  const channels = numberAt(metadata, 'channels');
  if (channels !== 1 && channels !== 2) {
    throw createProtocolError(`A sound has ${channels} channels`);
  }
  const sampleRate = numberAt(metadata, 'samplerate');
  const isValid =
    Number.isInteger(sampleRate) &&
    sampleRate > 0 &&
    Object.entries(metadata).every(isUsableEntry);
  if (!isValid) {
    throw createProtocolError(
      `Invalid sound metadata: ${JSON.stringify(metadata)}`,
    );
  }
  return {
    name: String(metadata.name ?? ''),
    channels,
    sampleRate,
    size,
    crc: numberAt(metadata, 'crc') >>> 0,
    settings: Object.fromEntries(
      Object.entries(metadata).filter(
        ([key]) => !NON_SETTING_KEYS.includes(key),
      ),
    ),
  };
}
