import { strToU8 } from 'fflate';
import { formatSlot } from '../../music/backup';
import {
  buildKitProject,
  KIT_KINDS,
  MAX_KIT_NAME_LENGTH,
  type Kit,
} from '../../music/kit';
import { NEWEST_FIRMWARE } from '../../music/models';
import { sanitizeSoundName } from '../../music/soundLimits';
import type { AppError } from '../../types/errors';
import { MODELS, type Model, type Slot } from '../../types/ids';
import { createUnrecognisedError } from '../backup/importErrors';
import { isJsonObject, parseJsonObject } from '../jsonObject';
import { encodeProject, type WriteTarget } from '../project/encodeProject';
import { blankProjectFile } from '../project/projectFile';

export const KIT_EXTENSION = '.padkit';
export const KIT_MANIFEST_PATH = 'padloft-kit.json';
export const KIT_PADS_PATH = 'pads.tar';
const FORMAT_VERSION = 1;

interface KitManifest extends Omit<Kit, 'pads'> {
  sounds: { slot: Slot; name: string }[];
}

export function getKitSoundPath(slot: Slot): string {
  return `sounds/${formatSlot(slot)}.wav`;
}

/** A kit may use every pad feature of its model's newest firmware. */
export function getKitTarget(model: Model): WriteTarget {
  // `hasSongs` selects the pad record size that holds fine tuning.
  return { model, firmware: NEWEST_FIRMWARE[model], hasSongs: true };
}

/** A project archive that holds only `pads`. */
export function encodeKitPads({
  pads,
  model,
}: Pick<Kit, 'pads' | 'model'>): Uint8Array {
  return encodeProject(
    buildKitProject({ pads }),
    blankProjectFile(),
    getKitTarget(model),
  );
}

export function encodeKitManifest({
  kind,
  name,
  model,
  sounds,
}: KitManifest): Uint8Array {
  return strToU8(
    JSON.stringify(
      { version: FORMAT_VERSION, kind, name, model, sounds },
      null,
      2,
    ),
  );
}

export function createDamagedKitError(): AppError {
  return createUnrecognisedError(
    'This kit file is damaged. Try another copy of it.',
  );
}

function parseSoundEntry(entry: unknown): KitManifest['sounds'][number] {
  if (
    !isJsonObject(entry) ||
    typeof entry.slot !== 'number' ||
    typeof entry.name !== 'string'
  ) {
    throw createDamagedKitError();
  }
  return { slot: entry.slot, name: sanitizeSoundName(entry.name) };
}

/** Throws `unrecognisedBackup`. Unknown keys are ignored. */
export function parseKitManifest(bytes: Uint8Array): KitManifest {
  const json = parseJsonObject(bytes) ?? {};
  if (typeof json.version === 'number' && json.version > FORMAT_VERSION) {
    throw createUnrecognisedError(
      'This kit was made by a newer Padloft. Update the app, then import it again.',
    );
  }
  const kind = KIT_KINDS.find(value => value === json.kind);
  const model = MODELS.find(value => value === json.model);
  if (
    json.version !== FORMAT_VERSION ||
    !kind ||
    !model ||
    typeof json.name !== 'string' ||
    !Array.isArray(json.sounds)
  ) {
    throw createDamagedKitError();
  }
  const name =
    [...json.name.trim()].slice(0, MAX_KIT_NAME_LENGTH).join('') || 'Untitled';
  return { kind, model, name, sounds: json.sounds.map(parseSoundEntry) };
}
