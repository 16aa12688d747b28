import type { Model } from '../../../src/types/ids';
import { viewOf } from '../bytes';

type Width = 'Uint8' | 'Int8' | 'Uint16' | 'Uint32' | 'Float32';

const FIELDS = {
  slot: [1, 'Uint16'],
  channel: [3, 'Uint8'],
  trimStart: [4, 'Uint32'],
  trimLength: [8, 'Uint32'],
  tempo: [12, 'Float32'],
  volume: [16, 'Uint8'],
  pitch: [17, 'Int8'],
  pan: [18, 'Int8'],
  attack: [19, 'Uint8'],
  release: [20, 'Uint8'],
  timeMode: [21, 'Uint8'],
  muteGroup: [22, 'Uint8'],
  playMode: [23, 'Uint8'],
  root: [24, 'Uint8'],
  barsPower: [25, 'Int8'],
  cents: [26, 'Int8'],
  firstKnob: [27, 'Uint8'],
  secondKnob: [28, 'Uint8'],
} satisfies Record<string, [offset: number, width: Width]>;

export type PadField = keyof typeof FIELDS;
export type PadFields = Record<PadField, number>;

const FIELD_NAMES = Object.keys(FIELDS) as PadField[];

/** The words for the modes, in the order of their numbers. */
export const PLAY_MODES = ['oneshot', 'key', 'legato', 'loop'];
export const TIME_MODES = ['off', 'bpm', 'bar', 'rev'];

export const PAD_SIZES: Record<Model, number> = {
  ep1320: 26,
  ep133: 27,
  ep40: 29,
};

function atFullSize(record: Uint8Array): Uint8Array {
  const full = new Uint8Array(Math.max(record.length, PAD_SIZES.ep40));
  full.set(record);
  return full;
}

export function readPad(record: Uint8Array): PadFields {
  const view = viewOf(atFullSize(record));
  const entries = FIELD_NAMES.map(name => {
    const [offset, width] = FIELDS[name];
    return [name, view[`get${width}`](offset, true)];
  });
  return Object.fromEntries(entries);
}

/** The record grows only for a value that it has no room for. */
export function patchPad(
  record: Uint8Array,
  changes: Partial<PadFields>,
): Uint8Array {
  const patched = atFullSize(record);
  let size = record.length;
  for (const name of FIELD_NAMES) {
    const value = changes[name];
    if (value !== undefined) {
      const [offset, width] = FIELDS[name];
      viewOf(patched)[`set${width}`](offset, value, true);
      size = value === 0 ? size : Math.max(size, offset + 1);
    }
  }
  return patched.subarray(0, size);
}

export function blankPad(model: Model): Uint8Array {
  const defaults = { tempo: 120, volume: 100, release: 255, root: 60 };
  return patchPad(new Uint8Array(PAD_SIZES[model]), defaults);
}

export function isSupertone(slot: number): boolean {
  return slot >= 1000 && slot <= 1009;
}
