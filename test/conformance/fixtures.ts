import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function fixturePath(name: string) {
  const folder = process.env.FIXTURES_DIR;
  if (!folder) {
    throw new Error('Set FIXTURES_DIR to the folder of conformance files.');
  }
  return resolve(folder, name);
}

export function readFixture(name: string) {
  return new Uint8Array(readFileSync(fixturePath(name)));
}

export function readJsonFixture(name: string) {
  return JSON.parse(readFileSync(fixturePath(name), 'utf8'));
}
