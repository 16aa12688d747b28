import { getEffectName } from '../../music/effects';
import {
  ALL_PADS,
  getPadSoundName,
  isSupertone,
  padAt,
  padName,
} from '../../music/pads';
import { listPlayingPads, type Score } from '../../music/score';
import { buildTimeline } from '../../music/timeline';
import type { BounceOptions, Stem } from '../../storage/BounceRecord';
import { GROUPS, type PadId, type Slot } from '../../types/ids';
import type { BounceRequest } from './BounceRequest';

/** The pads that play in a passage and have a sound assigned. All are elements of `ALL_PADS`. */
export interface PadUsage {
  renderablePads: PadId[];
  supertonePads: PadId[];
  missingSoundPads: PadId[];
  /** EP-40 loops that start without notes. */
  liveLoopPads: PadId[];
}

type StemOutline = Pick<Stem, 'label' | 'pads'> & Partial<Stem>;

export function classifyPads(
  { project, passage }: Score,
  availableSlots: ReadonlySet<Slot>,
): PadUsage {
  const assignedPads = listPlayingPads(buildTimeline(project, passage)).filter(
    id => padAt(project, id).slot > 0,
  );
  const samplePads = assignedPads.filter(
    id => !isSupertone(padAt(project, id)),
  );
  const hasSound = (id: PadId): boolean =>
    availableSlots.has(padAt(project, id).slot);
  return {
    renderablePads: samplePads.filter(hasSound),
    supertonePads: assignedPads.filter(id => isSupertone(padAt(project, id))),
    missingSoundPads: samplePads.filter(id => !hasSound(id)),
    liveLoopPads: ALL_PADS.filter(
      id => project.hasLiveLoops && padAt(project, id).playMode === 'loop',
    ),
  };
}

function createStem(outline: StemOutline): Stem {
  return {
    soundName: '',
    group: null,
    output: 'dry',
    origin: 'unused',
    isExtra: false,
    file: null,
    warnings: [],
    ...outline,
  };
}

function listTargetStems(
  { project, sounds }: Score,
  options: BounceOptions,
): Stem[] {
  switch (options.target) {
    case 'pads':
      return ALL_PADS.map(id =>
        createStem({
          label: padName(id),
          soundName: getPadSoundName(padAt(project, id), sounds),
          group: id.group,
          pads: [id],
        }),
      );
    case 'groups':
      return GROUPS.map(group =>
        createStem({
          label: `Group ${group}`,
          group,
          pads: ALL_PADS.filter(id => id.group === group),
        }),
      );
    case 'stereo':
      return [
        createStem({
          label: 'Mix',
          pads: ALL_PADS,
          output: options.includesEffect ? 'withEffect' : 'dry',
        }),
      ];
  }
}

function containsAnyPad(stem: Stem, pads: readonly PadId[]): boolean {
  return stem.pads.some(id => pads.includes(id));
}

function planRealTimeStems(
  score: Score,
  options: BounceOptions,
  usage: PadUsage,
): Stem[] {
  const audiblePads = [
    ...usage.renderablePads,
    ...usage.supertonePads,
    ...usage.liveLoopPads,
  ];
  return listTargetStems(score, options).map(stem => {
    // A stereo take may be a performance, so it needs no notes.
    if (options.target === 'stereo' || containsAnyPad(stem, audiblePads)) {
      return { ...stem, origin: 'take' };
    }
    return containsAnyPad(stem, usage.missingSoundPads)
      ? { ...stem, origin: 'missingSound' }
      : stem;
  });
}

function getRenderOrigin(stem: Stem, usage: PadUsage): Stem['origin'] {
  if (containsAnyPad(stem, usage.renderablePads)) {
    return 'render';
  }
  if (containsAnyPad(stem, usage.supertonePads)) {
    return 'take';
  }
  return containsAnyPad(stem, usage.missingSoundPads)
    ? 'missingSound'
    : 'unused';
}

function planRenderedStems(
  score: Score,
  options: BounceOptions,
  usage: PadUsage,
): Stem[] {
  const stems = listTargetStems(score, options).map(stem => ({
    ...stem,
    origin: getRenderOrigin(stem, usage),
  }));
  // A rendered mixdown lacks its Supertone pads, so they get a take of their own.
  const supertoneStems = stems
    .filter(
      stem =>
        stem.origin === 'render' && containsAnyPad(stem, usage.supertonePads),
    )
    .map(({ group, pads }) =>
      createStem({
        label: group ? `Group ${group} Supertone` : 'Supertone',
        group,
        pads: pads.filter(id => usage.supertonePads.includes(id)),
        origin: 'take',
        isExtra: true,
      }),
    );
  const effectName = getEffectName(score.project);
  if (!effectName || !options.includesEffect || options.target === 'stereo') {
    return [...stems, ...supertoneStems];
  }
  const effectStem = createStem({
    label: `${effectName} return`,
    pads: ALL_PADS,
    output: 'effectReturn',
    origin: usage.renderablePads.length > 0 ? 'render' : 'unused',
    isExtra: true,
  });
  return [...stems, ...supertoneStems, effectStem];
}

/** The target's 48, 4 or 1 stems followed by the extra ones, none with a file yet. */
export function planStems(
  { score, options, soundOwner }: BounceRequest,
  usage: PadUsage,
): Stem[] {
  if (options.isRealTime) {
    return planRealTimeStems(score, options, usage);
  }
  return planRenderedStems(score, options, usage).map(stem =>
    stem.origin === 'take' && !soundOwner.home
      ? { ...stem, origin: 'supertone' }
      : stem,
  );
}
