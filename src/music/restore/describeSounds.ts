import { count } from '../../text/quantities';
import { formatNames, formatSentence } from '../../text/sentences';
import type { Slot } from '../../types/ids';
import { formatSlot, formatSoundLabel } from '../backup';
import { padAt } from '../pads';
import { getZones } from '../sound';
import { hasMultiSamples } from '../soundLimits';
import { buildLines, type Line, formatPadNames } from './messages';
import type { AbsentSound, Move, RestoreAnalysis } from './plan';
import { replacesContents, type PlanInput } from './request';
import { getRetainedReferences } from './slotReferences';
import { getUnsupportedReason } from './adaptToUnit';

const CAUSES: Record<AbsentSound['cause'], string> = {
  missing: 'not in the backup',
  damaged: 'damaged in the backup',
};

function describeAbsentSound(
  { slot, cause, pads, outcome }: AbsentSound,
  { backup, unit }: PlanInput,
): Line {
  const unsupported = backup.sounds[slot];
  const reason = unsupported
    ? getUnsupportedReason(unsupported, unit.firmware)
    : CAUSES[cause];
  const existing = `the sampler’s sound ${formatSoundLabel(slot, unit.sounds[slot]?.name)}`;
  const outcomes: Record<AbsentSound['outcome'], string> = {
    silent: 'will be silent',
    unitsSound: `will play ${existing}`,
    emptied: `will be left empty rather than play ${existing}`,
  };
  const consequence =
    pads.length > 0 ? `, so ${formatPadNames(pads)} ${outcomes[outcome]}` : '';
  return [
    'warnings',
    `Sound ${formatSoundLabel(slot, unsupported?.name)} is ${reason}${consequence}.`,
  ];
}

function describePads({ writes, revived }: RestoreAnalysis): Line[] {
  const following = writes.flatMap(({ repointed, result }) =>
    repointed.filter(id => padAt(result, id).slot > 0),
  );
  const lines: Line[] = [];
  if (following.length > 0) {
    const pads = count(following.length, 'pad');
    lines.push([
      'changes',
      following.length === 1
        ? `${pads} follows its sound to another slot.`
        : `${pads} follow their sounds to other slots.`,
    ]);
  }
  if (revived.length > 0) {
    lines.push([
      'changes',
      formatSentence(`${formatPadNames(revived)} will play again`),
    ]);
  }
  return lines;
}

function describeRemovals(
  { removals, writes }: RestoreAnalysis,
  { unit, request }: PlanInput,
): Line[] {
  // `unit` may lack a name at the preview and have it at the start, which would count as a changed plan.
  const sounds = { ...unit.sounds, ...request.removableSounds };
  const references = getRetainedReferences(unit.projects, writes);
  const silencedPads = removals.flatMap(slot => references.get(slot) ?? []);
  const lines = buildLines(
    'replaced',
    'sound',
    removals.map(slot => formatSoundLabel(slot, sounds[slot]?.name)),
    '{is|are} removed from the sampler',
  );
  if (silencedPads.length > 0 && !replacesContents(request)) {
    lines.push([
      'replaced',
      formatSentence(`${formatPadNames(silencedPads)} will be silent`),
    ]);
  }
  return lines;
}

/** `input.backup` must be the original backup, not the result of `adaptToUnit`. */
export function describeSounds(
  analysis: RestoreAnalysis,
  input: PlanInput,
): Line[] {
  const { backup, unit } = input;
  const formatSourceLabel = ({ from }: Move<Slot>): string =>
    formatSoundLabel(from, backup.sounds[from]?.name);
  const formatUnitLabel = (slot: Slot): string =>
    formatSoundLabel(slot, unit.sounds[slot]?.name);
  const describeItems = (
    list: Line[0],
    moves: Move<Slot>[],
    template: string,
  ): Line[] => {
    const inPlace = moves.filter(({ from, to }) => from === to);
    const moved = moves.filter(({ from, to }) => from !== to);
    const slots = formatNames(
      'slot',
      moved.map(({ to }) => formatSlot(to)),
    );
    return [
      ...buildLines(list, 'sound', inPlace.map(formatSourceLabel), template),
      ...buildLines(
        list,
        'sound',
        moved.map(formatSourceLabel),
        `${template}, in ${slots}`,
      ),
    ];
  };
  const sentTo = new Set(analysis.uploads.map(({ to }) => to));
  const sharing = analysis.reused.filter(({ to }) => sentTo.has(to));
  const there = analysis.reused.filter(({ to }) => !sentTo.has(to));
  const updated = analysis.updates.map(({ slot }) => formatUnitLabel(slot));
  const flattened = [...analysis.uploads, ...analysis.reused].filter(
    ({ from }) =>
      !hasMultiSamples(unit.model) && getZones(backup.sounds[from]).length > 0,
  );
  return [
    ...describeItems(
      'changes',
      [...analysis.uploads, ...sharing],
      '{goes|go} onto the sampler',
    ),
    ...describeItems('alreadyThere', there, '{is|are} already on the sampler'),
    ...buildLines(
      'changes',
      'sound',
      updated,
      '{gets its|get their} name and settings back',
    ),
    ...describeRemovals(analysis, input),
    ...describePads(analysis),
    ...analysis.absent.map(each => describeAbsentSound(each, input)),
    ...buildLines(
      'warnings',
      'sound',
      flattened.map(formatSourceLabel),
      '{is a multi-sample|are multi-samples}, which this sampler cannot play. {It arrives|Each arrives} as a plain sound, and its pads play one of its notes',
    ),
  ];
}
