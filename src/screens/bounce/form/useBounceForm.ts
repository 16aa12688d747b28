import { useEffect, useMemo, useState } from 'react';
import { useConnection } from '../../../hooks/useConnection';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getEffectName } from '../../../music/effects';
import { slotsUsed } from '../../../music/pads';
import { resolvePassage, type ScorePassage } from '../../../music/score';
import type { BounceOptions, Stem } from '../../../storage/BounceRecord';
import type { Slot } from '../../../types/ids';
import {
  listAvailableSlots,
  type BounceRequest,
} from '../../../workflows/bounce/BounceRequest';
import {
  classifyPads,
  planStems,
  type PadUsage,
} from '../../../workflows/bounce/planStems';
import type { SoundOwner } from '../../../workflows/sounds/ProjectSounds';
import type { BounceParams } from '../../navigation/routes';
import { buildScore, type BounceSource } from '../BounceSource';

/** What the user has selected. An absent field takes its default. */
interface Selection extends Partial<BounceOptions> {
  passage?: ScorePassage;
  includesStagedEdits?: boolean;
}

export interface BounceFormState {
  request: BounceRequest;
  usage: PadUsage;
  stems: Stem[];
  /** Whether the project's own unit is connected. */
  hasUnit: boolean;
  select(changes: Selection): void;
}

/** Null until known. If the unit cannot be asked, the bounce itself reports that. */
function useAvailableSlots(
  owner: SoundOwner,
  hasUnit: boolean,
): Set<Slot> | null {
  const context = useWorkflows();
  const [slots, setSlots] = useState<Set<Slot> | null>(null);
  useEffect(() => {
    let isCurrent = true;
    listAvailableSlots(context, owner)
      .catch(() => null)
      .then(result => isCurrent && setSlots(result));
    return () => {
      isCurrent = false;
    };
  }, [context, owner, hasUnit]);
  return slots;
}

function buildRequest(
  source: BounceSource,
  selection: Selection,
): BounceRequest {
  const {
    target = 'pads',
    isRealTime = false,
    ending = 'tails',
    bitDepth = 24,
    includesEffect = target === 'stereo',
    includesStagedEdits = true,
  } = selection;
  // The unit plays only what has been committed.
  const usesStagedEdits = includesStagedEdits && !isRealTime;
  const project = usesStagedEdits ? source.staged : source.stored;
  const canRenderEffect = !isRealTime && getEffectName(project) !== null;
  return {
    score: buildScore(
      source,
      project,
      resolvePassage(project, selection.passage),
    ),
    soundOwner: source.soundOwner,
    stagedEditCount: usesStagedEdits ? source.stagedEditCount : 0,
    options: {
      target,
      isRealTime,
      ending,
      bitDepth,
      includesEffect: includesEffect && canRenderEffect,
    },
  };
}

export function useBounceForm(
  source: BounceSource,
  { passage, target }: BounceParams,
): BounceFormState {
  const [selection, setSelection] = useState<Selection>({ passage, target });
  const { unit } = useConnection();
  const hasUnit =
    unit !== null && unit.serial === source.soundOwner.home?.serial;
  const availableSlots = useAvailableSlots(source.soundOwner, hasUnit);
  return useMemo(() => {
    const request = buildRequest(source, selection);
    const { score } = request;
    // A take plays the unit's sounds, so the cache of a disconnected unit does not apply.
    const knownSlots =
      request.options.isRealTime && !hasUnit ? null : availableSlots;
    const usage = classifyPads(
      score,
      knownSlots ?? new Set(slotsUsed(score.project)),
    );
    return {
      request,
      usage,
      stems: planStems(request, usage),
      hasUnit,
      select: changes =>
        setSelection(previous => ({ ...previous, ...changes })),
    };
  }, [source, selection, availableSlots, hasUnit]);
}
