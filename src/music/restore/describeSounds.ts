import { count } from '../../text/quantities';
import type { Slot } from '../../types/ids';
import { slotDigits, soundLabel } from '../backup';
import { padAt } from '../pads';
import { hasMultiSamples } from '../soundLimits';
import { zonesOf } from './multiSamples';
import { about, type Line, named, namedPads, sentence } from './phrases';
import type { AbsentSound, Move, RestoreFacts } from './plan';
import type { Situation } from './request';
import { whyUnfit } from './suitToUnit';

const CAUSES: Record<AbsentSound['cause'], string> = {
  missing: 'not in the backup',
  damaged: 'damaged in the backup',
};

function describeAbsent(
  { slot, cause, pads, outcome }: AbsentSound,
  { backup, unit }: Situation,
): Line {
  const unfit = backup.sounds[slot];
  const why = unfit ? whyUnfit(unfit, unit.firmware) : CAUSES[cause];
  const held = `the sampler’s sound ${soundLabel(slot, unit.sounds[slot]?.name)}`;
  const outcomes: Record<AbsentSound['outcome'], string> = {
    silent: 'will be silent',
    unitsSound: `will play ${held}`,
    emptied: `will be left empty rather than play ${held}`,
  };
  const so =
    pads.length > 0 ? `, so ${namedPads(pads)} ${outcomes[outcome]}` : '';
  return ['warnings', `Sound ${soundLabel(slot, unfit?.name)} is ${why}${so}.`];
}

function describePads({ writes, revived }: RestoreFacts): Line[] {
  const following = writes.flatMap(({ repointed, result }) =>
    repointed.filter(id => padAt(result, id).slot > 0),
  );
  const lines: Line[] = [];
  if (following.length > 0) {
    const pads = count(following.length, 'restored pad');
    lines.push([
      'changes',
      `${pads} will use the same sound from another slot.`,
    ]);
  }
  if (revived.length > 0) {
    lines.push(['changes', sentence(`${namedPads(revived)} will play again`)]);
  }
  return lines;
}

/** `situation` has the backup as it is, before it was suited to the unit. */
export function describeSounds(
  facts: RestoreFacts,
  situation: Situation,
): Line[] {
  const { backup, unit } = situation;
  const label = ({ from }: Move<Slot>): string =>
    soundLabel(from, backup.sounds[from]?.name);
  const onUnit = (slot: Slot): string =>
    soundLabel(slot, unit.sounds[slot]?.name);
  const say = (list: Line[0], moves: Move<Slot>[], saying: string): Line[] => {
    const inPlace = moves.filter(({ from, to }) => from === to);
    const moved = moves.filter(({ from, to }) => from !== to);
    const slots = named(
      'slot',
      moved.map(({ to }) => slotDigits(to)),
    );
    return [
      ...about(list, 'sound', inPlace.map(label), saying),
      ...about(list, 'sound', moved.map(label), `${saying}, in ${slots}`),
    ];
  };
  const sentTo = new Set(facts.uploads.map(({ to }) => to));
  const sharing = facts.reused.filter(({ to }) => sentTo.has(to));
  const there = facts.reused.filter(({ to }) => !sentTo.has(to));
  const updated = facts.updates.map(({ slot }) => onUnit(slot));
  const flattened = [...facts.uploads, ...facts.reused].filter(
    ({ from }) =>
      !hasMultiSamples(unit.model) && zonesOf(backup.sounds[from]).length > 0,
  );
  return [
    ...say(
      'changes',
      [...facts.uploads, ...sharing],
      '{goes|go} onto the sampler',
    ),
    ...say('alreadyThere', there, '{is|are} already on the sampler'),
    ...about(
      'changes',
      'sound',
      updated,
      '{gets its|get their} name and settings back',
    ),
    ...about(
      'replaced',
      'sound',
      facts.removals.map(onUnit),
      '{is|are} removed from the sampler',
    ),
    ...describePads(facts),
    ...facts.absent.map(each => describeAbsent(each, situation)),
    ...about(
      'warnings',
      'sound',
      flattened.map(label),
      '{is a multi-sample|are multi-samples}, which this sampler cannot play. {It arrives|Each arrives} as a plain sound, and its pads play one of its notes',
    ),
  ];
}
