import { connect } from '../../../src/state/connection/thunks';
import type { EditPlan } from '../../../src/state/projects/planning';
import { chooseProject } from '../../../src/state/projects/reading';
import { disableSync, enableSync } from '../../../src/state/sync';
import type { TestApp } from '../../support/app/TestApp';
import type { FakeUnitOptions } from '../../support/fakeUnit';
import { startInstall, syncInstalls } from '../../support/sync/installs';
import { appWithBeat } from '../commit/scenario';

/** Runs one cycle on each of `apps`, and leaves sync off, so that no timer runs another. */
export async function syncOnce(...apps: TestApp[]) {
  for (const app of apps) {
    await app.run(enableSync());
    await syncInstalls(app);
    await app.run(disableSync());
  }
}

/** Both installs have `plans` staged, and `desktop` has the unit. */
export async function startWithSharedEdits(
  plans: EditPlan[],
  options?: FakeUnitOptions,
) {
  const desktop = await appWithBeat(options);
  for (const plan of plans) {
    await desktop.stage(plan);
  }
  await syncOnce(desktop);
  const { clock, sampler } = desktop;
  const phone = await startInstall(desktop.syncStore, { clock });
  phone.cable.unplug(phone.sampler);
  await phone.run(disableSync());
  await phone.run(chooseProject(desktop.record));

  async function unplugUnit() {
    desktop.cable.unplug(sampler);
    phone.cable.unplug(sampler);
    await desktop.settle();
  }

  async function moveUnitTo(app: TestApp) {
    await unplugUnit();
    app.cable.plug(sampler);
    await app.run(connect());
    await app.settle();
  }

  return { desktop, phone, sampler, moveUnitTo, unplugUnit };
}
