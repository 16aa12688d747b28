import { EFFECT_NAMES } from '../../../music/effects';
import { byGroup } from '../../../music/groups';
import { PAD_NUMBERS } from '../../../music/pads';
import type { Effects } from '../../../music/project';
import { GROUPS } from '../../../types/ids';
import { viewOf } from '../../bytes';
import { damaged } from '../refusals';
import { decimal, field, readField, whole } from './fields';

export const EFFECT = field(
  'Uint8',
  4,
  whole('effect', 0, EFFECT_NAMES.length - 1),
);
export const PHASER = EFFECT_NAMES.indexOf('Phaser');

const SIZES = { old: 144, withSidechain: 152, withRouting: 160 };
const KNOB = decimal('knob', 0, 1);
const DUCKED = 0x8000;

function knobAt(stored: Uint8Array, offset: number): number {
  return readField(stored, field('Float32', offset, KNOB), 0.5);
}

function decodeSidechain(stored: Uint8Array): Effects['sidechain'] {
  if (stored.length < SIZES.withSidechain) {
    return null;
  }
  const hasRouting = stored.length >= SIZES.withRouting;
  return {
    length: knobAt(stored, 144),
    shape: knobAt(stored, 148),
    groups: byGroup(group => {
      const offset = 152 + 2 * GROUPS.indexOf(group);
      const bits = hasRouting ? viewOf(stored).getUint16(offset, true) : 0;
      return {
        ducked: (bits & DUCKED) !== 0,
        triggers: PAD_NUMBERS.filter(pad => (bits & (1 << (pad - 1))) !== 0),
      };
    }),
  };
}

export function decodeEffects(stored: Uint8Array): Effects {
  if (stored.length < SIZES.old) {
    throw damaged('Its effect settings are incomplete');
  }
  const effect = readField(stored, EFFECT, 0);
  return {
    effect,
    x: knobAt(stored, 8 + 4 * effect),
    y: knobAt(stored, 72 + 4 * effect),
    compressor: { drive: knobAt(stored, 136), speed: knobAt(stored, 140) },
    sidechain: decodeSidechain(stored),
  };
}
