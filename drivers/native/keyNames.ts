import type { NativeKey } from '../../src/specs/NativeKeys';

export type PhoneSystem = 'ios' | 'android';

/** The keys that type nothing, by HID usage and by Android key code. */
const NAMED_KEYS = [
  { name: 'Enter', ios: [0x28, 0x58], android: [66, 160] },
  { name: 'Escape', ios: [0x29], android: [111] },
  { name: 'Backspace', ios: [0x2a], android: [67] },
  { name: 'Tab', ios: [0x2b], android: [61] },
  { name: 'Home', ios: [0x4a], android: [122] },
  { name: 'PageUp', ios: [0x4b], android: [92] },
  { name: 'Delete', ios: [0x4c], android: [112] },
  { name: 'End', ios: [0x4d], android: [123] },
  { name: 'PageDown', ios: [0x4e], android: [93] },
  { name: 'ArrowRight', ios: [0x4f], android: [22] },
  { name: 'ArrowLeft', ios: [0x50], android: [21] },
  { name: 'ArrowDown', ios: [0x51], android: [20] },
  { name: 'ArrowUp', ios: [0x52], android: [19] },
  { name: 'Control', ios: [0xe0, 0xe4], android: [113, 114] },
  { name: 'Shift', ios: [0xe1, 0xe5], android: [59, 60] },
  { name: 'Alt', ios: [0xe2, 0xe6], android: [57, 58] },
  { name: 'Meta', ios: [0xe3, 0xe7], android: [117, 118] },
];

/** As a browser's `KeyboardEvent.key` names it. */
export function keyName(
  { code, text }: NativeKey,
  system: PhoneSystem,
): string {
  const named = NAMED_KEYS.find(key => key[system].includes(code));
  return named?.name ?? (text || 'Unidentified');
}
