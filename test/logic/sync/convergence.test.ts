import fc from 'fast-check';
import { pickSyncDirectory } from '../../../src/state/sync';
import type { TestApp } from '../../support/app/TestApp';
import { createSine } from '../../support/audio/tones';
import { FAULTS, FaultyDirectory } from '../../support/sync/FaultyDirectory';
import {
  getTimeFromNow,
  saveKit,
  startInstall,
  syncInstalls,
} from '../../support/sync/installs';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';

const INSTALL_COUNT = 3;
const TIMEOUT_MS = 120_000;

const anyStep = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'sync',
    'restart',
    'pick',
  ),
  installIndex: fc.nat(INSTALL_COUNT - 1),
  kitIndex: fc.nat(5),
  faults: fc.array(
    fc.oneof(
      { arbitrary: fc.constant(null), weight: 3 },
      fc.constantFrom(...FAULTS),
    ),
    { maxLength: 40, size: 'max' },
  ),
});
const anySteps = fc.array(anyStep, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});
const anyClockSkews = fc.array(fc.integer({ min: -600, max: 600 }), {
  minLength: INSTALL_COUNT,
  maxLength: INSTALL_COUNT,
});

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

interface Install {
  app: TestApp;
  view: FaultyDirectory;
  skewMinutes: number;
}

/** Each edit names its kit `v<step index>`, and a conflict copy appends to that. */
function getVersionName(kitName: string) {
  return kitName.split(' ')[0];
}

function listKits(app: TestApp) {
  return [...app.context.kits.listRecords()].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
}

function syncWithoutFaults(installs: Install[]) {
  const apps = installs.map(install => install.app);
  installs.forEach(install => install.view.faults.splice(0));
  return syncInstalls(...apps, ...apps, ...apps);
}

/** Returns the versions that no user overwrote or deleted. A `pick` step picks `pickedDirectory`. */
async function runSteps(
  installs: Install[],
  steps: Step[],
  pickedDirectory: NodeSyncDirectory,
  initialVersions = new Set<string>(),
) {
  const liveVersions = new Set(initialVersions);
  for (const [stepIndex, step] of steps.entries()) {
    const { app, view, skewMinutes } = installs[step.installIndex];
    if (step.action === 'pick' && view.directory !== pickedDirectory) {
      // As in the guide, an install finishes a cycle before it leaves a directory.
      await syncWithoutFaults([installs[step.installIndex]]);
      view.directory = pickedDirectory;
    }
    view.faults = [...step.faults];
    if (step.action === 'sync') {
      await syncInstalls(app);
      continue;
    }
    if (step.action === 'pick') {
      // A late listing makes the directory look like a stale copy.
      await app.run(pickSyncDirectory());
      await syncInstalls(app);
      continue;
    }
    if (step.action === 'restart') {
      await app.clock.run(app.running.stop());
      await app.start();
      await syncInstalls(app);
      continue;
    }

    // Conflict copies are edited and deleted too.
    const ids = ['a', 'a', 'b', ...listKits(app).map(kit => kit.id)];
    const id = ids[step.kitIndex % ids.length];
    liveVersions.delete(
      getVersionName(app.context.kits.findRecord(id)?.name ?? ''),
    );
    if (step.action === 'delete') {
      await app.context.kits.removeRecord(id);
    } else {
      const name = `v${stepIndex}`;
      const sound = await app.context.sounds.put(
        1,
        createSine(100 + stepIndex, 0.002),
      );
      await saveKit(app, {
        id,
        name,
        sounds: [sound],
        updatedAt: getTimeFromNow(skewMinutes + stepIndex),
      });
      liveVersions.add(name);
    }
  }
  return liveVersions;
}

const directory = new NodeSyncDirectory();
const newDirectory = new NodeSyncDirectory();

function removeDirectories() {
  directory.removeAll();
  newDirectory.removeAll();
}

afterAll(removeDirectories);

async function startInstalls(clockSkews: number[]) {
  removeDirectories();
  const installs: Install[] = [];
  for (const skewMinutes of clockSkews) {
    const view = new FaultyDirectory(directory);
    const app = await startInstall(createDirectoryStore(view));
    installs.push({ app, view, skewMinutes });
  }
  return installs;
}

/** Every install must equal a new one that has only `syncDirectory` to read. */
async function expectConvergence(
  installs: Install[],
  syncDirectory: NodeSyncDirectory,
  liveVersions: Set<string>,
) {
  const newApp = await startInstall(createDirectoryStore(syncDirectory));
  const expectedKits = listKits(newApp);
  expect(expectedKits.map(kit => getVersionName(kit.name))).toEqual(
    expect.arrayContaining([...liveVersions]),
  );
  for (const { app } of installs) {
    expect(listKits(app)).toEqual(expectedKits);
    expect(app.state.sync).toMatchObject({
      state: 'synced',
      deferredCount: 0,
      invalidCount: 0,
      itemFailure: null,
    });
    for (const sound of expectedKits.flatMap(kit => kit.sounds)) {
      expect(await app.context.content.get(sound.content)).toHaveLength(
        sound.info.size,
      );
    }
  }
}

test(
  'three installs on a faulty directory converge without losing a version',
  async () => {
    const property = fc.asyncProperty(
      anyClockSkews,
      anySteps,
      async (clockSkews, steps) => {
        const installs = await startInstalls(clockSkews);
        const liveVersions = await runSteps(installs, steps, directory);
        await syncWithoutFaults(installs);
        await expectConvergence(installs, directory, liveVersions);
      },
    );
    await fc.assert(property, { numRuns: 25 });
  },
  TIMEOUT_MS,
);

test(
  'synced installs that move to an empty directory at different times lose no version',
  async () => {
    const property = fc.asyncProperty(
      anyClockSkews,
      anySteps,
      anySteps,
      async (clockSkews, earlierSteps, laterSteps) => {
        const installs = await startInstalls(clockSkews);
        const earlierVersions = await runSteps(
          installs,
          earlierSteps,
          directory,
        );
        await syncWithoutFaults(installs);

        const finalPicks = installs.map((_, installIndex): Step => ({
          action: 'pick',
          installIndex,
          kitIndex: 0,
          faults: [],
        }));
        const liveVersions = await runSteps(
          installs,
          [...laterSteps, ...finalPicks],
          newDirectory,
          earlierVersions,
        );
        await syncWithoutFaults(installs);
        await expectConvergence(installs, newDirectory, liveVersions);
      },
    );
    await fc.assert(property, { numRuns: 10 });
  },
  TIMEOUT_MS,
);
