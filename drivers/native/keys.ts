import type { Host, KeyPress, PhysicalKeyEvent } from '../../src/services/Host';
import type { Spec } from '../../src/specs/NativeKeys';
import { Listeners } from '../../src/types/Listeners';
import { keyName, type PhoneSystem } from './keyNames';
import { getPhysicalKeyCode } from './physicalKeys';

type KeyListener = (press: KeyPress) => boolean;

export function watchKeys(
  native: Spec,
  system: PhoneSystem,
  isTyping: () => boolean,
): Pick<Host, 'onKey' | 'onPhysicalKey' | 'modifiers'> {
  const held = new Map<number, string>();
  const isHeld = (name: string): boolean => [...held.values()].includes(name);
  let newestFirst: KeyListener[] = [];
  const physicalEvents = new Listeners<[PhysicalKeyEvent]>();

  function emitPhysicalKey(type: 'down' | 'up', scanCode: number): void {
    const code = getPhysicalKeyCode(scanCode, system);
    if (code) {
      physicalEvents.emit({ type, code });
    }
  }

  native.onKeyDown(event => {
    const { code, command, shift, alt } = event;
    const key = keyName(event, system);
    const isRepeat = held.has(code);
    held.set(code, key);
    if (!isRepeat && !command && !alt && !isTyping()) {
      emitPhysicalKey('down', event.scanCode);
    }
    if (!isTyping()) {
      newestFirst.some(listener => listener({ key, command, shift, alt }));
    }
  });
  native.onKeyUp(({ code, scanCode }) => {
    held.delete(code);
    emitPhysicalKey('up', scanCode);
  });
  native.onKeysCancelled(() => {
    held.clear();
    physicalEvents.emit({ type: 'cancel' });
  });
  native.startListening();

  return {
    onKey(listener) {
      newestFirst = [listener, ...newestFirst];
      return () => {
        newestFirst = newestFirst.filter(other => other !== listener);
      };
    },
    onPhysicalKey: physicalEvents.add,
    modifiers: () => ({
      command: isHeld('Meta') || isHeld('Control'),
      shift: isHeld('Shift'),
      alt: isHeld('Alt'),
    }),
  };
}
