import Pointer from 'lucide-react-native/icons/pointer';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnLeave } from '../../../hooks/useOnLeave';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { firmwareAtLeast } from '../../../music/models';
import { hasPad, padAt } from '../../../music/pads';
import { toastingFailure } from '../../../state/toast';
import type { ProjectHome } from '../../../storage/ProjectStore';
import { SPACE } from '../../../theme';
import type { PadId } from '../../../types/ids';
import {
  listEffectPads,
  PAD_EFFECTS,
  setPadEffect,
  supportsEffects,
  type PadEffect,
} from '../../../workflows/pads/padEffects';
import type { PadEditor } from '../usePadEditor';
import { EffectButton } from './EffectButton';
import { EFFECT_LABELS } from './effectLabels';
import { useActiveEffects } from './useActiveEffects';

interface Props {
  editor: PadEditor;
  home: ProjectHome;
}

/** Mute and the performance effects for the selected pads, latched or held. */
export function EffectBar({ editor, home }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { padOverrides, services } = useWorkflows();
  const { bank, selection } = editor;
  const pads = selection.pads.filter(id =>
    supportsEffects(padAt(bank.storedProject, id)),
  );
  const activeEffects = useActiveEffects(home, pads);
  const [isHoldMode, setIsHoldMode] = useState(false);
  // The selection can change during a hold, so each release is bound to the pads of its press.
  const [releases] = useState(() => new Map<PadEffect, () => void>());
  const isDisabled = bank.blockedReason !== null || pads.length === 0;
  const hasReverse = firmwareAtLeast(bank.target?.firmware ?? '', 2, 5);

  const releaseAll = useCallback(
    () => releases.forEach(release => release()),
    [releases],
  );
  useOnLeave(releaseAll);
  useEffect(
    () => services.host.onForeground(releaseAll),
    [services, releaseAll],
  );

  function setEffect(
    effect: PadEffect,
    targetPads: readonly PadId[],
    isOn: boolean,
  ): void {
    dispatch(
      toastingFailure(() =>
        setPadEffect(padOverrides, home, effect, targetPads, isOn),
      ),
    );
  }

  function toggleEffect(effect: PadEffect): void {
    services.host.haptic();
    setEffect(effect, pads, !activeEffects.includes(effect));
  }

  function holdEffect(effect: PadEffect): void {
    releases.get(effect)?.();
    const latchedPads = listEffectPads(padOverrides, home, effect);
    const heldPads = pads.filter(pad => !hasPad(latchedPads, pad));
    services.host.haptic();
    setEffect(effect, heldPads, true);
    releases.set(effect, () => {
      releases.delete(effect);
      setEffect(effect, heldPads, false);
    });
  }

  useShortcuts([
    {
      section: 'Pads',
      keys: 'M',
      label: 'Mute or unmute',
      run: () => !isDisabled && toggleEffect('mute'),
    },
  ]);

  return (
    <View role="toolbar" aria-label="Performance effects" style={styles.row}>
      {PAD_EFFECTS.filter(effect => effect !== 'reverse' || hasReverse).map(
        effect => {
          const isActive = activeEffects.includes(effect);
          const { action, icon } = EFFECT_LABELS[effect];
          return (
            <EffectButton
              key={effect}
              icon={icon}
              label={
                effect === 'mute' && isActive && !isHoldMode ? 'Unmute' : action
              }
              selected={isActive}
              disabled={isDisabled && !releases.has(effect)}
              onPress={() => !isHoldMode && toggleEffect(effect)}
              onPressIn={() => isHoldMode && holdEffect(effect)}
              onPressOut={() => releases.get(effect)?.()}
            />
          );
        },
      )}
      <EffectButton
        role="switch"
        icon={Pointer}
        label="Hold"
        selected={isHoldMode}
        onPress={() => setIsHoldMode(!isHoldMode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    maxWidth: 440,
    gap: SPACE.xs,
  },
});
