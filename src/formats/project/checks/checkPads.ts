import { LAST_SLOT } from '../../../music/limits';
import { MODEL_NAMES, type Target } from '../../../music/models';
import { padAt, padName } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import { padFeaturesMissingFrom } from '../features';
import {
  checkChangedFields,
  longestForm,
  storedValue,
} from '../members/fields';
import { PAD_OF_MEMBER } from '../members/names';
import { PAD_FIELDS, PAD_LAYOUT, PAD_SIZES } from '../members/padLayout';
import { unsafe } from '../refusals';
import type { Inspection } from './inspection';

function checkFeatures(pad: Pad, target: Target, owner: string): void {
  for (const { name, needs, isUsedBy } of padFeaturesMissingFrom(target)) {
    if (isUsedBy(pad)) {
      throw unsafe(`${owner} uses ${name}, which needs ${needs}`);
    }
  }
}

function checkValues(
  stored: Uint8Array,
  before: Uint8Array,
  owner: string,
): void {
  if (stored[0] !== 0) {
    throw unsafe(`${owner} has a setting that would silence it`);
  }
  if (![before.length, ...PAD_LAYOUT.sizes].includes(stored.length)) {
    throw unsafe(`${owner} is in a form that no sampler uses`);
  }
  checkChangedFields(
    longestForm(stored, PAD_LAYOUT),
    longestForm(before, PAD_LAYOUT),
    Object.values(PAD_FIELDS),
    owner,
  );
}

export function checkPads(inspection: Inspection): void {
  const { files, project, original, target } = inspection;
  for (const [name, stored] of files) {
    const id = PAD_OF_MEMBER.get(name);
    if (!id) {
      continue;
    }
    const owner = `Pad ${padName(id)}`;
    checkFeatures(padAt(project, id), target, owner);
    // A slot that is out of range is decoded as none, so `checkFeatures` does not see it.
    const needsEp40 =
      stored.length >= PAD_SIZES.ep40 ||
      storedValue(stored, PAD_FIELDS.slot) > LAST_SLOT;
    if (target.model !== 'ep40' && needsEp40) {
      throw unsafe(`${owner} was not made for an ${MODEL_NAMES[target.model]}`);
    }
    checkValues(stored, original.files.get(name) ?? PAD_LAYOUT.blank, owner);
  }
}
