import { createNativeAudioOutput } from '../../../drivers/native/audioOutput';
import { VirtualClock } from '../../support/VirtualClock';

const SAMPLE_RATE = 44100;
const BLOCK = { left: new Float32Array(100), right: new Float32Array(100) };

/** A stand-in for an AudioContext whose `currentTime` advances in steps of 20 ms. */
function createOutput(outputNames: string[] = []) {
  const clock = new VirtualClock();
  const node = { connect: jest.fn(), disconnect: jest.fn() };
  const source = { ...node, buffer: null, start: jest.fn(), stop: jest.fn() };
  const gain = {
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
  };
  const graph = {
    sampleRate: SAMPLE_RATE,
    destination: {},
    get currentTime() {
      return Math.floor(clock.now() / 20) * 0.02;
    },
    createBuffer: (_: number, frameCount: number) => ({
      getChannelData: () => new Float32Array(frameCount),
    }),
    createBufferSource: () => source,
    createGain: () => ({ ...node, gain }),
    resume: jest.fn(async () => {}),
    suspend: jest.fn(async () => {}),
  };
  const getDevicesInfo = async () => ({
    availableOutputs: outputNames.map(name => ({
      id: name,
      name,
      category: '',
    })),
    availableInputs: [],
    currentInputs: [],
    currentOutputs: [],
  });
  const modules = {
    createGraph: () => graph,
    audioManager: { getDevicesInfo },
  };
  return {
    clock,
    graph,
    source,
    gain,
    output: createNativeAudioOutput(modules, clock),
  };
}

test('a start time truncates to its exact frame', async () => {
  const { output, source } = createOutput();
  const sink = await output.open('system');
  const frames = Array.from({ length: 500 }, (_, index) => 1103 + 4097 * index);
  frames.forEach(frame => sink.schedule(BLOCK, frame));
  const startFrames = source.start.mock.calls.map(([time]) =>
    Math.trunc(time * SAMPLE_RATE),
  );
  expect(startFrames).toEqual(frames);
});

test('closing fades out before it stops the sources', async () => {
  const { output, source, gain } = createOutput();
  const sink = await output.open('system');
  sink.schedule(BLOCK, SAMPLE_RATE);
  sink.close(SAMPLE_RATE);
  expect(gain.linearRampToValueAtTime).toHaveBeenCalledWith(0, 1.005);
  expect(source.stop).toHaveBeenCalledWith(1.005);
});

test('frame times do not jitter with the steps of currentTime', async () => {
  const { output, clock } = createOutput();
  const sink = await output.open('system');
  for (let index = 0; index < 50; index++) {
    const previousTime = sink.getFrameTime(0);
    await clock.advance(27);
    expect(Math.abs(sink.getFrameTime(0) - previousTime)).toBeLessThan(0.5);
  }
});

test('the graph is suspended only after its last sink has closed', async () => {
  const { output, graph, clock } = createOutput();
  const first = await output.open('system');
  const second = await output.open('system');
  first.close();
  await clock.advance(60_000);
  expect(graph.suspend).not.toHaveBeenCalled();
  second.close();
  await clock.advance(60_000);
  expect(graph.suspend).toHaveBeenCalledTimes(1);
});

test.each([
  ['USB-Audio - EP-133', 'sampler'],
  ['EP-40', 'sampler'],
  ['Speaker', 'system'],
])('an output named "%s" is the %s device', async (name, device) => {
  expect((await createOutput([name]).output.open('sampler')).device).toBe(
    device,
  );
});

test('a graph that cannot resume gives an audio error', async () => {
  const { output, graph } = createOutput();
  graph.resume.mockRejectedValue(new Error('No device'));
  await expect(output.open('system')).rejects.toMatchObject({ code: 'audio' });
});
