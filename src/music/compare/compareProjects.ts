import equal from 'fast-deep-equal';
import { count, formatTempo, listed } from '../../text/quantities';
import { GROUPS, type SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { numbersUpTo } from '../limits';
import { patternId } from '../patterns';
import { songOf } from '../timeline';
import { comparePads } from './comparePads';
import { comparePatterns } from './comparePatterns';
import {
  type Difference,
  onEachSide,
  onlyOnOneSide,
  type ProjectSide,
  type SettingField,
} from './comparison';

type Sides = readonly [ProjectSide, ProjectSide];

const SETTING_NAMES: Record<SettingField, string> = {
  swing: 'swing',
  scale: 'scale',
  key: 'key',
  faders: 'faders',
  effects: 'effects',
  newPatternBars: 'the length of new patterns',
  hasLiveLoops: 'loops that start by themselves',
};

function compareTempo(sides: Sides): Difference[] {
  const tempoOf = ({ project }: ProjectSide): string =>
    `${formatTempo(project.tempo)} BPM`;
  const words = `The tempo is ${onEachSide(sides, tempoOf)}.`;
  return tempoOf(sides[0]) === tempoOf(sides[1])
    ? []
    : [{ part: 'tempo', status: 'changed', words }];
}

function compareSettings([first, second]: Sides): Difference[] {
  const fields = (Object.keys(SETTING_NAMES) as SettingField[]).filter(
    field => !equal(first.project[field], second.project[field]),
  );
  const names = listed(fields.map(field => SETTING_NAMES[field]));
  const words = `The settings differ in ${names}.`;
  return fields.length > 0
    ? [{ part: 'settings', fields, status: 'changed', words }]
    : [];
}

function compareSong(sides: Sides): Difference[] {
  const [a, b] = sides.map(({ project }) => songOf(project));
  const position = numbersUpTo(Math.max(a.length, b.length)).find(
    each => a[each - 1] !== b[each - 1],
  );
  if (position === undefined) {
    return [];
  }
  const lengths = onEachSide(sides, ({ project }) =>
    count(songOf(project).length, 'position'),
  );
  const more = a.length === b.length ? '' : ` It has ${lengths}.`;
  const words = `The song first differs at position ${position}.${more}`;
  return [{ part: 'song', status: 'changed', words }];
}

/** Its four patterns and its time signature, as they are shown. */
function makeUpOf({ project }: ProjectSide, number: SceneNumber): string[] {
  const { patterns, signature } = scenesOf(project)[number - 1];
  return [
    ...GROUPS.map(group => patternId(group, patterns[group])),
    `${signature.numerator}/${signature.denominator}`,
  ];
}

function compareScene(sides: Sides, scene: SceneNumber): Difference[] {
  const subject = `Scene ${scene}`;
  const holders = sides.filter(side => scenesOf(side.project).length >= scene);
  if (holders.length === 1) {
    const only = onlyOnOneSide(subject, holders[0], holders[0] === sides[0]);
    return [{ part: 'scene', scene, ...only }];
  }
  const [a, b] = sides.map(side => makeUpOf(side, scene));
  const has = onEachSide(sides, side =>
    makeUpOf(side, scene)
      .filter((_, index) => a[index] !== b[index])
      .join(', '),
  );
  const words = `${subject} has ${has}.`;
  return equal(a, b)
    ? []
    : [{ part: 'scene', scene, status: 'changed', words }];
}

/** The two need not have the same number, so a project can be held against a copy of it. */
export function compareProjects(
  first: ProjectSide,
  second: ProjectSide,
): Difference[] {
  const sides: Sides = [first, second];
  const lastScene = Math.max(
    ...sides.map(side => scenesOf(side.project).length),
  );
  return [
    ...compareTempo(sides),
    ...compareSettings(sides),
    ...compareSong(sides),
    ...numbersUpTo(lastScene).flatMap(scene => compareScene(sides, scene)),
    ...comparePatterns(first, second),
    ...comparePads(first, second),
  ];
}
