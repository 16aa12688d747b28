import fc from 'fast-check';
import { ticksToSeconds } from '../../../src/music/time';
import { PreviewTransport } from '../../../src/workflows/preview/PreviewTransport';

test('segments cover the loop without gap, overlap or drift, however irregular the scheduler is', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 40, max: 399 }),
      fc.nat(400),
      fc.integer({ min: 24, max: 400 }),
      fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1 }),
      (tempo, from, length, intervals) => {
        const timing = { tempo, loop: { from, to: from + length } };
        const transport = new PreviewTransport({ tick: from, time: 0 });
        let time = 0;
        let elapsedTicks = 0;
        for (const interval of intervals) {
          time += interval;
          for (const segment of transport.advanceTo(time, timing)) {
            expect(segment.tick).toBe(from + (elapsedTicks % length));
            expect(segment.time).toBeCloseTo(
              ticksToSeconds(elapsedTicks, tempo) * 1000,
            );
            elapsedTicks += segment.endTick - segment.tick;
          }
        }
        expect(transport.cursor.time).toBeGreaterThanOrEqual(time);
      },
    ),
  ));
