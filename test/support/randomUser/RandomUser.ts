import { seededRandom } from '../../../dev/sampler/seededRandom';
import { scenesOf } from '../../../src/music/blankProject';
import { selectBackups } from '../../../src/state/backups/slice';
import { selectChosenView } from '../../../src/state/projects/slice';
import type { Thunk } from '../../../src/state/store';
import { AppError } from '../../../src/types/errors';
import type { PadId } from '../../../src/types/ids';
import { sleep } from '../../../src/workflows/sleep';
import { InterruptibleApp } from '../faults/InterruptibleApp';

/** Starts something that a user can start. The caller does not wait for it to finish. */
export type UserAction = (user: RandomUser) => unknown;

/** Makes a user's choices from a seed. */
export class RandomUser {
  private readonly getRandom: () => number;

  constructor(
    readonly app: InterruptibleApp,
    seed: number,
  ) {
    this.getRandom = seededRandom(seed);
  }

  get context() {
    return this.app.context;
  }

  get serial() {
    return this.app.sampler.profile.serial;
  }

  dispatch<Result>(thunk: Thunk<Result>) {
    return this.app.dispatch(thunk);
  }

  /** Ends the action unless `condition` holds, as a hidden or disabled control would. */
  require(condition: unknown): asserts condition {
    if (!condition) {
      throw new AppError('cancelled', 'The action is not available.');
    }
  }

  /** From 1 to `max`. */
  pickNumber(max: number) {
    return 1 + Math.floor(this.getRandom() * max);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    this.require(items.length > 0);
    return items[this.pickNumber(items.length) - 1];
  }

  pickBoolean() {
    return this.pickNumber(2) === 1;
  }

  /** One of only six, so that actions collide. */
  pickPad(): PadId {
    return { group: this.pickItem(['A', 'B']), pad: this.pickNumber(3) };
  }

  pickSlot() {
    return this.pickItem(this.app.sampler.soundSlots());
  }

  pickScene() {
    return this.pickNumber(scenesOf(this.getView().draft.staged).length);
  }

  pickBackup() {
    return this.pickItem(selectBackups(this.app.state));
  }

  pickKit() {
    return this.pickItem(this.context.kits.listRecords());
  }

  getView() {
    const view = selectChosenView(this.app.state);
    this.require(view?.draft);
    return { record: view.record, draft: view.draft };
  }

  getHome() {
    const { home } = this.getView().record;
    this.require(home);
    return home;
  }

  /** Never resolves after a reload, like the screen that was waiting. */
  hesitate(maxDelayMs: number) {
    return sleep(this.app.services.clock, this.pickNumber(maxDelayMs));
  }
}
