import { demoContents } from '../../../dev/demo/demoContents';
import { defineStagingChecks } from '../../support/browser/stagingChecks';

defineStagingChecks({
  loadContents: () => demoContents('ep133'),
  tempo: 93.5,
  fromStep: 11,
  toStep: 13,
  expectedGaps: [5, 4],
});
