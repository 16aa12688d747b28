import { BLANK_PROJECT } from '../../../music/blankProject';
import { sameBytes } from '../../bytes';
import {
  bytesOf,
  checkChangedFields,
  checkField,
  longestForm,
} from '../members/fields';
import { SETTINGS } from '../members/names';
import {
  DEFAULT_SETTINGS,
  patchSettings,
  SETTINGS_FIELDS,
  SETTINGS_LAYOUT,
  SETTINGS_OWNER,
  TEMPO,
} from '../members/settings';
import { unsafe } from '../refusals';
import type { Inspection } from './inspection';

function unexplainedBytes(stored: Uint8Array): Uint8Array {
  const bytes = longestForm(stored, SETTINGS_LAYOUT);
  SETTINGS_FIELDS.forEach(each => bytesOf(bytes, each).fill(0));
  return bytes;
}

function checkPatched(stored: Uint8Array, own: Uint8Array): void {
  const longer = SETTINGS_LAYOUT.sizes.filter(size => size > own.length);
  if (
    ![own.length, ...longer].includes(stored.length) ||
    !sameBytes(unexplainedBytes(stored), unexplainedBytes(own))
  ) {
    throw unsafe("The tempo and fader settings are not this project's own");
  }
  // No unit can be set to such a tempo, so it is refused even if it came with the project.
  checkField(stored, TEMPO, SETTINGS_OWNER);
  checkChangedFields(
    longestForm(stored, SETTINGS_LAYOUT),
    longestForm(own, SETTINGS_LAYOUT),
    SETTINGS_FIELDS,
    SETTINGS_OWNER,
  );
}

export function checkSettings({ files, project, original }: Inspection): void {
  const stored = files.get(SETTINGS);
  const own = original.files.get(SETTINGS);
  if (stored && own) {
    checkPatched(stored, own);
  } else if (stored) {
    const withTempo = { ...BLANK_PROJECT, tempo: project.tempo };
    if (!sameBytes(stored, patchSettings(DEFAULT_SETTINGS, withTempo))) {
      throw unsafe(
        'This project has no settings of its own yet, and more than its tempo was set',
      );
    }
  }
}
