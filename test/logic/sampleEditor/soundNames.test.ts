import { appendStemName } from '../../../src/music/sampleEdit/soundNames';

test('the stems of a long name have the same prefix', () => {
  expect(appendStemName('summer sessions', 'bass')).toBe('summer se bass');
  expect(appendStemName('summer sessions', 'vocals')).toBe('summer se vocals');
});
