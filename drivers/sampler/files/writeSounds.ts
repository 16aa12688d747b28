import { strToU8 } from 'fflate';
import type { Sound, SoundInfo } from '../../../src/music/sound';
import { AppError, hasCode } from '../../../src/types/errors';
import type { Slot } from '../../../src/types/ids';
import type { WorkOptions } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { soundNode } from '../wire/nodes';
import type { Metadata } from '../wire/replies';
import * as requests from '../wire/requests';
import { refreshMemory, requireFreeMemory } from './memory';
import { readMetadata } from './metadata';
import {
  pickSupportedKeys,
  buildResets,
  buildChanges,
  checkName,
  checkSound,
  diffMetadata,
  hasStaleZones,
} from './soundRules';
import { upload } from './streams';

interface ReadBack {
  actual: Metadata;
  rejectedKeys: string[];
}

export async function writeSound(
  link: Connection,
  slot: Slot,
  sound: Sound,
  options: WorkOptions,
): Promise<void> {
  checkSound(sound, link.unit);
  const open = requests.openSoundToWrite(slot, sound);
  await requireFreeMemory(link, sound.size, options.signal);
  const file = { open, page: requests.writePage, bytes: sound.pcm };
  await upload(link, file, options);

  const { actual, rejectedKeys } = await initializeSound(link, slot, sound);
  const fatalError = findFatalError(sound, actual, rejectedKeys);
  if (fatalError) {
    await deleteSound(link, slot);
    throw fatalError;
  }
  await refreshMemory(link);
  requireNoRejectedKeys(slot, rejectedKeys);
}

export async function finishSound(
  link: Connection,
  slot: Slot,
  sound: SoundInfo,
): Promise<void> {
  checkName(sound.name);
  const { actual, rejectedKeys } = await initializeSound(
    link,
    soundNode(slot),
    sound,
  );
  const staleKeys = hasStaleZones(sound, actual) ? ['regions'] : [];
  requireNoRejectedKeys(slot, [...rejectedKeys, ...staleKeys]);
}

export async function changeSound(
  link: Connection,
  slot: Slot,
  values: Metadata,
): Promise<void> {
  const actual = await readMetadata(link.channel, soundNode(slot));
  const changes = buildChanges(pickSupportedKeys(link.unit, values), actual);
  if (typeof changes.name === 'string') {
    checkName(changes.name);
  }
  if (Object.keys(changes).length > 0) {
    await writeMetadata(link, slot, changes);
    const readBack = await readMetadata(link.channel, slot);
    requireNoRejectedKeys(slot, Object.keys(diffMetadata(changes, readBack)));
  }
}

export async function deleteSound(link: Connection, slot: Slot): Promise<void> {
  await link.channel.request(requests.deleteSound(slot));
  link.spaceFreedAt = link.context.clock.now();
  await refreshMemory(link);
}

/** Writes the name and settings of `sound` over those that the unit gave its audio. */
async function initializeSound(
  link: Connection,
  slot: Slot,
  sound: SoundInfo,
): Promise<ReadBack> {
  const expected = pickSupportedKeys(link.unit, {
    ...sound.settings,
    name: sound.name,
  });
  await writeInitialMetadata(link, slot, sound, expected);
  await link.channel.start();
  const actual = await readMetadata(link.channel, slot);
  return { actual, rejectedKeys: Object.keys(diffMetadata(expected, actual)) };
}

async function writeInitialMetadata(
  link: Connection,
  slot: Slot,
  sound: SoundInfo,
  expected: Metadata,
): Promise<void> {
  const actual = await readMetadata(link.channel, slot);
  const changes = buildChanges(
    { ...buildResets(sound, actual), ...expected },
    actual,
  );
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
function findFatalError(
  sound: Sound,
  actual: Metadata,
  rejectedKeys: string[],
): AppError | null {
  if (typeof actual.crc !== 'number' || actual.crc >>> 0 !== sound.crc) {
    return new AppError(
      'notVerified',
      'The sound arrived damaged, so it was removed from the sampler again. Check the cable and try again.',
      `The PCM has CRC ${sound.crc}, and the unit says ${actual.crc}`,
    );
  }
  if (hasStaleZones(sound, actual)) {
    return new AppError(
      'refused',
      'That slot still has the zones of a deleted multi-sample, so the sound was removed again. Choose another slot.',
    );
  }
  if (rejectedKeys.includes('regions')) {
    return new AppError(
      'refused',
      "The sampler did not take this multi-sample's zones, so the sound was removed again. Save it as a WAV and load it with the maker's sample tool.",
      `Not taken: ${rejectedKeys.join(', ')}`,
    );
  }
  return null;
}

function requireNoRejectedKeys(slot: Slot, rejectedKeys: string[]): void {
  if (rejectedKeys.length > 0) {
    throw new AppError(
      'notVerified',
      `Sound ${slot} is on the sampler, but the sampler did not take all of its settings.`,
      `Not taken: ${rejectedKeys.join(', ')}`,
    );
  }
}
