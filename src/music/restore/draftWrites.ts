import { AppError } from '../../types/errors';
import type { PadId, ProjectNumber } from '../../types/ids';
import { hasMusic } from '../backup';
import { BLANK_PROJECT, scenesOf } from '../blankProject';
import { numbersUpTo, PROJECT_COUNT } from '../limits';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Project } from '../project';
import { alignNotes } from './alignNotes';
import { assignPatterns } from './assignPatterns';
import { assignScenes } from './assignScenes';
import type { Move, ProjectWrite } from './plan';
import {
  fillsEmptyProject,
  getNumbering,
  includesOldSounds,
  type PartsSelection,
  replacesContents,
  type PlanInput,
} from './request';
import { getSelectionPads } from './sceneContent';

function createMissingItemError(item: string): AppError {
  return new AppError('conflict', `This backup has no ${item}.`);
}

function getSourceProject(
  { backup }: PlanInput,
  number: ProjectNumber,
): Project {
  const project = backup.projects[number];
  if (!project) {
    throw createMissingItemError(`project ${number} that can be read`);
  }
  return project;
}

function buildWholeProjectWrite(
  move: Move<ProjectNumber>,
  result: Project,
): ProjectWrite {
  const parts = { patterns: [], scenes: [], pads: ALL_PADS, repointed: [] };
  return { ...move, ...parts, shiftedPads: [], base: 'backup', result };
}

function buildPartsWrite(
  input: PlanInput,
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
  const numbers = getNumbering(selection);
  const backupProject = getSourceProject(input, from);
  const unitProject = input.unit.projects[to];
  if (!unitProject) {
    throw new AppError(
      'damagedProject',
      `Project ${to} on the sampler cannot be read. Restore a whole project over it, or choose another.`,
    );
  }
  const unknown = scenes.find(number => !scenesOf(backupProject)[number - 1]);
  if (unknown !== undefined) {
    throw createMissingItemError(`scene ${unknown} in project ${from}`);
  }
  const pads = [
    ...ALL_PADS.filter(({ group }) => groups.includes(group)),
    ...(selection.pads ?? []),
    ...(includesOldSounds(selection, input.unit) ? oldSoundPads : []),
  ];
  const { source, target, shiftedPads } = alignNotes(
    input,
    { source: backupProject, target: unitProject },
    pads,
    getSelectionPads(backupProject, selection),
  );
  const patternResult = assignPatterns(source, target, patterns, numbers);
  const sceneResult = assignScenes(source, patternResult, scenes, numbers);
  // A project with both live loops and patterns or scenes can crash the firmware.
  const hasLiveLoops = target.hasLiveLoops && sceneResult.project === target;
  const { tempo } = fillsEmptyProject(selection, input.unit) ? source : target;
  const arranged = { ...sceneResult.project, hasLiveLoops, tempo };
  return {
    from,
    to,
    base: 'unit',
    result: replacePads(arranged, pads, id => padAt(source, id)),
    patterns: patternResult.placements,
    scenes: sceneResult.placements,
    pads,
    repointed: [],
    shiftedPads,
  };
}

function buildFullRestoreWrite(
  { backup, unit, request }: PlanInput,
  number: ProjectNumber,
): ProjectWrite[] {
  const move = { from: number, to: number };
  const [source, existing] = [backup.projects[number], unit.projects[number]];
  const existingHasMusic = existing !== undefined && hasMusic(existing);
  if (source) {
    // An empty source project overwrites music only when `request.replace` is set.
    const wipes = existingHasMusic && !hasMusic(source);
    return wipes && !replacesContents(request)
      ? []
      : [buildWholeProjectWrite(move, source)];
  }
  const empties =
    replacesContents(request) &&
    !backup.damagedProjects?.includes(number) &&
    (existingHasMusic || !existing);
  return empties
    ? [{ ...buildWholeProjectWrite(move, BLANK_PROJECT), base: 'blank' }]
    : [];
}

/** Builds the project writes. Restored pads still reference the backup's slots. */
export function buildDraftWrites(
  input: PlanInput,
  oldSoundPads: readonly PadId[],
): ProjectWrite[] {
  const { request } = input;
  switch (request.kind) {
    case 'sounds':
      return [];
    case 'parts':
      return [buildPartsWrite(input, request, oldSoundPads)];
    case 'project': {
      const { from, to = from } = request;
      return [
        buildWholeProjectWrite({ from, to }, getSourceProject(input, from)),
      ];
    }
    case 'everything':
      return numbersUpTo(PROJECT_COUNT).flatMap(number =>
        buildFullRestoreWrite(input, number),
      );
  }
}
