import equal from 'fast-deep-equal';
import { formatSize } from '../../text/quantities';
import { AppError, type Failure, toFailure } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { BackupContents } from '../backup';
import { padAt, repointPads } from '../pads';
import {
  findChangedScenes,
  findProjectsLosingLiveLoops,
  omitRestoredScenes,
} from './sideEffects';
import {
  describeShortfall,
  getMemoryRequirement,
  getUndoShortfall,
  estimateRestoreDuration,
} from './cost';
import { describeProjects } from './describeProjects';
import { describeSounds } from './describeSounds';
import { buildDraftWrites } from './draftWrites';
import { planRequestedRemovals } from './makeRoom';
import { findOldSounds } from './oldSounds';
import { buildLines, type Line } from './messages';
import type {
  ChangedScenes,
  MemoryRequirement,
  PlanMessages,
  ProjectWrite,
  RestoreAnalysis,
  RestorePlan,
} from './plan';
import { planSounds, type SoundAnalysis } from './planSounds';
import {
  replacesContents,
  type RestoreRequest,
  type PlanInput,
  type UnitContents,
} from './request';
import { adaptToUnit } from './adaptToUnit';

/** Maps backup slots to unit slots, omitting identical pairs. */
function buildSlotMapping({
  uploads,
  reused,
  absent,
}: SoundAnalysis): Map<Slot, Slot> {
  const emptied = absent
    .filter(({ outcome }) => outcome === 'emptied')
    .map(({ slot }) => ({ from: slot, to: 0 }));
  return new Map(
    [...uploads, ...reused, ...emptied]
      .filter(({ from, to }) => from !== to)
      .map(({ from, to }) => [from, to]),
  );
}

function repointWrite(
  draft: ProjectWrite,
  slots: Map<Slot, Slot>,
): ProjectWrite {
  const repointed = draft.pads.filter(id =>
    slots.has(padAt(draft.result, id).slot),
  );
  const result = repointPads(draft.result, slots, repointed);
  return { ...draft, result, repointed };
}

/** Ignores the scene labels, and an app-only song that `result` lacks, because a backup file holds neither. */
function isUnchanged(
  { to, result }: ProjectWrite,
  unit: UnitContents,
): boolean {
  const project = unit.projects[to];
  const song = unit.hasSongs || result.song ? project?.song : null;
  return equal({ ...project, song, sceneLabels: result.sceneLabels }, result);
}

/** True if `write` must be carried out although its music equals the unit's. */
type WritePredicate = (write: ProjectWrite) => boolean;

function analyzeRestore(
  original: PlanInput,
  isWriteForced: WritePredicate,
): RestoreAnalysis {
  const { unit } = original;
  const input = { ...original, backup: adaptToUnit(original.backup, unit) };
  const oldSounds = findOldSounds(input);
  const drafts = buildDraftWrites(
    input,
    oldSounds.map(({ pad }) => pad),
  );
  const sounds = planSounds(input, drafts);
  const slots = buildSlotMapping(sounds);
  const projects = drafts.map(draft => repointWrite(draft, slots));
  const writes = projects.filter(
    write => !isUnchanged(write, unit) || isWriteForced(write),
  );
  const analysis = {
    ...sounds,
    writes,
    matching: projects.filter(write => !writes.includes(write)),
    oldSounds,
  };
  const requestedRemovals = planRequestedRemovals(analysis, input);
  return { ...analysis, removals: [...sounds.removals, ...requestedRemovals] };
}

function getMemoryRefusal(
  { shortfall }: MemoryRequirement,
  { backup, unit, request }: PlanInput,
): Failure | null {
  if (shortfall === 0) {
    return null;
  }
  const replacingFits =
    request.kind === 'everything' &&
    !request.replace &&
    planRestore(backup, unit, { ...request, replace: true }).refusal === null;
  const alternative = replacingFits
    ? 'replace the sampler’s contents'
    : 'restore less';
  return {
    code: 'notEnoughMemory',
    message: `${describeShortfall(shortfall)} Make room, or ${alternative}.`,
  };
}

/** Returns a warning if the restore fits the unit and its undo would not. */
function describeUndoShortfall(
  analysis: RestoreAnalysis,
  unit: UnitContents,
): Line[] {
  const shortfall = getUndoShortfall(analysis, unit);
  if (shortfall === 0 || getMemoryRequirement(analysis, unit).shortfall > 0) {
    return [];
  }
  const warning = `To undo this, you would first have to delete ${formatSize(shortfall)} of other sounds.`;
  return [['warnings', warning]];
}

function buildMessages(
  analysis: RestoreAnalysis,
  changed: readonly ChangedScenes[],
  input: PlanInput,
): PlanMessages {
  const messages: PlanMessages = {
    changes: [],
    replaced: [],
    alreadyThere: [],
    warnings: [],
  };
  const lines = [
    ...describeProjects(analysis, input),
    ...describeSounds(analysis, input),
    ...describeUndoShortfall(analysis, input.unit),
    ...changed.flatMap(changedScenes =>
      buildLines(
        'changes',
        'scene',
        omitRestoredScenes(changedScenes, analysis.writes),
        `of project ${changedScenes.project} will sound different`,
      ),
    ),
  ];
  lines.forEach(([list, sentence]) => messages[list].push(sentence));
  return messages;
}

function buildPlan(analysis: RestoreAnalysis, input: PlanInput): RestorePlan {
  const { unit } = input;
  const { removals, updates, uploads, writes } = analysis;
  const memory = getMemoryRequirement(analysis, unit);
  const changed = findChangedScenes(analysis, unit);
  return {
    ...analysis,
    refusal: getMemoryRefusal(memory, input),
    nothingToDo: [removals, updates, uploads, writes].flat().length === 0,
    needsBackup: replacesContents(input.request) || removals.length > 0,
    changedScenes: changed,
    endsLiveLoops: findProjectsLosingLiveLoops(analysis, unit).length > 0,
    memory,
    duration: estimateRestoreDuration(analysis, unit),
    messages: buildMessages(analysis, changed, input),
  };
}

/**
 * Plans a restore. `backup.projects` must already be converted for `unit`.
 * Planning again after partial execution returns only the remaining operations.
 */
export function planRestore(
  backup: BackupContents,
  unit: UnitContents,
  request: RestoreRequest,
  isWriteForced: WritePredicate = () => false,
): RestorePlan {
  const input = { backup, unit, request };
  try {
    return buildPlan(analyzeRestore(input, isWriteForced), input);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const empty = planRestore(backup, unit, { kind: 'sounds', sounds: [] });
    return { ...empty, refusal: toFailure(error), nothingToDo: false };
  }
}
