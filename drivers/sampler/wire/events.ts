import type { UnitEvent } from '../../../src/services/DeviceLink';
import type { ByteCount } from '../../../src/types/units';
import { isSoundNode, padOfNode, SOUNDS_NODE, type NodeId } from './nodes';
import { parseMetadata, readText, readU16 } from './replies';

export type FileEvent = UnitEvent | { kind: 'memory'; freeBytes: ByteCount };

const METADATA_CHANGED = 0x03;
const ADDED = 0x08;
const CHANGED = 0x09;
const DELETED = 0x0a;
const MOVED = 0x0d;

/** Null for an event that means nothing to the app. */
export function parseEvent(body: Uint8Array): FileEvent | null {
  const node = readU16(body, 1);
  if (isSoundNode(node)) {
    return soundEvent(body[0], node);
  }
  return body[0] === METADATA_CHANGED
    ? metadataEvent(node, readText(body.subarray(3)))
    : null;
}

function soundEvent(type: number, slot: NodeId): FileEvent | null {
  switch (type) {
    case ADDED:
      return { kind: 'soundAdded', slot };
    case DELETED:
      return { kind: 'soundDeleted', slot };
    case METADATA_CHANGED:
    case CHANGED:
    case MOVED:
      return { kind: 'soundChanged', slot };
    default:
      return null;
  }
}

function metadataEvent(node: NodeId, json: string): FileEvent | null {
  const changed = padOfNode(node);
  if (changed) {
    return { kind: 'padChanged', ...changed };
  }
  const { active, free_space_in_bytes: freeBytes } = parseMetadata(json);
  if (node === SOUNDS_NODE && typeof freeBytes === 'number') {
    return { kind: 'memory', freeBytes };
  }
  const pressed = typeof active === 'number' ? padOfNode(active) : null;
  return pressed && { kind: 'padPressed', ...pressed };
}
