import type { Model } from '../../types/ids';

declare const checked: unique symbol;

/** A project's bytes that have passed the checks for a model. Only the checks can make one. */
export interface CheckedArchive {
  readonly [checked]: true;
  readonly model: Model;
  readonly bytes: Uint8Array;
}
