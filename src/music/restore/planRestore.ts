import equal from 'fast-deep-equal';
import { formatSize } from '../../text/quantities';
import { AppError, type Failure, toFailure } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { BackupContents } from '../backup';
import { padAt } from '../pads';
import { changedScenes, projectsEndingLiveLoops } from './consequences';
import { memoryNeed, restoreDuration } from './cost';
import { describeProjects } from './describeProjects';
import { describeSounds } from './describeSounds';
import { draftWrites } from './draftWrites';
import { offerOldSounds } from './oldSounds';
import { about } from './phrases';
import type {
  ChangedScenes,
  MemoryNeed,
  PlanWords,
  ProjectWrite,
  RestoreFacts,
  RestorePlan,
} from './plan';
import { planSounds, type SoundFacts } from './planSounds';
import type { RestoreRequest, Situation, UnitContents } from './request';
import { suitToUnit } from './suitToUnit';
import { withPads } from './withPads';

/** From the backup's slots to the unit's, where they differ. */
function newSlots({ uploads, reused, absent }: SoundFacts): Map<Slot, Slot> {
  const emptied = absent
    .filter(({ outcome }) => outcome === 'emptied')
    .map(({ slot }) => ({ from: slot, to: 0 }));
  return new Map(
    [...uploads, ...reused, ...emptied]
      .filter(({ from, to }) => from !== to)
      .map(({ from, to }) => [from, to]),
  );
}

function repoint(draft: ProjectWrite, slots: Map<Slot, Slot>): ProjectWrite {
  const repointed = draft.pads.filter(id =>
    slots.has(padAt(draft.result, id).slot),
  );
  const result = withPads(draft.result, repointed, id => {
    const pad = padAt(draft.result, id);
    return { ...pad, slot: slots.get(pad.slot) ?? pad.slot };
  });
  return { ...draft, result, repointed };
}

function workOut(given: Situation): RestoreFacts {
  const { unit } = given;
  const situation = { ...given, backup: suitToUnit(given.backup, unit) };
  const oldSounds = offerOldSounds(situation);
  const drafts = draftWrites(
    situation,
    oldSounds.map(({ pad }) => pad),
  );
  const sounds = planSounds(situation, drafts);
  const slots = newSlots(sounds);
  const projects = drafts.map(draft => repoint(draft, slots));
  // Scene names live in the app, so they are no reason to write.
  const matches = ({ to, result }: ProjectWrite): boolean =>
    equal({ ...unit.projects[to], sceneLabels: result.sceneLabels }, result);
  return {
    ...sounds,
    writes: projects.filter(write => !matches(write)),
    matching: projects.filter(matches),
    oldSounds,
  };
}

function memoryRefusal(
  { shortfall }: MemoryNeed,
  { backup, unit, request }: Situation,
): Failure | null {
  if (shortfall === 0) {
    return null;
  }
  const replacingFits =
    request.kind === 'everything' &&
    !request.replace &&
    planRestore(backup, unit, { ...request, replace: true }).refusal === null;
  const wayOut = replacingFits
    ? 'replace the sampler’s contents'
    : 'restore less';
  return {
    code: 'notEnoughMemory',
    message: `This needs ${formatSize(shortfall)} more memory than the sampler has free. Nothing was written. Delete some sounds, or ${wayOut}.`,
  };
}

function inWords(
  facts: RestoreFacts,
  changed: readonly ChangedScenes[],
  situation: Situation,
): PlanWords {
  const words: PlanWords = {
    changes: [],
    replaced: [],
    alreadyThere: [],
    warnings: [],
  };
  const lines = [
    ...describeProjects(facts, situation),
    ...describeSounds(facts, situation),
    ...changed.flatMap(({ project, scenes }) =>
      about(
        'changes',
        'scene',
        scenes,
        `of project ${project} will sound different`,
      ),
    ),
  ];
  lines.forEach(([list, sentence]) => words[list].push(sentence));
  return words;
}

function planOf(facts: RestoreFacts, situation: Situation): RestorePlan {
  const { unit } = situation;
  const { removals, updates, uploads, writes } = facts;
  const memory = memoryNeed(facts, unit);
  const changed = changedScenes(facts, unit);
  return {
    ...facts,
    refusal: memoryRefusal(memory, situation),
    nothingToDo: [removals, updates, uploads, writes].flat().length === 0,
    changedScenes: changed,
    endsLiveLoops: projectsEndingLiveLoops(facts, unit).length > 0,
    memory,
    duration: restoreDuration(facts, unit),
    words: inWords(facts, changed, situation),
  };
}

/**
 * What a restore would do. The backup's projects must already be converted for the unit.
 * Planning again after any part of the work gives only what is left of it.
 */
export function planRestore(
  backup: BackupContents,
  unit: UnitContents,
  request: RestoreRequest,
): RestorePlan {
  const situation = { backup, unit, request };
  try {
    return planOf(workOut(situation), situation);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const empty = planRestore(backup, unit, { kind: 'sounds', sounds: [] });
    return { ...empty, refusal: toFailure(error), nothingToDo: false };
  }
}
