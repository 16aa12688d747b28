import fc from 'fast-check';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { numbersUpTo } from '../../../src/music/limits';
import { suggestRemovals } from '../../../src/music/restore/makeRoom';
import { planRestore } from '../../../src/music/restore/planRestore';
import { getTotalMemoryCost } from '../../../src/music/memory';
import { selectBackups } from '../../../src/state/backups/slice';
import { restoreToUnit } from '../../../src/state/restore/thunks';
import {
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
  interruptAtStep,
  loadPreview,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { BEAT, BEAT_BACKUP, KICK, SNARE } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound } from '../../support/backups/sounds';
import { createUnit } from '../../support/backups/units';
import { archiveOf } from '../../support/projects/builders';

const DRONE = noiseSound(30, { name: 'drone', size: 90_000 });
const REQUEST = {
  kind: 'project',
  from: 1,
  removableSounds: { 900: { size: DRONE.size, name: DRONE.name } },
} as const;

describe('a plan with removable sounds', () => {
  const createFullUnit = (contents = {}) =>
    createUnit({ sounds: { 900: DRONE }, freeBytes: 0, ...contents });

  test('removes them when memory is short', () => {
    expect(planRestore(BEAT_BACKUP, createFullUnit(), REQUEST)).toMatchObject({
      refusal: null,
      removals: [900],
      needsBackup: true,
    });
  });

  test('keeps them when the restore fits anyway', () => {
    const unit = createFullUnit({ freeBytes: 1e6 });
    expect(planRestore(BEAT_BACKUP, unit, REQUEST).removals).toEqual([]);
  });

  test('keeps one that the restore reuses', () => {
    const unit = createFullUnit({ sounds: { 5: KICK, 900: DRONE } });
    const request = { ...REQUEST, removableSounds: unit.sounds };
    expect(planRestore(BEAT_BACKUP, unit, request).removals).toEqual([900]);
  });

  test('keeps a newer sound in the same slot', () => {
    const unit = createFullUnit({ sounds: { 900: noiseSound(31) } });
    expect(planRestore(BEAT_BACKUP, unit, REQUEST).removals).toEqual([]);
  });

  test('has no warning if its undo fits', () => {
    const { messages } = planRestore(BEAT_BACKUP, createFullUnit(), REQUEST);
    expect(messages.warnings).toEqual([]);
  });

  test('warns if the replaced project is too large to write back', () => {
    const patterns = Object.fromEntries(
      numbersUpTo(60).map(number => [`A${number + 10}`, BEAT.patterns.A01]),
    );
    const unit = createFullUnit({
      projects: { 1: { ...BLANK_PROJECT, patterns } },
    });
    expect(planRestore(BEAT_BACKUP, unit, REQUEST).messages.warnings).toEqual([
      'To undo this, you would first have to delete 29 kB of other sounds.',
    ]);
  });

  test('names the pads that go silent', () => {
    const unit = createFullUnit({
      projects: { 2: createProjectUsingSlot(900) },
    });
    expect(planRestore(BEAT_BACKUP, unit, REQUEST).messages.replaced).toEqual([
      'Sound 900 “drone” is removed from the sampler.',
      'Pad A7 of project 2 will be silent.',
    ]);
  });
});

describe('suggestRemovals', () => {
  const anySizes = fc.array(fc.integer({ min: 1, max: 1e6 }), {
    maxLength: 12,
  });
  const anyByteCount = fc.integer({ min: 1, max: 4e6 });
  const suggestSizes = (sizes: number[], bytesToFree: number) =>
    suggestRemovals(
      sizes.map((size, slot) => ({ slot, size })),
      bytesToFree,
    ).map(slot => sizes[slot]);

  test('frees the requested memory, or all that there is', () => {
    fc.assert(
      fc.property(anySizes, anyByteCount, (sizes, bytesToFree) => {
        expect(
          getTotalMemoryCost(suggestSizes(sizes, bytesToFree)),
        ).toBeGreaterThanOrEqual(
          Math.min(bytesToFree, getTotalMemoryCost(sizes)),
        );
      }),
    );
  });

  test('takes the fewest sounds', () => {
    fc.assert(
      fc.property(anySizes, anyByteCount, (sizes, bytesToFree) => {
        const soundCount = suggestSizes(sizes, bytesToFree).length;
        const fewerSizes = [...sizes]
          .sort((a, b) => b - a)
          .slice(0, soundCount - 1);
        expect(getTotalMemoryCost(fewerSizes)).toBeLessThan(bytesToFree);
      }),
    );
  });

  test('prefers a small sound that suffices to a large one', () => {
    expect(suggestSizes([9e5, 2e4, 1e3], 1e4)).toEqual([2e4]);
  });
});

