import { strToU8 } from 'fflate';
import {
  MODEL_NAMES,
  MODEL_SKUS,
  modelOfSku,
  NEWEST_FIRMWARE,
  type Target,
} from '../../music/models';
import { MODELS } from '../../types/ids';
import type { IsoTime } from '../../types/units';
import { parseJsonObject } from '../jsonObject';
import { readArchive } from '../project/archive';
import {
  LIVE,
  PAD_OF_MEMBER,
  PATTERN_OF_MEMBER,
} from '../project/members/names';
import { PAD_SIZES } from '../project/members/padLayout';
import { blankHeader } from '../project/members/pattern';
import type { ProjectFile } from '../project/projectFile';
import type { BackupOrigin } from './outline';
import { createUnrecognisedError } from './importErrors';

const INFO = 'teenage engineering - pak file';
const MAX_VALUE_LENGTH = 40;

/** What a backup's projects are checked against on their way into an export. `meta.json` requires a version, so it defaults to the newest. */
export function getOriginTarget({ model, firmware }: BackupOrigin): Target {
  return { model, firmware: firmware ?? NEWEST_FIRMWARE[model] };
}

/** Returns null unless `bytes` is JSON that names a sampler model. */
export function readMeta(bytes: Uint8Array): BackupOrigin | null {
  const values = parseJsonObject(bytes) ?? {};
  const getString = (key: string): string | null => {
    const value = values[key];
    return typeof value === 'string' && value
      ? value.slice(0, MAX_VALUE_LENGTH)
      : null;
  };
  const [name, sku, baseSku] = ['device_name', 'device_sku', 'base_sku'].map(
    getString,
  );
  const model =
    modelOfSku(sku ?? '') ??
    MODELS.find(candidate => MODEL_NAMES[candidate] === name);
  if (!model && name && getString('info') === INFO) {
    // Its projects could be of a form that would crash the samplers that we know.
    throw createUnrecognisedError(
      `This backup is from a model that Padloft does not know: ${name}.`,
    );
  }
  if (!model) {
    return null;
  }
  const time = new Date(getString('generated_at') ?? NaN);
  return {
    kind: getString('pak_type') === 'project' ? 'project' : 'system',
    model,
    sku,
    baseSku,
    firmware: getString('device_version'),
    madeAt: Number.isNaN(time.getTime()) ? null : time.toISOString(),
  };
}

interface UnitMeta {
  kind: BackupOrigin['kind'];
  product: string;
  sku: string;
  baseSku: string;
  firmware: string;
  madeAt: IsoTime;
}

/** Key for key as the official tool writes it. */
export function encodeUnitMeta(unit: UnitMeta): Uint8Array {
  const meta = {
    info: INFO,
    pak_version: 1,
    pak_type: unit.kind === 'project' ? 'project' : 'user',
    pak_release: '1.2.0',
    device_name: unit.product,
    device_sku: unit.sku,
    device_version: unit.firmware,
    generated_at: unit.madeAt,
    author: 'computer',
    base_sku: unit.baseSku,
  };
  return strToU8(JSON.stringify(meta, null, 2));
}

export function encodeMeta(origin: BackupOrigin, now: Date): Uint8Array {
  const [defaultSku] = MODEL_SKUS[origin.model];
  return encodeUnitMeta({
    kind: origin.kind,
    product: MODEL_NAMES[origin.model],
    sku: origin.sku ?? defaultSku,
    baseSku: origin.baseSku ?? defaultSku,
    firmware: getOriginTarget(origin).firmware,
    madeAt: origin.madeAt ?? now.toISOString(),
  });
}

function isFromEp40({ bytes }: ProjectFile): boolean {
  return [...readArchive(bytes).files].some(
    ([name, stored]) =>
      name === LIVE ||
      (PAD_OF_MEMBER.has(name) && stored.length >= PAD_SIZES.ep40) ||
      (PATTERN_OF_MEMBER.has(name) && stored[0] === blankHeader('ep40')[0]),
  );
}

/** EP-1320 projects have the EP-133 layout, so they are inferred as EP-133. */
export function inferOrigin(
  projects: readonly ProjectFile[],
  kind: BackupOrigin['kind'],
): BackupOrigin {
  const model = projects.some(isFromEp40) ? 'ep40' : 'ep133';
  return {
    kind,
    model,
    sku: null,
    baseSku: null,
    firmware: null,
    madeAt: null,
  };
}
