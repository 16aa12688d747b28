import { LARGEST_PROJECT } from '../archive/flaws';
import { isPadPath, isPatternPath, unusedProject } from '../archive/layout';
import { RECORD_SIZE } from '../archive/patternRecords';
import { readTar, writeTar } from '../archive/tar';
import { be16, digits, join, textAt } from '../bytes';
import { checkSoundChanges } from '../memory/metadataRules';
import { costOf } from '../memory/SoundBank';
import { crashUnless, refuseUnless } from '../objections';
import { MEASURED } from '../Pace';
import { hasOs25 } from '../profile';
import { SETTLING_TIME } from '../Unit';
import type { Unit } from '../Unit';
import { checkSafeToWrite } from './command';
import type { Answer, Call } from './command';
import { freeSpaceEvent, parseMetadata } from './json';
import {
  entryOf,
  findNode,
  isProject,
  isSlot,
  projectAt,
  PROJECTS,
  SOUNDS,
} from './nodes';
import type { FileNode } from './nodes';
import type { Upload } from './Streams';

const LARGEST_PAGE = 433;
const SOUND_FLAGS = 5;
const PROJECT_FLAGS = 6;
const TAR_ENDING = 1024;

type Destination = Pick<Upload, 'kind' | 'store' | 'leaveUnfinished'>;

/** Flips a bit that leaves the project well formed, so that only a comparison finds it. */
function corruptProject(bytes: Uint8Array): void {
  const files = [...readTar(bytes).files];
  const pattern = files.find(
    ([path, file]) => isPatternPath(path) && file.length > RECORD_SIZE,
  );
  const pad = files.find(([path]) => isPadPath(path));
  const victim = (pattern ?? pad)?.[1] ?? bytes.subarray(0, 1);
  victim[victim.length - 1] ^= 1;
}

function toProject(unit: Unit, file: FileNode): Destination {
  const project = projectAt(file.id);
  refuseUnless(isProject(file.id) && file.parent === PROJECTS, 'invalid id');
  refuseUnless(file.name === digits(project, 2), 'invalid name');
  crashUnless(file.size <= LARGEST_PROJECT, 'a project is 1 MB or more');
  crashUnless(
    file.size <= unit.sounds.freeBytes,
    'a project does not fit the free memory',
  );
  return {
    kind: 'write',
    store(bytes): void {
      if (unit.faults.corruptWrites) {
        corruptProject(bytes);
      }
      unit.projects.receive(project, bytes);
    },
    leaveUnfinished(bytes): void {
      const remains = {
        broken: bytes.subarray(0, file.size - TAR_ENDING - 1),
        emptied: writeTar(unusedProject()),
        partial: writeTar(readTar(bytes)),
      };
      unit.projects.receive(project, remains[unit.faults.cutWriteLeaves]);
    },
  };
}

function toSound(unit: Unit, file: FileNode, json: string): Destination {
  const { id, name, size } = file;
  const isSound = file.flags === SOUND_FLAGS && file.parent === SOUNDS;
  refuseUnless(isSound && isSlot(id), 'invalid id');
  const { channels, samplerate, ...settings } = parseMetadata(json);
  checkSoundChanges({ name, channels, samplerate, ...settings }, unit.profile);
  const format = { channels: Number(channels), sampleRate: Number(samplerate) };
  const frames = size / 2 / format.channels;
  const seconds = channels === 1 && hasOs25(unit.profile) ? 40 : 20;
  refuseUnless(Number.isInteger(frames) && frames > 0, 'invalid size');
  refuseUnless(costOf(size) <= unit.sounds.freeBytes, 'not enough space');
  refuseUnless(frames <= seconds * format.sampleRate, 'sound too long');
  return {
    kind: 'write',
    store(pcm): void {
      if (unit.faults.corruptWrites) {
        pcm[pcm.length >> 1] ^= 1;
      }
      unit.sounds.set(id, { name, ...format, pcm, settings });
    },
  };
}

export function openUpload(
  { unit, program: owner }: Call,
  nodeId: number,
  size: number,
  destination: Destination,
): void {
  const progress = { buffer: new Uint8Array(size), nextPage: 0, received: 0 };
  unit.streams.open({ owner, nodeId, ...progress, ...destination });
}

export function openWrite(call: Call): Answer {
  const { unit, body, view } = call;
  unit.streams.makeWay();
  checkSafeToWrite(call);
  const file: FileNode = {
    flags: body[2],
    id: view.getUint16(3),
    parent: view.getUint16(5),
    size: view.getUint32(7),
    name: textAt(body, 11),
  };
  const destination =
    file.flags === PROJECT_FLAGS
      ? toProject(unit, file)
      : toSound(unit, file, textAt(body, body.indexOf(0, 11) + 1));
  openUpload(call, file.id, file.size, destination);
  return { body: join([be16(file.id)]) };
}

/** An empty page ends the upload and stores it. */
export function takePage(unit: Unit, upload: Upload, page: Uint8Array): void {
  const missing = upload.buffer.length - upload.received;
  crashUnless(page.length <= LARGEST_PAGE, 'a page is over the frame limit');
  crashUnless(page.length <= missing, 'more was written than was promised');
  upload.buffer.set(page, upload.received);
  upload.received += page.length;
  if (page.length === 0) {
    crashUnless(missing === 0, 'less was written than was promised');
    unit.streams.close();
    upload.store(upload.buffer);
  }
}

function soundEvents(unit: Unit, upload: Upload, added: number): Uint8Array[] {
  if (added === 0) {
    return [join([[0x08], entryOf(findNode(upload.nodeId, unit.sounds))])];
  }
  const taken = costOf(upload.received);
  const isNewBlock = taken > costOf(upload.received - added);
  return isNewBlock ? [freeSpaceEvent(unit.sounds.freeBytes - taken)] : [];
}

export function writePage({ unit, body, view }: Call): Answer {
  const upload = unit.streams.turnWritePage('write', view.getUint16(2));
  const page = body.subarray(4);
  takePage(unit, upload, page);
  const takes = page.length > 0 ? MEASURED.writePage : MEASURED.lastWritePage;
  unit.counters.writePages += 1;
  unit.counters.cableTime += takes;
  return isProject(upload.nodeId)
    ? { takes, settles: SETTLING_TIME }
    : { takes, settles: 0, events: soundEvents(unit, upload, page.length) };
}
