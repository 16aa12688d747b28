import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Keeps a transfer or a file from being cut in half. */
export interface Spec extends TurboModule {
  /** Asks the system to let the app run on for a while if it leaves the front. */
  beginBackgroundWork(): void;
  endBackgroundWork(): void;
  /**
   * Flushes `draft` to the disk and renames it over `target` in one step. The file library
   * never flushes, and on iOS its move does not overwrite.
   */
  replaceFile(draft: string, target: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftSafeguards');
