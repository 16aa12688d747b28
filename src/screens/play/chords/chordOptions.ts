import type { Option } from '../../../components/Option';
import type { Extension, Triad } from '../../../music/chords/chords';

export const TRIAD_OPTIONS: readonly Option<Triad>[] = [
  { value: 'major', label: 'Major' },
  { value: 'minor', label: 'Minor' },
  { value: 'suspended', label: 'Sus', name: 'Suspended' },
  { value: 'diminished', label: 'Dim', name: 'Diminished' },
];

export const EXTENSION_OPTIONS: readonly Option<Extension>[] = [
  { value: 'sixth', label: '6th' },
  { value: 'seventh', label: '7th' },
  { value: 'ninth', label: '9th' },
];

export const INVERSION_NAMES = [
  'Root position',
  '1st inversion',
  '2nd inversion',
];
