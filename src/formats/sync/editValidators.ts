import {
  MAX_SCENES,
  MAX_SONG_POSITIONS,
  PADS_PER_GROUP,
} from '../../music/limits';
import { GROUPS } from '../../types/ids';
import { PLAY_MODES, TIME_MODES } from '../project/members/padLayout';
import {
  allowNull,
  allowUndefined,
  isBoolean,
  isCount,
  isNumber,
  isString,
  matchArray,
  matchDictionary,
  matchInteger,
  matchObject,
  matchOneOf,
  matchPattern,
  type Validator,
} from './validators';

// These accept all that a unit's fields can hold. `checkProject` enforces the safe ranges before a write.

const isByte = matchInteger(0, 255);
const isPositiveByte = matchInteger(1, 255);
const isPatternId = matchPattern(/^[A-D]\d\d$/);

export function matchGroups(isValue: Validator): Validator {
  return matchObject(Object.fromEntries(GROUPS.map(group => [group, isValue])));
}

export const isPad = matchObject({
  slot: isCount,
  midiChannel: isByte,
  trimStart: isNumber,
  trimLength: isNumber,
  tempo: isNumber,
  volume: isByte,
  pitch: isNumber,
  pan: isNumber,
  attack: isByte,
  release: isByte,
  timeMode: matchOneOf(TIME_MODES),
  stretchBars: isNumber,
  inMuteGroup: isBoolean,
  playMode: matchOneOf(PLAY_MODES),
  root: isByte,
  knobs: allowNull(matchArray(isByte, 2, 2)),
});

export const isSceneLabels = matchDictionary(
  matchPattern(/^\d{1,2}$/),
  matchObject({ name: isString, colour: allowNull(isByte) }),
);

export const isSong = allowNull(matchArray(isByte, 0, MAX_SONG_POSITIONS));

function matchEvent(
  kind: string,
  fields: Record<string, Validator>,
): Validator {
  return matchObject({
    kind: matchOneOf([kind]),
    tick: isCount,
    spare: isNumber,
    ...fields,
  });
}

const EVENT_VALIDATORS = [
  matchEvent('note', {
    pad: isByte,
    pitch: isByte,
    velocity: isByte,
    length: isCount,
  }),
  matchEvent('fader', { parameter: isByte, value: isCount }),
  matchEvent('kept', { data: matchArray(isByte) }),
];
const isEventList = matchArray(event =>
  EVENT_VALIDATORS.some(isValid => isValid(event)),
);

const isScene = matchObject({
  patterns: matchGroups(isByte),
  signature: matchObject({
    numerator: isPositiveByte,
    denominator: isPositiveByte,
  }),
});
const isArrangement = matchObject({
  scenes: matchArray(isScene, 0, MAX_SCENES),
  selectedScene: isCount,
  sceneLabels: isSceneLabels,
  song: isSong,
});
const isPattern = matchObject({ bars: isPositiveByte, events: isEventList });
export const isPadId = matchObject({
  group: matchOneOf(GROUPS),
  pad: matchInteger(1, PADS_PER_GROUP),
});

function matchChange(
  target: string,
  isState: Validator,
  fields: Record<string, Validator> = {},
): Validator {
  return matchObject({
    target: matchOneOf([target]),
    before: isState,
    after: isState,
    ...fields,
  });
}

const CHANGE_VALIDATORS = [
  matchChange('events', isEventList, {
    pattern: isPatternId,
    bars: isPositiveByte,
  }),
  matchChange('pattern', allowNull(isPattern), { pattern: isPatternId }),
  matchChange('bars', isPositiveByte, { pattern: isPatternId }),
  matchChange('arrangement', isArrangement, { renumbers: isBoolean }),
  matchChange('tempo', isNumber),
  matchChange('pad', isPad, { pad: isPadId }),
  matchChange('liveLoops', isBoolean),
];

const isDouble = matchObject({ kind: matchOneOf(['double']) });
const isInsertOrRemove = matchObject({
  kind: matchOneOf(['insert', 'remove']),
  barIndex: isByte,
});
const isBarsRequest = matchObject({
  target: matchObject({
    scene: isPositiveByte,
    group: allowUndefined(matchOneOf(GROUPS)),
  }),
  operation: value => isDouble(value) || isInsertOrRemove(value),
});

export const isEdit = matchObject({
  title: isString,
  detail: isString,
  changes: matchArray(change =>
    CHANGE_VALIDATORS.some(isValid => isValid(change)),
  ),
  barsRequest: allowUndefined(isBarsRequest),
  targetScene: allowUndefined(isPositiveByte),
  mayBeCommitted: allowUndefined(isBoolean),
});
