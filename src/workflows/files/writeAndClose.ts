import type { FileWriter } from '../../services/FileStore';

/** Closes `writer` after `writeContent`. If either rejects, no file is left. */
export async function writeAndClose(
  writer: FileWriter,
  writeContent: () => Promise<void>,
): Promise<void> {
  try {
    await writeContent();
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
