import { seededRandom } from '../../../dev/sampler/seededRandom';
import { numbersUpTo } from '../../../src/music/limits';
import { BLANK_PAD, withPad } from '../../../src/music/pads';
import { refresh } from '../../../src/state/projects/reading';
import { MODELS, type Model } from '../../../src/types/ids';
import { BEAT } from '../../support/backups/music';
import { listRetainedDigests } from '../../support/faults/observedState';
import { startStudio } from '../../support/faults/studio';
import { catchRefusal } from '../../support/fuzz/FuzzTarget';
import { archiveOf } from '../../support/projects/builders';
import {
  answerPrompts,
  INTERRUPTIONS,
} from '../../support/randomUser/interruptions';
import { LIBRARY_ACTIONS } from '../../support/randomUser/libraryActions';
import { PERFORMANCE_ACTIONS } from '../../support/randomUser/performanceActions';
import { PROJECT_ACTIONS } from '../../support/randomUser/projectActions';
import { RandomUser } from '../../support/randomUser/RandomUser';
import {
  failOnConsoleErrors,
  getSeed,
  IS_EXHAUSTIVE,
  SWEEP_TIMEOUT_MS,
} from '../../support/sweeps';

const ACTIONS = Object.values({
  ...PROJECT_ACTIONS,
  ...LIBRARY_ACTIONS,
  ...PERFORMANCE_ACTIONS,
  ...INTERRUPTIONS,
});
const ACTION_COUNT = 1000;
const ACTIONS_PER_RELOAD = 100;
/** A commit takes about four seconds, so most actions start before the previous one has ended. */
const DELAYS_MS = [0, 0, 20, 200, 1000, 3000, 9000];
const SESSIONS = IS_EXHAUSTIVE
  ? MODELS.flatMap(model => numbersUpTo(3).map(number => ({ model, number })))
  : [{ model: 'ep40' as const, number: 1 }];

async function startUser(model: Model, seed: number) {
  // Ids come from `Math.random`, and decide the order of stored lists.
  jest.spyOn(Math, 'random').mockImplementation(seededRandom(seed + 1));
  const app = await startStudio({
    model,
    timing: 'measured',
    readPageSize: 2048,
  });
  if (model === 'ep40') {
    const supertonePad = { ...BLANK_PAD, slot: 1002, knobs: [10, 20] };
    app.sampler.setProject(
      1,
      archiveOf(withPad(BEAT, { group: 'B', pad: 1 }, supertonePad), model),
    );
    await app.run(refresh(app.record.home!));
  }
  return new RandomUser(app, seed);
}

failOnConsoleErrors();

test.each(SESSIONS)(
  'a thousand random actions never crash an $model (session $number)',
  async ({ model, number }) => {
    const user = await startUser(model, getSeed(`${model} ${number}`));
    const { app } = user;
    const unexpectedErrors: unknown[] = [];
    for (let index = 0; index < ACTION_COUNT; index++) {
      const action = user.pickItem(ACTIONS);
      const pressCount = user.pickItem([1, 1, 1, 2]);
      for (let press = 0; press < pressCount; press++) {
        catchRefusal(() => action(user)).catch(error =>
          unexpectedErrors.push(error.stack),
        );
      }
      await app.clock.advance(user.pickItem(DELAYS_MS));
      if (user.pickNumber(ACTIONS_PER_RELOAD) === 1) {
        await app.reload();
        expect(app.context.records.damagedRows.countRows()).toBe(0);
      }
      await answerPrompts(user);
      expect({ index, crashes: app.sampler.crashes }).toEqual({
        index,
        crashes: [],
      });
    }
    await app.clock.advance(120_000);
    await app.clearFaults();

    expect(unexpectedErrors).toEqual([]);
    expect(app.state.jobs).toEqual([]);
    expect(app.sampler.crashes).toEqual([]);
    await Promise.all(
      (await listRetainedDigests(app)).map(id => app.context.content.get(id)),
    );
    // A session that reached neither writes nor notes would prove nothing.
    expect(app.sampler.counters.writePages).toBeGreaterThan(3000);
    expect(app.sampler.notes.length).toBeGreaterThan(20);
  },
  SWEEP_TIMEOUT_MS,
);
