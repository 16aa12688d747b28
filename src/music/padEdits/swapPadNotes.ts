import equal from 'fast-deep-equal';
import type { PadId, PatternId } from '../../types/ids';
import type { Bars } from '../../types/units';
import { assertPatternFits } from '../bars/barLimits';
import { repeatPattern } from '../bars/patternBars';
import { scenesOf } from '../blankProject';
import { withPattern } from '../edits/applyEdit';
import { insertEvents } from '../edits/eventLists';
import { getEventPad, mapGroupEvents, reassignEvent } from '../edits/padEvents';
import { MAX_PATTERNS, numbersUpTo } from '../limits';
import {
  findFreePatternNumber,
  longestBars,
  NO_PATTERN,
  patternId,
  scenesUsing,
} from '../patterns';
import type { Pattern, Project, Scene, TimeSignature } from '../project';
import { getScenePattern } from '../scenes';
import { FOUR_FOUR, ticksPerBar } from '../time';
import { sceneBars } from '../timeline';

// Patterns belong to one group. Across groups, a pad's notes therefore move into whichever pattern
// each scene plays beside theirs, and a pattern that scenes share is split where they now differ.

/** A pad, and the pattern of its group that plays in some passage. */
interface Side {
  pad: PadId;
  pattern: Pattern;
}

/** The bars after which both patterns restart together, capped at `maxBars`. */
function getCommonBars(first: Bars, second: Bars, maxBars: Bars): Bars {
  return (
    numbersUpTo(maxBars).find(
      bars => bars % first === 0 && bars % second === 0,
    ) ?? maxBars
  );
}

/** `own.pattern`, with the events of `own.pad` replaced by those of `other.pad`. */
function buildSwappedPattern(
  own: Side,
  other: Side,
  maxBars: Bars,
  signature: TimeSignature,
): Pattern {
  const remaining = {
    ...own.pattern,
    events: own.pattern.events.filter(
      event => getEventPad(event) !== own.pad.pad,
    ),
  };
  const incoming = {
    ...other.pattern,
    events: other.pattern.events
      .filter(event => getEventPad(event) === other.pad.pad)
      .map(event => reassignEvent(event, own.pad.pad)),
  };
  if (incoming.events.length === 0) {
    return remaining;
  }
  const bars = getCommonBars(remaining.bars, incoming.bars, maxBars);
  const barTicks = ticksPerBar(signature);
  const events = insertEvents(
    repeatPattern(remaining, bars, barTicks).events,
    repeatPattern(incoming, bars, barTicks).events,
  );
  assertPatternFits({ bars, events }, own.pad.group, signature);
  return { bars, events };
}

function getSceneSide(project: Project, scene: Scene, pad: PadId): Side {
  return { pad, pattern: getScenePattern(project, scene, pad.group) };
}

/** Updates, in `project`, the patterns that scenes play in the group of `own`. Notes are read from `source`. */
function swapInScenes(
  project: Project,
  source: Project,
  own: PadId,
  other: PadId,
): Project {
  const { group } = own;
  const plans = scenesOf(source).map((scene, sceneIndex) => {
    const side = getSceneSide(source, scene, own);
    const pattern = buildSwappedPattern(
      side,
      getSceneSide(source, scene, other),
      sceneBars(source, scene),
      scene.signature,
    );
    const oldNumber = scene.patterns[group];
    return {
      sceneIndex,
      pattern,
      oldNumber,
      newNumber: oldNumber,
      isChanged: !equal(pattern, side.pattern),
    };
  });

  let result = project;
  const assignedPlans = plans.filter(plan => !plan.isChanged);
  for (const plan of plans.filter(({ isChanged }) => isChanged)) {
    const sharers = assignedPlans.filter(
      ({ oldNumber }) => oldNumber === plan.oldNumber,
    );
    const duplicate = sharers.find(({ pattern }) =>
      equal(pattern, plan.pattern),
    );
    const canKeepNumber = sharers.length === 0 && plan.oldNumber !== NO_PATTERN;
    const newNumber = canKeepNumber
      ? plan.oldNumber
      : (duplicate?.newNumber ?? findFreePatternNumber(result, group));
    const scenes = result.scenes.map((scene, index) =>
      index === plan.sceneIndex
        ? { ...scene, patterns: { ...scene.patterns, [group]: newNumber } }
        : scene,
    );
    result = withPattern(
      { ...result, scenes },
      patternId(group, newNumber),
      plan.pattern,
    );
    assignedPlans.push({ ...plan, newNumber });
  }
  return result;
}

/** A pad, and a pattern of its group that no scene plays. */
interface UnusedPattern {
  pad: PadId;
  id: PatternId;
}

function swapBetweenPatterns(
  project: Project,
  first: UnusedPattern,
  second: UnusedPattern,
): Project {
  const maxBars = longestBars(project, [first.id, second.id]);
  const getSide = ({ pad, id }: UnusedPattern): Side => ({
    pad,
    pattern: project.patterns[id] ?? { bars: maxBars, events: [] },
  });
  return {
    ...project,
    patterns: {
      ...project.patterns,
      [first.id]: buildSwappedPattern(
        getSide(first),
        getSide(second),
        maxBars,
        FOUR_FOUR,
      ),
      [second.id]: buildSwappedPattern(
        getSide(second),
        getSide(first),
        maxBars,
        FOUR_FOUR,
      ),
    },
  };
}

/** Notes outside every scene go to the same pattern number if no scene plays that either, or else to a free one. */
function swapOutsideScenes(
  project: Project,
  first: PadId,
  second: PadId,
): Project {
  const isUnused = ({ id }: UnusedPattern): boolean =>
    scenesUsing(project, id).length === 0;
  const hasPadEvents = ({ id, pad }: UnusedPattern): boolean =>
    project.patterns[id]?.events.some(
      event => getEventPad(event) === pad.pad,
    ) ?? false;
  const pairs = numbersUpTo(MAX_PATTERNS)
    .map(number =>
      [first, second].map(pad => ({ pad, id: patternId(pad.group, number) })),
    )
    .filter(pair => pair.some(hasPadEvents));
  const unpaired = pairs
    .filter(pair => !pair.every(isUnused))
    .flat()
    .filter(isUnused)
    .filter(hasPadEvents);

  let result = project;
  for (const pair of pairs.filter(candidate => candidate.every(isUnused))) {
    result = swapBetweenPatterns(result, pair[0], pair[1]);
  }
  for (const pattern of unpaired) {
    const pad = pattern.pad === first ? second : first;
    const id = patternId(pad.group, findFreePatternNumber(result, pad.group));
    result = swapBetweenPatterns(withPattern(result, id, null), pattern, {
      pad,
      id,
    });
  }
  return result;
}

/** Exchanges the notes and recorded MIDI messages of two pads. Throws `limit` if the patterns cannot hold the result. */
export function swapPadNotes(
  project: Project,
  first: PadId,
  second: PadId,
): Project {
  if (first.group === second.group) {
    return mapGroupEvents(project, first.group, event => {
      const pad = getEventPad(event);
      if (pad !== first.pad && pad !== second.pad) {
        return event;
      }
      return reassignEvent(event, pad === first.pad ? second.pad : first.pad);
    });
  }
  const firstResult = swapInScenes(project, project, first, second);
  const secondResult = swapInScenes(firstResult, project, second, first);
  return swapOutsideScenes(secondResult, first, second);
}
