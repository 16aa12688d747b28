import { listed } from '../../text/quantities';
import type { Slot } from '../../types/ids';
import { getNumberedEntries, formatSlot, formatSoundLabel } from '../backup';
import type { SoundInfo } from '../sound';
import { onlyOnOneSide, type Side, type SoundComparison } from './comparison';
import {
  audibleDifferences,
  differingDefaults,
  PAD_DEFAULT_NAMES,
  sameName,
  sameSound,
} from './sameSound';
import { SoundShelf } from './SoundShelf';

type Placed = [Slot, SoundInfo];

/** From each slot of the first side to the slot that holds its counterpart. */
function pairUp(first: Side, second: Side): Map<Slot, Slot> {
  const unpaired = new SoundShelf(getNumberedEntries(second.sounds));
  const pairs = new Map<Slot, Slot>();
  // The surest come first, so that a copy never takes the partner of an untouched sound.
  const rules: ((placed: Placed) => Slot | undefined)[] = [
    ([slot, sound]) => (sameSound(sound, unpaired.at(slot)) ? slot : undefined),
    ([, sound]) =>
      unpaired
        .slotsHolding(sound)
        .find(slot => unpaired.at(slot)?.name === sound.name),
    ([, sound]) => unpaired.slotsHolding(sound)[0],
    ([slot]) => unpaired.at(slot) && slot,
  ];
  for (const partnerOf of rules) {
    for (const [slot, sound] of getNumberedEntries(first.sounds)) {
      const partner = pairs.has(slot) ? undefined : partnerOf([slot, sound]);
      if (partner !== undefined) {
        pairs.set(slot, partner);
        unpaired.take(partner);
      }
    }
  }
  return pairs;
}

function comparePair(
  [first, a]: Placed,
  [second, b]: Placed,
  where: string,
): SoundComparison {
  const differences = [
    ...audibleDifferences(a, b),
    ...differingDefaults(a, b).map(([key]) => PAD_DEFAULT_NAMES[key]),
  ];
  const naming = b.name ? `is called “${b.name}”` : 'has no name';
  const possible = [
    ['moved', first !== second, `is in slot ${formatSlot(second)} ${where}`],
    ['changed', differences.length > 0, `differs in ${listed(differences)}`],
    ['renamed', !sameName(a, b), `${naming} ${where}`],
  ] as const;
  const found = possible.filter(([, holds]) => holds);
  const said = found.map(([, , words]) => words).join(', and ');
  return {
    status: found[0]?.[0] ?? 'same',
    first,
    second,
    words: `Sound ${formatSoundLabel(first, a.name)} ${said || 'is the same'}.`,
  };
}

function alone(
  [slot, { name }]: Placed,
  side: Side,
  isFirst: boolean,
): SoundComparison {
  return {
    ...onlyOnOneSide(`Sound ${formatSoundLabel(slot, name)}`, side, isFirst),
    first: isFirst ? slot : null,
    second: isFirst ? null : slot,
  };
}

/** Every sound of either side once, in slot order. */
export function compareSounds(first: Side, second: Side): SoundComparison[] {
  const pairs = pairUp(first, second);
  const partners = new Set(pairs.values());
  const ofFirst = getNumberedEntries(first.sounds).map(placed => {
    const slot = pairs.get(placed[0]);
    const partner = slot && second.sounds[slot];
    return partner
      ? comparePair(placed, [slot, partner], second.where)
      : alone(placed, first, true);
  });
  const onlySecond = getNumberedEntries(second.sounds)
    .filter(([slot]) => !partners.has(slot))
    .map(placed => alone(placed, second, false));
  const slotOf = (each: SoundComparison): Slot =>
    each.first ?? each.second ?? 0;
  return [...ofFirst, ...onlySecond].sort((a, b) => slotOf(a) - slotOf(b));
}
