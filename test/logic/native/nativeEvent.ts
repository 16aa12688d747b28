import { Listeners } from '../../../src/types/Listeners';

/** A TurboModule's event, with a way to raise it. */
export function nativeEvent() {
  const listeners = new Listeners<[unknown]>();
  const subscribe = listener => ({ remove: listeners.add(listener) });
  return Object.assign(subscribe, { emit: (value?) => listeners.emit(value) });
}
