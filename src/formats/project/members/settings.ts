import { BLANK_PROJECT } from '../../../music/blankProject';
import { FADER_PARAMETERS } from '../../../music/faders';
import { byGroup } from '../../../music/groups';
import { MAX_BARS, MAX_TEMPO, MIN_TEMPO } from '../../../music/limits';
import type { Fader, Project } from '../../../music/project';
import { KEY_NAMES, SCALES } from '../../../music/scales';
import { GROUPS, type Group } from '../../../types/ids';
import { damaged } from '../refusals';
import { FADER_PARAMETER } from './event';
import {
  decimal,
  field,
  longestForm,
  readField,
  shortestForm,
  whole,
  writeFields,
  type Field,
  type FieldValue,
  type GrowingLayout,
  type Range,
} from './fields';

export const SETTINGS_OWNER = 'Project settings';

export const TEMPO = field(
  'Float32',
  4,
  decimal('tempo', MIN_TEMPO, MAX_TEMPO),
);

const SIZES = { old: 220, usual: 222, withScale: 224 };
const NEVER_MOVED = -1;

const FIELDS = {
  tempo: TEMPO,
  swing: field('Uint8', 220, whole('swing', 0, 12)),
  newPatternBars: field('Uint8', 221, whole('new pattern length', 1, MAX_BARS)),
  scale: field('Uint8', 222, whole('scale', 0, SCALES.length - 1)),
  key: field('Uint8', 223, whole('key', 0, KEY_NAMES.length - 1)),
};

type Setting = keyof typeof FIELDS;
type Settings = Pick<Project, Setting | 'faders'>;

const RESTING: Range = {
  label: 'fader position',
  accepts: value => value === NEVER_MOVED || (value >= 0 && value <= 1),
};

const FADER_FIELDS = byGroup(group => {
  const index = GROUPS.indexOf(group);
  return {
    parameter: field('Uint8', 216 + index, FADER_PARAMETER),
    resting: FADER_PARAMETERS.map((_, parameter) =>
      field('Float32', 24 + 48 * index + 4 * parameter, RESTING),
    ),
  };
});

function faderValues(group: Group, fader: Fader): FieldValue[] {
  const { parameter, resting } = FADER_FIELDS[group];
  return [
    [parameter, fader.parameter],
    ...resting.map((each, index): FieldValue => [
      each,
      fader.resting[index] ?? NEVER_MOVED,
    ]),
  ];
}

function valuesOf(settings: Settings): FieldValue[] {
  const names = Object.keys(FIELDS) as Setting[];
  return [
    ...names.map((name): FieldValue => [FIELDS[name], settings[name]]),
    ...GROUPS.flatMap(group => faderValues(group, settings.faders[group])),
  ];
}

const BLANK_VALUES = valuesOf(BLANK_PROJECT);

export const SETTINGS_FIELDS: readonly Field[] = BLANK_VALUES.map(
  ([each]) => each,
);

export const SETTINGS_LAYOUT: GrowingLayout = {
  sizes: Object.values(SIZES),
  blank: writeFields(
    new Uint8Array(SIZES.withScale),
    BLANK_VALUES,
    SETTINGS_OWNER,
  ),
};

/** Exactly what a unit saves for a new project. Anything invented has forced a format. */
export const DEFAULT_SETTINGS = SETTINGS_LAYOUT.blank.subarray(0, SIZES.usual);

function decodeFader(bytes: Uint8Array, group: Group): Fader {
  const { parameter, resting } = FADER_FIELDS[group];
  return {
    parameter: readField(bytes, parameter, 0),
    resting: resting
      .map(each => readField(bytes, each, NEVER_MOVED))
      .map(value => (value === NEVER_MOVED ? null : value)),
  };
}

export function decodeSettings(stored: Uint8Array): Settings {
  if (stored.length < SIZES.old) {
    throw damaged('Its settings are incomplete');
  }
  const bytes = longestForm(stored, SETTINGS_LAYOUT);
  const read = (name: Setting): number =>
    readField(bytes, FIELDS[name], BLANK_PROJECT[name]);
  return {
    tempo: read('tempo'),
    swing: read('swing'),
    newPatternBars: read('newPatternBars'),
    scale: read('scale'),
    key: read('key'),
    faders: byGroup(group => decodeFader(bytes, group)),
  };
}

/** Writes only the values in which `settings` differs from the stored member. */
export function patchSettings(
  stored: Uint8Array,
  settings: Settings,
): Uint8Array {
  const before = valuesOf(decodeSettings(stored)).map(([, value]) => value);
  const changed = valuesOf(settings).filter(
    ([, value], index) => value !== before[index],
  );
  const bytes = longestForm(stored, SETTINGS_LAYOUT);
  writeFields(bytes, changed, SETTINGS_OWNER);
  return shortestForm(bytes, stored.length, SETTINGS_LAYOUT);
}
