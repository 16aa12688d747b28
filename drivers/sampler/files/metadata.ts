import type { ProjectNumber } from '../../../src/types/ids';
import type { Channel } from '../Channel';
import { createProtocolError } from '../failures';
import { PROJECTS_NODE, SOUNDS_NODE, type NodeId } from '../wire/nodes';
import {
  parseMemory,
  parseMetadata,
  parseOpenProject,
  parsePage,
  readText,
  type Memory,
  type Metadata,
} from '../wire/replies';
import { getMetadata } from '../wire/requests';

// The longest known, a multi-sample's, takes six.
const MAX_PAGE_COUNT = 64;

export async function readMetadata(
  channel: Channel,
  node: NodeId,
): Promise<Metadata> {
  let json = '';
  for (let page = 0; page < MAX_PAGE_COUNT; page++) {
    const reply = await channel.request(getMetadata(node, page));
    const piece = parsePage(reply, page);
    json += readText(piece);
    if (piece.length === 0 || piece.includes(0)) {
      return json === '' ? {} : parseMetadata(json);
    }
  }
  throw createProtocolError(`The metadata of ${node} does not end`);
}

export async function readMemory(channel: Channel): Promise<Memory> {
  return parseMemory(await readMetadata(channel, SOUNDS_NODE));
}

export async function readOpenProject(
  channel: Channel,
): Promise<ProjectNumber> {
  return parseOpenProject(await readMetadata(channel, PROJECTS_NODE));
}
