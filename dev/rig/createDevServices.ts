import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import { DevRig } from './DevRig';
import { SwitchableMidi } from './SwitchableMidi';

/** A platform's real services, with a `DevRig` in place of its MIDI devices. */
export function createDevServices(
  createServices: (midi: MidiAccess) => Services,
  realMidi: MidiAccess,
): { services: Services; rig: DevRig } {
  const midi = new SwitchableMidi();
  const platformServices = createServices(midi);
  const rig = new DevRig(platformServices, midi, realMidi);
  const services: Services = {
    ...platformServices,
    // Only the window that holds the lock creates a link, so only it uses the fake's files.
    createLink(journal) {
      const link = platformServices.createLink(journal);
      rig.start(link);
      return link;
    },
  };
  return { services, rig };
}
