import type { PhoneSystem } from './keyNames';

/** Runs of consecutive scan codes: HID usages on iOS, Linux input event codes on Android. */
const SCAN_CODE_RUNS = {
  ios: [
    { firstCode: 0x04, labels: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ1234567890' },
    { firstCode: 0x33, labels: ';' },
  ],
  android: [
    { firstCode: 2, labels: '1234567890' },
    { firstCode: 16, labels: 'QWERTYUIOP' },
    { firstCode: 30, labels: 'ASDFGHJKL;' },
    { firstCode: 44, labels: 'ZXCVBNM' },
  ],
};

function formatCode(label: string): string {
  if (label === ';') {
    return 'Semicolon';
  }
  return /\d/.test(label) ? `Digit${label}` : `Key${label}`;
}

/** The `KeyboardEvent.code` of a letter, digit or semicolon key. Null for any other key. */
export function getPhysicalKeyCode(
  scanCode: number,
  system: PhoneSystem,
): string | null {
  for (const { firstCode, labels } of SCAN_CODE_RUNS[system]) {
    const label = labels[scanCode - firstCode];
    if (label) {
      return formatCode(label);
    }
  }
  return null;
}
