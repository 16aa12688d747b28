import type { MidiDevice } from '../../src/services/MidiAccess';

export interface MidiPair extends MidiDevice {
  input: MIDIInput;
  output: MIDIOutput;
}

/** Some systems put the direction in a port's name, as in "MIDIIN2 (EP-133)". */
function deviceName({ name }: MIDIPort): string {
  return (name ?? '')
    .replace(/\b(midi)?\s*(in|out)(put)?(?=\d|\b)/gi, '')
    .trim();
}

function isPluggedIn(port: MIDIPort): boolean {
  return port.state === 'connected';
}

/**
 * Web MIDI lists a device's two directions apart. They are paired by name, and in the order
 * of listing where names repeat. Pairs that are still whole stay as they were, so that a
 * second unit coming or going never crosses the first one's wires.
 */
export function pairPorts(access: MIDIAccess, known: MidiPair[]): MidiPair[] {
  const inputs = [...access.inputs.values()].filter(isPluggedIn);
  const outputs = [...access.outputs.values()].filter(isPluggedIn);
  const pairs = known.filter(
    pair =>
      inputs.some(input => input.id === pair.input.id) &&
      outputs.some(output => output.id === pair.output.id),
  );
  const unpaired = inputs.filter(
    input => !pairs.some(pair => pair.input.id === input.id),
  );
  for (const input of unpaired) {
    const name = deviceName(input);
    const output = outputs.find(
      port =>
        deviceName(port) === name &&
        !pairs.some(pair => pair.output.id === port.id),
    );
    if (output) {
      pairs.push({ id: `${input.id} ${output.id}`, name, input, output });
    }
  }
  return pairs;
}
