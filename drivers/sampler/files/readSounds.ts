import { crcOf } from '../../../src/formats/bytes';
import { clamp } from '../../../src/music/limits';
import {
  framesOf,
  type Sound,
  type SoundInfo,
  type SoundSettings,
} from '../../../src/music/sound';
import type { ListedSound } from '../../../src/services/DeviceLink';
import { AppError, hasCode } from '../../../src/types/errors';
import type { Slot } from '../../../src/types/ids';
import type { WorkOptions } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { isSoundNode, soundNode, SOUNDS_NODE } from '../wire/nodes';
import { parseChildren, parsePage, parseSoundInfo } from '../wire/replies';
import { audition, list, openToRead, openWaveform } from '../wire/requests';
import { readMetadata } from './metadata';
import { download } from './streams';

const MAX_POINT_COUNT = 2000;
const MAX_FRAMES_PER_POINT = 0xffff;

export async function listSounds({
  channel,
}: Connection): Promise<ListedSound[]> {
  const sounds: ListedSound[] = [];
  for (let page = 0; ; page++) {
    const reply = await channel.request(list(SOUNDS_NODE, page));
    const children = parseChildren(parsePage(reply, page));
    if (children.length === 0) {
      return sounds
        .filter(sound => isSoundNode(sound.slot))
        .sort((a, b) => a.slot - b.slot);
    }
    sounds.push(...children.map(({ node, size }) => ({ slot: node, size })));
  }
}

export async function describeSound(
  { channel }: Connection,
  { slot, size }: ListedSound,
): Promise<SoundInfo> {
  return parseSoundInfo(await readMetadata(channel, soundNode(slot)), size);
}

export async function readStaleSettings(
  { channel }: Connection,
  slot: Slot,
): Promise<SoundSettings> {
  try {
    return await readMetadata(channel, soundNode(slot));
  } catch (error) {
    // A refusal is harmless, and means that the slot has no metadata.
    if (hasCode(error, 'refused')) {
      return {};
    }
    throw error;
  }
}

export async function readSound(
  link: Connection,
  slot: Slot,
  options: WorkOptions,
): Promise<Sound> {
  const pcm = await download(link, openToRead(soundNode(slot)), options);
  const info = await describeSound(link, { slot, size: pcm.length });
  const crc = crcOf(pcm);
  if (crc !== info.crc) {
    throw new AppError(
      'damagedSound',
      `Sound ${slot} arrived damaged. Nothing on the sampler has changed. Check the cable and try again.`,
      `The PCM has CRC ${crc}, and the unit says ${info.crc}`,
    );
  }
  return { ...info, pcm };
}

/** Gives fewer points than asked for where more would reach past the sound's end. */
export async function readWaveform(
  link: Connection,
  slot: Slot,
  sound: SoundInfo,
  requestedPointCount: number,
): Promise<Int16Array> {
  const frames = framesOf(sound);
  const points = Math.min(
    Math.floor(requestedPointCount),
    frames,
    MAX_POINT_COUNT,
  );
  if (!(points > 0)) {
    return new Int16Array(0);
  }
  const step = clamp(Math.floor(frames / points), 1, MAX_FRAMES_PER_POINT);
  const bytes = await download(link, openWaveform(slot, step, points), {});
  // Every platform that the app runs on is little-endian, like these samples.
  return new Int16Array(bytes.buffer, 0, bytes.length >> 1);
}

export async function auditionSound(
  { channel }: Connection,
  slot: Slot,
): Promise<void> {
  await channel.request(audition(slot));
}
