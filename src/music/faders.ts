/** As printed on the unit, in the order of their numbers in a project. */
export const FADER_PARAMETERS = [
  'LVL',
  'PTC',
  'TIM',
  'LPF',
  'HPF',
  'FX',
  'ATK',
  'REL',
  'PAN',
  'TUNE',
  'VEL',
  'MOD',
] as const;

export type FaderName = (typeof FADER_PARAMETERS)[number];
