import { MAX_PATTERNS, numbersUpTo } from '../../../music/limits';
import { ALL_PADS } from '../../../music/pads';
import { patternId } from '../../../music/patterns';
import { GROUPS, type PadId, type PatternId } from '../../../types/ids';

export const EFFECTS = 'fx_settings';
export const LIVE = 'live';
export const SCENES = 'scenes';
export const SETTINGS = 'settings';

export const FOLDERS: readonly string[] = [
  'pads',
  ...GROUPS.map(group => `pads/${group.toLowerCase()}`),
  'patterns',
];

export function padMember({ group, pad }: PadId): string {
  return `pads/${group.toLowerCase()}/p${String(pad).padStart(2, '0')}`;
}

export function patternMember(id: PatternId): string {
  return `patterns/${id.toLowerCase()}`;
}

export const PAD_OF_MEMBER: ReadonlyMap<string, PadId> = new Map(
  ALL_PADS.map(id => [padMember(id), id]),
);

export const PATTERN_OF_MEMBER: ReadonlyMap<string, PatternId> = new Map(
  GROUPS.flatMap(group =>
    numbersUpTo(MAX_PATTERNS).map(number => patternId(group, number)),
  ).map(id => [patternMember(id), id]),
);

export function isKnownMember(name: string): boolean {
  return (
    PAD_OF_MEMBER.has(name) ||
    PATTERN_OF_MEMBER.has(name) ||
    [...FOLDERS, EFFECTS, LIVE, SCENES, SETTINGS].includes(name)
  );
}
