import { MAX_PATTERNS, numbersUpTo } from '../../music/limits';
import { NO_PATTERN, patternId, scenesUsing } from '../../music/patterns';
import type { Project } from '../../music/project';
import { sceneBars } from '../../music/timeline';
import { AppError } from '../../types/errors';
import { GROUPS, type Group, type PatternId } from '../../types/ids';
import type { Bars } from '../../types/units';

interface Reference {
  /** The scene's number less one. */
  index: number;
  group: Group;
  id: PatternId;
}

function referencesOf({ scenes }: Project): Reference[] {
  return scenes.flatMap(({ patterns }, index) =>
    GROUPS.map(group => ({
      index,
      group,
      id: patternId(group, patterns[group]),
    })),
  );
}

/** Where a scene names an absent pattern, other than those that `original` already had. */
export function newlyDangling(
  project: Project,
  original: Project,
): Reference[] {
  const wasLeftByUnit = ({ index, group, id }: Reference): boolean =>
    !original.patterns[id] &&
    original.scenes[index]?.patterns[group] ===
      project.scenes[index].patterns[group];
  return referencesOf(project).filter(
    reference => !project.patterns[reference.id] && !wasLeftByUnit(reference),
  );
}

function withEmptyPattern(
  project: Project,
  id: PatternId,
  bars: Bars,
): Project {
  const patterns = { ...project.patterns, [id]: { bars, events: [] } };
  return { ...project, patterns };
}

/** Gives one group of a scene an empty pattern that no other scene shares. */
function withOwnPattern(
  project: Project,
  { index, group }: Reference,
  bars: Bars,
): Project {
  const free = numbersUpTo(MAX_PATTERNS).find(number => {
    const id = patternId(group, number);
    return !project.patterns[id] && scenesUsing(project, id).length === 0;
  });
  if (free === undefined) {
    throw new AppError(
      'limit',
      `Scene ${index + 1} needs an empty pattern in group ${group}, but all ${MAX_PATTERNS} are taken. Nothing was written.`,
    );
  }
  const scenes = [...project.scenes];
  const patterns = { ...scenes[index].patterns, [group]: free };
  scenes[index] = { ...scenes[index], patterns };
  return withEmptyPattern({ ...project, scenes }, patternId(group, free), bars);
}

/**
 * Adds the empty patterns that a unit needs behind the scenes, so that none names pattern 0
 * or newly names an absent one. Every scene stays as long as it was.
 */
export function completeScenes(project: Project, original: Project): Project {
  const lengths = project.scenes.map(scene => sceneBars(project, scene));
  const references = referencesOf(project);
  // The length that it showed while absent, unless that would stretch a scene that plays it.
  const barsFor = (id: PatternId): Bars =>
    Math.min(
      project.newPatternBars,
      ...scenesUsing(project, id).map(scene => lengths[scene - 1]),
    );

  let result = project;
  for (const reference of references) {
    const { index, group } = reference;
    if (project.scenes[index].patterns[group] === NO_PATTERN) {
      result = withOwnPattern(
        result,
        reference,
        Math.min(project.newPatternBars, lengths[index]),
      );
    }
  }
  for (const { id } of newlyDangling(result, original)) {
    result = withEmptyPattern(result, id, barsFor(id));
  }
  // A scene of absent patterns shrinks when it shares one with a shorter scene.
  lengths.forEach((bars, index) => {
    if (sceneBars(result, result.scenes[index]) < bars) {
      const own = references.filter(reference => reference.index === index);
      const roomy = own.find(({ id }) => barsFor(id) === bars);
      result = roomy
        ? withEmptyPattern(result, roomy.id, bars)
        : withOwnPattern(result, own[own.length - 1], bars);
    }
  });
  return result;
}
