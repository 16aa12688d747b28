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

/** Returns the versions that no user overwrote or deleted. */
async function runSteps(installs: Install[], steps: Step[]) {
  const liveVersions = new Set<string>();
  for (const [stepIndex, step] of steps.entries()) {
    const { app, view, skewMinutes } = installs[step.installIndex];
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
afterAll(() => directory.removeAll());

test(
  'three installs on a faulty directory converge without losing a version',
  async () => {
    const property = fc.asyncProperty(
      anyClockSkews,
      anySteps,
      async (skews, steps) => {
        directory.removeAll();
        const installs: Install[] = [];
        for (const skewMinutes of skews) {
          const view = new FaultyDirectory(directory);
          installs.push({
            app: await startInstall(createDirectoryStore(view)),
            view,
            skewMinutes,
          });
        }
        const liveVersions = await runSteps(installs, steps);

        const apps = installs.map(install => install.app);
        installs.forEach(install => install.view.faults.splice(0));
        await syncInstalls(...apps, ...apps, ...apps);
        const newApp = await startInstall(createDirectoryStore(directory));

        const expectedKits = listKits(newApp);
        expect(expectedKits.map(kit => getVersionName(kit.name))).toEqual(
          expect.arrayContaining([...liveVersions]),
        );
        for (const app of apps) {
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
      },
    );
    await fc.assert(property, { numRuns: 25 });
  },
  TIMEOUT_MS,
);
