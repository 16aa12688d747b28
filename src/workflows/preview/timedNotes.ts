import { getMidiAddress } from '../../music/midiRouting';
import { isNote } from '../../music/patterns';
import { placeEvents } from '../../music/timeline';
import type { TimedNote } from '../../services/DeviceLink';
import type { PreviewPlan } from './previewPlan';
import type { Segment } from './PreviewTransport';

/** The MIDI notes that the plan's `unitGroups` start within `segment`. */
export function buildTimedNotes(
  { timeline, midiRoutes, routing }: PreviewPlan,
  segment: Segment,
): TimedNote[] {
  const placedEvents = placeEvents(timeline, segment.tick, segment.endTick);
  return placedEvents.flatMap(({ tick, event, pass }) => {
    const { group } = pass.part;
    if (!isNote(event) || !routing.unitGroups.includes(group)) {
      return [];
    }
    const pad = { group, pad: event.pad };
    const address = getMidiAddress(midiRoutes, pad, event.pitch);
    if (!address) {
      return [];
    }
    return {
      ...address,
      at: segment.time + (tick - segment.tick) * segment.msPerTick,
      duration: event.length * segment.msPerTick,
      velocity: event.velocity,
    };
  });
}
