import { oneTo, startsWith, viewOf } from '../bytes';
import { hasOs25 } from '../profile';
import type { Profile } from '../profile';
import { isPadPath, isPatternPath } from './layout';
import { PAD_SIZES, PLAY_MODES, readPad, TIME_MODES } from './padRecord';
import {
  headerSizeOf,
  isFaderPoint,
  notesOf,
  RECORD_SIZE,
  recordsOf,
  tickOf,
} from './patternRecords';
import {
  LONG_FORM,
  scenesInUse,
  SELECTED_SCENE,
  SHORT_FORM,
  SONG_LENGTH,
  songOf,
} from './sceneTable';
import { RESTING_FADERS, tempoOf } from './settingsRecord';
import { readTar } from './tar';

export const LARGEST_PROJECT = 1024 * 1024 - 1;

const LAST_COMMON_EFFECT = 6;

/** Each key is a flaw, and its value tells whether the member has it. */
type Findings = Record<string, boolean>;

export function outside(value: number, low: number, high: number): boolean {
  return !(value >= low && value <= high);
}

function examinePattern(pattern: Uint8Array, { model }: Profile): Findings {
  const header = model === 'ep40' ? [1, pattern[1], 0xff, 0xff] : [0];
  const headerSize = headerSizeOf(pattern);
  if (!startsWith(pattern, header) || pattern.length < headerSize) {
    return { "lacks this model's header": true };
  }
  const count = viewOf(pattern).getUint16(headerSize - 2, true);
  const records = recordsOf(pattern);
  const notes = notesOf(pattern);
  const points = records.filter(isFaderPoint);
  return {
    'has a count that does not match its size':
      pattern.length !== headerSize + count * RECORD_SIZE,
    'has bars out of range': outside(pattern[1], 1, 99),
    'has records out of tick order': oneTo(records.length - 1).some(
      index => tickOf(records[index]) < tickOf(records[index - 1]),
    ),
    'has a note for no pad': notes.some(note => note.pad > 12),
    'has a velocity out of range': notes.some(note =>
      outside(note.velocity, 1, 127),
    ),
    'has a fader value out of range': points.some(point => point[6] > 0x7f),
    'has an unknown fader parameter': points.some(point => point[3] > 11),
  };
}

function examinePad(record: Uint8Array, profile: Profile): Findings {
  const pad = readPad(record);
  const isEp40 = profile.model === 'ep40';
  return {
    'is too short': record.length < PAD_SIZES.ep1320,
    'does not start with 0': record[0] !== 0,
    "has the EP-40's size": !isEp40 && record.length === PAD_SIZES.ep40,
    'names a Supertone engine': !isEp40 && pad.slot > 999,
    'is in loop mode': !isEp40 && PLAY_MODES[pad.playMode] === 'loop',
    'is reversed': !hasOs25(profile) && TIME_MODES[pad.timeMode] === 'rev',
  };
}

function examineScenes(table: Uint8Array): Findings {
  if (table.length < SHORT_FORM) {
    return { 'is too short': true };
  }
  const scenes = scenesInUse(table);
  const hasSong = table.length >= LONG_FORM;
  return {
    'has a scene in use without a pattern in every group': scenes.some(scene =>
      scene.subarray(0, 4).some(pattern => outside(pattern, 1, 99)),
    ),
    'has a scene without a time signature': scenes.some(scene =>
      scene.subarray(4).includes(0),
    ),
    'selects no scene': outside(table[SELECTED_SCENE], 1, 99),
    'has a song length out of range':
      hasSong && outside(table[SONG_LENGTH], 1, 99),
    'has a song position without a scene':
      hasSong && songOf(table).some(scene => outside(scene, 1, 99)),
  };
}

function examineSettings(settings: Uint8Array): Findings {
  if (settings.length < 220) {
    return { 'is too short': true };
  }
  const view = viewOf(settings);
  const faders = RESTING_FADERS.map(offset => view.getFloat32(offset, true));
  return {
    'has a tempo out of range': outside(tempoOf(settings), 40, 399),
    'has a resting fader out of range': faders.some(
      value => value !== -1 && outside(value, 0, 1),
    ),
  };
}

function examine(path: string, file: Uint8Array, profile: Profile): Findings {
  const isEp40 = profile.model === 'ep40';
  if (isPatternPath(path)) {
    return examinePattern(file, profile);
  }
  switch (path) {
    case 'scenes':
      return examineScenes(file);
    case 'settings':
      return examineSettings(file);
    case 'fx_settings':
      return { 'names the phaser': !isEp40 && file[4] > LAST_COMMON_EFFECT };
    case 'live':
      return { 'is only for an EP-40': !isEp40 };
    default:
      return isPadPath(path) ? examinePad(file, profile) : {};
  }
}

/** What would crash this unit on opening the project, whoever wrote it. */
export function flawsOf(project: Uint8Array, profile: Profile): string[] {
  const { files, damage } = readTar(project);
  if (damage) {
    return [`the archive is broken: ${damage}`];
  }
  const flaws = [...files].flatMap(([path, file]) =>
    Object.entries(examine(path, file, profile))
      .filter(([, isFound]) => isFound)
      .map(([flaw]) => `${path} ${flaw}`),
  );
  if (files.has('live') && [...files.keys()].some(isPatternPath)) {
    flaws.push('live has patterns beside it');
  }
  if (project.length > LARGEST_PROJECT) {
    flaws.push('the archive is too large');
  }
  return flaws;
}
