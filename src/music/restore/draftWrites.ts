import { AppError } from '../../types/errors';
import type { PadId, ProjectNumber } from '../../types/ids';
import { holdsMusic } from '../backup';
import { BLANK_PROJECT, scenesOf } from '../blankProject';
import { numbersUpTo, PROJECT_COUNT } from '../limits';
import { ALL_PADS, padAt } from '../pads';
import type { Project } from '../project';
import { placePatterns } from './placePatterns';
import { placeScenes } from './placeScenes';
import type { Move, ProjectWrite } from './plan';
import {
  type PartsSelection,
  replacesContents,
  type Situation,
} from './request';
import { withPads } from './withPads';

function notInBackup(what: string): AppError {
  return new AppError('conflict', `This backup has no ${what}.`);
}

function projectOf({ backup }: Situation, number: ProjectNumber): Project {
  const project = backup.projects[number];
  if (!project) {
    throw notInBackup(`project ${number} that can be read`);
  }
  return project;
}

function wholeProject(
  move: Move<ProjectNumber>,
  result: Project,
): ProjectWrite {
  const parts = { patterns: [], scenes: [], pads: ALL_PADS, repointed: [] };
  return { ...move, ...parts, base: 'backup', result };
}

function someParts(
  situation: Situation,
  selection: PartsSelection,
  oldSoundPads: readonly PadId[],
): ProjectWrite {
  const {
    from,
    to = from,
    patterns = [],
    scenes = [],
    groups = [],
  } = selection;
  const { numbers = from === to ? 'own' : 'free', withOldSounds } = selection;
  const source = projectOf(situation, from);
  const target = situation.unit.projects[to];
  if (!target) {
    throw new AppError(
      'damagedProject',
      `Project ${to} on the sampler cannot be read. Restore a whole project over it, or choose another.`,
    );
  }
  const unknown = scenes.find(number => !scenesOf(source)[number - 1]);
  if (unknown !== undefined) {
    throw notInBackup(`scene ${unknown} in project ${from}`);
  }
  const withPatterns = placePatterns(source, target, patterns, numbers);
  const withScenes = placeScenes(source, withPatterns, scenes, numbers);
  const pads = [
    ...ALL_PADS.filter(({ group }) => groups.includes(group)),
    ...(withOldSounds ? oldSoundPads : []),
  ];
  // Patterns or scenes beside loops that start by themselves have crashed a unit.
  const hasLiveLoops = target.hasLiveLoops && withScenes.project === target;
  const arranged = { ...withScenes.project, hasLiveLoops };
  return {
    from,
    to,
    base: 'unit',
    result: withPads(arranged, pads, id => padAt(source, id)),
    patterns: withPatterns.placements,
    scenes: withScenes.placements,
    pads,
    repointed: [],
  };
}

function partOfEverything(
  { backup, unit, request }: Situation,
  number: ProjectNumber,
): ProjectWrite[] {
  const move = { from: number, to: number };
  const [source, held] = [backup.projects[number], unit.projects[number]];
  const heldMusic = held !== undefined && holdsMusic(held);
  if (source) {
    // Only replacing the unit's contents puts an empty project over someone's music.
    const wipes = heldMusic && !holdsMusic(source);
    return wipes && !replacesContents(request)
      ? []
      : [wholeProject(move, source)];
  }
  const empties =
    replacesContents(request) &&
    !backup.damagedProjects?.includes(number) &&
    (heldMusic || !held);
  return empties
    ? [{ ...wholeProject(move, BLANK_PROJECT), base: 'blank' }]
    : [];
}

/** The projects as they will be, except that restored pads still name the backup's slots. */
export function draftWrites(
  situation: Situation,
  oldSoundPads: readonly PadId[],
): ProjectWrite[] {
  const { request } = situation;
  switch (request.kind) {
    case 'sounds':
      return [];
    case 'parts':
      return [someParts(situation, request, oldSoundPads)];
    case 'project': {
      const { from, to = from } = request;
      return [wholeProject({ from, to }, projectOf(situation, from))];
    }
    case 'everything':
      return numbersUpTo(PROJECT_COUNT).flatMap(number =>
        partOfEverything(situation, number),
      );
  }
}
