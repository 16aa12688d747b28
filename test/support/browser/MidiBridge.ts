import type { BrowserContext, Page } from '@playwright/test';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import { FakeCable } from '../../../dev/sampler/FakeCable';
import {
  FakeSampler,
  type FakeSamplerOptions,
} from '../../../dev/sampler/FakeSampler';
import { systemClock } from '../../../drivers/systemClock';
import type { MidiDevice, MidiPort } from '../../../src/services/MidiAccess';
import type { PageMessage, ServerMessage } from './bridgeMessages';
import { installWebMidi } from './installWebMidi';

const IDLE_INTERVAL_MS = 750;

type SamplerOptions = Omit<FakeSamplerOptions, 'clock'>;

/**
 * Connects a page's Web MIDI to fake samplers in this process, over a loopback WebSocket. The
 * samplers keep their state when the page reloads, and tests can inspect them synchronously.
 */
export class MidiBridge {
  readonly cable = new FakeCable();
  readonly samplers: FakeSampler[] = [];
  private readonly server = new WebSocketServer({ host: '127.0.0.1', port: 0 });

  static async attach(target: BrowserContext | Page) {
    const bridge = new MidiBridge();
    bridge.server.on('connection', socket => bridge.serveSocket(socket));
    await once(bridge.server, 'listening');
    const { port } = bridge.server.address() as AddressInfo;
    await target.addInitScript(installWebMidi, `ws://127.0.0.1:${port}`);
    return bridge;
  }

  plugSampler(options: SamplerOptions = {}) {
    const sampler = new FakeSampler({ ...options, clock: systemClock });
    this.samplers.push(sampler);
    this.cable.plug(sampler);
    return sampler;
  }

  /** Waits for the app's reads to end. A reload during one makes the app request a restart of the unit. */
  async waitUntilIdle() {
    const countMessages = () =>
      this.samplers.reduce((sum, sampler) => sum + sampler.messageCount, 0);
    let previousCount;
    do {
      previousCount = countMessages();
      await setTimeout(IDLE_INTERVAL_MS);
    } while (countMessages() !== previousCount);
  }

  close() {
    for (const sampler of this.samplers) {
      sampler.setClock('off');
      this.cable.unplug(sampler);
    }
    this.server.clients.forEach(socket => socket.terminate());
    this.server.close();
  }

  private async serveSocket(socket: WebSocket) {
    const ports = new Map<string, Promise<MidiPort | null>>();
    const sendMessage = (message: ServerMessage) =>
      socket.send(JSON.stringify(message));
    const sendDevices = (devices: MidiDevice[]) =>
      sendMessage({ type: 'devices', devices });

    const openPort = async (deviceId: string) => {
      // A request can arrive after the test has unplugged the device.
      const port = await this.cable.open(deviceId).catch(() => null);
      port?.onBytes((bytes, timestamp) => {
        const time = performance.timeOrigin + timestamp;
        sendMessage({ type: 'bytes', deviceId, bytes: [...bytes], time });
      });
      return port;
    };

    socket.on('message', async data => {
      const message: PageMessage = JSON.parse(String(data));
      if (message.type === 'open') {
        ports.set(message.deviceId, openPort(message.deviceId));
        return;
      }
      const port = await ports.get(message.deviceId);
      if (message.type === 'bytes') {
        const timestamp = message.time && message.time - performance.timeOrigin;
        port?.send(Uint8Array.from(message.bytes), timestamp);
      } else {
        port?.close();
      }
    });
    const unsubscribe = this.cable.onDevicesChanged(sendDevices);
    socket.on('close', async () => {
      unsubscribe();
      for (const port of await Promise.all(ports.values())) {
        port?.close();
      }
    });
    sendDevices(await this.cable.list());
  }
}
