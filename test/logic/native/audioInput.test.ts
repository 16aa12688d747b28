import { CaptureTimestamper } from '../../../drivers/CaptureTimestamper';
import { NativeAudioInput } from '../../../drivers/native/audioInput';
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
  const audioManager = {
    getDevicesInfo: async () => ({
      availableInputs: INPUTS[system],
      currentInputs: system === 'ios' ? [INPUTS.ios[0]] : [],
    }),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setInputDevice: jest.fn(),
  };
  const permissions = {
    PERMISSIONS: { IOS: {}, ANDROID: {} },
    check: jest.fn(),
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
    recorder,
    audioManager,
    permissions,
    listener,
  };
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
  const [, handleAudio] = recorder.onAudioReady.mock.lastCall;
  handleAudio({
    numFrames: 480,
    buffer: {
      numberOfChannels: 1,
      getChannelData: () => new Float32Array(480),
    },
  });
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
