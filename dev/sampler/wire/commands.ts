import { be16, be32, join } from '../bytes';
import { crashUnless, refuseUnless } from '../objections';
import { MEASURED } from '../Pace';
import { checkSafeToWrite } from './command';
import type { Answer, Call, Command } from './command';
import { FRAME_LIMIT } from './frames';
import {
  getMetadata,
  metadataPage,
  openMetadata,
  setMetadata,
} from './metadataCommands';
import { childIds, entryOf, findNode } from './nodes';
import { openRead, openWaveform, readPage } from './readCommands';
import type { RequestKind } from './requestKind';
import { openWrite, writePage } from './writeCommands';

const ENTRIES_PER_PAGE = 21;

function greeting({ unit: { profile } }: Call): Answer {
  const pairs = [
    `product:${profile.product}`,
    'mode:normal',
    `base_sku:${profile.sku}`,
    `sku:${profile.sku}`,
    `os_version:${profile.firmware}`,
    `sw_version:${profile.firmware}`,
    'bl_version:1000.0.10',
    `serial:${profile.serial}`,
  ];
  return { body: join([pairs.join(';')]) };
}

function start({ unit }: Call): Answer {
  crashUnless(!unit.streams.active, 'a stream was abandoned for a new Start');
  unit.sendsEvents = true;
  return { body: join([[0x0c], be32(FRAME_LIMIT)]), takes: MEASURED.start };
}

function list({ unit, view }: Call): Answer {
  const page = view.getUint16(1);
  const entries = childIds(view.getUint16(3), unit.sounds)
    .slice(page * ENTRIES_PER_PAGE, (page + 1) * ENTRIES_PER_PAGE)
    .map(id => entryOf(findNode(id, unit.sounds)));
  return { body: join([be16(page), ...entries]) };
}

function stat({ unit, view }: Call): Answer {
  const node = findNode(view.getUint16(1), unit.sounds);
  const afterId = entryOf(node).subarray(2);
  return { body: join([be16(node.id), be16(node.parent), afterId]) };
}

function deleteSound(call: Call): Answer {
  const slot = call.view.getUint16(1);
  checkSafeToWrite(call);
  refuseUnless(call.unit.sounds.get(slot), 'invalid id');
  call.unit.sounds.delete(slot);
  return { takes: MEASURED.delete, events: [join([[0x0a], be16(slot)])] };
}

function audition({ unit, view }: Call): Answer {
  const slot = view.getUint16(2);
  refuseUnless(unit.sounds.get(slot), 'invalid id');
  unit.auditioned.emit(slot);
  return {};
}

export const COMMANDS: Record<RequestKind, Command> = {
  greeting,
  start,
  list,
  stat,
  getMetadata,
  setMetadata,
  openMetadata,
  metadataPage,
  openRead,
  openWaveform,
  readPage,
  openWrite,
  writePage,
  delete: deleteSound,
  audition,
};
