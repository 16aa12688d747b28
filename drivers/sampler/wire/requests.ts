import { strToU8 } from 'fflate';
import type { SoundInfo } from '../../../src/music/sound';
import type { ProjectNumber, Slot } from '../../../src/types/ids';
import type { ByteCount, Frames } from '../../../src/types/units';
import type { Request } from './frames';
import {
  projectNode,
  PROJECTS_NODE,
  soundNode,
  SOUNDS_NODE,
  type NodeId,
} from './nodes';
import type { Metadata } from './replies';

// Every request that the app can send to a unit is in this file.

const GREETING = 0x01;
const FILE = 0x05;

const u16 = (value: number): number[] => [(value >> 8) & 0xff, value & 0xff];
const u32 = (value: number): number[] => [...u16(value >>> 16), ...u16(value)];
const text = (value: string): number[] => Array.from(strToU8(value));
const zeros = (length: number): number[] => new Array(length).fill(0);

function quick(label: string, ...parts: (number | number[])[]): Request {
  return { command: FILE, body: Uint8Array.from(parts.flat()), label };
}

function slow(label: string, ...parts: (number | number[])[]): Request {
  return { ...quick(label, ...parts), isSlow: true };
}

/** The empty page ends a stream, and the unit answers it once all is stored. */
function page(head: number[], number: number, content: Uint8Array): Request {
  const body = new Uint8Array(head.length + 2 + content.length);
  body.set(head);
  body.set(u16(number), head.length);
  body.set(content, head.length + 2);
  return { command: FILE, body, isSlow: content.length === 0 };
}

export function greet(): Request {
  return { command: GREETING, body: new Uint8Array(0), label: 'Greet' };
}

export function start(): Request {
  return quick('Start', 0x01, 0x01, u32(0x400000));
}

export function list(node: NodeId, number: number): Request {
  return quick(`List ${node}, page ${number}`, 0x04, u16(number), u16(node));
}

export function getMetadata(node: NodeId, number: number): Request {
  const label = `Get metadata of ${node}, page ${number}`;
  return quick(label, 0x07, 0x02, u16(node), u16(number));
}

export function setMetadata(node: NodeId, values: Metadata): Request {
  const json = JSON.stringify(values);
  const label = `Set metadata of ${node}: ${json}`;
  return slow(label, 0x07, 0x01, u16(node), text(json), 0);
}

export function openLongMetadata(node: NodeId, size: ByteCount): Request {
  const label = `Set long metadata of ${node}, ${size} bytes`;
  return slow(label, 0x07, 0x04, 0x00, u16(node), u32(size));
}

export function longMetadataPage(number: number, content: Uint8Array): Request {
  return page([0x07, 0x04, 0x01], number, content);
}

export function openToRead(node: NodeId): Request {
  return slow(`Read ${node}`, 0x03, 0x00, u16(node), zeros(4));
}

export function openWaveform(
  slot: Slot,
  framesPerPoint: Frames,
  points: number,
): Request {
  return slow(
    `Read waveform of ${slot}, ${points} points`,
    [0x03, 0x00, ...u16(soundNode(slot)), ...zeros(12)],
    [0x01, ...u16(framesPerPoint), ...u16(points)],
  );
}

export function readPage(number: number): Request {
  return { command: FILE, body: Uint8Array.of(0x03, 0x01, ...u16(number)) };
}

export function openSoundToWrite(slot: Slot, sound: SoundInfo): Request {
  const format = { channels: sound.channels, samplerate: sound.sampleRate };
  return slow(
    `Write sound ${slot}, ${sound.size} bytes`,
    [0x02, 0x00, 0x05, ...u16(soundNode(slot)), ...u16(SOUNDS_NODE)],
    [...u32(sound.size), ...text(sound.name), 0],
    text(JSON.stringify(format)),
  );
}

export function openProjectToWrite(
  project: ProjectNumber,
  size: ByteCount,
): Request {
  return slow(
    `Write project ${project}, ${size} bytes`,
    [0x02, 0x00, 0x06, ...u16(projectNode(project)), ...u16(PROJECTS_NODE)],
    [...u32(size), ...text(`0${project}`), 0],
  );
}

export function writePage(number: number, content: Uint8Array): Request {
  return page([0x02, 0x01], number, content);
}

export function deleteSound(slot: Slot): Request {
  return slow(`Delete sound ${slot}`, 0x06, u16(soundNode(slot)));
}

export function audition(slot: Slot): Request {
  const node = u16(soundNode(slot));
  return quick(`Audition ${slot}`, 0x05, 0x01, node, zeros(4), u32(1000));
}
