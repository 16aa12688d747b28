import { restorePads } from '../../../src/state/bounce/thunks';
import { connect } from '../../../src/state/connection/thunks';
import type { Thunk } from '../../../src/state/store';
import { sleep } from '../../../src/workflows/sleep';
import { TestApp } from '../app/TestApp';
import { testServices } from '../app/testServices';
import { AppProcess } from './AppProcess';

const SUSPENSION_MS = 40_000;

/** A `TestApp` whose every run is an `AppProcess`. */
export class InterruptibleApp extends TestApp {
  process!: AppProcess;

  /** Starts another app on a copy of this one's storage and unit. */
  async startCopy() {
    const copy = new InterruptibleApp({
      model: this.sampler.profile.model,
      readPageSize: this.sampler.unit.readPageSize,
      contents: this.sampler.snapshot(),
      freeBytes: this.sampler.freeBytes,
    });
    copy.storage.copyFrom(this.storage);
    await copy.start();
    await copy.settle();
    return copy;
  }

  /** Unlike `run`, it does not advance the clock. */
  dispatch<Result>(thunk: Thunk<Result>) {
    return this.running.store.dispatch(thunk);
  }

  /** Kills the process, so that no `catch` or `finally` of the old run can tidy up. */
  async reload() {
    this.process.kill();
    await this.clock.advance(0);
    await this.start();
    await this.settle();
  }

  /** Leaves the foreground, is suspended, runs for a while in the background, and returns. */
  suspendTemporarily() {
    const { process, services } = this;
    services.host.setInFront(false);
    process.suspend();
    this.clock.after(SUSPENSION_MS, () => process.resume());
    this.clock.after(2 * SUSPENSION_MS, () => services.host.setInFront(true));
    return sleep(this.clock, 2 * SUSPENSION_MS);
  }

  /** Ends every fault, and does what the app asks for to connect again. */
  async clearFaults() {
    this.storage.setDiskFull(false);
    this.sampler.faults.clear();
    if (this.sampler.state === 'failed') {
      this.sampler.restart();
    }
    this.cable.plug(this.sampler);
    await this.run(connect());
    await this.reconnect();
    if (this.context.padOverrides.countUnrestoredPads() > 0) {
      await this.run(restorePads());
    }
  }

  protected createServices() {
    const { clock, cable, sampler, storage } = this;
    const process = new AppProcess(clock, cable, sampler.profile);
    this.process = process;
    storage.database.beforeSave = () =>
      process.beginStorageStep('databaseSave');
    storage.files.beforeChange = () => process.beginStorageStep('fileChange');
    return testServices(process.clock, process.midi, storage, this.syncStore);
  }
}
