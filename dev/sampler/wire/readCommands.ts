import { be16, join, viewOf } from '../bytes';
import { frameCount } from '../contents';
import type { FakeSound } from '../contents';
import { refuseUnless } from '../objections';
import { MEASURED } from '../Pace';
import { SETTLING_TIME } from '../Unit';
import type { Answer, Call } from './command';
import { entryOf, findNode, isProject, projectAt } from './nodes';

const OPEN_REPLY_SIZE = 64;

function readableSound({ unit, view }: Call): FakeSound {
  const slot = view.getUint16(2);
  const sound = unit.sounds.get(slot);
  refuseUnless(sound, 'invalid id');
  refuseUnless(slot !== unit.faults.unreadableSlot, 'failed to open file');
  return sound;
}

function offer(call: Call, bytes: Uint8Array, pageTime: number): Answer {
  const { unit, program: owner, view } = call;
  const nodeId = view.getUint16(2);
  if (bytes.length > 0) {
    const stream = { owner, nodeId, nextPage: 0, bytes, pageTime };
    unit.streams.open({ kind: 'read', ...stream });
  }
  const body = new Uint8Array(OPEN_REPLY_SIZE);
  body.set(entryOf({ ...findNode(nodeId, unit.sounds), size: bytes.length }));
  return { body };
}

export function openRead(call: Call): Answer {
  call.unit.streams.makeWay();
  const id = call.view.getUint16(2);
  const bytes = isProject(id)
    ? call.unit.projects.bytes(projectAt(id))
    : readableSound(call).pcm;
  return offer(call, bytes, MEASURED.readPage);
}

/** As rough as a real unit's: it looks at only two frames of each point. */
function waveformOf(
  sound: FakeSound,
  framesPerPoint: number,
  points: number,
): Uint8Array {
  const { channels } = sound;
  const pcm = viewOf(sound.pcm);
  const sampleAt = (frame: number, channel: number): number =>
    frame < frameCount(sound)
      ? pcm.getInt16(2 * (frame * channels + channel), true)
      : 0;
  const waveform = new Uint8Array(points * channels * 4);
  const view = viewOf(waveform);
  for (let pair = 0; pair < points * channels; pair++) {
    const frame = Math.floor(pair / channels) * framesPerPoint;
    const first = sampleAt(frame, pair % channels);
    const middle = sampleAt(frame + (framesPerPoint >> 1), pair % channels);
    view.setInt16(4 * pair, Math.min(first, middle), true);
    view.setInt16(4 * pair + 2, Math.max(first, middle), true);
  }
  return waveform;
}

export function openWaveform(call: Call): Answer {
  call.unit.streams.makeWay();
  const framesPerPoint = call.view.getUint16(17);
  const points = call.view.getUint16(19);
  const waveform = waveformOf(readableSound(call), framesPerPoint, points);
  return offer(call, waveform, MEASURED.waveformPage);
}

export function readPage({ unit, view }: Call): Answer {
  const page = view.getUint16(2);
  const { bytes, nextPage, nodeId, pageTime } = unit.streams.turnReadPage(page);
  const end = nextPage * unit.readPageSize;
  if (end >= bytes.length) {
    unit.streams.close();
  }
  unit.counters.readPages += 1;
  unit.counters.cableTime += pageTime;
  return {
    body: join([be16(page), bytes.subarray(end - unit.readPageSize, end)]),
    takes: pageTime,
    settles: isProject(nodeId) ? SETTLING_TIME : 0,
  };
}
