import { getHeapStatistics } from 'node:v8';
import fc from 'fast-check';
import { ARCHIVE_TARGETS } from '../../support/fuzz/archiveTargets';
import { AUDIO_TARGETS } from '../../support/fuzz/audioTargets';
import { catchRefusal, type FuzzTarget } from '../../support/fuzz/FuzzTarget';
import { MIDI_TARGET } from '../../support/fuzz/midiTarget';
import { PROJECT_TARGETS } from '../../support/fuzz/projectTargets';
import { STORAGE_TARGETS } from '../../support/fuzz/storageTargets';
import { SYNC_TARGETS } from '../../support/fuzz/syncTargets';
import { WIRE_TARGETS } from '../../support/fuzz/wireTargets';
import {
  failOnConsoleErrors,
  IS_EXHAUSTIVE,
  SWEEP_TIMEOUT_MS,
} from '../../support/sweeps';

/** No input is larger than 20 kB. The largest allocation that one may cause is that of a 16 MB sound. */
const MAX_ALLOCATED_BYTES = 48e6;

function getMutationCount({ isSlow }: FuzzTarget) {
  if (IS_EXHAUSTIVE) {
    return 10_000;
  }
  return isSlow ? 100 : 400;
}

function getUsedBytes() {
  const statistics = getHeapStatistics();
  return statistics.used_heap_size + statistics.external_memory;
}

failOnConsoleErrors();

test.each([
  ...PROJECT_TARGETS,
  ...ARCHIVE_TARGETS,
  ...AUDIO_TARGETS,
  MIDI_TARGET,
  ...SYNC_TARGETS,
  ...WIRE_TARGETS,
  ...STORAGE_TARGETS,
])(
  '$name: a mutation gives a refusal or a valid result',
  async target => {
    const outcomes = new Set<string>();
    async function checkInput(input: unknown) {
      const initialBytes = getUsedBytes();
      const result = await catchRefusal(() => target.parse(input));
      if (result !== null) {
        await target.checkResult(result);
      }
      outcomes.add(result === null ? 'refused' : 'accepted');
      return getUsedBytes() - initialBytes < MAX_ALLOCATED_BYTES;
    }
    await fc.assert(fc.asyncProperty(await target.createInputs(), checkInput), {
      numRuns: getMutationCount(target),
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
    expect(Object.keys(Object.prototype)).toEqual([]);
    expect(outcomes).toEqual(new Set(['refused', 'accepted']));
  },
  SWEEP_TIMEOUT_MS,
);
