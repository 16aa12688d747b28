import type { Group, SceneNumber } from '../../types/ids';
import type { Bars } from '../../types/units';

/** A whole scene, or the pattern that it plays in `group`. */
export interface BarsTarget {
  scene: SceneNumber;
  group?: Group;
}

export type BarsOperation =
  | { kind: 'extend'; addedBars: Bars }
  | { kind: 'double' }
  | { kind: 'insert'; barIndex: number }
  | { kind: 'remove'; barIndex: number };

/** The arguments of `planBars`. */
export interface BarsRequest {
  target: BarsTarget;
  operation: BarsOperation;
}
