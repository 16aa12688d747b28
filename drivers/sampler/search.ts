import type { UnitIdentity } from '../../src/services/DeviceLink';
import type { MidiDevice } from '../../src/services/MidiAccess';
import { createNoDeviceError } from '../../src/text/unitErrors';
import { AppError } from '../../src/types/errors';
import type { Serial } from '../../src/types/ids';
import type { Milliseconds } from '../../src/types/units';
import { IDENTITY_TIMEOUT } from './Channel';
import { probeDevices, type FoundUnit, type ProbeResult } from './discovery';
import { createNoAnswerError } from './failures';
import type { LinkContext } from './LinkContext';
import { waitUntil } from './waitUntil';

export interface Search {
  /** Only this unit will do. */
  serial?: Serial;
  /** Among several, this unit is taken without asking. */
  preferred?: Serial;
  /** Devices just plugged in, which are worth waiting for although another unit answers. */
  newDevices?: string[];
  /** How long to keep asking. */
  timeout: Milliseconds;
}

interface Searcher {
  listDevices(): Promise<MidiDevice[]>;
  isCancelled(): boolean;
}

/** Resolves with the unit to connect to, or with those among which the user must choose. */
export async function findUnit(
  context: LinkContext,
  search: Search,
  searcher: Searcher,
): Promise<FoundUnit | UnitIdentity[]> {
  const { clock } = context;
  const deadline = clock.now() + search.timeout;
  for (;;) {
    const devices = await searcher.listDevices();
    if (devices.length === 0) {
      throw createNoDeviceError();
    }
    const nextProbeTime = clock.now() + IDENTITY_TIMEOUT;
    const probe = await probeDevices(context, devices);
    if (
      probe.fault ||
      probe.units.some(unit => isAwaited(unit, search)) ||
      clock.now() >= deadline ||
      searcher.isCancelled()
    ) {
      return selectUnit(probe, search);
    }
    probe.units.forEach(unit => unit.channel.close());
    await waitUntil(clock, nextProbeTime);
  }
}

function isAwaited(unit: FoundUnit, { serial, newDevices }: Search): boolean {
  if (serial !== undefined) {
    return unit.identity.serial === serial;
  }
  return newDevices?.includes(unit.channel.deviceId) ?? true;
}

function selectUnit(
  { units, fault }: ProbeResult,
  { serial, preferred }: Search,
): FoundUnit | UnitIdentity[] {
  const chosen =
    units.length === 1 && serial === undefined
      ? units[0]
      : units.find(unit => unit.identity.serial === (serial ?? preferred));
  units.filter(unit => unit !== chosen).forEach(unit => unit.channel.close());
  if (chosen) {
    return chosen;
  }
  if (units.length > 1) {
    return units.map(unit => unit.identity);
  }
  if (fault || units.length === 0) {
    throw fault ?? createNoAnswerError();
  }
  throw new AppError(
    'otherUnit',
    'A different sampler answered. Plug in the one that you want, or connect again to use this one.',
  );
}