describe('a restore that makes room', () => {
  async function connectFullUnit({
    freeBytes = 80_000,
    project = BLANK_PROJECT,
  } = {}) {
    const app = await connectApp({
      projects: { 1: project, 2: BLANK_PROJECT },
      sounds: { 900: DRONE },
    });
    app.sampler.setFreeBytes(freeBytes);
    const source = await storeSource(app, {
      projects: { 1: BEAT },
      sounds: { 1: KICK, 100: SNARE, 400: noiseSound(3, { size: 60_000 }) },
    });
    return { app, source };
  }

  test('deletes the sound and uploads the new ones', async () => {
    const { app, source } = await connectFullUnit();
    await runRestore(app, source, REQUEST);
    expect(app.sampler.soundSlots()).toEqual([1, 100, 400]);
  });

  test('keeps the deleted sound in a backup', async () => {
    const { app, source } = await connectFullUnit();
    await runRestore(app, source, REQUEST);
    const [{ id, name }] = selectBackups(app.state);
    const { sounds } = await app.context.backups.loadRecord(id);
    expect(name).toBe('Before making room');
    expect((await app.context.sounds.get(sounds[0])).pcm).toEqual(DRONE.pcm);
  });

  test.each([
    ['room for a project write', {}],
    ['no room for a project write', { freeBytes: 52_000 }],
    [
      'no room, and the sound on a pad',
      { freeBytes: 52_000, project: createProjectUsingSlot(900) },
    ],
  ])('is undone on a unit that had %s', async (_case, options) => {
    const { app, source } = await connectFullUnit(options);
    const before = getSamplerState(app.sampler);
    await runRestore(app, source, REQUEST);
    await continueLatestRestore(app, 'revert');
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('refuses an undo before any write if the unit has filled up since', async () => {
    const { app, source } = await connectFullUnit();
    await runRestore(app, source, REQUEST);
    app.sampler.setFreeBytes(0);
    const before = getSamplerState(app.sampler);
    await continueLatestRestore(app, 'revert');
    expect(app.state.toast.shown?.message).toMatch(/more memory/);
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('resumes after it is cancelled between uploads', async () => {
    const { app, source } = await connectFullUnit();
    interruptAtStep(app, 'Sound 2 of 3', job =>
      app.context.jobs.cancel(job.id),
    );
    expect(await runRestore(app, source, REQUEST)).toEqual({
      state: 'cancelled',
    });
    await continueLatestRestore(app, 'apply');
    expect(app.sampler.soundSlots()).toEqual([1, 100, 400]);
  });

  test('deletes nothing if the sound cannot be backed up', async () => {
    const { app, source } = await connectFullUnit();
    app.sampler.faults.unreadableSlot = 900;
    expect(await runRestore(app, source, REQUEST)).toMatchObject({
      state: 'failed',
    });
    expect(app.sampler.soundSlots()).toEqual([900]);
  });

  test('deletes nothing if the sound was put on a pad after the preview', async () => {
    const { app, source } = await connectFullUnit();
    const preview = await loadPreview(app, source, REQUEST);
    app.sampler.setProject(2, archiveOf(createProjectUsingSlot(900)));
    expect(await app.run(restoreToUnit(preview, REQUEST))).toMatchObject({
      state: 'planChanged',
    });
    expect(app.sampler.soundSlots()).toEqual([900]);
  });
});
