import { startsWith } from '../bytes';
import { Crash } from '../objections';
import type { Request } from './frames';

/** Each request's first bytes, and the least and most bytes that its body has. */
const FILE_REQUESTS = [
  ['start', [1, 1, 0, 0x40, 0, 0], 6, 6],
  ['list', [4], 5, 5],
  ['stat', [0x0b], 3, 3],
  ['getMetadata', [7, 2], 6, 6],
  ['setMetadata', [7, 1], 6, Infinity],
  ['openMetadata', [7, 4, 0], 9, 9],
  ['metadataPage', [7, 4, 1], 5, Infinity],
  ['openRead', [3, 0], 8, 8],
  ['openWaveform', [3, 0], 21, 21],
  ['readPage', [3, 1], 4, 4],
  ['openWrite', [2, 0], 12, Infinity],
  ['writePage', [2, 1], 4, Infinity],
  ['delete', [6], 3, 3],
  ['audition', [5, 1], 12, 12],
] as const;

export type RequestKind = 'greeting' | (typeof FILE_REQUESTS)[number][0];

/** Nobody knows what a real unit does with any other request, so the fake assumes the worst. */
export function kindOf({ command, body }: Request): RequestKind {
  if (command === 1 && body.length === 0) {
    return 'greeting';
  }
  const match = FILE_REQUESTS.find(
    ([, prefix, least, most]) =>
      startsWith(body, prefix) && body.length >= least && body.length <= most,
  );
  if (command !== 5 || !match) {
    const start = body.subarray(0, 8).join(' ');
    throw new Crash(`an undocumented request: command ${command}, ${start}`);
  }
  return match[0];
}
