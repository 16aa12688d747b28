import { createHash } from 'node:crypto';
import type { CutWriteResult } from '../../../dev/sampler/Faults';
import { differingMembers } from '../../../src/formats/project/compareArchives';
import { numbersUpTo } from '../../../src/music/limits';
import type { TestApp } from '../../support/app/TestApp';
import { archiveOf } from '../../support/projects/builders';
import {
  createEditedApp,
  cutCommit,
  EDIT_COUNT,
  retryCommit,
  SETTLED,
  TAKE,
} from './cutScenario';
import { BEAT, projectOnUnit } from './scenario';

const TIMEOUT_MS = 600_000;

const RANDOM_VALUES =
  /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

interface Cut {
  messageNumber: number;
  cutResult: CutWriteResult;
  /** False if opening the project would crash the unit. */
  isPlayable: boolean;
}

/** Everything that recovery depends on: the app's database and connection, and the unit. */
function getStateKey({ storage, sampler, state }: TestApp) {
  const rows = [...storage.database.stored.values()];
  return JSON.stringify([
    rows.map(row => row.replace(RANDOM_VALUES, '')).sort(),
    state.connection,
    createHash('sha256').update(sampler.projectBytes(1)).digest('hex'),
    sampler.openProject,
    sampler.unit.streams.isSpoiled,
    sampler.crashes,
  ]);
}

/** Cuts a commit at every message, and returns one cut for each distinct state that results. */
async function findDistinctCuts(reference: TestApp) {
  const intactArchives = [archiveOf(BEAT), reference.sampler.projectBytes(1)];
  const cutsByState = new Map<string, Cut>();
  for (const messageNumber of numbersUpTo(reference.sampler.messageCount)) {
    for (const cutResult of ['broken', 'emptied', 'partial'] as const) {
      const app = await cutCommit(messageNumber, cutResult);
      const stateKey = getStateKey(app);
      if (!cutsByState.has(stateKey)) {
        const isPlayable = app.sampler.flaws(1).length === 0;
        cutsByState.set(stateKey, { messageNumber, cutResult, isPlayable });
      }
      // `cutResult` has no effect on a cut outside the write.
      const archive = app.sampler.projectBytes(1);
      if (
        intactArchives.some(intact => Buffer.compare(archive, intact) === 0)
      ) {
        break;
      }
    }
  }
  return [...cutsByState.values()];
}

async function forEachCut(
  cuts: Cut[],
  check: (app: TestApp, label: string) => Promise<void>,
) {
  for (const { messageNumber, cutResult } of cuts) {
    const app = await cutCommit(messageNumber, cutResult);
    await check(app, `message ${messageNumber}, ${cutResult}`);
  }
}

describe('with the cable cut at every message of a commit in turn', () => {
  let reference: TestApp;
  let cuts: Cut[];

  beforeAll(async () => {
    reference = await createEditedApp();
    await reference.commit();
    expect(projectOnUnit(reference).song).toEqual([1, 2, 1]);
    cuts = await findDistinctCuts(reference);
  }, TIMEOUT_MS);

  test('no edit is lost over a reload, and Retry ends with the right project', async () => {
    await forEachCut(cuts, async (app, label) => {
      const expectedEditCount = app.record.notWritten ? EDIT_COUNT : 0;
      await app.reload();
      expect([label, app.draft.edits.length]).toEqual([
        label,
        expectedEditCount,
      ]);

      expect([label, await retryCommit(app)]).toEqual([label, SETTLED]);
      const differences = differingMembers(
        app.sampler.projectBytes(1),
        reference.sampler.projectBytes(1),
      );
      expect([label, differences]).toEqual([label, []]);
    });
  });

  test('music recorded before Retry survives it', async () => {
    const committed = projectOnUnit(reference);
    const events = [
      ...committed.patterns.A01!.events,
      expect.objectContaining(TAKE),
    ];
    const expected = {
      ...committed,
      patterns: { ...committed.patterns, A01: { bars: 1, events } },
    };
    const playableCuts = cuts.filter(cut => cut.isPlayable);
    await forEachCut(playableCuts, async (app, label) => {
      app.sampler.switchProject(1);
      app.sampler.record('A', 1, [TAKE]);
      app.sampler.saveNow();

      expect([label, await retryCommit(app)]).toEqual([label, SETTLED]);
      expect([label, projectOnUnit(app)]).toEqual([label, expected]);
    });
  });
});
