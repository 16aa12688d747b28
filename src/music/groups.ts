import type { Group } from '../types/ids';

export function byGroup<Value>(
  make: (group: Group) => Value,
): Record<Group, Value> {
  return { A: make('A'), B: make('B'), C: make('C'), D: make('D') };
}
