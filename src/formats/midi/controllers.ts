import {
  convertToFaderLevel,
  FADER_PARAMETERS,
  getRestingPosition,
  type FaderName,
} from '../../music/faders';
import { MAX_FADER_VALUE } from '../../music/limits';
import { listGroupEvents } from '../../music/playedParts';
import { isFaderPoint } from '../../music/patterns';
import type {
  FaderParameter,
  PatternEvent,
  Project,
} from '../../music/project';
import { placeEvents, type Timeline } from '../../music/timeline';
import type { Group } from '../../types/ids';
import type { Ticks } from '../../types/units';

/** General MIDI's controller where one has the same meaning, and otherwise an undefined one from 102 up. */
const FADER_CONTROLLERS: Record<FaderName, number> = {
  LVL: 7,
  PTC: 102,
  TIM: 103,
  LPF: 74,
  HPF: 104,
  FX: 91,
  ATK: 73,
  REL: 72,
  PAN: 10,
  TUNE: 105,
  VEL: 106,
  MOD: 1,
};

interface ControllerChange {
  tick: Ticks;
  controller: number;
  /** 0 to 127. */
  value: number;
}

function toControllerChange(
  tick: Ticks,
  parameter: FaderParameter,
  faderValue: number,
): ControllerChange {
  const controller = FADER_CONTROLLERS[FADER_PARAMETERS[parameter]];
  return { tick, controller, value: convertToFaderLevel(faderValue) };
}

function listAutomatedParameters(
  events: readonly PatternEvent[],
): FaderParameter[] {
  const parameters = new Set(
    events.filter(isFaderPoint).map(point => point.parameter),
  );
  return [...parameters].filter(
    parameter => parameter < FADER_PARAMETERS.length,
  );
}

/** The group's automation in tick order. A parameter returns to its resting value in a section that does not automate it. */
export function listControllerChanges(
  project: Project,
  timeline: Timeline,
  group: Group,
): ControllerChange[] {
  const changes: ControllerChange[] = [];
  const addRestingValue = (tick: Ticks, parameter: FaderParameter): void => {
    const position = getRestingPosition(project.faders[group], parameter);
    changes.push(
      toControllerChange(tick, parameter, position * MAX_FADER_VALUE),
    );
  };
  listAutomatedParameters(listGroupEvents(timeline, group)).forEach(parameter =>
    addRestingValue(0, parameter),
  );

  let previousParameters: FaderParameter[] = [];
  for (const section of timeline.sections) {
    const parts = section.parts.filter(part => part.group === group);
    const placedEvents = placeEvents({
      ...timeline,
      sections: [{ ...section, parts }],
    });
    const parameters = listAutomatedParameters(
      placedEvents.map(({ event }) => event),
    );
    previousParameters
      .filter(parameter => !parameters.includes(parameter))
      .forEach(parameter => addRestingValue(section.start, parameter));
    for (const { tick, event } of placedEvents) {
      if (isFaderPoint(event) && parameters.includes(event.parameter)) {
        changes.push(toControllerChange(tick, event.parameter, event.value));
      }
    }
    previousParameters = parameters;
  }
  return changes;
}
