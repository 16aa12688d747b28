import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// Nothing but the page under test may use the network.
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return found;
}

/** Starts the machine's own Chromium, so that Playwright downloads none. */
export function chromiumLaunch(...flags: string[]): LaunchOptions {
  return { executablePath: findChromium(), args: [...FLAGS, ...flags] };
}
