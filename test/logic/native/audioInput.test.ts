import { CaptureTimestamper } from '../../../drivers/CaptureTimestamper';
import { NativeAudioInput } from '../../../drivers/native/audioInput';
import { InputMonitor } from '../../../src/workflows/recording/InputMonitor';
import { VirtualClock } from '../../support/VirtualClock';

const SUCCESS = { status: 'success' };
const INPUTS = {
  ios: [
    { id: 'mic', name: 'iPhone Microphone', category: 'MicrophoneBuiltIn' },
    { id: 'usb', name: 'EP-133', category: 'USBAudio' },
  ],
  android: [
    { id: '1', name: 'Pixel', category: 'Built-in Mic' },
    { id: '2', name: 'Pixel', category: 'Other (18)' },
    { id: '3', name: 'EP-133', category: 'Other (11)' },
  ],
};

function createInput(system: 'ios' | 'android') {
  const recorder = {
    onError: jest.fn(),
    onAudioReady: jest.fn().mockReturnValue(SUCCESS),
    start: jest.fn().mockResolvedValue(SUCCESS),
    stop: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
  };
  const inputs = [...INPUTS[system]];
  const audioManager = {
    async getDevicesInfo() {
      if (system === 'android') {
        return { availableInputs: inputs, currentInputs: [] };
      }
      const [options] = audioManager.setAudioSessionOptions.mock.lastCall ?? [];
      const canRecord = options?.iosCategory === 'playAndRecord';
      const availableInputs = canRecord ? inputs : [];
      return { availableInputs, currentInputs: availableInputs.slice(0, 1) };
    },
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setInputDevice: jest.fn(),
  };
  const permissions = {
    PERMISSIONS: { IOS: {}, ANDROID: {} },
    check: jest.fn().mockResolvedValue('granted'),
  };
  const dependencies = {
    system,
    clock: new VirtualClock(),
    audioManager,
    permissions,
    media: { getInputLatency: async () => 0.012 },
    createRecorder: () => recorder,
  };
  const listener = { onBlock: jest.fn(), onError: jest.fn() };
  return {
    input: new NativeAudioInput(dependencies),
    clock: dependencies.clock,
    inputs,
    recorder,
    audioManager,
    permissions,
    listener,
  };
}

/** Delivers 10 ms of silence. */
function deliverBlock(recorder) {
  const [, handleAudio] = recorder.onAudioReady.mock.lastCall;
  handleAudio({
    numFrames: 480,
    buffer: {
      numberOfChannels: 1,
      getChannelData: () => new Float32Array(480),
    },
  });
}

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
])('the library’s permission status %s is %s', async (status, expected) => {
  const { input, permissions } = createInput('ios');
  permissions.check.mockResolvedValue(status);
  expect(await input.getPermission()).toBe(expected);
});

test('iOS records in measurement mode, and returns to playback on close', async () => {
  const { input, audioManager, listener } = createInput('ios');
  await (await input.open(null, listener)).close();
  expect(audioManager.setAudioSessionOptions.mock.calls).toMatchObject([
    [{ iosCategory: 'playAndRecord', iosMode: 'measurement' }],
    [{ iosCategory: 'playback' }],
  ]);
});

test('iOS reports the routed input, not the requested one', async () => {
  const { input, listener } = createInput('ios');
  expect((await input.open('usb', listener)).device.isBuiltInMicrophone).toBe(
    true,
  );
});

test('iOS selects the input that the user chose while it was closed', async () => {
  const { input, audioManager } = createInput('ios');
  const link = { status: () => ({ state: 'disconnected' }) };
  const monitor = new InputMonitor(input, link);
  await monitor.selectDevice('usb');
  monitor.acquire();
  await monitor.waitUntilOpen();
  expect(audioManager.setInputDevice).toHaveBeenCalledWith('usb');
});

test.each(['ios', 'android'] as const)(
  'on %s, unplugging the open input is one error, not a switch to another input',
  async system => {
    const { input, inputs, clock, listener } = createInput(system);
    const { device } = await input.open(null, listener);
    inputs.splice(
      inputs.findIndex(({ id }) => id === device.id),
      1,
    );
    await clock.advance(2000);
    expect(listener.onError.mock.calls).toMatchObject([[{ code: 'audio' }]]);
  },
);

test('an interruption of the blocks is an error', async () => {
  const { input, clock, recorder, listener } = createInput('ios');
  await input.open(null, listener);
  deliverBlock(recorder);
  await clock.advance(2000);
  expect(listener.onError.mock.calls).toMatchObject([[{ code: 'audio' }]]);
});

test('an input that starts slowly and then keeps delivering has no error', async () => {
  const { input, clock, recorder, listener } = createInput('ios');
  await input.open(null, listener);
  await clock.advance(3000);
  for (let blockIndex = 0; blockIndex < 10; blockIndex++) {
    deliverBlock(recorder);
    await clock.advance(300);
  }
  expect(listener.onError).not.toHaveBeenCalled();
});

test('a closed stream reports no error', async () => {
  const { input, clock, recorder, listener } = createInput('ios');
  const stream = await input.open(null, listener);
  deliverBlock(recorder);
  await stream.close();
  await clock.advance(2000);
  expect(listener.onError).not.toHaveBeenCalled();
});

test('Android lists only the input that the system routes', async () => {
  expect(await createInput('android').input.listDevices()).toEqual([
    { id: '3', name: 'EP-133', isBuiltInMicrophone: false },
  ]);
});

test('a mono buffer fills both channels', async () => {
  const { input, recorder, listener } = createInput('android');
  await input.open(null, listener);
  const samples = Float32Array.of(0.5, -0.5);
  const [, handleAudio] = recorder.onAudioReady.mock.lastCall;
  handleAudio({
    numFrames: 2,
    buffer: {
      numberOfChannels: 1,
      getChannelData: (channel: number) => [samples][channel],
    },
  });
  expect(listener.onBlock.mock.lastCall[0]).toMatchObject({
    left: samples,
    right: samples,
  });
});

test('a block’s timestamp precedes its delivery by its duration and the input latency', async () => {
  const { input, clock, recorder, listener } = createInput('ios');
  await input.open(null, listener);
  deliverBlock(recorder);
  expect(listener.onBlock.mock.lastCall[0].at).toBe(clock.now() - 10 - 12);
});

test('a recorder that fails to start is released', async () => {
  const { input, recorder, listener } = createInput('android');
  recorder.start.mockResolvedValue({ status: 'error', message: 'busy' });
  await expect(input.open(null, listener)).rejects.toMatchObject({
    code: 'audio',
  });
  expect(recorder.clearOnAudioReady).toHaveBeenCalled();
});

test('a late delivery does not shift a block’s timestamp', async () => {
  const clock = new VirtualClock();
  const timestamper = new CaptureTimestamper(clock, 0);
  const timestamps: number[] = [];
  for (const deliveryGapMs of [110, 35, 0, 0]) {
    await clock.advance(deliveryGapMs);
    timestamps.push(timestamper.stampBlock(480));
  }
  expect(timestamps).toEqual([100, 110, 120, 130]);
});
