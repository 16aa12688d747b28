import type { KeyPress } from '../../../../services/Host';

const DECREASING_KEYS = ['ArrowLeft', 'ArrowDown', '[', ',', '<'];

/** -1 or 1, for a shortcut that is a pair of opposite keys. */
export function getKeyDirection({ key }: KeyPress): number {
  return DECREASING_KEYS.includes(key) ? -1 : 1;
}
