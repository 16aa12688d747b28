import fc from 'fast-check';
import { splitIntoBatches } from '../../../src/workflows/backups/splitIntoBatches';

const fileLists = fc.array(
  fc.record({ size: fc.oneof(fc.nat(1000), fc.nat(4e6)) }),
  { maxLength: 80, size: 'max' },
);

test('batches hold every file once, in order', () => {
  fc.assert(
    fc.property(fileLists, files => {
      expect(splitIntoBatches(files).flat()).toEqual(files);
    }),
  );
});

test('a batch of several files holds at most 1 MB', () => {
  fc.assert(
    fc.property(fileLists, files => {
      for (const batch of splitIntoBatches(files).filter(
        ({ length }) => length > 1,
      )) {
        expect(
          batch.reduce((total, { size }) => total + size, 0),
        ).toBeLessThanOrEqual(1e6);
      }
    }),
  );
});
