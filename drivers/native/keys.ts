import type { Host, KeyPress } from '../../src/services/Host';
import type { Spec } from '../../src/specs/NativeKeys';
import { keyName, type PhoneSystem } from './keyNames';

type KeyListener = (press: KeyPress) => boolean;

export function watchKeys(
  native: Spec,
  system: PhoneSystem,
  isTyping: () => boolean,
): Pick<Host, 'onKey' | 'modifiers'> {
  const held = new Map<number, string>();
  const isHeld = (name: string): boolean => [...held.values()].includes(name);
  let newestFirst: KeyListener[] = [];

  native.onKeyDown(event => {
    const { code, command, shift, alt } = event;
    const key = keyName(event, system);
    held.set(code, key);
    if (!isTyping()) {
      newestFirst.some(listener => listener({ key, command, shift, alt }));
    }
  });
  native.onKeyUp(({ code }) => {
    held.delete(code);
  });
  native.onKeysCancelled(() => held.clear());
  native.startListening();

  return {
    onKey(listener) {
      newestFirst = [listener, ...newestFirst];
      return () => {
        newestFirst = newestFirst.filter(other => other !== listener);
      };
    },
    modifiers: () => ({
      command: isHeld('Meta') || isHeld('Control'),
      shift: isHeld('Shift'),
      alt: isHeld('Alt'),
    }),
  };
}
