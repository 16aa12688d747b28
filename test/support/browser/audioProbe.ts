import type { Page } from '@playwright/test';

type ProbeWindow = typeof window & {
  audibleSeconds: number;
  audibleSinkId?: string;
};

/** Totals the non-silent audio that the page schedules on Web Audio. Call it before loading the page. */
export function installAudioProbe(page: Page) {
  return page.addInitScript(() => {
    const probe = window as ProbeWindow;
    const { start } = AudioBufferSourceNode.prototype;
    probe.audibleSeconds = 0;
    AudioBufferSourceNode.prototype.start = function (...args) {
      const samples = this.buffer!.getChannelData(0);
      if (samples.some(sample => Math.abs(sample) > 0.001)) {
        probe.audibleSeconds += this.buffer!.duration;
        probe.audibleSinkId = Reflect.get(this.context, 'sinkId');
      }
      start.apply(this, args);
    };
  });
}

export function getAudibleSeconds(page: Page) {
  return page.evaluate(() => (window as ProbeWindow).audibleSeconds);
}

/** The label of the device that last got non-silent audio, or `default`. */
export function getAudibleOutputName(page: Page) {
  return page.evaluate(async () => {
    const { audibleSinkId } = window as ProbeWindow;
    const devices = await navigator.mediaDevices.enumerateDevices();
    const device = devices.find(({ deviceId }) => deviceId === audibleSinkId);
    return audibleSinkId === '' ? 'default' : device?.label;
  });
}
