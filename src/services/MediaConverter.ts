/**
 * The platform's codecs. Paths are `FileStore` paths, and an output appears complete or not at all.
 * Failures have the code `audio`, or `unrecognisedFile` for an input without decodable audio.
 */
export interface MediaConverter {
  /** Encodes a 44.1 or 48 kHz WAV file as AAC. */
  encodeM4a(wavPath: string, outputPath: string): Promise<void>;
  /**
   * Decodes the first audio track of a video or compressed audio file to a 16-bit WAV file at its
   * own sample rate. `inputPath` must keep its file extension, from which iOS infers the container.
   */
  extractAudio(inputPath: string, wavPath: string): Promise<void>;
}
