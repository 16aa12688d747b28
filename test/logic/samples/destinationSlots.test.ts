import { formatDestinationSlots } from '../../../src/music/samples/freeSlots';

test.each([
  [[4, 5], 'slots 004 and 005'],
  [[4, 5, 6, 8, 9], 'the free slots from 004 to 009'],
  [[999, 4, 5, 6, 8, 9], 'slot 999, then the free slots from 004 to 009'],
])('the destination slots %j are described as "%s"', (slots, expected) => {
  expect(formatDestinationSlots(slots)).toBe(expected);
});
