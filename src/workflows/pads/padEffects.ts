import { OCTAVE } from '../../music/chords/chords';
import { clamp, MAX_SEMITONES } from '../../music/limits';
import { hasPad, hasSampleSlot } from '../../music/pads';
import type { Pad } from '../../music/project';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import type { PadOverrides } from './PadOverrides';
import { hasSupertoneSlot, MUTE, type PadOverride } from './padValues';

export const PAD_EFFECTS = ['mute', 'pitchUp', 'pitchDown', 'reverse'] as const;
export type PadEffect = (typeof PAD_EFFECTS)[number];

function createPitchOverride(semitones: number): PadOverride {
  return values => ({
    'sound.pitch': clamp(
      Number(values['sound.pitch']) + semitones,
      -MAX_SEMITONES,
      MAX_SEMITONES,
    ),
  });
}

const REVERSE: PadOverride = values => ({
  'time.mode': values['time.mode'] === 'rev' ? 'off' : 'rev',
});

/** A pad can become empty or a Supertone pad while an effect is latched on it. */
function restrictToSamples(override: PadOverride): PadOverride {
  return values =>
    Number(values.sym) > 0 && !hasSupertoneSlot(values) ? override(values) : {};
}

const OVERRIDES: Record<PadEffect, PadOverride> = {
  mute: restrictToSamples(MUTE),
  pitchUp: restrictToSamples(createPitchOverride(OCTAVE)),
  pitchDown: restrictToSamples(createPitchOverride(-OCTAVE)),
  reverse: restrictToSamples(REVERSE),
};

function getLayerName(home: ProjectHome, effect: PadEffect): string {
  return `${effect}/${idOfHome(home)}`;
}

/** Changing a Supertone pad while it sounds crashes the unit. */
export function supportsEffects(pad: Pad): boolean {
  return hasSampleSlot(pad);
}

export function listEffectPads(
  overrides: PadOverrides,
  home: ProjectHome,
  effect: PadEffect,
): readonly PadId[] {
  return overrides.listLayerPads(getLayerName(home, effect));
}

/** Turns `effect` on or off for `pads`. If that fails, the effect is turned off for every pad. */
export async function setPadEffect(
  overrides: PadOverrides,
  home: ProjectHome,
  effect: PadEffect,
  pads: readonly PadId[],
  isOn: boolean,
): Promise<void> {
  const name = getLayerName(home, effect);
  const otherPads = overrides
    .listLayerPads(name)
    .filter(id => !hasPad(pads, id));
  const layerPads = isOn ? [...otherPads, ...pads] : otherPads;
  if (layerPads.length === 0) {
    return overrides.clearLayer(name);
  }
  try {
    await overrides.setLayer(name, {
      home,
      pads: layerPads,
      override: OVERRIDES[effect],
      isBoundToSound: true,
    });
  } catch (error) {
    // A refused value would otherwise be retried, and fail, with every later effect.
    await overrides.clearLayer(name);
    throw error;
  }
}
