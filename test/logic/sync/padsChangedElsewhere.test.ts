import fc from 'fast-check';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { draftOf } from '../../../src/music/edits/draft';
import { listPadNotes } from '../../../src/music/edits/padEvents';
import {
  applyPadOperation,
  type PadOperation,
} from '../../../src/music/padEdits/padOperation';
import { ALL_PADS, padAt, withPad } from '../../../src/music/pads';
import type { Project } from '../../../src/music/project';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { refresh } from '../../../src/state/projects/reading';
import type { PadId } from '../../../src/types/ids';
import { followPadChanges } from '../../../src/workflows/drafts/followPadChanges';
import { withNewId } from '../../../src/workflows/stamps';
import { archiveOf, note } from '../../support/projects/builders';
import {
  add,
  appWithBeat,
  BEAT,
  move,
  projectOnUnit,
  SNARE,
} from '../commit/scenario';
import { runOperation, saveSettings } from '../pads/scenario';
import { startWithSharedEdits, syncOnce } from './scenario';

const SNARE_PAD: PadId = { group: 'A', pad: SNARE.pad };
const UNPLAYED_PAD: PadId = { group: 'A', pad: 4 };
const NEW_ROOT = 38;

function addHit({ pad }: PadId) {
  return add(note({ tick: 288, pad }));
}

function listPitches(project: Project, id: PadId) {
  return listPadNotes(project, id).map(({ pitch }) => pitch);
}

describe('after another install has changed the root of a pad', () => {
  async function startWithChangedRoots() {
    const installs = await startWithSharedEdits([addHit(SNARE_PAD)]);
    await saveSettings(installs.desktop, [SNARE_PAD, UNPLAYED_PAD], {
      root: NEW_ROOT,
    });
    return installs;
  }

  test('a staged hit is committed at the new root', async () => {
    const { desktop, phone, moveUnitTo } = await startWithChangedRoots();
    await moveUnitTo(phone);
    await phone.commit();
    expect(listPitches(projectOnUnit(desktop), SNARE_PAD)).toEqual([
      NEW_ROOT,
      NEW_ROOT,
    ]);
  });

  test('a staged hit on a pad without stored notes follows the root', async () => {
    const { phone, moveUnitTo } = await startWithChangedRoots();
    await phone.stage(addHit(UNPLAYED_PAD));
    await moveUnitTo(phone);
    expect(listPitches(phone.draft.staged, UNPLAYED_PAD)).toEqual([NEW_ROOT]);
  });

  test('a staged move of a shifted note is no conflict', async () => {
    const { phone, moveUnitTo } = await startWithChangedRoots();
    await phone.stage(move(SNARE, 120));
    await moveUnitTo(phone);
    expect(phone.draft.conflicts).toEqual([]);
  });

  test('a hit that arrives by sync is at the new root', async () => {
    const { desktop, phone } = await startWithChangedRoots();
    await phone.stage(addHit(UNPLAYED_PAD));
    await syncOnce(phone, desktop);
    expect(listPitches(desktop.draft.staged, UNPLAYED_PAD)).toEqual([NEW_ROOT]);
  });

  test('a hit that both installs have shifted is shifted once', async () => {
    const { desktop, phone, moveUnitTo } = await startWithChangedRoots();
    await moveUnitTo(phone);
    await syncOnce(desktop, phone, desktop);
    expect(listPitches(phone.draft.staged, SNARE_PAD)).toEqual([
      NEW_ROOT,
      NEW_ROOT,
    ]);
  });

  test('a hit that it has also committed is cleared', async () => {
    const { desktop, phone, moveUnitTo } = await startWithChangedRoots();
    await desktop.commit();
    await moveUnitTo(phone);
    expect(phone.draft.edits).toEqual([]);
  });
});

test('a staged hit keeps the pitch of the stored notes if the unit has changed the root without them', async () => {
  const app = await appWithBeat();
  await app.stage(addHit(SNARE_PAD));
  const pad = { ...padAt(BEAT, SNARE_PAD), root: NEW_ROOT };
  app.sampler.setProject(1, archiveOf(withPad(BEAT, SNARE_PAD, pad)));
  await app.run(refresh(app.record.home!));
  expect(listPitches(app.draft.staged, SNARE_PAD)).toEqual([
    SNARE.pitch,
    SNARE.pitch,
  ]);
});

test('staged edits keep their pitches if the project was erased on the unit', async () => {
  const app = await appWithBeat();
  await app.stage(move(SNARE, 120));
  await saveSettings(app, [SNARE_PAD], { root: NEW_ROOT });
  const expectedEdits = app.draft.edits;
  app.sampler.setProject(1, archiveOf(BLANK_PROJECT));
  await app.run(refresh(app.record.home!));
  expect(app.draft.conflicts).toEqual(expectedEdits);
});

test.each<PadId>([UNPLAYED_PAD, { group: 'C', pad: 1 }])(
  'a staged hit follows a pad that another install has moved to $group$pad with its notes',
  async destination => {
    const { desktop, phone, moveUnitTo } = await startWithSharedEdits([
      addHit(SNARE_PAD),
    ]);
    await runOperation(desktop, {
      kind: 'move',
      from: SNARE_PAD,
      to: destination,
      includesNotes: true,
    });
    await moveUnitTo(phone);
    expect(phone.draft.staged).toEqual(desktop.draft.staged);
  },
);

test('a staged note follows any move and any new root of its pad', () => {
  const draft = draftOf(BEAT, [withNewId(addHit(SNARE_PAD)(BEAT))]);
  fc.assert(
    fc.property(
      fc.constantFrom(...ALL_PADS),
      fc.integer({ min: 0, max: 127 }),
      (destination, root) => {
        const operations: PadOperation[] = [
          {
            kind: 'move',
            from: SNARE_PAD,
            to: destination,
            includesNotes: true,
          },
          {
            kind: 'settings',
            updates: [{ pad: destination, changes: { root } }],
          },
        ];
        const applyOperations = (project: Project) =>
          operations.reduce(
            (result, operation) =>
              applyPadOperation(result, operation, NO_TUNING_DATA),
            project,
          );
        const found = applyOperations(draft.stored);
        const { edits } = followPadChanges(draft, found, NO_TUNING_DATA);
        expect(draftOf(found, edits).staged).toEqual(
          applyOperations(draft.staged),
        );
      },
    ),
  );
});
