import type { PadId } from '../../../src/types/ids';
import { be16, join, textAt } from '../bytes';
import type { Metadata } from '../contents';
import { checkPadChanges, checkSoundChanges } from '../memory/metadataRules';
import { describePad, padChanges } from '../memory/padMetadata';
import { crashUnless, refuseUnless } from '../objections';
import { MEASURED } from '../Pace';
import { SETTLING_TIME } from '../Unit';
import type { Unit } from '../Unit';
import { checkSafeToWrite } from './command';
import type { Answer, Call } from './command';
import {
  changedEvent,
  parseMetadata,
  printMemory,
  printMetadata,
} from './json';
import {
  childIds,
  isProject,
  isSlot,
  padAt,
  projectAt,
  PROJECTS,
  SOUNDS,
} from './nodes';
import { openUpload, takePage } from './writeCommands';

const PAGE_SIZE = 320;
const LARGEST_METADATA = 4096;

function metadataOf(unit: Unit, id: number): Metadata {
  const pad = padAt(id);
  if (pad) {
    return describePad(unit.projects.pad(projectAt(id), pad), unit.sounds);
  }
  if (isSlot(id)) {
    const metadata = unit.sounds.metadata(id);
    refuseUnless(metadata, 'invalid id');
    return metadata;
  }
  return isProject(id) || id === 0 ? {} : { active: unit.activeChild(id) };
}

export function getMetadata({ unit, view }: Call): Answer {
  const id = view.getUint16(2);
  const page = view.getUint16(4);
  const json =
    id === SOUNDS
      ? printMemory(unit.profile.capacityBytes, unit.sounds.freeBytes)
      : printMetadata(metadataOf(unit, id));
  const start = page * PAGE_SIZE;
  const piece = join([json, [0]]).subarray(start, start + PAGE_SIZE);
  crashUnless(piece.length > 0, 'a read of metadata went past the end');
  unit.counters.metadataPages += 1;
  return { body: join([be16(page), piece]), takes: MEASURED.metadataPage };
}

function changeSound(unit: Unit, slot: number, changes: Metadata): Answer {
  const sound = unit.sounds.get(slot);
  refuseUnless(sound, 'invalid id');
  checkSoundChanges(changes, unit.profile);
  const { name, channels, samplerate, ...settings } = changes;
  unit.sounds.set(slot, {
    name: String(name ?? sound.name),
    channels: Number(channels ?? sound.channels),
    sampleRate: Number(samplerate ?? sound.sampleRate),
    pcm: sound.pcm,
    settings: { ...sound.settings, ...settings },
  });
  return { takes: MEASURED.change };
}

function changePad(
  unit: Unit,
  id: number,
  pad: PadId,
  changes: Metadata,
): Answer {
  const { projects, sounds } = unit;
  const project = projectAt(id);
  checkPadChanges(changes, unit.profile);
  crashUnless(
    project !== projects.open || !unit.isSoundingSupertone(pad),
    'a Supertone pad was changed while it sounded',
  );
  const before = metadataOf(unit, id);
  const fields = padChanges(changes, projects.pad(project, pad), sounds);
  projects.changePad(project, pad, fields);
  // Each changed value has an event of its own, and modes come as numbers.
  const numbered: Record<string, number | undefined> = {
    'sound.playmode': fields.playMode,
    'time.mode': fields.timeMode,
  };
  const events = Object.entries(metadataOf(unit, id))
    .filter(([key, value]) => value !== before[key])
    .map(([key, value]) => changedEvent(id, { [key]: numbered[key] ?? value }));
  return { takes: MEASURED.change, events };
}

function changeActive(unit: Unit, id: number, changes: Metadata): Answer {
  const { active, ...others } = changes;
  refuseUnless(Object.keys(others).length === 0, 'only active can be set');
  refuseUnless(
    typeof active === 'number' && childIds(id, unit.sounds).includes(active),
    'invalid value for active',
  );
  if (id !== PROJECTS) {
    unit.selection.set(id, active);
    return { events: [changedEvent(id, { active })] };
  }
  if (projectAt(active) === unit.projects.open) {
    return {};
  }
  unit.counters.projectSwitches += 1;
  unit.counters.cableTime += MEASURED.projectSwitch;
  unit.openProject(projectAt(active));
  return { takes: MEASURED.projectSwitch, settles: SETTLING_TIME };
}

function change(call: Call, id: number, json: string): Answer {
  const { unit } = call;
  const changes = parseMetadata(json);
  const pad = padAt(id);
  if (!pad && !isSlot(id)) {
    return changeActive(unit, id, changes);
  }
  checkSafeToWrite(call);
  const isInferred =
    changes['sound.playmode'] === 'loop' || changes['time.mode'] === 'rev';
  refuseUnless(!(isInferred && unit.faults.refuseInferred), 'unknown mode');
  return pad
    ? changePad(unit, id, pad, changes)
    : changeSound(unit, id, changes);
}

export function setMetadata(call: Call): Answer {
  const { body, view, unit } = call;
  const id = view.getUint16(2);
  refuseUnless(body[body.length - 1] === 0, 'invalid json');
  crashUnless(
    id !== PROJECTS || !unit.streams.active,
    'the project was switched while a stream was open',
  );
  return change(call, id, textAt(body, 4));
}

export function openMetadata(call: Call): Answer {
  const { unit, view } = call;
  const id = view.getUint16(3);
  const size = view.getUint32(5);
  unit.streams.makeWay();
  checkSafeToWrite(call);
  refuseUnless(!unit.faults.refuseInferred, 'unknown command');
  refuseUnless(size <= LARGEST_METADATA, 'invalid size');
  openUpload(call, id, size, {
    kind: 'metadata',
    store: bytes => change(call, id, textAt(bytes, 0)),
  });
  return {};
}

export function metadataPage({ unit, body, view }: Call): Answer {
  const upload = unit.streams.turnWritePage('metadata', view.getUint16(3));
  takePage(unit, upload, body.subarray(5));
  unit.counters.metadataPages += 1;
  return { takes: MEASURED.metadataPage };
}
