import { readPak } from '../../dev/sampler/backup/pak';
import { defineStagingChecks } from '../support/browser/stagingChecks';
import { readFixture } from './fixtures';

defineStagingChecks({
  loadContents: () => readPak(readFixture('official/project.ppak')),
  tempo: 120,
  fromStep: 9,
  toStep: 12,
  expectedGaps: [11, 5],
});
