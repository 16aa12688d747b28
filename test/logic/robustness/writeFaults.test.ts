import fc from 'fast-check';
import { FaultSweep } from '../../support/faults/FaultSweep';
import { LOCAL_WRITES } from '../../support/faults/localWrites';
import { UNIT_WRITES } from '../../support/faults/unitWrites';
import {
  failOnConsoleErrors,
  getSeed,
  IS_EXHAUSTIVE,
  SWEEP_TIMEOUT_MS,
} from '../../support/sweeps';

const SAMPLED_CELL_COUNT = 1;
const WRITES = [...UNIT_WRITES, ...LOCAL_WRITES];

failOnConsoleErrors();

test.each(WRITES)(
  '$name survives faults',
  async write => {
    const sweep = await FaultSweep.create(write);
    const allCells = sweep.listCells();
    const cells = IS_EXHAUSTIVE
      ? allCells
      : fc.sample(fc.noBias(fc.constantFrom(...allCells)), {
          numRuns: SAMPLED_CELL_COUNT,
          seed: getSeed(write.name),
        });
    for (const cell of cells) {
      await sweep.checkCell(cell);
    }
  },
  SWEEP_TIMEOUT_MS,
);

// Each of these cells needs code of its own, so the sample must not miss it.
test.each([
  [
    'swap pads with their notes',
    'cable cut before the request',
    'writePage',
    60,
  ],
  ['swap pads with their notes', 'refusal', 'openWrite', 0],
  ['bring back an earlier version', 'killed app', 'writePage', 60],
  ['commit a new project', 'killed app', 'databaseSave', -6],
  ['restore sounds', 'refusal', 'setMetadata', 3],
  ['upload files', 'refusal', 'start', 0],
  ['upload files', 'dropped reply', 'setMetadata', 3],
  ['upload files', 'killed app', 'setMetadata', 3],
  ['finish an interrupted upload', 'killed app', 'setMetadata', 0],
  ['finish an interrupted upload', 'full disk', 'databaseSave', 0],
  ['save a multi-sample', 'killed app', 'metadataPage', 0],
  ['undo: restore a project on a full unit', 'killed app', 'start', -1],
  ['set up a pad for Play', 'dropped reply', 'setMetadata', 0],
  ['delete sounds', 'refusal', 'readPage', 0],
  ['save a snapshot', 'refusal', 'setMetadata', 3],
  ['stage an edit', 'full disk', 'databaseSave', 0],
  ['start a new project', 'full disk', 'databaseSave', 0],
  ['record a sample', 'full disk', 'fileChange', 0],
] as const)('%s: %s at %s %i', async (name, faultName, stepKind, index) => {
  const sweep = await FaultSweep.create(
    WRITES.find(write => write.name === name)!,
  );
  await sweep.checkCell(sweep.findCell(faultName, stepKind, index));
});
