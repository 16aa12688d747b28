import { be16, join } from '../bytes';
import type { Metadata } from '../contents';
import { Refusal, refuseUnless } from '../objections';
import { SOUNDS } from './nodes';

const WITH_DECIMALS = ['sound.pitch', 'sound.bpm', 'sound.bars'];

export function printMetadata(metadata: Metadata): string {
  const pairs = Object.entries(metadata).map(([key, value]) => {
    const text = WITH_DECIMALS.includes(key)
      ? Number(value).toFixed(2)
      : JSON.stringify(value);
    return `"${key}":${text}`;
  });
  return `{${pairs.join(',')}}`;
}

/** With a real unit's own uneven indentation. */
export function printMemory(capacity: number, free: number): string {
  return `{
   "max_capacity":${capacity},
   "free_space_in_bytes":${free},
   "formats":[{
      "type":"pcm",
      "formats":[{
         "samplerate.range":[1,65535],
         "samplerate.native":46875,
         "channels":[1,2],
         "format":["s16"]
      }]
  }]
}`;
}

export function parseMetadata(text: string): Metadata {
  refuseUnless(text.startsWith('{'), 'invalid json');
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid json');
  }
}

export function changedEvent(id: number, metadata: Metadata): Uint8Array {
  return join([[0x03], be16(id), printMetadata(metadata)]);
}

export function freeSpaceEvent(free: number): Uint8Array {
  return changedEvent(SOUNDS, { free_space_in_bytes: free });
}
