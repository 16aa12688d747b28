import equal from 'fast-deep-equal';
import { count, formatTempo, listed } from '../../text/quantities';
import { GROUPS, type SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { numbersUpTo } from '../limits';
import { patternId } from '../patterns';
import { formatSignature } from '../time';
import { songOf } from '../timeline';
import { comparePads } from './comparePads';
import { comparePatterns } from './comparePatterns';
import {
  type Difference,
  describeEachSide,
  describeOneSided,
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
  const describeTempo = ({ project }: ProjectSide): string =>
    `${formatTempo(project.tempo)} BPM`;
  const description = `The tempo is ${describeEachSide(sides, describeTempo)}.`;
  return describeTempo(sides[0]) === describeTempo(sides[1])
    ? []
    : [{ part: 'tempo', status: 'changed', description }];
}

function compareSettings([first, second]: Sides): Difference[] {
  const fields = (Object.keys(SETTING_NAMES) as SettingField[]).filter(
    field => !equal(first.project[field], second.project[field]),
  );
  const names = listed(fields.map(field => SETTING_NAMES[field]));
  const description = `The settings differ in ${names}.`;
  return fields.length > 0
    ? [{ part: 'settings', fields, status: 'changed', description }]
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
  const lengths = describeEachSide(sides, ({ project }) =>
    count(songOf(project).length, 'position'),
  );
  const more = a.length === b.length ? '' : ` It has ${lengths}.`;
  const description = `The song first differs at position ${position}.${more}`;
  return [{ part: 'song', status: 'changed', description }];
}

/** The scene’s four pattern ids and its time signature, as displayed. */
function getSceneFields(
  { project }: ProjectSide,
  number: SceneNumber,
): string[] {
  const { patterns, signature } = scenesOf(project)[number - 1];
  return [
    ...GROUPS.map(group => patternId(group, patterns[group])),
    formatSignature(signature),
  ];
}

function compareScene(sides: Sides, scene: SceneNumber): Difference[] {
  const subject = `Scene ${scene}`;
  const sidesWithScene = sides.filter(
    side => scenesOf(side.project).length >= scene,
  );
  if (sidesWithScene.length === 1) {
    const only = describeOneSided(
      subject,
      sidesWithScene[0],
      sidesWithScene[0] === sides[0],
    );
    return [{ part: 'scene', scene, ...only }];
  }
  const [a, b] = sides.map(side => getSceneFields(side, scene));
  const has = describeEachSide(sides, side =>
    getSceneFields(side, scene)
      .filter((_, index) => a[index] !== b[index])
      .join(', '),
  );
  const description = `${subject} has ${has}.`;
  return equal(a, b)
    ? []
    : [{ part: 'scene', scene, status: 'changed', description }];
}

/** `first` and `second` may have different project numbers. */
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
