import type { Model, Serial } from '../../src/types/ids';
import type { ByteCount } from '../../src/types/units';

export interface ProfileOptions {
  model?: Model;
  firmware?: string;
  serial?: Serial;
  capacityBytes?: ByteCount;
  /** Overrides the model's own. `UNKNOWN_SKU` makes a unit that the app cannot know. */
  sku?: string;
}

/** What kind of unit this is. */
export interface Profile extends Required<ProfileOptions> {
  product: string;
  productByte: number;
}

export const UNKNOWN_SKU = 'TE032AS009';

const SMALL_MEMORY = 62853120;

const PROFILES: Record<Model, Omit<Profile, 'model'>> = {
  ep133: {
    product: 'EP-133',
    productByte: 0x33,
    sku: 'TE032AS001',
    firmware: '2.5.1',
    serial: 'FAKE0133',
    capacityBytes: SMALL_MEMORY,
  },
  ep40: {
    product: 'EP-40',
    productByte: 0x3c,
    sku: 'TE032AS006',
    firmware: '2.5.1',
    serial: 'FAKE0040',
    capacityBytes: 2 * SMALL_MEMORY,
  },
  ep1320: {
    product: 'EP-1320',
    // The real byte is not known, so a host must take it from the identity reply.
    productByte: 0x39,
    sku: 'TE032AS005',
    firmware: '1.0.3',
    serial: 'FAKE1320',
    capacityBytes: SMALL_MEMORY / 2,
  },
};

export function profileOf(options: ProfileOptions): Profile {
  const model = options.model ?? 'ep133';
  const usual = PROFILES[model];
  const isUnknown = options.sku === UNKNOWN_SKU;
  return {
    model,
    product: isUnknown ? 'EP-999' : usual.product,
    productByte: isUnknown ? 0x4d : usual.productByte,
    sku: options.sku ?? usual.sku,
    firmware: options.firmware ?? usual.firmware,
    serial: options.serial ?? usual.serial,
    capacityBytes: options.capacityBytes ?? usual.capacityBytes,
  };
}

/** OS 2.5 brought reverse, a sound's own trim and longer mono sounds. */
export function hasOs25({ firmware }: Profile): boolean {
  const [major, minor] = firmware.split('.').map(Number);
  return major > 2 || (major === 2 && minor >= 5);
}
