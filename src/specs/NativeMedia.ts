import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** File-to-file audio conversion with the system's codecs. Paths are absolute. */
export interface Spec extends TurboModule {
  /** Encodes a WAV file as 256 kbit/s AAC. `outputPath` must end in `.m4a`. */
  encodeM4a(inputPath: string, outputPath: string): Promise<void>;
  /** The first audio track's duration in seconds, 0 if unknown, or -1 if there is no audio track. */
  readAudioDuration(inputPath: string): Promise<number>;
  /** Decodes the first audio track to 16-bit PCM. `outputPath` must end in `.wav`. */
  extractAudio(inputPath: string, outputPath: string): Promise<void>;
  /** The routed audio input's latency in seconds. It is 0 on Android, which does not report it. */
  getInputLatency(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftMedia');
