import { archiveOf } from '../projects/builders';
import { buildPak } from './files';
import { BASS, BEAT, KICK, SNARE, VOICE } from './music';

/** A system backup with `BEAT` as project 2, its three sounds, and an unused sound in slot 500. */
export const BEAT_PAK = buildPak(
  { 2: archiveOf(BEAT) },
  { 1: KICK, 100: SNARE, 400: BASS, 500: VOICE },
);
