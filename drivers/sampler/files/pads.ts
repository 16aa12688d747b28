import {
  KEY_MODE_RELEASE,
  MAX_ENVELOPE_VALUE,
} from '../../../src/music/envelopeTimes';
import { LAST_SLOT } from '../../../src/music/limits';
import type { PadValues } from '../../../src/services/DeviceLink';
import type { PadId, ProjectNumber } from '../../../src/types/ids';
import type { Connection } from '../Connection';
import { padNode, type NodeId } from '../wire/nodes';
import type { Metadata } from '../wire/replies';
import { setMetadata } from '../wire/requests';
import { readMetadata } from './metadata';

const PLAY_MODE = 'sound.playmode';
const TIME_MODE = 'time.mode';
const RELEASE = 'envelope.release';

/** What can be set beside `sym`. Root note, tempo and bars go with the project. */
const LIVE_KEYS = [
  PLAY_MODE,
  TIME_MODE,
  RELEASE,
  'envelope.attack',
  'sample.start',
  'sample.end',
  'sound.pitch',
  'sound.amplitude',
  'sound.pan',
  'sound.mutegroup',
  'midi.channel',
];

/** A unit may report a mode as a number, but takes only its word. */
const MODE_WORDS: Record<string, string[] | undefined> = {
  [PLAY_MODE]: ['oneshot', 'key', 'legato', 'loop'],
  [TIME_MODE]: ['off', 'bpm', 'bar', 'rev'],
};

/** The release that the unit itself pairs with a play mode. */
const PAIRED_RELEASE: Record<string, number | undefined> = {
  oneshot: MAX_ENVELOPE_VALUE,
  key: KEY_MODE_RELEASE,
};

function toPadValues(metadata: Metadata): PadValues {
  const values: PadValues = {};
  for (const [key, value] of Object.entries(metadata)) {
    if (typeof value === 'number') {
      values[key] = MODE_WORDS[key]?.[value] ?? value;
    } else if (typeof value === 'string' || typeof value === 'boolean') {
      values[key] = value;
    }
  }
  return values;
}

export async function readPad(
  { channel }: Connection,
  project: ProjectNumber,
  pad: PadId,
): Promise<PadValues> {
  return toPadValues(await readMetadata(channel, padNode(project, pad)));
}

export async function changePad(
  link: Connection,
  project: ProjectNumber,
  pad: PadId,
  values: PadValues,
): Promise<PadValues> {
  const node = padNode(project, pad);
  const write = (): Promise<void> => writePad(link, node, toPadValues(values));
  if (await mayBeSoundingSupertone(link, node)) {
    await link.guard.withoutNotes(write);
  } else {
    await write();
  }
  return readPad(link, project, pad);
}

/** Changing such a pad crashes a unit. The link can rule out only the notes that it sent. */
async function mayBeSoundingSupertone(
  { channel, notes, unit }: Connection,
  node: NodeId,
): Promise<boolean> {
  if (unit.model !== 'ep40' || notes.isQuiet()) {
    return false;
  }
  return Number((await readMetadata(channel, node)).sym) > LAST_SLOT;
}

async function writePad(
  { channel }: Connection,
  node: NodeId,
  values: PadValues,
): Promise<void> {
  // A new sound resets the pad's other values, so it goes first and alone.
  if ('sym' in values) {
    await channel.request(setMetadata(node, { sym: values.sym }));
  }
  const rest: Metadata = Object.fromEntries(
    Object.entries(values).filter(([key]) => LIVE_KEYS.includes(key)),
  );
  if (PLAY_MODE in rest) {
    rest[RELEASE] ??=
      PAIRED_RELEASE[String(rest[PLAY_MODE])] ??
      (await readMetadata(channel, node))[RELEASE];
  }
  if (Object.keys(rest).length > 0) {
    await channel.request(setMetadata(node, rest));
  }
}
