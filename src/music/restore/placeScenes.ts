import equal from 'fast-deep-equal';
import { AppError } from '../../types/errors';
import type { Group, PatternId, SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { withPattern } from '../edits/applyEdit';
import { byGroup } from '../groups';
import { MAX_SCENES } from '../limits';
import {
  numberOfPattern,
  patternId,
  patternsOfScene,
  scenesUsing,
} from '../patterns';
import type { Pattern, Project, Scene } from '../project';
import { sceneBars } from '../timeline';
import {
  isFreePattern,
  isSilent,
  noFreePattern,
  patternIdsOf,
  type Placed,
} from './placePatterns';
import type { Move, Placement } from './plan';
import { inOrder, type Numbering } from './request';
import { playsTheSame, soundingPatterns } from './sceneMusic';

interface Job {
  source: Project;
  /** Patterns that this restore has placed for their own sake. */
  pinned: readonly PatternId[];
  /** The unit's scenes that are still to be replaced, so that their patterns may go. */
  leaving: Set<SceneNumber>;
}

/** Where one group of a scene finds its pattern, and what must first be stored there. */
function homeForPattern(
  { source, pinned, leaving }: Job,
  project: Project,
  scene: Scene,
  group: Group,
): { id: PatternId; store: Pattern | null } {
  const ids = patternIdsOf(group);
  const ownId = patternId(group, scene.patterns[group]);
  const bars = sceneBars(source, scene);
  const wanted = source.patterns[ownId] ?? { bars, events: [] };
  const isRest = wanted.events.length === 0;
  const notesSetLength = soundingPatterns(source, scene).some(
    pattern => pattern?.bars === bars,
  );

  const fits = (id: PatternId): boolean =>
    isRest && notesSetLength
      ? isSilent(project, id) && (project.patterns[id]?.bars ?? 0) <= bars
      : equal(project.patterns[id], wanted);
  const isFree = (id: PatternId): boolean =>
    !pinned.includes(id) && isFreePattern(project, id);
  const isLeaving = (id: PatternId): boolean => {
    const users = pinned.includes(id) ? [] : scenesUsing(project, id);
    return users.length > 0 && users.every(user => leaving.has(user));
  };

  const id =
    ids.find(
      each => each === ownId && (fits(each) || isFree(each) || isLeaving(each)),
    ) ??
    // A rest gets a pattern of its own, or recording into it would change another scene.
    ids.find(each => !isRest && fits(each)) ??
    ids.find(isFree) ??
    ids.find(fits);
  if (!id) {
    throw noFreePattern(group);
  }
  return { id, store: fits(id) ? null : wanted };
}

function withScene(
  job: Job,
  target: Project,
  { from, to }: Move<SceneNumber>,
): Project {
  if (to > MAX_SCENES) {
    throw new AppError(
      'limit',
      `A project holds at most ${MAX_SCENES} scenes. Remove one, or restore to another project.`,
    );
  }
  const scene = scenesOf(job.source)[from - 1];
  let project = target;
  const patterns = byGroup(group => {
    const { id, store } = homeForPattern(job, project, scene, group);
    project = store ? withPattern(project, id, store) : project;
    return numberOfPattern(id);
  });
  const scenes = [...project.scenes];
  scenes[to - 1] = { patterns, signature: scene.signature };
  const label = job.source.sceneLabels[from];
  const sceneLabels = { ...project.sceneLabels, ...(label && { [to]: label }) };
  return { ...project, scenes, sceneLabels };
}

/** The scene that plays what the source's does, or 0. */
function findCopy(
  source: Project,
  project: Project,
  from: SceneNumber,
): SceneNumber {
  const wanted = scenesOf(source)[from - 1];
  const index = project.scenes.findIndex(scene =>
    playsTheSame([source, wanted], [project, scene]),
  );
  return index + 1;
}

function outcomeIn(
  source: Project,
  project: Project,
  { from, to }: Move<SceneNumber>,
): Placement<SceneNumber>['outcome'] {
  const held: Scene | undefined = project.scenes[to - 1];
  if (!held) {
    return 'added';
  }
  if (playsTheSame([source, scenesOf(source)[from - 1]], [project, held])) {
    return 'alreadyThere';
  }
  return soundingPatterns(project, held).some(Boolean) ? 'replaces' : 'added';
}

/** The scenes to be replaced, by the scene that replaces each. The rest are added at the end. */
function scenesToReplace(
  source: Project,
  project: Project,
  selected: readonly SceneNumber[],
  numbering: Numbering,
): Map<SceneNumber, SceneNumber> {
  const { scenes, patterns } = project;
  if (
    scenes.length === 1 &&
    patternsOfScene(scenes[0]).every(id => !patterns[id])
  ) {
    // Nobody has used the scene that every project begins with.
    return new Map([[selected[0], 1]]);
  }
  const existing = selected.filter(number => number <= scenes.length);
  // Scenes added at the end can get lower numbers, which restoring again must not replace.
  const wereAdded =
    existing.length < selected.length &&
    selected.every(number => findCopy(source, project, number) > 0);
  const replaced = numbering === 'own' && !wereAdded ? existing : [];
  return new Map(replaced.map(number => [number, number]));
}

/** No scene but those that are replaced sounds any different afterwards. */
export function placeScenes(
  source: Project,
  target: Placed<PatternId>,
  numbers: readonly SceneNumber[],
  numbering: Numbering,
): Placed<SceneNumber> {
  const selected = inOrder(numbers);
  const start = { ...target.project, scenes: scenesOf(target.project) };
  const replacing = scenesToReplace(source, start, selected, numbering);
  const job: Job = {
    source,
    pinned: target.placements.map(({ to }) => to),
    leaving: new Set(replacing.values()),
  };
  let project: Project = start;
  const placements: Placement<SceneNumber>[] = [];
  for (const from of selected) {
    const to =
      replacing.get(from) ??
      (findCopy(source, project, from) || project.scenes.length + 1);
    const move = { from, to };
    if (outcomeIn(source, project, move) !== 'alreadyThere') {
      project = withScene(job, project, move);
    }
    job.leaving.delete(to);
    placements.push({ ...move, outcome: outcomeIn(source, start, move) });
  }
  return { project: project === start ? target.project : project, placements };
}
