import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSoundingKeys } from '../../../hooks/useInstrument';
import {
  useChordIntervals,
  usePlaySettings,
} from '../../../hooks/usePlaySettings';
import { useSize } from '../../../hooks/useSize';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  buildChord,
  getOctaveRoot,
  OCTAVE,
} from '../../../music/chords/chords';
import { CHROMATIC, isInScale, type Tonality } from '../../../music/scales';
import type { MidiPitch, Milliseconds } from '../../../types/units';
import type { PressedKey } from '../../../workflows/play/Instrument';
import { useTouchGesture, type TouchPoint } from '../useTouchGesture';
import { getKeyAtTouch, layOutKeyboard } from './keyZones';
import { PianoKey, type ScaleMark } from './PianoKey';
import { NOTE_KEY_LABELS } from './typingKeys';

/** Enter and screen readers report no release, so their chord has this duration. */
const ACTIVATION_DURATION: Milliseconds = 400;
/** A touch slides only after moving this many points, so that a finger resting on an edge does not retrigger. */
const MIN_SLIDE_DISTANCE = 8;

interface Props {
  tonality: Tonality;
  showsTypingLabels: boolean;
}

function getScaleMark(pitch: MidiPitch, tonality: Tonality): ScaleMark {
  if (tonality.scale === CHROMATIC.scale || !isInScale(pitch, tonality)) {
    return null;
  }
  return pitch % OCTAVE === tonality.key ? 'tonic' : 'degree';
}

export function Keyboard({ tonality, showsTypingLabels }: Props): ReactElement {
  const { instrument, services } = useWorkflows();
  const [{ octave, zoneCount, typingVelocity, typingInversion }] =
    usePlaySettings();
  const { width, height, onLayout } = useSize();
  const intervals = useChordIntervals();
  const soundingKeys = useSoundingKeys();
  const chordPitches = soundingKeys.flatMap(key =>
    buildChord(key.root, intervals, key.inversion),
  );
  const soundingZones = new Map(
    soundingKeys.map(key => [key.root, key.inversion]),
  );
  const keys = useMemo(
    () => layOutKeyboard(octave, width, height),
    [octave, width, height],
  );
  /** By touch id: the key that it holds, and where it pressed that key. */
  const [presses] = useState(() => new Map<number, PressedKey & TouchPoint>());

  function pressKey(touch: TouchPoint): void {
    const key = getKeyAtTouch(keys, zoneCount, touch);
    instrument.pressKey(`touch ${touch.id}`, key);
    presses.set(touch.id, { ...touch, ...key });
    services.host.haptic();
  }

  function slideToKey(touch: TouchPoint): void {
    const press = presses.get(touch.id);
    if (
      !press ||
      Math.hypot(touch.x - press.x, touch.y - press.y) < MIN_SLIDE_DISTANCE
    ) {
      return;
    }
    const { root, inversion } = getKeyAtTouch(keys, zoneCount, touch);
    if (root !== press.root || inversion !== press.inversion) {
      pressKey(touch);
    }
  }

  function releaseKey({ id }: TouchPoint): void {
    instrument.releaseKey(`touch ${id}`);
    presses.delete(id);
  }

  const activateKey = useCallback(
    (root: MidiPitch) => {
      const inputId = `activation ${root}`;
      instrument.pressKey(inputId, {
        root,
        inversion: typingInversion,
        velocity: typingVelocity,
      });
      services.clock.after(ACTIVATION_DURATION, () =>
        instrument.releaseKey(inputId),
      );
    },
    [instrument, services, typingInversion, typingVelocity],
  );
  const gesture = useTouchGesture({
    onDown: pressKey,
    onMove: slideToKey,
    onEnd: releaseKey,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Keyboard"
        collapsable={false}
        onLayout={onLayout}
        style={styles.keyboard}
      >
        {width > 0 &&
          keys.map(rect => (
            <PianoKey
              // Keyed by position, so that an octave shift does not unmount the view under a finger.
              key={rect.pitch - keys[0].pitch}
              rect={rect}
              zoneCount={zoneCount}
              soundingZone={soundingZones.get(rect.pitch) ?? null}
              isChordTone={chordPitches.includes(rect.pitch)}
              scaleMark={getScaleMark(rect.pitch, tonality)}
              typingLabel={
                showsTypingLabels
                  ? NOTE_KEY_LABELS[rect.pitch - getOctaveRoot(octave)]
                  : undefined
              }
              onActivate={activateKey}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ keyboard: { flex: 1 } });
