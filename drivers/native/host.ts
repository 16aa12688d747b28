import type { AppStateStatic } from 'react-native';
import type Haptics from 'react-native-haptic-feedback';
import type { Host } from '../../src/services/Host';
import type { Spec as Keys } from '../../src/specs/NativeKeys';
import type { PhoneSystem } from './keyNames';
import { watchKeys } from './keys';
import { createStayAwake, type AwakeLibraries } from './stayAwake';

interface Phone extends AwakeLibraries {
  system: PhoneSystem;
  isTablet: boolean;
  /** Whether a text field has the focus. */
  isTyping: () => boolean;
  appState: AppStateStatic;
  haptics: typeof Haptics;
  keys: Keys;
}

export function createNativeHost(phone: Phone): Host {
  const { appState, haptics } = phone;
  return {
    deviceClass: phone.isTablet ? 'tablet' : 'phone',
    stayAwake: createStayAwake(phone),
    onForeground(listener) {
      // On iOS an `inactive` app is still running, under Control Centre or an alert.
      let wasInFront = appState.currentState !== 'background';
      const subscription = appState.addEventListener('change', state => {
        const inFront = state !== 'background';
        if (inFront !== wasInFront) {
          wasInFront = inFront;
          listener(inFront);
        }
      });
      return () => subscription.remove();
    },
    haptic: () => haptics.trigger('impactLight'),
    ...watchKeys(phone.keys, phone.system, phone.isTyping),
    // React Native reports no wheel or secondary click, and has no such cursors.
    onWheel: () => () => undefined,
    onSecondaryClick: () => () => undefined,
    setCursor: () => undefined,
    // A native view is already transformed without being drawn again.
    promoteToLayer: () => undefined,
  };
}
