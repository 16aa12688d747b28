import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import type { ViewKeyEvent } from '../../../components/keyboard';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { useProjectSounds } from '../../../hooks/useProject';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { numbersUpTo, PADS_PER_GROUP } from '../../../music/limits';
import {
  getPadSoundName,
  PAD_NUMBERS,
  padAt,
  padKey,
  padName,
} from '../../../music/pads';
import type { Project } from '../../../music/project';
import {
  DEFAULT_PAD_VELOCITY,
  getTouchVelocity,
  type PadVelocityMode,
} from '../../../music/recording/padVelocity';
import { makeStyles, SPACE, TOUCH_TARGET, useTheme } from '../../../theme';
import type { Group, PadId } from '../../../types/ids';
import type { PadHandlers } from '../../recording/useNoteRecorder';

const PADS_PER_ROW = 3;
const PAD_ROWS = numbersUpTo(PADS_PER_GROUP / PADS_PER_ROW).map(row =>
  PAD_NUMBERS.slice((row - 1) * PADS_PER_ROW, row * PADS_PER_ROW),
);
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** A held finger may roll this far, in points, before its note ends. */
const MAX_FINGER_DRIFT = 100;

interface PadProps extends PadId {
  soundName: string;
  hasSound: boolean;
  velocityMode: PadVelocityMode;
  handlers: PadHandlers;
}

/** A key or a screen reader has no position on the pad. */
function getKeyVelocity(mode: PadVelocityMode): number {
  return mode === 'position' ? DEFAULT_PAD_VELOCITY : mode;
}

// Each pad has its own gesture, because Pressable follows only one finger at a time.
const RecordPad = memo(function PlayablePad({
  group,
  pad,
  soundName,
  hasSound,
  velocityMode,
  handlers,
}: PadProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const [height, setHeight] = useState(TOUCH_TARGET);
  const id = { group, pad };
  const tapPad = (): void => handlers.tapPad(id, getKeyVelocity(velocityMode));
  const gesture = useLongPressGesture({
    disableReanimated: true,
    minDuration: 0,
    maxDistance: MAX_FINGER_DRIFT,
    onBegin: ({ y }) => {
      const velocity =
        velocityMode === 'position'
          ? getTouchVelocity(y, height)
          : velocityMode;
      handlers.pressPad(id, velocity);
      setIsPressed(true);
    },
    onFinalize: () => {
      handlers.releasePad(id);
      setIsPressed(false);
    },
  });

  function handleKeyDown(event: ViewKeyEvent): void {
    if (event.nativeEvent.key === 'Enter') {
      event.preventDefault();
      tapPad();
    }
  }

  const nameTone = hasSound ? 'text' : 'soft';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={spokenName(`Pad ${padName(id)}`, soundName)}
        tabIndex={0}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={tapPad}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onKeyDown={handleKeyDown}
        style={[
          styles.pad,
          !hasSound && styles.emptyPad,
          isPressed && { backgroundColor: colours[group] },
        ]}
      >
        <Text variant="heading" tone={isPressed ? 'onAccent' : group}>
          {padKey(pad)}
        </Text>
        <Text
          variant="small"
          tone={isPressed ? 'onAccent' : nameTone}
          numberOfLines={1}
        >
          {soundName}
        </Text>
      </View>
    </GestureDetector>
  );
});

interface Props {
  project: Project;
  group: Group;
  velocityMode: PadVelocityMode;
  handlers: PadHandlers;
}

/** One group's pads, laid out like the unit's keypad and playable from a numeric keypad. */
export function RecordPads({
  project,
  group,
  velocityMode,
  handlers,
}: Props): ReactElement {
  const styles = useStyles();
  const sounds = useProjectSounds();
  const keys = PAD_NUMBERS.map(pad => padKey(pad).replace('↵', 'Enter'));
  useShortcuts([
    {
      section: 'Record',
      keys,
      label: 'Play a pad',
      run: ({ key }) =>
        handlers.tapPad(
          { group, pad: keys.indexOf(key) + 1 },
          getKeyVelocity(velocityMode),
        ),
    },
  ]);

  return (
    <View style={styles.grid}>
      {PAD_ROWS.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(pad => {
            const settings = padAt(project, { group, pad });
            return (
              <RecordPad
                key={pad}
                group={group}
                pad={pad}
                soundName={getPadSoundName(settings, sounds)}
                hasSound={settings.slot > 0}
                velocityMode={velocityMode}
                handlers={handlers}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  grid: { flex: 1, gap: SPACE.s, maxHeight: 640 },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.s },
  pad: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  emptyPad: {
    borderStyle: 'dashed',
    borderColor: colours.outline,
    backgroundColor: colours.page,
  },
}));
