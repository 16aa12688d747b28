import assert from 'node:assert';
import fc from 'fast-check';
import { checkSoundChanges } from '../../../dev/sampler/memory/metadataRules';
import { profileOf } from '../../../dev/sampler/profile';
import { pickSupportedKeys } from '../../../drivers/sampler/files/soundRules';
import { crcOf, joinBytes } from '../../../src/formats/bytes';
import { readFrames, type AudioFile } from '../../../src/formats/pcm/AudioFile';
import { makeChunk } from '../../../src/formats/pcm/chunks';
import { encodeSound } from '../../../src/formats/pcm/encodeSound';
import { makeFormatChunk } from '../../../src/formats/wav/sampleFormat';
import { splitWav, type WavParts } from '../../../src/formats/wav/splitWav';
import { writeWav } from '../../../src/formats/wav/writeWav';
import { readZones } from '../../../src/music/sampleEdit/regions';
import { fitSettingsToUnit } from '../../../src/music/samples/fitSettingsToUnit';
import { framesOf, type Sound } from '../../../src/music/sound';
import { finishSteps } from '../../../src/types/steps';
import { openAudioFile } from '../../../src/workflows/samples/openAudioFile';
import { downmixToStereo } from '../../../src/workflows/samples/readAudio';
import { readWav } from '../audio/readWav';
import { TestMediaConverter } from '../audio/TestMediaConverter';
import { createReadableFile } from '../backups/files';
import { noiseSound, zonesAt } from '../backups/sounds';
import { MemoryFiles } from '../storage/MemoryFiles';
import type { FuzzTarget } from './FuzzTarget';
import { mutateBytes, mutateJsonBytes } from './mutations';

export const ALL_SOUND_SETTINGS = {
  ...zonesAt(48, 72),
  'sound.loopstart': 2,
  'sound.loopend': 12,
  'sound.amplitude': 90,
  'sound.pan': 3,
  'sound.pitch': 1.5,
  'sound.rootnote': 57,
  'sound.bpm': 90,
  'sound.bars': 2,
  'time.mode': 'bpm',
  'envelope.attack': 4,
  'envelope.release': 20,
  'sample.start': 1,
  'sample.end': 19,
};

const SOUND = noiseSound(1, { size: 48, settings: ALL_SOUND_SETTINGS });
const UNIT = profileOf({ model: 'ep40' });

/** The editor can open `sound`, it can be shared, and the fake accepts the settings of its upload. */
export function assertUsableSound(sound: Sound) {
  assert(
    sound.sampleRate > 0 && Number.isInteger(sound.sampleRate),
    `sampleRate is ${sound.sampleRate}.`,
  );
  const audio = {
    sampleRate: sound.sampleRate,
    channels: [new Float32Array(framesOf(sound))],
  };
  readZones({ ...sound, audio });
  writeWav(sound);
  checkSoundChanges(
    pickSupportedKeys(UNIT, fitSettingsToUnit(sound, UNIT)),
    UNIT,
  );
}

function buildWav(formatChunk: Uint8Array, ...otherChunks: Uint8Array[]) {
  const chunks = [
    Buffer.from('WAVE'),
    formatChunk,
    ...otherChunks,
    makeChunk('data', SOUND.pcm),
  ];
  return makeChunk('RIFF', joinBytes(chunks));
}

/** 8-bit, 32-bit float, and extensible with 24 bits in four bytes. */
const WAV_FORMATS = [
  '0100010044ac000044ac000001000800',
  '0300020044ac00002062050008002000',
  'feff020044ac0000206205000800200016001800030000000100000000001000800000aa00389b71',
];

export function mutateWavFiles() {
  const buildWithSettings = (json: Uint8Array) =>
    buildWav(
      makeFormatChunk(SOUND),
      makeChunk(
        'LIST',
        joinBytes([Buffer.from('INFO'), makeChunk('TNGE', json)]),
      ),
    );
  return fc.oneof(
    { weight: 3, arbitrary: mutateBytes(writeWav(SOUND)) },
    {
      weight: 3,
      arbitrary: mutateJsonBytes(ALL_SOUND_SETTINGS).map(buildWithSettings),
    },
    ...WAV_FORMATS.map(hex =>
      mutateBytes(buildWav(makeChunk('fmt ', Buffer.from(hex, 'hex')))),
    ),
  );
}

function buildIffChunk(id: string, ...parts: Uint8Array[]) {
  const body = joinBytes(parts);
  const header = Buffer.alloc(8, id);
  header.writeUint32BE(body.length, 4);
  return joinBytes([header, body]);
}

/** Stereo at 44,100 Hz, with a root note and a sustain loop. An empty `codec` gives plain AIFF. */
function buildAiff(codec: string) {
  const decodeHex = (hex: string) => Buffer.from(hex, 'hex');
  return buildIffChunk(
    'FORM',
    Buffer.from(codec ? 'AIFC' : 'AIFF'),
    buildIffChunk(
      'COMM',
      decodeHex('0002000000110010400eac44000000000000'),
      Buffer.from(codec),
    ),
    buildIffChunk('MARK', decodeHex('000200010000000201610002000000080162')),
    buildIffChunk(
      'INST',
      decodeHex('3900007f017f0000000100010002000000000000'),
    ),
    buildIffChunk('SSND', new Uint8Array(8), noiseSound(2, { size: 68 }).pcm),
  );
}

async function checkAudioFile(file: AudioFile) {
  const { sampleRate, frameCount, channelCount, settings } = file;
  const channels = await readFrames(file, 0, frameCount);
  assert.equal(channels.length, channelCount);
  assert(
    channels.every(
      samples =>
        samples.length === frameCount && samples.every(Number.isFinite),
    ),
    'A channel is incomplete or not finite.',
  );
  const audio = {
    sampleRate: Math.round(sampleRate),
    channels: downmixToStereo(channels),
  };
  assertUsableSound(finishSteps(encodeSound(audio, { name: '', settings })));
}

function openAudioBytes(bytes: Uint8Array) {
  const files = new MemoryFiles();
  return openAudioFile(
    { files, mediaConverter: new TestMediaConverter(files) },
    createReadableFile(bytes),
  );
}

export const AUDIO_TARGETS: FuzzTarget[] = [
  {
    name: 'WAV in a backup',
    createInputs: mutateWavFiles,
    parse: bytes => finishSteps(splitWav(bytes, '')),
    checkResult({ before, sound, after }: WavParts) {
      assert.equal(sound.size % (2 * sound.channels), 0);
      assert.equal(sound.crc, crcOf(sound.pcm));
      assert.deepStrictEqual(
        readWav(joinBytes([before, sound.pcm, after]), ''),
        sound,
      );
      assertUsableSound(sound);
    },
  },
  {
    name: 'WAV file',
    createInputs: mutateWavFiles,
    parse: openAudioBytes,
    checkResult: checkAudioFile,
  },
  {
    name: 'AIFF file',
    createInputs() {
      const codecs = [
        '',
        'sowt',
        'in24',
        'fl32',
        'fl64',
        'ulaw',
        'alaw',
        'ima4',
      ];
      return fc.oneof(...codecs.map(codec => mutateBytes(buildAiff(codec))));
    },
    parse: openAudioBytes,
    checkResult: checkAudioFile,
  },
];
