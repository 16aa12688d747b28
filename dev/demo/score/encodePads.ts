import type { Model } from '../../../src/types/ids';
import {
  blankPad,
  patchPad,
  PLAY_MODES,
  TIME_MODES,
} from '../../sampler/archive/padRecord';
import type { PadFields } from '../../sampler/archive/padRecord';
import { frameCount } from '../../sampler/contents';
import { demoSound, rootOf } from '../sounds/buildSound';
import { LIBRARY } from '../sounds/library';
import type { SoundName } from '../sounds/library';
import type { ScoredPad } from './Score';

export const LOOP_MODE = PLAY_MODES.indexOf('loop');

function defaultsFor(name: SoundName): Partial<PadFields> {
  const recipe = LIBRARY[name];
  const { slot, roots, tempo } = recipe;
  const whole = {
    slot,
    root: rootOf(recipe),
    trimLength: frameCount(demoSound(name)),
  };
  if (tempo) {
    const timeMode = TIME_MODES.indexOf('bpm');
    return { ...whole, playMode: LOOP_MODE, release: 15, timeMode, tempo };
  }
  return roots
    ? { ...whole, playMode: PLAY_MODES.indexOf('key'), release: 15 }
    : whole;
}

export function encodePad(
  pad: ScoredPad | undefined,
  model: Model,
): Uint8Array {
  const defaults =
    pad && pad.sound !== 'supertone' ? defaultsFor(pad.sound) : {};
  return patchPad(blankPad(model), { ...defaults, ...pad });
}
