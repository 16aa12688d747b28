import { GROUPS } from '../../../src/types/ids';
import type { Group, Model } from '../../../src/types/ids';
import {
  EVERY_PAD,
  padPath,
  unusedProject,
} from '../../sampler/archive/layout';
import { readPad } from '../../sampler/archive/padRecord';
import {
  FILLER,
  LONG_FORM,
  OLD_FILLER,
  SCENE_COUNT,
  sceneOffset,
  SELECTED_SCENE,
  SHORT_FORM,
  SONG_LENGTH,
} from '../../sampler/archive/sceneTable';
import {
  defaultSettings,
  RESTING_FADERS,
} from '../../sampler/archive/settingsRecord';
import { writeTar } from '../../sampler/archive/tar';
import { digits, join, viewOf } from '../../sampler/bytes';
import { encodePad, LOOP_MODE } from './encodePads';
import { encodePattern } from './encodePattern';
import { COMMON_TIME, EFFECTS, FADERS, SCALES } from './Score';
import type { Arrangement, Fader, Score } from './Score';

type Member = [path: string, bytes: Uint8Array];

const SETTINGS_AT = { faderChoices: 216, swing: 220 };
const EFFECTS_AT = {
  type: 4,
  x: 8,
  y: 72,
  duckLength: 144,
  duckShape: 148,
  routes: 152,
};
const EFFECTS_SIZE = 160;
const DUCKED = 0x8000;

function encodeSettings(score: Score): Uint8Array {
  const scaleAndKey = [SCALES.indexOf(score.scale), score.key];
  const settings = join([defaultSettings(score.tempo), scaleAndKey]);
  settings[SETTINGS_AT.swing] = score.swing;
  GROUPS.forEach((group, index) => {
    const resting = Object.entries(score.faders[group] ?? {});
    resting.forEach(([fader, value], order) => {
      const parameter = FADERS.indexOf(fader as Fader);
      const offset = RESTING_FADERS[index * FADERS.length + parameter];
      viewOf(settings).setFloat32(offset, value, true);
      if (order === 0) {
        settings[SETTINGS_AT.faderChoices + index] = parameter;
      }
    });
  });
  return settings;
}

function encodeEffects({ effect, sidechain }: Arrangement): Uint8Array {
  const effects = new Uint8Array(EFFECTS_SIZE);
  const view = viewOf(effects);
  const type = EFFECTS.indexOf(effect.type);
  effects[EFFECTS_AT.type] = type;
  view.setFloat32(EFFECTS_AT.x + 4 * type, effect.x, true);
  view.setFloat32(EFFECTS_AT.y + 4 * type, effect.y, true);
  view.setFloat32(EFFECTS_AT.duckLength, 0.35, true);
  view.setFloat32(EFFECTS_AT.duckShape, 0.25, true);
  GROUPS.forEach((group, index) => {
    const ducked = sidechain?.ducks.includes(group) ? DUCKED : 0;
    const source = sidechain?.source;
    const ducking = source?.group === group ? 1 << (source.pad - 1) : 0;
    view.setUint16(EFFECTS_AT.routes + 2 * index, ducked | ducking, true);
  });
  return effects;
}

/** The old form has no song. */
function encodeScenes(
  { scenes, song, patterns }: Arrangement,
  isOldForm: boolean,
): Uint8Array {
  const table = new Uint8Array(isOldForm ? SHORT_FORM : LONG_FORM);
  // The header looks like a scene 0.
  for (let scene = 0; scene <= 99; scene++) {
    table.set(isOldForm ? OLD_FILLER : FILLER, sceneOffset(scene));
  }
  scenes.forEach((numbers, index) => {
    const { meter = COMMON_TIME } = patterns[`A${digits(numbers[0], 2)}`];
    table.set([...numbers, ...meter], sceneOffset(index + 1));
  });
  table[SELECTED_SCENE] = 1;
  if (isOldForm) {
    table[SCENE_COUNT] = scenes.length;
  } else {
    table.set([song.length, ...song], SONG_LENGTH);
  }
  return table;
}

function arrangedMembers(
  score: Score,
  arrangement: Arrangement,
  model: Model,
): Member[] {
  const patterns = Object.entries(arrangement.patterns).map(
    ([id, pattern]): Member => [
      `patterns/${id.toLowerCase()}`,
      encodePattern(pattern, score.pads[id[0] as Group], score.swing, model),
    ],
  );
  return [
    ...patterns,
    ['scenes', encodeScenes(arrangement, model === 'ep1320')],
    ['fx_settings', encodeEffects(arrangement)],
  ];
}

function liveMember(pads: Member[]): Member {
  const starts = pads.map(([, pad]) => readPad(pad).playMode === LOOP_MODE);
  return ['live', Uint8Array.from(starts, Number)];
}

export function encodeScore(score: Score, model: Model): Uint8Array {
  const pads = EVERY_PAD.map((id): Member => [
    padPath(id),
    encodePad(score.pads[id.group][id.pad], model),
  ]);
  const music = score.arrangement
    ? arrangedMembers(score, score.arrangement, model)
    : [liveMember(pads)];
  const files = new Map([
    ...pads,
    ...music,
    ['settings', encodeSettings(score)],
  ]);
  return writeTar({ ...unusedProject(), files });
}
