import type { UnitIdentity } from '../../src/services/DeviceLink';
import type { MidiDevice } from '../../src/services/MidiAccess';
import { hasCode, type AppError } from '../../src/types/errors';
import { Channel } from './Channel';
import { Connection } from './Connection';
import { readMemory, readOpenProject } from './files/metadata';
import type { LinkContext } from './LinkContext';
import { parseGreeting } from './wire/replies';
import { greet } from './wire/requests';

export interface FoundUnit {
  identity: UnitIdentity;
  /** Still open. */
  channel: Channel;
}

export interface ProbeResult {
  units: FoundUnit[];
  /** Why a sampler that made itself heard cannot be used. */
  fault: AppError | null;
}

/** Asks every device what it is. Any but a sampler gets that one message, and is closed again. */
export async function probeDevices(
  context: LinkContext,
  devices: MidiDevice[],
): Promise<ProbeResult> {
  const probe: ProbeResult = { units: [], fault: null };
  const answers = await Promise.all(
    devices.map(device =>
      identifyDevice(context, device).catch(error => {
        context.log.addFailure(error);
        if (hasCode(error, 'needsRestart') || hasCode(error, 'unexpected')) {
          probe.fault = error;
        }
        return null;
      }),
    ),
  );
  for (const found of answers.filter(answer => answer !== null)) {
    const { serial } = found.identity;
    // MIDI routing software can show one unit under a second name.
    if (probe.units.some(unit => unit.identity.serial === serial)) {
      found.channel.close();
    } else {
      probe.units.push(found);
    }
  }
  return probe;
}

async function identifyDevice(
  context: LinkContext,
  { id, name }: MidiDevice,
): Promise<FoundUnit> {
  context.log.add(`Identify "${name}"`);
  const channel = new Channel(context, id, await context.midi.open(id));
  try {
    await channel.identify();
    const greeting = await channel.request(greet());
    return { channel, identity: parseGreeting(greeting, channel.sku) };
  } catch (error) {
    channel.close();
    throw error;
  }
}

export async function openConnection(
  context: LinkContext,
  { channel, identity }: FoundUnit,
): Promise<Connection> {
  try {
    const wasCut = await context.journal.isMarked(identity.serial);
    await channel.start();
    const memory = await readMemory(channel);
    const openProject = await readOpenProject(channel);
    channel.throwIfStopped();
    context.log.add(`Connected to ${identity.sku}, OS ${identity.firmware}`);
    const unit = { ...identity, ...memory, openProject };
    return new Connection(context, channel, unit, wasCut);
  } catch (error) {
    channel.close();
    throw error;
  }
}
