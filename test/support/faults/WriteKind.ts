import type { Thunk } from '../../../src/state/store';
import type { Model } from '../../../src/types/ids';
import { InterruptibleApp } from './InterruptibleApp';

/** What the user's press dispatches. */
export type WriteAction = Thunk<unknown>;

export interface WriteKind {
  name: string;
  /** Defaults to the EP-133. */
  model?: Model;
  /** Stores what the write needs. It runs once, and each case starts on a copy of the result. */
  setUp?(app: InterruptibleApp): Promise<unknown>;
  /** Does what the write's screen does before the user confirms. */
  prepareAction(app: InterruptibleApp): WriteAction | Promise<WriteAction>;
  /**
   * How a failure is retried without a reload. `button` dispatches the same action again, and
   * `automatic` needs no user. By default, the user follows a notice or else starts again.
   */
  retry?: 'button' | 'automatic';
  /** Its changes to the unit may stay until the next connection. */
  isTemporary?: boolean;
}
