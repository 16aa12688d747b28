import { strFromU8 } from 'fflate';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Null for anything but an object. */
export function parseJsonObject(bytes: Uint8Array): JsonObject | null {
  try {
    // Trimming also drops the byte order mark that Windows editors add.
    const value: unknown = JSON.parse(strFromU8(bytes).trim());
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}
