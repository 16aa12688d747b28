import type { Model } from '../types/ids';

export const MODEL_NAMES: Record<Model, string> = {
  ep133: 'EP-133',
  ep40: 'EP-40',
  ep1320: 'EP-1320',
};

/** The first of each list is the model's base SKU. */
export const MODEL_SKUS: Record<Model, readonly string[]> = {
  ep133: ['TE032AS001', 'TE032AS002'],
  ep40: ['TE032AS006'],
  ep1320: ['TE032AS005'],
};

export const NEWEST_FIRMWARE: Record<Model, string> = {
  ep133: '2.5.1',
  ep40: '2.5.1',
  ep1320: '1.0.3',
};

/** What decides the form that a project must have for a unit. */
export interface Target {
  model: Model;
  /** Such as `2.5.1`. */
  firmware: string;
}

export function modelOfSku(sku: string): Model | null {
  const models = Object.keys(MODEL_SKUS) as Model[];
  return models.find(model => MODEL_SKUS[model].includes(sku)) ?? null;
}

export function firmwareAtLeast(
  firmware: string,
  major: number,
  minor: number,
): boolean {
  const [ownMajor = 0, ownMinor = 0] = firmware
    .split('.')
    .map(part => parseInt(part, 10));
  return ownMajor > major || (ownMajor === major && ownMinor >= minor);
}

/** Other units have songs only if one of their projects is seen to hold one. */
export function isKnownToHaveSongs({ model, firmware }: Target): boolean {
  return (
    model === 'ep40' || (model === 'ep133' && firmwareAtLeast(firmware, 2, 0))
  );
}

export function hasUsbAudio({ model, firmware }: Target): boolean {
  return model !== 'ep1320' && firmwareAtLeast(firmware, 2, 5);
}
