import { MAX_PITCH } from '../../music/limits';
import { BLANK_PAD } from '../../music/pads';
import type { SoundSettings } from '../../music/sound';
import type { Frames } from '../../types/units';
import { viewOf } from '../bytes';

const INST = { baseNote: 0, loopMode: 8, loopStart: 10, loopEnd: 12, size: 20 };
const MARKER = { id: 0, position: 2, nameLength: 6, size: 7 };
const MARKER_COUNT_SIZE = 2;

function parseMarkers(mark: Uint8Array): Map<number, Frames> {
  const view = viewOf(mark);
  const positions = new Map<number, Frames>();
  let offset = MARKER_COUNT_SIZE;
  while (offset + MARKER.size <= mark.length) {
    positions.set(
      view.getUint16(offset + MARKER.id),
      view.getUint32(offset + MARKER.position),
    );
    const size = MARKER.size + mark[offset + MARKER.nameLength];
    offset += size + (size % 2);
  }
  return positions;
}

/** Returns the root note and sustain loop in the bodies of the `INST` and `MARK` chunks. */
export function parseInstrumentSettings(
  inst: Uint8Array,
  mark: Uint8Array,
  frameCount: Frames,
): SoundSettings {
  const settings: SoundSettings = {};
  if (inst.length !== INST.size) {
    return settings;
  }
  const root = inst[INST.baseNote];
  if (root > 0 && root <= MAX_PITCH && root !== BLANK_PAD.root) {
    settings['sound.rootnote'] = root;
  }
  const view = viewOf(inst);
  const markers = parseMarkers(mark);
  const start = markers.get(view.getUint16(INST.loopStart)) ?? frameCount;
  const end = markers.get(view.getUint16(INST.loopEnd)) ?? 0;
  if (view.getUint16(INST.loopMode) !== 0 && start < end && end <= frameCount) {
    settings['sound.loopstart'] = start;
    settings['sound.loopend'] = end;
  }
  return settings;
}
