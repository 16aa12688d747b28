import { clamp, MAX_FADER_VALUE } from './limits';
import type { Fader, FaderParameter } from './project';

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

export const FADER_DESCRIPTIONS: Record<FaderName, string> = {
  LVL: 'Level',
  PTC: 'Pitch',
  TIM: 'Time',
  LPF: 'Low-pass',
  HPF: 'High-pass',
  FX: 'Effect send',
  ATK: 'Attack',
  REL: 'Release',
  PAN: 'Pan',
  TUNE: 'Tune',
  VEL: 'Velocity',
  MOD: 'Modulation',
};

/** The position, 0 to 1, at which each parameter leaves the sound unchanged. */
export const NEUTRAL_POSITIONS: Record<FaderName, number> = {
  LVL: 1,
  PTC: 0.5,
  TIM: 0.5,
  LPF: 1,
  HPF: 0,
  FX: 0,
  ATK: 0.5,
  REL: 0.5,
  PAN: 0.5,
  TUNE: 0.5,
  VEL: 1,
  MOD: 0,
};

/** Screens show fader values as levels from 0 to 127. */
export const MAX_FADER_LEVEL = 127;
const VALUES_PER_LEVEL = 256;

/** The position, 0 to 1, that `parameter` has without automation. */
export function getRestingPosition(
  fader: Fader,
  parameter: FaderParameter,
): number {
  const neutral = NEUTRAL_POSITIONS[FADER_PARAMETERS[parameter]];
  return clamp(fader.resting[parameter] ?? neutral, 0, 1);
}

export function convertToFaderLevel(value: number): number {
  return clamp(Math.round(value / VALUES_PER_LEVEL), 0, MAX_FADER_LEVEL);
}

/** Levels 0, 64 and 127 map exactly to the bottom, centre and top. */
export function convertToFaderValue(level: number): number {
  return level >= MAX_FADER_LEVEL
    ? MAX_FADER_VALUE
    : Math.max(0, level) * VALUES_PER_LEVEL;
}

/** The resting position as the value of a `FaderPoint`. */
export function getRestingValue(
  fader: Fader,
  parameter: FaderParameter,
): number {
  return Math.round(getRestingPosition(fader, parameter) * MAX_FADER_VALUE);
}
