import fc from 'fast-check';
import { planAddAllScenes } from '../../../src/music/arrange/songEdits';
import { scenesOf } from '../../../src/music/blankProject';
import { byGroup } from '../../../src/music/groups';
import { numbersUpTo } from '../../../src/music/limits';
import type { Project } from '../../../src/music/project';
import { playPreview } from '../../../src/state/preview';
import { GROUPS, type Model } from '../../../src/types/ids';
import { TestApp } from '../../support/app/TestApp';
import { anyProject, anySignature } from '../../support/projects/arbitraries';
import {
  archiveOf,
  noScenesArchive,
  note,
  oldFormArchive,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';
import {
  rawArchive,
  rawNote,
  rawPattern,
  rawScenes,
} from '../../support/projects/rawArchives';
import { projectOnUnit } from '../commit/scenario';
import { anyCommand, expandScenes, planCommand } from './support';

const PROPERTY_TIMEOUT_MS = 60_000;

function connectApp(archive: Uint8Array, model: Model = 'ep133') {
  const sounds = {
    1: {
      name: 'silence',
      channels: 1,
      sampleRate: 46875,
      pcm: new Uint8Array(400),
    },
  };
  return TestApp.connected({
    model,
    contents: { projects: { 1: archive }, sounds },
  });
}

function describeMusic(project: Project) {
  const sceneNumbers = numbersUpTo(scenesOf(project).length);
  return {
    scenes: expandScenes(project, sceneNumbers),
    song: project.song,
    labels: project.sceneLabels,
  };
}

const patternZeroArchive = rawArchive({
  'patterns/a01': rawPattern(3, [rawNote(0)]),
  scenes: rawScenes([
    [1, 1, 1, 1, 4, 4],
    [0, 0, 0, 0, 4, 4],
    [2, 1, 1, 1, 3, 4],
  ]),
});

const anyUnit = fc.oneof(
  fc
    .tuple(anyProject, fc.constantFrom<Model>('ep133', 'ep40'))
    .map(([project, model]) => ({ model, archive: archiveOf(project, model) })),
  fc.record({
    model: fc.constantFrom<Model>('ep133', 'ep1320'),
    archive: fc.constantFrom(
      oldFormArchive(),
      noScenesArchive(),
      patternZeroArchive,
      rawArchive({}),
    ),
  }),
);

test(
  'any sequence of scene, song and bar edits commits, and reads back the same',
  async () => {
    const anyCommands = fc.array(anyCommand, {
      minLength: 1,
      maxLength: 20,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(
        anyUnit,
        anyCommands,
        async ({ archive, model }, commands) => {
          const app = await connectApp(archive, model);
          for (const command of commands) {
            await app.stage(project => planCommand(project, command));
          }
          const expected = describeMusic(app.draft.staged);

          await app.commit();

          expect(app.record.notWritten).toBeNull();
          expect(app.draft.edits).toEqual([]);
          expect(app.sampler.crashes).toEqual([]);
          expect(describeMusic(app.draft.stored)).toEqual(expected);
        },
      ),
      { numRuns: 30 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

describe('Preview', () => {
  // At this tempo one tick lasts exactly 2 ms.
  const TEMPO = 312.5;
  const TICK_MS = 2;
  const anyPatternOfBars = (bars: number) =>
    fc
      .uniqueArray(fc.nat(bars * 16 - 1), { minLength: 1, maxLength: 6 })
      .map(steps => ({
        bars,
        events: steps
          .sort((a, b) => a - b)
          .map(step =>
            note({
              tick: step * 24 + (step % 5),
              length: 6,
              velocity: 1 + step,
            }),
          ),
      }));
  const anyPatterns = fc.record(
    Object.fromEntries(
      GROUPS.flatMap(group =>
        [3, 5, 7].map(bars => [`${group}0${bars}`, anyPatternOfBars(bars)]),
      ),
    ),
  );
  const anyNumber = fc.constantFrom(3, 5, 7);
  const anyScene = fc
    .tuple(fc.tuple(anyNumber, anyNumber, anyNumber, anyNumber), anySignature)
    .map(([numbers, signature]) => scene(numbers, signature));
  const anySong = fc.array(fc.integer({ min: 1, max: 3 }), {
    minLength: 2,
    maxLength: 5,
  });

  test(
    'sends the notes of a naive expansion of the song',
    async () => {
      await fc.assert(
        fc.asyncProperty(
          anyPatterns,
          fc.tuple(anyScene, anyScene, anyScene),
          anySong,
          async (patterns, scenes, song) => {
            const pads = padsWith(byGroup(() => ({ 10: { slot: 1 } })));
            const project = projectWith({
              tempo: TEMPO,
              pads,
              patterns,
              scenes,
              song,
            });
            const { events, length } = expandScenes(project, song);
            const app = await connectApp(archiveOf(project));

            app.running.store.dispatch(
              playPreview({ passage: { kind: 'song' } }),
            );
            await app.clock.advance(length * TICK_MS + 1000);
            app.context.preview.stop();

            const noteOns = app.sampler.notes.filter(
              ({ velocity }) => velocity > 0,
            );
            const startTime = noteOns[0].at - events[0].tick * TICK_MS;
            const received = noteOns
              .map(({ at, hits, velocity }) => ({
                tick: Math.abs(Math.round((at - startTime) / TICK_MS)),
                group: hits[0].group,
                velocity,
              }))
              .filter(({ tick }) => tick < length)
              .sort(
                (a, b) => a.tick - b.tick || a.group.localeCompare(b.group),
              );
            expect(received).toEqual(
              events.map(({ tick, group, velocity }) => ({
                tick,
                group,
                velocity,
              })),
            );
          },
        ),
        { numRuns: 8 },
      );
    },
    PROPERTY_TIMEOUT_MS,
  );
});

describe('an old-form project', () => {
  async function commitSong(model: Model) {
    const app = await connectApp(oldFormArchive(), model);
    await app.stage(planAddAllScenes);
    await app.commit();
    return app;
  }

  test('gets its song on a unit that has songs', async () => {
    expect(projectOnUnit(await commitSong('ep133')).song).toEqual([1, 2, 3]);
  });

  test('is unchanged on a unit without songs', async () => {
    const app = await commitSong('ep1320');
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('keeps its song in the app after a reload, on a unit without songs', async () => {
    const app = await commitSong('ep1320');
    await app.reload();
    expect(app.draft.stored.song).toEqual([1, 2, 3]);
  });
});
