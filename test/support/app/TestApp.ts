import type { SyncStore } from '../../../src/services/SyncStore';
import { answerBackupOffer } from '../../../src/state/backups/backupOffer';
import { confirmRestart, connect } from '../../../src/state/connection/thunks';
import { commitProject } from '../../../src/state/projects/committing';
import {
  stagePlanned,
  type EditPlan,
} from '../../../src/state/projects/planning';
import { selectChosenView } from '../../../src/state/projects/slice';
import { startApp, type RunningApp } from '../../../src/state/startApp';
import type { Thunk } from '../../../src/state/store';
import { fakeUnit, type FakeUnitOptions } from '../fakeUnit';
import { MemoryStorage } from '../storage/MemoryStorage';
import { MemorySyncStore } from '../sync/MemorySyncStore';
import { testServices } from './testServices';

/** Long enough for a reconnect and the background reads, and shorter than the unit's own late save. */
const SETTLE_TIME = 15_000;

/** The whole app but its screens, with a fake sampler at the end of the cable. */
export class TestApp {
  readonly clock;
  readonly cable;
  readonly sampler;
  readonly storage = new MemoryStorage();
  /** Set before `start` to share a store between installs. */
  syncStore: SyncStore = new MemorySyncStore();
  services!: ReturnType<typeof testServices>;
  running!: RunningApp;
  /** Set to false to leave the offer of a first backup for the test to answer. */
  skipsBackupOffer = true;

  constructor(options: FakeUnitOptions = {}) {
    const unit = fakeUnit(options);
    this.clock = unit.clock;
    this.cable = unit.cable;
    this.sampler = unit.sampler;
  }

  static async connected(options: FakeUnitOptions = {}) {
    const app = new TestApp(options);
    await app.start();
    await app.run(connect());
    await app.settle();
    return app;
  }

  get context() {
    return this.running.context;
  }

  get state() {
    return this.running.store.getState();
  }

  get record() {
    return selectChosenView(this.state)!.record;
  }

  get draft() {
    return selectChosenView(this.state)!.draft!;
  }

  async start() {
    this.services = this.createServices();
    this.running = await this.clock.run(startApp(this.services));
    const { store } = this.running;
    store.subscribe(() => {
      if (this.skipsBackupOffer && store.getState().backupOffer.isOpen) {
        store.dispatch(answerBackupOffer('skip'));
      }
    });
  }

  /** Opens the app again on what was durable. The old one is not told, as in a closed window. */
  async reload() {
    const wasPlugged = this.cable.isPlugged(this.sampler);
    const { link } = this.context;
    await this.storage.open();
    this.cable.unplug(this.sampler);
    await this.clock.run(link.disconnect());
    if (wasPlugged) {
      this.cable.plug(this.sampler);
    }
    await this.start();
    await this.settle();
  }

  run<Result>(thunk: Thunk<Result>) {
    return this.clock.run(Promise.resolve(this.running.store.dispatch(thunk)));
  }

  settle() {
    return this.clock.advance(SETTLE_TIME);
  }

  stage(plan: EditPlan) {
    return this.run(stagePlanned(plan));
  }

  commit() {
    return this.run(commitProject(this.record.home!));
  }

  /** Plugs the unit back in, and switches it off and on only if the app asks for that. */
  async reconnect() {
    this.cable.plug(this.sampler);
    await this.settle();
    const { connection } = this.state;
    if (connection.state === 'connected' && connection.restart) {
      this.sampler.restart();
      await this.settle();
      await this.run(confirmRestart());
      await this.settle();
    }
  }

  protected createServices() {
    return testServices(this.clock, this.cable, this.storage, this.syncStore);
  }
}
