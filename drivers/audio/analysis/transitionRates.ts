import type { KeyMode } from '../../../src/music/processing/analysis';

/**
 * How often one triad follows another, per 1,000 chord changes, in the McGill Billboard corpus
 * (Burgoyne, Wild and Fujinaga, 2011). docs/sample-processing.md gives the counting method.
 * Numerals are degrees of the major scale in both modes, and lower case is a minor triad.
 */
export const TRANSITION_RATES: Record<
  KeyMode,
  Record<string, Record<string, number>>
> = {
  major: {
    I: {
      IV: 117,
      V: 69,
      vi: 32,
      bVII: 20,
      ii: 20,
      II: 8,
      bIII: 8,
      iii: 7,
      VI: 4,
      iv: 4,
      v: 4,
      bVI: 3,
      III: 2,
    },
    IV: { I: 122, V: 57, bVII: 7, ii: 7, iii: 7, vi: 5, II: 3, bIII: 3, iv: 3 },
    V: { I: 110, IV: 40, vi: 9, ii: 7, iii: 4, II: 3, bVII: 2 },
    vi: { IV: 20, I: 11, V: 8, ii: 8, iii: 5, II: 4 },
    ii: { V: 22, I: 15, IV: 7, iii: 3, vi: 3, bVII: 2 },
    bVII: { I: 16, IV: 14, bIII: 2, V: 2 },
    iii: { IV: 7, vi: 7, ii: 5, V: 3, I: 2 },
    II: { V: 9, I: 5, IV: 3, VI: 2 },
    bIII: { IV: 4, bVII: 3, I: 2, bVI: 2 },
    VI: { II: 4, ii: 3, IV: 2 },
    bVI: { bVII: 3, I: 2, V: 2 },
    iv: { I: 6 },
    III: { vi: 4 },
    v: { I: 4, IV: 2 },
  },
  minor: {
    i: {
      bVI: 60,
      iv: 53,
      IV: 52,
      bVII: 50,
      bIII: 31,
      v: 30,
      V: 14,
      ii: 3,
      II: 2,
    },
    bVI: { bVII: 53, i: 30, V: 20, bIII: 12, v: 8, iv: 7 },
    bVII: { i: 67, bVI: 28, bIII: 16, iv: 7, v: 5, IV: 4, V: 4 },
    iv: { i: 42, v: 11, bIII: 9, bVI: 9, V: 7, bVII: 7 },
    bIII: { i: 18, IV: 16, bVI: 15, bVII: 15, V: 7, iv: 4, v: 4, II: 2 },
    IV: { i: 47, V: 8, bIII: 6, bVII: 5, bVI: 4, I: 3, v: 3, iv: 2 },
    V: { i: 49, bVI: 5, bIII: 3, IV: 3, iv: 2 },
    v: { i: 32, bVI: 10, iv: 10, bIII: 4, bVII: 4, IV: 3 },
    I: { i: 3 },
    II: { vi: 3, bII: 2, III: 2 },
    bII: { i: 3 },
    ii: { bIII: 2, i: 2 },
    vi: { II: 3 },
    III: { VI: 2 },
    VI: { i: 2 },
    bvii: { bIII: 2 },
    iidim: { V: 2 },
  },
};
