import equal from 'fast-deep-equal';
import { AppError } from '../../types/errors';
import type { Group, PatternId, SceneNumber } from '../../types/ids';
import { sortDistinct } from '../../types/numbers';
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
  createPatternLimitError,
  getPatternIds,
  type AssignmentResult,
} from './assignPatterns';
import type { Move, Placement } from './plan';
import type { Numbering } from './request';
import { isSameSceneContent, getAudiblePatterns } from './sceneContent';

interface PlanState {
  source: Project;
  /** Destinations of explicitly selected patterns; never overwritten. */
  pinned: readonly PatternId[];
  /** Target scenes not yet replaced; patterns that only they reference may be overwritten. */
  pendingReplacements: Set<SceneNumber>;
}

/** Returns the destination pattern for `group`, and the pattern to store there, if any. */
function assignScenePattern(
  { source, pinned, pendingReplacements }: PlanState,
  project: Project,
  scene: Scene,
  group: Group,
): { id: PatternId; store: Pattern | null } {
  const ids = getPatternIds(group);
  const ownId = patternId(group, scene.patterns[group]);
  const bars = sceneBars(source, scene);
  const required = source.patterns[ownId] ?? { bars, events: [] };
  const isRest = required.events.length === 0;
  const notesSetLength = getAudiblePatterns(source, scene).some(
    pattern => pattern?.bars === bars,
  );

  const isEquivalent = (id: PatternId): boolean =>
    isRest && notesSetLength
      ? isSilent(project, id) && (project.patterns[id]?.bars ?? 0) <= bars
      : equal(project.patterns[id], required);
  const isFree = (id: PatternId): boolean =>
    !pinned.includes(id) && isFreePattern(project, id);
  const isReplaceable = (id: PatternId): boolean => {
    const users = pinned.includes(id) ? [] : scenesUsing(project, id);
    return (
      users.length > 0 && users.every(user => pendingReplacements.has(user))
    );
  };

  const id =
    ids.find(
      each =>
        each === ownId &&
        (isEquivalent(each) || isFree(each) || isReplaceable(each)),
    ) ??
    // An empty pattern is not shared, because recording into it would change another scene.
    ids.find(each => !isRest && isEquivalent(each)) ??
    ids.find(isFree) ??
    ids.find(isEquivalent);
  if (!id) {
    throw createPatternLimitError(group);
  }
  return { id, store: isEquivalent(id) ? null : required };
}

function writeScene(
  state: PlanState,
  target: Project,
  { from, to }: Move<SceneNumber>,
): Project {
  if (to > MAX_SCENES) {
    throw new AppError(
      'limit',
      `A project holds at most ${MAX_SCENES} scenes. Remove one, or restore to another project.`,
    );
  }
  const scene = scenesOf(state.source)[from - 1];
  let project = target;
  const patterns = byGroup(group => {
    const { id, store } = assignScenePattern(state, project, scene, group);
    project = store ? withPattern(project, id, store) : project;
    return numberOfPattern(id);
  });
  const scenes = [...project.scenes];
  scenes[to - 1] = { patterns, signature: scene.signature };
  const label = state.source.sceneLabels[from];
  const sceneLabels = { ...project.sceneLabels, ...(label && { [to]: label }) };
  return { ...project, scenes, sceneLabels };
}

/** Returns the number of the scene in `project` equal to source scene `from`, or 0. */
function findCopy(
  source: Project,
  project: Project,
  from: SceneNumber,
): SceneNumber {
  const required = scenesOf(source)[from - 1];
  const index = project.scenes.findIndex(scene =>
    isSameSceneContent([source, required], [project, scene]),
  );
  return index + 1;
}

function getSceneOutcome(
  source: Project,
  project: Project,
  { from, to }: Move<SceneNumber>,
): Placement<SceneNumber>['outcome'] {
  const existing: Scene | undefined = project.scenes[to - 1];
  if (!existing) {
    return 'added';
  }
  if (
    isSameSceneContent(
      [source, scenesOf(source)[from - 1]],
      [project, existing],
    )
  ) {
    return 'alreadyThere';
  }
  return getAudiblePatterns(project, existing).some(Boolean)
    ? 'replaces'
    : 'added';
}

/** Maps source scenes to the target scenes they replace. Unmapped scenes are appended. */
function findScenesToReplace(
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
    // The default first scene is unused.
    return new Map([[selected[0], 1]]);
  }
  const existing = selected.filter(number => number <= scenes.length);
  // Appended scenes can get lower numbers; a repeated restore must not replace them.
  const wereAdded =
    existing.length < selected.length &&
    selected.every(number => findCopy(source, project, number) > 0);
  const replaced = numbering === 'own' && !wereAdded ? existing : [];
  return new Map(replaced.map(number => [number, number]));
}

/** Copies scenes `numbers` into `target`. Scenes that are not replaced keep their content. */
export function assignScenes(
  source: Project,
  target: AssignmentResult<PatternId>,
  numbers: readonly SceneNumber[],
  numbering: Numbering,
): AssignmentResult<SceneNumber> {
  const selected = sortDistinct(numbers);
  const start = { ...target.project, scenes: scenesOf(target.project) };
  const replacing = findScenesToReplace(source, start, selected, numbering);
  const state: PlanState = {
    source,
    pinned: target.placements.map(({ to }) => to),
    pendingReplacements: new Set(replacing.values()),
  };
  let project: Project = start;
  const placements: Placement<SceneNumber>[] = [];
  for (const from of selected) {
    const to =
      replacing.get(from) ??
      (findCopy(source, project, from) || project.scenes.length + 1);
    const move = { from, to };
    if (getSceneOutcome(source, project, move) !== 'alreadyThere') {
      project = writeScene(state, project, move);
    }
    state.pendingReplacements.delete(to);
    placements.push({ ...move, outcome: getSceneOutcome(source, start, move) });
  }
  return { project: project === start ? target.project : project, placements };
}
