import { MAX_INTERVAL, MIN_INTERVAL } from '../../music/chords/chords';
import { KIT_KINDS } from '../../music/kit';
import { LAST_SLOT, MAX_PITCH, PADS_PER_GROUP } from '../../music/limits';
import { MODELS } from '../../types/ids';
import { isJsonObject } from '../jsonObject';
import { isSetting } from '../wav/settingsJson';
import {
  isEdit,
  isPad,
  isSceneLabels,
  isSong,
  matchGroups,
} from './editValidators';
import {
  allowNull,
  isContentId,
  isCount,
  isIsoTime,
  isString,
  matchArray,
  matchInteger,
  matchObject,
  matchOneOf,
} from './validators';

const MAX_SAMPLE_RATE = 384_000;

const isPitch = matchInteger(0, MAX_PITCH);

const isSoundInfo = matchObject({
  name: isString,
  channels: matchOneOf([1, 2]),
  sampleRate: matchInteger(1, MAX_SAMPLE_RATE),
  size: isCount,
  crc: isCount,
  settings: value =>
    isJsonObject(value) && Object.entries(value).every(isSetting),
});

const isSoundList = matchArray(
  matchObject({
    slot: matchInteger(1, LAST_SLOT),
    info: isSoundInfo,
    content: isContentId,
  }),
  0,
  LAST_SLOT,
);

export const isKept = matchObject({ sceneLabels: isSceneLabels, song: isSong });
export const isKitPads = matchGroups(
  matchArray(isPad, PADS_PER_GROUP, PADS_PER_GROUP),
);

export const isProjectValue = matchObject({
  name: isString,
  model: allowNull(matchOneOf(MODELS)),
  firmware: isString,
  content: isContentId,
  kept: isKept,
  sounds: isSoundList,
  edits: matchArray(isEdit),
});

export const isKitValue = matchObject({
  kind: matchOneOf(KIT_KINDS),
  name: isString,
  model: matchOneOf(MODELS),
  pads: isKitPads,
  sounds: isSoundList,
  createdAt: isIsoTime,
});

export const isMidiPatternValue = matchObject({
  name: isString,
  content: isContentId,
  barCount: isCount,
  noteCount: isCount,
  createdAt: isIsoTime,
});

export const isNoteTemplateValue = matchObject({
  name: isString,
  notes: matchArray(isPitch, PADS_PER_GROUP, PADS_PER_GROUP),
});

export const isChordValue = matchObject({
  intervals: matchArray(matchInteger(MIN_INTERVAL, MAX_INTERVAL), 1, MAX_PITCH),
});
