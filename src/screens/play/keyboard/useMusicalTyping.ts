import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getOctaveRoot } from '../../../music/chords/chords';
import { changePlaySettings } from '../../../state/play/thunks';
import { getTypingChanges, NOTE_KEY_CODES } from './typingKeys';

/** Plays the instrument from a hardware keyboard while the screen is focused. */
export function useMusicalTyping(): void {
  const { instrument, services } = useWorkflows();
  const store = useAppStore();

  const subscribeToKeys = useCallback(() => {
    function handleKeyDown(code: string): void {
      const { settings } = store.getState().play;
      const changes = getTypingChanges(code, settings);
      if (changes) {
        store.dispatch(changePlaySettings(changes));
      } else if (NOTE_KEY_CODES.includes(code)) {
        instrument.pressKey(code, {
          root: getOctaveRoot(settings.octave) + NOTE_KEY_CODES.indexOf(code),
          inversion: settings.typingInversion,
          velocity: settings.typingVelocity,
        });
      }
    }

    return services.host.onPhysicalKey(event => {
      if (event.type === 'down') {
        handleKeyDown(event.code);
      } else if (event.type === 'up') {
        instrument.releaseKey(event.code);
      }
    });
  }, [instrument, services, store]);

  useFocusEffect(subscribeToKeys);
}
