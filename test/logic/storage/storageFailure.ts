export const storageFailure = (words: RegExp) => ({
  code: 'storage',
  message: expect.stringMatching(words),
});
