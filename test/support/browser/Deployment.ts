import { appendFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import type { PreviewServer } from 'vite';
import { ROOT } from '../../../bench/harness/paths';

/** Serves a private copy of the shipped build, which a test can update or take offline. */
export class Deployment {
  private constructor(
    readonly url: string,
    private readonly directory: string,
    private readonly server: PreviewServer,
  ) {}

  static async startServer(directory: string) {
    const { preview } = await import('vite');
    cpSync(path.join(ROOT, 'dist'), directory, { recursive: true });
    const server = await preview({
      configFile: false,
      build: { outDir: directory },
      // With `no-store`, only the service worker can answer once the server has stopped.
      preview: {
        host: '127.0.0.1',
        port: 0,
        headers: { 'Cache-Control': 'no-store' },
      },
    });
    return new Deployment(server.resolvedUrls!.local[0], directory, server);
  }

  publishUpdate() {
    appendFileSync(path.join(this.directory, 'sw.js'), '\n// Next version');
  }

  stopServer() {
    return this.server.close();
  }
}
