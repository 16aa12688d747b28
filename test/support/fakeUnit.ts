import { readPak } from '../../dev/sampler/backup/pak';
import { FakeCable } from '../../dev/sampler/FakeCable';
import { FakeSampler } from '../../dev/sampler/FakeSampler';
import type { FakeSamplerOptions } from '../../dev/sampler/FakeSampler';
import { VirtualClock } from './VirtualClock';

export interface FakeUnitOptions extends Omit<FakeSamplerOptions, 'clock'> {
  /** Hand in the first unit's clock and cable to plug in a second. */
  clock?: VirtualClock;
  cable?: FakeCable;
  /** A `.pak` or `.ppak` for it to hold. */
  backup?: Uint8Array;
}

/** A fake sampler, plugged into a cable, on a clock that the test drives. */
export function fakeUnit({
  clock = new VirtualClock(),
  cable = new FakeCable(),
  backup,
  ...options
}: FakeUnitOptions = {}) {
  const contents = backup ? readPak(backup) : options.contents;
  const sampler = new FakeSampler({ ...options, contents, clock });
  cable.plug(sampler);
  return { clock, cable, sampler };
}

/** A unit sends 324 bytes per page. Fewer pages save hundreds of messages in a test that is not about paging. */
export const LARGE_READ_PAGE_SIZE = 8192;
