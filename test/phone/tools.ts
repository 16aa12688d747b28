import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../bench/harness/paths';

export const KOTLIN_FOLDER = 'android/app/src/main/java/app/padloft';
export const IOS_FOLDER = 'ios/Padloft';

export function textOf(file: string) {
  return readFileSync(path.resolve(ROOT, file), 'utf8');
}

/** Full paths. Finding none fails, so that no check can pass by looking at nothing. */
export function filesIn(folder: string, ending: string) {
  const root = path.resolve(ROOT, folder);
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(ending))
    .map(file => path.join(root, file));
  assert.ok(files.length > 0, `Nothing in ${folder} ends in ${ending}`);
  return files.sort();
}

/** The first group of each match, once each and sorted. */
export function captured(text: string, pattern: RegExp) {
  return [
    ...new Set([...text.matchAll(pattern)].map(match => match[1])),
  ].sort();
}

/** Prints nothing unless the program fails. */
export function run(program: string, args: string[]) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ok(status === 0, error ?? `${stdout}${stderr}`);
}
