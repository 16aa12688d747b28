import { strToU8 } from 'fflate';
import type { Sound } from '../../../src/music/sound';
import { AppError, hasCode } from '../../../src/types/errors';
import type { Slot } from '../../../src/types/ids';
import type { WorkOptions } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { soundNode } from '../wire/nodes';
import type { Metadata } from '../wire/replies';
import * as requests from '../wire/requests';
import { refreshMemory, requireRoom } from './memory';
import { readMetadata } from './metadata';
import {
  acceptedBy,
  buildResets,
  changesFor,
  checkName,
  checkSound,
  differences,
  hasStaleZones,
} from './soundRules';
import { upload } from './streams';

export async function writeSound(
  link: Connection,
  slot: Slot,
  sound: Sound,
  options: WorkOptions,
): Promise<void> {
  const { channel } = link;
  checkSound(sound, link.unit);
  const open = requests.openSoundToWrite(slot, sound);
  await requireRoom(link, sound.size, options.signal);
  const file = { open, page: requests.writePage, bytes: sound.pcm };
  await upload(link, file, options);

  const wanted = acceptedBy(link.unit, { ...sound.settings, name: sound.name });
  await describeNewSound(link, slot, sound, wanted);
  await channel.start();
  const held = await readMetadata(channel, slot);
  const untaken = Object.keys(differences(wanted, held));
  const flaw = fatalFlaw(sound, held, untaken);
  if (flaw) {
    await deleteSound(link, slot);
    throw flaw;
  }
  await refreshMemory(link);
  requireAllTaken(slot, untaken);
}

export async function changeSound(
  link: Connection,
  slot: Slot,
  values: Metadata,
): Promise<void> {
  const held = await readMetadata(link.channel, soundNode(slot));
  const changes = changesFor(acceptedBy(link.unit, values), held);
  if (typeof changes.name === 'string') {
    checkName(changes.name);
  }
  if (Object.keys(changes).length > 0) {
    await writeMetadata(link, slot, changes);
    const readBack = await readMetadata(link.channel, slot);
    requireAllTaken(slot, Object.keys(differences(changes, readBack)));
  }
}

export async function deleteSound(link: Connection, slot: Slot): Promise<void> {
  await link.channel.request(requests.deleteSound(slot));
  link.spaceFreedAt = link.context.clock.now();
  await refreshMemory(link);
}

async function describeNewSound(
  link: Connection,
  slot: Slot,
  sound: Sound,
  wanted: Metadata,
): Promise<void> {
  const held = await readMetadata(link.channel, slot);
  const changes = changesFor({ ...buildResets(sound, held), ...wanted }, held);
  try {
    const format = { channels: sound.channels, samplerate: sound.sampleRate };
    await writeMetadata(link, slot, { ...format, ...changes });
  } catch (error) {
    // After a harmless refusal, reading back tells what is missing.
    if (!hasCode(error, 'refused') || link.guard.restartCause()) {
      throw error;
    }
    link.context.log.addFailure(error);
  }
}

async function writeMetadata(
  link: Connection,
  slot: Slot,
  values: Metadata,
): Promise<void> {
  const inOneFrame = requests.setMetadata(slot, values);
  if (link.channel.fits(inOneFrame)) {
    await link.channel.request(inOneFrame);
    return;
  }
  const bytes = strToU8(JSON.stringify(values));
  const open = requests.openLongMetadata(slot, bytes.length);
  await upload(link, { open, page: requests.longMetadataPage, bytes }, {});
}

/** Why a sound that was just written would play wrongly, and must not stay on the unit. */
function fatalFlaw(
  sound: Sound,
  held: Metadata,
  untaken: string[],
): AppError | null {
  if (typeof held.crc !== 'number' || held.crc >>> 0 !== sound.crc) {
    return new AppError(
      'notVerified',
      'The sound arrived damaged, so it was removed from the sampler again. Check the cable and try again.',
      `The PCM has CRC ${sound.crc}, and the unit says ${held.crc}`,
    );
  }
  if (hasStaleZones(sound, held)) {
    return new AppError(
      'refused',
      'That slot still has the zones of a deleted multi-sample, so the sound was removed again. Choose another slot.',
    );
  }
  if (untaken.includes('regions')) {
    return new AppError(
      'refused',
      "The sampler did not take this multi-sample's zones, so the sound was removed again. Save it as a WAV and load it with the maker's sample tool.",
      `Not taken: ${untaken.join(', ')}`,
    );
  }
  return null;
}

function requireAllTaken(slot: Slot, untaken: string[]): void {
  if (untaken.length > 0) {
    throw new AppError(
      'notVerified',
      `Sound ${slot} is on the sampler, but the sampler did not take all of its settings.`,
      `Not taken: ${untaken.join(', ')}`,
    );
  }
}
