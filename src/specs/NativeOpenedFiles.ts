import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type OpenedFile = {
  /** An absolute path on iOS, and a `content:` URI on Android. */
  location: string;
  name: string;
  /** The system copied the file into the app's container, so the app must delete it. */
  isTemporary: boolean;
};

/**
 * Queues the files that other apps open in this one or share to it. `Linking` reports neither
 * Android's share intents nor a content URI's file name, and drops events during start-up.
 */
export interface Spec extends TurboModule {
  /** Empties the queue. The first call starts `onFilesQueued`. */
  takeFiles(): Promise<OpenedFile[]>;
  readonly onFilesQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftOpenedFiles');
