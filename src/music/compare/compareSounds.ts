import { listed } from '../../text/quantities';
import type { Slot } from '../../types/ids';
import { getNumberedEntries, formatSlot, formatSoundLabel } from '../backup';
import type { SoundInfo } from '../sound';
import {
  describeOneSided,
  type Side,
  type SoundComparison,
} from './comparison';
import {
  findAudibleDifferences,
  findDifferingDefaults,
  PAD_DEFAULT_NAMES,
  hasSameName,
  isSameSound,
} from './isSameSound';
import { SoundIndex } from './SoundIndex';

type SoundEntry = [Slot, SoundInfo];

/** Maps each slot of `first` to the slot of its counterpart in `second`. */
function matchSounds(first: Side, second: Side): Map<Slot, Slot> {
  const unpaired = new SoundIndex(getNumberedEntries(second.sounds));
  const pairs = new Map<Slot, Slot>();
  // Strictest rule first, so that a duplicate never takes the match of an unchanged sound.
  const rules: ((entry: SoundEntry) => Slot | undefined)[] = [
    ([slot, sound]) =>
      isSameSound(sound, unpaired.at(slot)) ? slot : undefined,
    ([, sound]) =>
      unpaired
        .findMatchingSlots(sound)
        .find(slot => unpaired.at(slot)?.name === sound.name),
    ([, sound]) => unpaired.findMatchingSlots(sound)[0],
    ([slot]) => unpaired.at(slot) && slot,
  ];
  for (const findMatch of rules) {
    for (const [slot, sound] of getNumberedEntries(first.sounds)) {
      const match = pairs.has(slot) ? undefined : findMatch([slot, sound]);
      if (match !== undefined) {
        pairs.set(slot, match);
        unpaired.delete(match);
      }
    }
  }
  return pairs;
}

function comparePair(
  [first, a]: SoundEntry,
  [second, b]: SoundEntry,
  where: string,
): SoundComparison {
  const differences = [
    ...findAudibleDifferences(a, b),
    ...findDifferingDefaults(a, b).map(([key]) => PAD_DEFAULT_NAMES[key]),
  ];
  const naming = b.name ? `is called “${b.name}”` : 'has no name';
  const possible = [
    ['moved', first !== second, `is in slot ${formatSlot(second)} ${where}`],
    ['changed', differences.length > 0, `differs in ${listed(differences)}`],
    ['renamed', !hasSameName(a, b), `${naming} ${where}`],
  ] as const;
  const found = possible.filter(([, applies]) => applies);
  const predicate = found
    .map(([, , description]) => description)
    .join(', and ');
  return {
    status: found[0]?.[0] ?? 'same',
    first,
    second,
    description: `Sound ${formatSoundLabel(first, a.name)} ${predicate || 'is the same'}.`,
  };
}

function describeUnmatched(
  [slot, { name }]: SoundEntry,
  side: Side,
  isFirst: boolean,
): SoundComparison {
  return {
    ...describeOneSided(`Sound ${formatSoundLabel(slot, name)}`, side, isFirst),
    first: isFirst ? slot : null,
    second: isFirst ? null : slot,
  };
}

/** Every sound of either side once, in slot order. */
export function compareSounds(first: Side, second: Side): SoundComparison[] {
  const pairs = matchSounds(first, second);
  const matchedSlots = new Set(pairs.values());
  const firstSideResults = getNumberedEntries(first.sounds).map(entry => {
    const slot = pairs.get(entry[0]);
    const match = slot && second.sounds[slot];
    return match
      ? comparePair(entry, [slot, match], second.where)
      : describeUnmatched(entry, first, true);
  });
  const onlySecond = getNumberedEntries(second.sounds)
    .filter(([slot]) => !matchedSlots.has(slot))
    .map(entry => describeUnmatched(entry, second, false));
  const getSortSlot = (each: SoundComparison): Slot =>
    each.first ?? each.second ?? 0;
  return [...firstSideResults, ...onlySecond].sort(
    (a, b) => getSortSlot(a) - getSortSlot(b),
  );
}
