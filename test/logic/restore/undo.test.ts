import fc from 'fast-check';
import { BLANK_PROJECT, scenesOf } from '../../../src/music/blankProject';
import { withPattern } from '../../../src/music/edits/applyEdit';
import { mergeParts } from '../../../src/music/restore/mergeParts';
import { planRestore } from '../../../src/music/restore/planRestore';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import {
  connectApp,
  continueLatestRestore,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import {
  anyContents,
  anyParts,
  anyRequest,
} from '../../support/backups/arbitraries';
import { hits } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
import { createUnit } from '../../support/backups/units';

const APP_RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 4);

// A unit adds 48 blank pads to a never-used project on any write, so these start with them.
const BLANK_PROJECTS = { 2: BLANK_PROJECT, 3: BLANK_PROJECT, 4: BLANK_PROJECT };

function omitMissingScenes(request, source) {
  const sceneCount = scenesOf(source.projects[1]).length;
  return {
    ...request,
    scenes: request.scenes?.filter(scene => scene <= sceneCount),
  };
}

test(
  'undoing any restore gives back every byte on the unit',
  () =>
    fc.assert(
      fc.asyncProperty(
        anyContents,
        anyContents,
        anyRequest,
        async (source, unit, request) => {
          const app = await connectApp({
            ...unit,
            projects: { ...BLANK_PROJECTS, ...unit.projects },
          });
          const before = getSamplerState(app.sampler);
          const outcome = await runRestore(
            app,
            await storeSource(app, source),
            omitMissingScenes(request, source),
          );
          fc.pre(outcome.state !== 'nothingToDo');
          expect(outcome).toMatchObject({ state: 'finished' });
          await continueLatestRestore(app, 'revert');
          expect(getSamplerState(app.sampler)).toEqual(before);
        },
      ),
      { numRuns: APP_RUN_COUNT, endOnFailure: true },
    ),
  300_000,
);

test('merging the undo of a partial restore keeps an unrelated later change', () =>
  fc.assert(
    fc.property(
      anyContents,
      anyContents,
      anyParts,
      (source, contents, parts) => {
        const unit = createUnit(contents);
        const [write] = planRestore(
          { ...source, model: 'ep133' },
          unit,
          omitMissingScenes(parts, source),
        ).writes;
        fc.pre(write !== undefined);
        const addLaterChange = project => ({
          ...withPattern(project, 'D99', hits(1, 0)),
          tempo: 77,
        });
        const original = unit.projects[write.to];
        expect(
          mergeParts(
            write.result,
            original,
            addLaterChange(write.result),
            NO_TUNING_DATA,
          ),
        ).toEqual({ project: addLaterChange(original), hasConflict: false });
      },
    ),
  ));

test('merging a change of pads keeps all but the pads of any later version', () =>
  fc.assert(
    fc.property(anyContents, anyContents, anyContents, (unit, kit, later) => {
      const original = unit.projects[1];
      const loaded = { ...original, pads: kit.projects[1].pads };
      const current = later.projects[1];
      expect(
        mergeParts(loaded, original, current, NO_TUNING_DATA).project,
      ).toEqual({
        ...current,
        pads: expect.anything(),
      });
    }),
  ));
