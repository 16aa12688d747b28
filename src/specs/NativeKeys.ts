import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeKey = {
  /** The HID usage on iOS, and the key code on Android. */
  code: number;
  /** The physical position: the HID usage on iOS, and the Linux input event code on Android. */
  scanCode: number;
  /** What the key would type without Command or Control. */
  text: string;
  command: boolean;
  shift: boolean;
  alt: boolean;
};

/** Reports a hardware keyboard. The system sees each key too, except those that `KeyRouter.kt` consumes. */
export interface Spec extends TurboModule {
  /** No event comes before this call. */
  startListening(): void;
  readonly onKeyDown: CodegenTypes.EventEmitter<NativeKey>;
  readonly onKeyUp: CodegenTypes.EventEmitter<NativeKey>;
  /** The keys that are down will not report going up. */
  readonly onKeysCancelled: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftKeys');
