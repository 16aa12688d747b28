import { KEY_NAMES, SCALES } from '../music/scales';

export const KEY_OPTIONS = KEY_NAMES.map((label, value) => ({ label, value }));

export const SCALE_OPTIONS = SCALES.map(({ name }, value) => ({
  label: name,
  value,
}));
