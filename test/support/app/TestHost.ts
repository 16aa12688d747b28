import type {
  Host,
  KeyPress,
  PhysicalKeyEvent,
} from '../../../src/services/Host';
import { Listeners } from '../../../src/types/Listeners';

const NO_MODIFIERS = { command: false, shift: false, alt: false };

export class TestHost implements Host {
  deviceClass: Host['deviceClass'] = 'phone';
  wakeLocks = 0;
  haptics = 0;
  private readonly foreground = new Listeners<[boolean]>();
  private keyListeners: ((press: KeyPress) => boolean)[] = [];

  readonly physicalKeys = new Listeners<[PhysicalKeyEvent]>();
  readonly onPhysicalKey = this.physicalKeys.add;
  readonly onForeground = this.foreground.add;

  setInFront(inFront: boolean) {
    this.foreground.emit(inFront);
  }

  press(key: string, modifiers: Partial<KeyPress> = {}) {
    return this.keyListeners.some(listener =>
      listener({ ...NO_MODIFIERS, ...modifiers, key }),
    );
  }

  stayAwake() {
    this.wakeLocks += 1;
    return () => {
      this.wakeLocks -= 1;
    };
  }

  haptic() {
    this.haptics += 1;
  }

  onKey(listener: (press: KeyPress) => boolean) {
    this.keyListeners.unshift(listener);
    return () => {
      this.keyListeners = this.keyListeners.filter(other => other !== listener);
    };
  }

  modifiers() {
    return NO_MODIFIERS;
  }

  setCursor() {}

  promoteToLayer() {}

  onSecondaryClick() {
    return () => {};
  }

  onWheel() {
    return () => {};
  }
}
