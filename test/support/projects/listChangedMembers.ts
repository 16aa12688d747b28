import { isDeepStrictEqual } from 'node:util';

type Members = Record<string, Uint8Array>;

/** The sorted paths of the members that were added, removed or changed. */
export function listChangedMembers(before: Members, after: Members) {
  return Object.keys({ ...before, ...after })
    .filter(path => !isDeepStrictEqual(before[path], after[path]))
    .sort();
}
