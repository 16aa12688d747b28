import { MODEL_NAMES } from '../../../music/models';
import type { Model, PatternId } from '../../../types/ids';
import { sameBytes, viewOf } from '../../bytes';
import {
  claimedEvent,
  FADER_PARAMETER,
  FADER_VALUE,
  PAD,
  RECORD_SIZE,
  VELOCITY,
} from '../members/event';
import { checkField, inRange } from '../members/fields';
import { PATTERN_OF_MEMBER } from '../members/names';
import {
  BARS,
  blankHeader,
  checkTickOrder,
  splitPattern,
} from '../members/pattern';
import { unsafe } from '../refusals';
import type { Inspection } from './inspection';

/** A header without its bars and its record count. */
function markOf(header: Uint8Array): Uint8Array {
  return Uint8Array.of(header[0], ...header.subarray(2, -2));
}

function checkValues(records: Uint8Array, owner: string): void {
  const view = viewOf(records);
  for (let at = 0; at < records.length; at += RECORD_SIZE) {
    const event = claimedEvent(view, at);
    if (event?.kind === 'note') {
      inRange(event.pad, PAD, owner);
      inRange(event.velocity, VELOCITY, owner);
    } else if (event) {
      inRange(event.parameter, FADER_PARAMETER, owner);
      inRange(event.value, FADER_VALUE, owner);
    }
  }
}

function checkPattern(stored: Uint8Array, id: PatternId, model: Model): void {
  const owner = `Pattern ${id}`;
  const { header, records, surplus } = splitPattern(stored, id);
  if (!sameBytes(markOf(header), markOf(blankHeader(model)))) {
    throw unsafe(`${owner} was not made for an ${MODEL_NAMES[model]}`);
  }
  if (surplus.length > 0) {
    throw unsafe(`${owner} holds more than the notes that it counts`);
  }
  checkField(header, BARS, owner);
  checkTickOrder(records, id);
  checkValues(records, owner);
}

export function checkPatterns({ files, target }: Inspection): void {
  for (const [name, stored] of files) {
    const id = PATTERN_OF_MEMBER.get(name);
    if (id) {
      checkPattern(stored, id, target.model);
    }
  }
}
