import type { MidiPitch } from '../../types/units';
import { BLANK_PAD, PAD_NUMBERS, PADS_IN_NOTE_ORDER } from '../pads';
import { SCALES, type Scale } from '../scales';

export interface NoteTemplate {
  id: string;
  name: string;
  /** Twelve root notes, indexed by pad number minus one. */
  notes: readonly MidiPitch[];
}

/** `getNote` receives each pad's index from the bottom left, the order in which the unit plays scales. */
function buildTemplate(
  id: string,
  name: string,
  getNote: (index: number) => MidiPitch,
): NoteTemplate {
  const notes = PAD_NUMBERS.map(pad =>
    getNote(PADS_IN_NOTE_ORDER.indexOf(pad)),
  );
  return { id, name, notes };
}

function buildScaleTemplate({ name, degrees }: Scale): NoteTemplate {
  return buildTemplate(name, `C ${name}`, index => {
    const octave = Math.floor(index / degrees.length);
    return BLANK_PAD.root + 12 * octave + degrees[index % degrees.length];
  });
}

const TEMPLATE_SCALES = ['chromatic', 'major', 'minor', 'minor pentatonic'];
/** By row from the bottom: kicks and clap; snares and rim; hi-hats; tambourine, ride and crash. */
const GENERAL_MIDI_DRUMS = [36, 35, 39, 38, 37, 40, 42, 46, 44, 54, 51, 49];

export const BUILT_IN_TEMPLATES: readonly NoteTemplate[] = [
  buildTemplate('default', 'All C4', () => BLANK_PAD.root),
  buildTemplate(
    'drums',
    'General MIDI drums',
    index => GENERAL_MIDI_DRUMS[index],
  ),
  ...SCALES.filter(scale => TEMPLATE_SCALES.includes(scale.name)).map(
    buildScaleTemplate,
  ),
];
