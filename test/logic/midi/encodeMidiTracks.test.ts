import fc from 'fast-check';
import { writeMidi } from 'midi-file';
import { encodeMidiTracks } from '../../../src/formats/midi/encodeMidiTracks';

const anyEvent = fc.record({
  type: fc.constantFrom('noteOn', 'noteOff', 'marker'),
  deltaTime: fc.nat(20_000),
  channel: fc.nat(1),
  noteNumber: fc.nat(127),
  velocity: fc.nat(127),
  text: fc.constant('Scene 1'),
});
const anyTrack = fc.array(anyEvent, { maxLength: 200, size: 'max' });

test('encoding in batches gives the bytes of midi-file', () => {
  fc.assert(
    fc.property(fc.array(anyTrack, { maxLength: 3 }), tracks => {
      const header = { format: 1, numTracks: tracks.length, ticksPerBeat: 96 };
      expect([...encodeMidiTracks(header, tracks)]).toEqual(
        writeMidi({ header, tracks }),
      );
    }),
    { numRuns: 30 },
  );
});
