import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/**
 * File access below a directory that the user picked. `bookmark` is the document picker's, and
 * `path` is relative, with `/` separators. Every method rejects if that directory is unreachable.
 */
export interface Spec extends TurboModule {
  /** The names of files and subdirectories. Empty if `path` does not exist. `''` is the picked directory. */
  listEntries(bookmark: string, path: string): Promise<string[]>;
  /** Base64. Empty if the file is missing, not yet downloaded, or larger than `maxByteCount`. */
  readFile(
    bookmark: string,
    path: string,
    maxByteCount: number,
  ): Promise<string>;
  /** Creates missing parent directories, and replaces an existing file. */
  writeFile(bookmark: string, path: string, base64: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftSyncDirectory');
