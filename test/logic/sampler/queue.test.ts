import fc from 'fast-check';
import { noiseSound } from '../../support/backups/sounds';
import { A7, connectedRig, outcomeOf, staged, timed } from './rig';

const measuredRig = () => connectedRig({ timing: 'measured' });

describe('the queue', () => {
  it("puts the user's steps ahead of background reads, between files", async () => {
    const { link, run } = await measuredRig();
    const order: number[] = [];
    const background = [1, 2].map(project =>
      link.background.readProject(project).then(() => order.push(project)),
    );
    const steps = async () => {
      for (const project of [8, 9]) {
        await link.readProject(project);
        order.push(project);
      }
    };
    await run(Promise.all([steps(), ...background]));
    expect(order).toEqual([1, 8, 9, 2]);
  });

  it('lets nothing in between the steps of exclusive work', async () => {
    const { link, run, clock } = await measuredRig();
    const order: string[] = [];
    await run(
      Promise.all([
        link.exclusive(async unit => {
          await new Promise<void>(resolve => clock.after(5000, resolve));
          await unit.info();
          order.push('exclusive');
        }),
        link.background.info().then(() => order.push('background')),
        link.info().then(() => order.push('user')),
      ]),
    );
    expect(order).toEqual(['exclusive', 'user', 'background']);
  });

  it('finishes a stream that failed exclusive work left running', async () => {
    const { link, outcome, sampler } = await measuredRig();
    const work = link.exclusive(unit =>
      Promise.all([
        unit.write(staged(2)),
        Promise.reject({ code: 'conflict' }),
      ]),
    );
    const next = outcomeOf(link.write(staged(3)));
    expect(await outcome(work)).toBe('conflict');
    expect(await outcome(next)).toBe('done');
    expect([await next, sampler.crashes]).toEqual(['done', []]);
  });

  it('holds background reads for every reservation and every note', async () => {
    const { link, clock, tap, run } = await measuredRig();
    const [first, second] = [link.reserveForNotes(), link.reserveForNotes()];
    const read = link.background.readProject(2);
    first();
    first();
    await clock.advance(1000);
    const end = clock.now() + 2000;
    link.preview([timed(clock.now(), 2000)]);
    second();
    await run(read);
    expect(tap.requests('0300')[0].at).toBeGreaterThan(end);
  });

  it('lets the file in flight finish when it is cancelled, and drops the next', async () => {
    const { link, clock, run, sampler, tap } = await measuredRig();
    const cancelledPartWay = async (
      start: (signal: AbortSignal) => Promise<unknown>,
    ) => {
      const control = new AbortController();
      const calls = [start(control.signal), start(control.signal)].map(
        outcomeOf,
      );
      await clock.advance(30);
      control.abort();
      expect(await calls[1]).toBe('cancelled');
      return run(calls[0]);
    };
    expect(
      await cancelledPartWay(signal => link.write(staged(2), { signal })),
    ).toBe('done');
    expect(
      await cancelledPartWay(signal => link.readProject(2, { signal })),
    ).toBe('cancelled');
    const pages = sampler.projectBytes(2).length / sampler.unit.readPageSize;
    expect(tap.requests('0301')).toHaveLength(Math.ceil(pages));
    expect(link.status()).toMatchObject({ restart: null });
  });

  it('is not thrown off by listeners that fail', async () => {
    const { link, outcome } = await connectedRig();
    const fail = () => {
      throw new Error('A fault in a screen');
    };
    link.onStatus(fail);
    link.onEvent(fail);
    const sound = noiseSound(1, { size: 9000 });
    expect(
      await outcome(link.writeSample(1, sound, { onProgress: fail })),
    ).toBe('done');
  });

  it('carries on when its ids wrap, and keeps pages out of the log', async () => {
    const { link, run, sampler } = await connectedRig();
    const sound = noiseSound(1, { size: 1400000 });
    sampler.setSound(1, sound);
    expect((await run(link.readSample(1))).crc).toBe(sound.crc);
    expect(sampler.counters.readPages).toBeGreaterThan(4096);
    expect(link.log().length).toBeLessThan(20);
  });
});

it('never crashes a unit under any mix of calls, cancels and notes', async () => {
  type Rig = Awaited<ReturnType<typeof measuredRig>>;
  const actions: ((rig: Rig, n: number, signal: AbortSignal) => unknown)[] = [
    ({ link }, n, signal) => link.readProject(n, { signal }),
    ({ link }, n, signal) => link.write(staged(n), { signal }),
    ({ link }, n) => link.openProject(n),
    ({ link }, n, signal) =>
      link.writeSample(n, noiseSound(n, { size: n * 900 }), { signal }),
    ({ link }, n, signal) => link.readSample(n, { signal }),
    ({ link }, n) => link.deleteSample(n),
    ({ link }, n) => link.changePad(n, A7, { 'sound.amplitude': n }),
    ({ link }, n, signal) => link.background.readSample(n, { signal }),
    ({ link }, n) => link.background.readProject(n),
    ({ link }, n) =>
      link.exclusive(unit =>
        Promise.all([unit.readSample(n), unit.listSamples()]),
      ),
    ({ link, clock }, n) => clock.after(n * 3000, link.reserveForNotes()),
    ({ link }) => link.silence(),
    ({ link }) => Promise.all([link.disconnect(), link.connect()]),
  ];
  const step = fc.record({
    action: fc.nat(actions.length - 1),
    n: fc.integer({ min: 1, max: 3 }),
    notes: fc.array(
      fc.tuple(fc.nat(400), fc.nat(900), fc.constantFrom(45, 46)),
      { maxLength: 3 },
    ),
    cancelAfter: fc.constantFrom(0, 15, 60, 99000),
    pause: fc.constantFrom(0, 7, 90, 600, 8000),
  });
  const seen = new Set();
  let notesHeard = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 25 }),
      async steps => {
        const rig = await measuredRig();
        const { link, clock, sampler, journal } = rig;
        [1, 2].forEach(slot =>
          sampler.setSound(slot, noiseSound(slot, { size: 4000 })),
        );
        const calls = [];
        for (const { action, n, notes, cancelAfter, pause } of steps) {
          const control = new AbortController();
          clock.after(cancelAfter, () => control.abort());
          link.preview(
            notes.map(([lead, ...rest]) => timed(clock.now() + lead, ...rest)),
          );
          calls.push(
            outcomeOf(Promise.resolve(actions[action](rig, n, control.signal))),
          );
          await clock.advance(pause);
        }
        await clock.advance(100000);
        (await Promise.all(calls)).forEach(result => seen.add(result));
        notesHeard += sampler.notes.length;
        expect([
          sampler.crashes,
          sampler.hangingNotes,
          [...journal.marks],
        ]).toEqual([[], [], []]);
        expect(link.status()).toMatchObject({
          state: 'connected',
          restart: null,
        });
      },
    ),
    { numRuns: 40 },
  );
  expect(notesHeard).toBeGreaterThan(100);
  expect(seen).toEqual(
    new Set(['done', 'cancelled', 'refused', 'disconnected', 'noDevice']),
  );
});
